import type { Page } from '@pet-social/domain';
import { useCallback, useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import type { ApiError } from '@/lib/api-error';
import type { AnyInput, ApiResponse, Item, ListName, ReadInput } from '@/lib/endpoints';
import type { Kind } from '../records/kinds';
import { useRecords } from '../records/store';
import { listItems, type Membership } from './list-items';
import { itemsOf, nextCursorOf } from './pages';
import { setNeeds } from './refresh';
import { NOT_CACHED, refetch, usePages, type Read, type ReadOptions } from './use-pages';

export interface PagedRead<Each, Whole = Page<Each>> extends Read<Whole> {
  items: Each[];
  hasMore: boolean;
  /** Set when the rest of the list failed to load or cannot be fetched. */
  moreError: ApiError | undefined;
  loadMore: () => void;
  /** Once this is called, only the first page and the pages with these items are kept fresh. */
  setInView: (ids: string[]) => void;
  /** Resolves when no refresh is due any more, or one has failed. */
  whenFresh: () => Promise<void>;
}

interface ListOptions<K extends Kind, Each> extends ReadOptions {
  membership?: Membership<K, Each>;
}

const NO_ITEMS: never[] = [];

export function usePaged<Name extends ListName, K extends Kind = Kind>(
  name: Name,
  input: ReadInput<Name>,
  { membership, ...options }: ListOptions<K, Item<Name>> = {},
): PagedRead<Item<Name>, ApiResponse<Name>> {
  const { pages, failure, isUnsent, watcher } = usePages(name, input as AnyInput, options);
  const isRead = pages.length > 0 && !failure?.isGone;
  // Cut off from the server, a list that was never opened still shows what the device holds of it.
  const canShow = isRead || failure === NOT_CACHED;
  const items = useRecords(useShallow(({ shown }) => (canShow ? listItems(shown, name, pages, membership) : NO_ITEMS)));

  const setInView = useCallback((ids: string[]) => void setNeeds(watcher, { inView: new Set(ids) }), [watcher]);
  const whenFresh = useCallback(() => setNeeds(watcher, {}), [watcher]);

  const isPartial = !isRead && !isUnsent && items.length > 0;
  const nextCursor = isRead ? nextCursorOf(pages) : null;
  const hasMore = isPartial || nextCursor !== null;
  const data = isRead || isUnsent || isPartial ? { ...(pages[0]?.data as object), items, nextCursor } : undefined;
  return {
    data: data as ApiResponse<Name> | undefined,
    error: data ? undefined : failure,
    refetch,
    readAt: pages[0]?.readAt ?? 0,
    items,
    hasMore,
    moreError: hasMore ? failure : undefined,
    loadMore: () => void setNeeds(watcher, { minLength: pages.flatMap(itemsOf).length + 1 }),
    setInView,
    whenFresh,
  };
}

/** Keeps loading pages while `wanted`, for a list that is searched or filtered on the device. */
export function useLoadWhile({ hasMore, moreError, loadMore }: PagedRead<unknown, unknown>, wanted: boolean): void {
  useEffect(() => {
    if (wanted && hasMore && !moreError) loadMore();
  }, [wanted, hasMore, moreError, loadMore]);
}
