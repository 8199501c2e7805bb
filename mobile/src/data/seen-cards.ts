import type { FeedCard } from '@pet-social/domain';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { deviceValue } from '@/lib/device-values';
import { NOTHING_SEEN, withSeen } from './novelty';
import type { PagedRead } from './reads/use-paged';

export const seenCards = deviceValue('seen-cards', NOTHING_SEEN);

/** Most of a card must show for a moment. Under large text one may never fit, so filling the screen counts too. */
const ON_SCREEN = [
  { itemVisiblePercentThreshold: 65, minimumViewTime: 300 },
  { viewAreaCoveragePercentThreshold: 60, minimumViewTime: 300 },
];

function markSeen(onScreen: FeedCard[], feed: PagedRead<FeedCard>): void {
  const seen = withSeen(seenCards.get(), onScreen, feed, Date.now());
  if (seen !== seenCards.get()) seenCards.set(seen);
}

/** The list's props that count a card as seen once it has been on screen. Being drawn ahead of the scroll is not. */
export function useSeenTracking(
  listRef: RefObject<FlashListRef<FeedCard> | null>,
  feed: PagedRead<FeedCard>,
  isInFront: boolean,
): Pick<FlashListProps<FeedCard>, 'viewabilityConfigCallbackPairs'> {
  // The list reports only when other places come into view, not when other cards take the same places.
  const versions = feed.items.map(({ id, updatedAt }) => id + updatedAt).join();
  useEffect(() => {
    if (isInFront) listRef.current?.recomputeViewableItems();
  }, [listRef, isInFront, versions]);

  function onViewableItemsChanged({ viewableItems }: { viewableItems: { item: FeedCard | undefined }[] }): void {
    if (isInFront)
      markSeen(
        viewableItems.flatMap(({ item }) => item ?? []),
        feed,
      );
  }

  return {
    viewabilityConfigCallbackPairs: ON_SCREEN.map((viewabilityConfig) => ({
      viewabilityConfig,
      onViewableItemsChanged,
    })),
  };
}
