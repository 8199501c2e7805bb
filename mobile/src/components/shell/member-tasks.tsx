import { useLastLocation } from '@/data/last-location';
import { useOwnStanding } from '@/data/me';

/** What goes on behind every screen while a member is signed in. */
export function MemberTasks(): null {
  useLastLocation();
  useOwnStanding();
  return null;
}
