import type { FeedCard } from '@pet-social/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePaged, type PagedRead } from './reads/use-paged';
import { seenCards } from './seen-cards';
import { steadyFeed } from './steady-feed';

interface Feed {
  list: PagedRead<FeedCard>;
  hasNews: boolean;
  showNews: () => void;
  isUpdatedSinceSeen: (card: FeedCard) => boolean;
  onScrolled: (offset: number) => void;
}

/** Home's cards. They catch up when the member arrives at the top or asks, and hold still the rest of the time. */
export function useFeed(): Feed {
  const read = usePaged('listFeed', {});
  const { whenFresh } = read;
  const [catchingUp, setCatchingUp] = useState(true);
  const [held, setHeld] = useState<FeedCard[]>([]);
  const [seenBefore, setSeenBefore] = useState(seenCards);
  const atTop = useRef(true);

  const { cards, hasNews, needsMore } = steadyFeed(held, read);
  const hasUnheldCards = cards.length > 0 && !held.some(({ id }) => id === cards.at(-1)?.id);
  if (!catchingUp && hasUnheldCards) setHeld(cards);

  const loadMore = useEffectEvent(() => read.loadMore());
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, read.items.length]);

  const letGo = useCallback(() => {
    setHeld([]);
    setSeenBefore(seenCards());
  }, []);

  const catchUp = useCallback(
    async (fetching: Promise<void>) => {
      letGo();
      setCatchingUp(true);
      await fetching;
      setCatchingUp(false);
    },
    [letGo],
  );

  useFocusEffect(
    useCallback(() => {
      if (atTop.current) void catchUp(whenFresh());
    }, [catchUp, whenFresh]),
  );

  return {
    list: { ...read, items: cards, refetch: () => catchUp(read.refetch()) },
    hasNews,
    showNews: letGo,
    isUpdatedSinceSeen: ({ id, updatedAt }) => (seenBefore[id] ?? updatedAt) < updatedAt,
    onScrolled(offset) {
      atTop.current = offset <= 0;
      if (!atTop.current) setCatchingUp(false);
    },
  };
}
