// Which cards are news to the member, going by which have been on this device's screen.
import type { FeedCard } from '@pet-social/domain';
import { subDays } from 'date-fns/subDays';

/** An older card is history: it is not marked, and need not be remembered. */
export const NEWS_DAYS = 14;

type Card = Pick<FeedCard, 'id' | 'updatedAt'>;

export interface SeenCards {
  /** Each card's `updatedAt` when it was last on screen. */
  times: Record<string, string>;
  /** The newest card's time when nothing was left unseen. Pages beyond it need not be loaded to know that again. */
  caughtUpTo: string;
}

export const NOTHING_SEEN: SeenCards = { times: {}, caughtUpTo: '' };

export type Novelty = 'new' | 'updated' | undefined;

const newsBegins = (now: number): string => subDays(now, NEWS_DAYS).toISOString();

export function noveltyOf({ id, updatedAt }: Card, { times }: SeenCards, now: number): Novelty {
  const seenAt = times[id];
  if (updatedAt < newsBegins(now)) return undefined;
  if (seenAt === undefined) return 'new';
  return seenAt < updatedAt ? 'updated' : undefined;
}

interface Cards {
  items: Card[];
  hasMore: boolean;
}

/** How many cards come before the place where the member is caught up. Undefined until that place has loaded. */
export function caughtUpAfter({ items, hasMore }: Cards, seen: SeenCards, now: number): number | undefined {
  const oldest = items.at(-1)?.updatedAt;
  if (oldest === undefined) return undefined;
  if (hasMore && oldest > seen.caughtUpTo && oldest >= newsBegins(now)) return undefined;
  return items.findLastIndex((card) => noveltyOf(card, seen, now)) + 1;
}

/** Adds the cards that are on screen. Returns `seen` itself if there is nothing to add. */
export function withSeen(seen: SeenCards, onScreen: Card[], feed: Cards, now: number): SeenCards {
  const added = onScreen.filter((card) => noveltyOf(card, seen, now));
  if (added.length === 0) return seen;
  const recent = Object.entries(seen.times).filter(([, time]) => time >= newsBegins(now));
  const times = Object.fromEntries([...recent, ...added.map(({ id, updatedAt }) => [id, updatedAt])]);
  const next = { ...seen, times };
  return caughtUpAfter(feed, next, now) === 0 ? { times, caughtUpTo: feed.items[0]?.updatedAt ?? '' } : next;
}
