import { Opening } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { UnseenWhenCovered } from './unseen-when-covered';

/** What every screen and tab is drawn in. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <UnseenWhenCovered>
      <Opening>{children}</Opening>
    </UnseenWhenCovered>
  );
}
