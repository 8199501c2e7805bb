import type { FeedCard } from '@pet-social/domain';
import { deviceValue } from '@/lib/device-values';

/** For each card, its `updatedAt` when it was last on this device's screen. */
const seen = deviceValue<Record<string, string>>('seen-cards', {});

/** A card stops changing after six hours, so only the newest can matter. */
const MAX_REMEMBERED = 200;

export const seenCards = seen.get;

export function markSeen({ id, updatedAt }: FeedCard): void {
  if (seenCards()[id] === updatedAt) return;
  const newest = Object.entries({ ...seenCards(), [id]: updatedAt })
    .sort(([, one], [, other]) => other.localeCompare(one))
    .slice(0, MAX_REMEMBERED);
  seen.set(Object.fromEntries(newest));
}
