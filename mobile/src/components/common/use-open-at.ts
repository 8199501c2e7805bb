import { useIsOpening } from '@pet-social/kit';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type Ref } from 'react';
import { useLoadWhile, type PagedRead } from '@/data/reads/use-paged';

interface OpenAtProps<Each> {
  ref: Ref<FlashListRef<Each>>;
  onLoad: () => void;
}

/** Props for a `PagedList` that loads pages until it has the item with this id, and then scrolls to it, once. */
export function useOpenAt<Each extends { id: string }>(
  list: PagedRead<Each>,
  id: string | undefined,
): OpenAtProps<Each> {
  const ref = useRef<FlashListRef<Each>>(null);
  const reachedId = useRef<string>(undefined);
  const [isLoaded, setIsLoaded] = useState(false);
  const isDrawn = !useIsOpening() && isLoaded;
  const index = list.items.findIndex((item) => item.id === id);
  useLoadWhile(list, id !== undefined && index < 0);
  useEffect(() => {
    if (!isDrawn || index < 0 || reachedId.current === id) return;
    reachedId.current = id;
    const scroll = (): Promise<void> | undefined => ref.current?.scrollToIndex({ index, animated: false });
    // The first scroll goes by estimated heights, and has the rows near the item measured.
    void scroll()?.then(scroll);
  }, [isDrawn, index, id]);
  return { ref, onLoad: () => setIsLoaded(true) };
}
