// A screen opens in two steps, so that a tap is answered at once: first its frame, then the rows or fields in it.
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useIsFirstFrame } from '../use-is-first-frame';

const OpeningContext = createContext(false);

/** Goes round each screen. */
export function Opening({ children }: { children: ReactNode }): ReactElement {
  return <OpeningContext value={useIsFirstFrame()}>{children}</OpeningContext>;
}

/** True only in the screen's first frame, when whatever is slow to draw should be left out. */
export const useIsOpening = (): boolean => use(OpeningContext);
