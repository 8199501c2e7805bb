import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { ApiError } from '../api-error';
import type { AnyInput, ReadName } from '../endpoints';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export type CacheKey = readonly [name: ReadName, input: AnyInput, shape: 'record' | 'pages'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // What was viewed stays readable offline; the saved copy is trimmed by size instead.
      gcTime: Infinity,
      retry: (failures, error) => error.isRetryable && failures < 2,
      retryDelay: 500,
    },
  },
});

/** The record was deleted or hidden, so an older copy must not be shown. */
export function isGone(error: ApiError | null): boolean {
  return error?.status === 404 || error?.status === 403;
}

export function readsOf(names: readonly ReadName[]): QueryFilters {
  return { predicate: ({ queryKey }) => names.includes(queryKey[0] as ReadName) };
}

/** Refetches what is on screen from these endpoints, and the rest when it is next shown. */
export function refetchReads(...names: ReadName[]): Promise<void> {
  return queryClient.invalidateQueries(readsOf(names));
}
