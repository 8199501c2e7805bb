import type { FeedCard, NearbyReport } from '@pet-social/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useConnection } from '@/lib/connection';
import { useNearbyReports } from './lost';
import type { SeenCards } from './novelty';
import { useRefreshFailed } from './reads/refresh';
import { usePaged, type PagedRead } from './reads/use-paged';
import { seenCards } from './seen-cards';
import { steadyFeed } from './steady-feed';

/** Whether the cards that are shown are all there is. `behind` means that newer ones are being kept back. */
export type Freshness = 'current' | 'checking' | 'behind' | 'unknown';

interface Feed {
  list: PagedRead<FeedCard>;
  freshness: Freshness;
  /** What had been seen when this visit began, so that a card keeps its mark while it is being read. */
  seenBefore: SeenCards;
  showNews: () => void;
  onScrolled: (offset: number) => void;
}

/** Home's cards. They catch up when the member arrives at the top or asks, and hold still the rest of the time. */
export function useFeed(isInFront: boolean): Feed {
  const read = usePaged('listFeed', {});
  const [catchingUp, setCatchingUp] = useState(true);
  const [held, setHeld] = useState<FeedCard[]>([]);
  const [seenBefore, setSeenBefore] = useState(seenCards.get);
  const atTop = useRef(true);
  const isOnline = useConnection((connection) => connection === 'online');
  const hasFailed = useRefreshFailed();

  const { cards, hasNews, needsMore } = steadyFeed(held, read);
  const hasUnheldCards = cards.length > 0 && !held.some(({ id }) => id === cards.at(-1)?.id);
  if (!catchingUp && hasUnheldCards) setHeld(cards);

  const loadMore = useEffectEvent(() => read.loadMore());
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, read.items.length]);

  function showNews(): void {
    setHeld([]);
    setSeenBefore(seenCards.get());
  }

  async function catchUp(fetching: Promise<void>): Promise<void> {
    showNews();
    setCatchingUp(true);
    await fetching;
    setCatchingUp(false);
  }

  const arrive = useEffectEvent(() => atTop.current && void catchUp(read.whenFresh()));
  useEffect(() => {
    if (isInFront) arrive();
  }, [isInFront]);

  return {
    list: { ...read, items: cards, refetch: () => catchUp(read.refetch()) },
    freshness: hasNews ? 'behind' : !isOnline || hasFailed ? 'unknown' : catchingUp ? 'checking' : 'current',
    seenBefore,
    showNews,
    onScrolled(offset) {
      atTop.current = offset <= 0;
      if (!atTop.current) setCatchingUp(false);
    },
  };
}

/** The member's own lost pets, those that they follow however far away, and any nearby. */
export function useLostOnHome(): PagedRead<NearbyReport> {
  return useNearbyReports({ include: 'followed' });
}

export function usePetUpdates(petId: string): PagedRead<FeedCard> {
  return usePaged('listPetUpdates', { params: { id: petId } });
}
