import { useLastLocation } from '@/data/last-location';

/** What goes on behind every screen while a member is signed in. */
export function MemberTasks(): null {
  useLastLocation();
  return null;
}
