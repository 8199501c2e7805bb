import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useSession } from '@/lib/session';

/** Says why the member is at sign-in, when they did not log out themselves. */
export function SessionEndedNotice(): ReactElement | null {
  const ended = useSession((state) => state.ended);
  if (!ended) return null;
  if (ended.isDeleted) {
    return <Notice title="This account was deleted" message="What this device held of it has been erased." />;
  }
  return (
    <Notice
      tone="caution"
      title="You were logged out"
      message="The password may have been changed, or the account suspended or unused for long. Log in again: what you had typed or not yet sent is still here."
    />
  );
}
