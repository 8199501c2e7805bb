import type { FeedCard } from '@pet-social/domain';
import { queryClient } from '@/lib/queries/cache';

/** For each card, its `updatedAt` when it was last on this device's screen. */
type SeenCards = Record<string, string>;

// The read cache is already kept on the device, apart for each account, and erased at log-out.
const SEEN_KEY = ['seenCards'];
/** A card stops changing after six hours, so only the newest can matter. */
const MAX_REMEMBERED = 200;

export function seenCards(): SeenCards {
  return queryClient.getQueryData(SEEN_KEY) ?? {};
}

export function markSeen({ id, updatedAt }: FeedCard): void {
  if (seenCards()[id] === updatedAt) return;
  const newest = Object.entries({ ...seenCards(), [id]: updatedAt })
    .sort(([, one], [, other]) => other.localeCompare(one))
    .slice(0, MAX_REMEMBERED);
  queryClient.setQueryData(SEEN_KEY, Object.fromEntries(newest));
}
