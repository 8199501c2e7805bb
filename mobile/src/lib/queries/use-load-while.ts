import { useEffect } from 'react';
import type { PagedRead } from './reads';

/** Keeps loading pages while `wanted`, for a list that is searched or filtered on the device. */
export function useLoadWhile({ hasMore, moreError, loadMore }: PagedRead<unknown, unknown>, wanted: boolean): void {
  useEffect(() => {
    if (wanted && hasMore && !moreError) loadMore();
  }, [wanted, hasMore, moreError, loadMore]);
}
