import { Button } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import type { PagedRead } from '@/data/reads/use-paged';

const SHOWN = { atFirst: 3, perPress: 10 };

interface ShortList<Each> {
  shown: Each[];
  moreButton: ReactElement | false;
}

/** The start of a list that sits above other content, and a button for more of it. */
export function useShortList<Each>(list: PagedRead<Each, unknown>, moreLabel: string): ShortList<Each> {
  const [count, setCount] = useState(SHOWN.atFirst);

  function showMore(): void {
    setCount(count + SHOWN.perPress);
    if (list.items.length < count + SHOWN.perPress) list.loadMore();
  }

  const hasMore = list.items.length > count || list.hasMore;
  return {
    shown: list.items.slice(0, count),
    moreButton: hasMore && <Button variant="plain" label={moreLabel} onPress={showMore} />,
  };
}
