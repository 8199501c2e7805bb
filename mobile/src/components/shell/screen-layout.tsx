import type { ReactElement } from 'react';

/** On a phone, the navigators put a covered screen to rest by themselves. */
export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => children;
