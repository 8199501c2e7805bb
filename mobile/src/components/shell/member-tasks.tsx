import { useEffect } from 'react';
import { useLastLocation } from '@/data/last-location';
import { useUnreadBadge } from '@/data/notifications';
import { showUnreadInTitle } from '@/lib/device/unread-title';

function useUnreadInTitle(): void {
  const unread = useUnreadBadge();
  useEffect(() => {
    showUnreadInTitle(unread);
    return () => showUnreadInTitle(undefined);
  }, [unread]);
}

/** What goes on behind every screen while a member is signed in. */
export function MemberTasks(): null {
  useLastLocation();
  useUnreadInTitle();
  return null;
}
