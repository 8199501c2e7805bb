import type { ChangeGroup, FeedCard } from '@pet-social/domain';

interface SteadyFeed {
  cards: FeedCard[];
  /** Whether the newest response has cards, or changes to cards, that are being kept back. */
  hasNews: boolean;
  /** News has pushed some of the cards beyond the loaded pages, so it isn't known yet whether they still stand. */
  needsMore: boolean;
}

function isStillThere(old: ChangeGroup, now: ChangeGroup | undefined): boolean {
  return (
    now !== undefined &&
    now.count >= old.count &&
    old.labels.every((label) => now.labels.includes(label)) &&
    old.pictures.every((picture) => now.pictures.some(({ id }) => id === picture.id))
  );
}

/** A card that has only gained something stays as it was read. What its owner took back goes at once. */
function steadyCard(held: FeedCard, fresh: FeedCard): FeedCard {
  const groupNow = ({ kind }: ChangeGroup) => fresh.changes.find((group) => group.kind === kind);
  const onlyGained = held.changes.every((group) => isStillThere(group, groupNow(group)));
  const { changes, text, updatedAt } = held;
  return fresh.updatedAt !== updatedAt && onlyGained ? { ...fresh, changes, text, updatedAt } : fresh;
}

/** The newest response, `fresh`, in the order of the cards that are being read. Older pages join at the end. */
export function steadyFeed(
  held: FeedCard[],
  { items: fresh, hasMore }: { items: FeedCard[]; hasMore: boolean },
): SteadyFeed {
  const heldById = new Map(held.map((card) => [card.id, card]));
  const freshById = new Map(fresh.map((card) => [card.id, card]));
  const isPushedOff = (card: FeedCard): boolean =>
    hasMore && !freshById.has(card.id) && card.updatedAt < (fresh.at(-1)?.updatedAt ?? '');
  const kept = held.flatMap((card) => {
    const now = freshById.get(card.id);
    if (now) return [steadyCard(card, now)];
    return isPushedOff(card) ? [card] : [];
  });
  const end = held.at(-1);
  if (!end || kept.length === 0) return { cards: fresh, hasNews: false, needsMore: false };

  const isOlder = (card: FeedCard): boolean => !heldById.has(card.id) && card.updatedAt <= end.updatedAt;
  return {
    cards: [...kept, ...fresh.filter(isOlder)],
    hasNews: fresh.some((card) => !isOlder(card) && card.updatedAt > (heldById.get(card.id)?.updatedAt ?? '')),
    needsMore: held.some(isPushedOff),
  };
}
