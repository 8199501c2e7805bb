import type { Page } from '@pet-social/domain';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { ApiError } from '../api-error';
import { callApi } from '../client';
import { checkConnection, isOnline, useConnection } from '../connection';
import { useEdits } from '../edits/define-edit';
import { applyPatches, isUnsent, joinPages } from '../edits/patches';
import type { ApiResponse, AnyInput, Item, ListName, ReadInput, ReadName } from '../endpoints';
import { useSession } from '../session';
import { isGone, queryClient, type CacheKey } from './cache';

interface ReadOptions {
  enabled?: boolean;
  /** For how many milliseconds an answer is shown without asking again. By default, none. */
  staleTime?: number;
  /** Keeps showing the last input's answer while the next loads, as a search does. */
  keepPrevious?: boolean;
  /** Asks again this often while the app is in front. */
  pollMs?: number;
}

export interface Read<Data> {
  /** The cached answer with the waiting edits laid over it. */
  data: Data | undefined;
  /** Set only when there is nothing to show. With neither, it is loading. */
  error: ApiError | undefined;
  refetch: () => Promise<void>;
}

export interface PagedRead<Each, Whole = Page<Each>> extends Read<Whole> {
  items: Each[];
  hasMore: boolean;
  /** Set when the next page failed or cannot be fetched. */
  moreError: ApiError | undefined;
  loadMore: () => void;
}

const NO_ITEMS: Page<never> = { items: [], nextCursor: null };
const NOT_SAVED_HERE = new ApiError({
  status: 0,
  code: 'not_cached',
  detail: 'This isn’t saved on your device yet. It will load when you’re connected.',
});

function useQueryOptions(queryKey: CacheKey, { enabled = true, staleTime, keepPrevious, pollMs }: ReadOptions) {
  const signedIn = useSession(({ session }) => session !== null);
  const unsent = useEdits(({ patches }) => isUnsent(patches, queryKey[1]));
  const placeholderData = keepPrevious ? keepPreviousData : undefined;
  return {
    unsent,
    options: { queryKey, staleTime, placeholderData, refetchInterval: pollMs, enabled: enabled && signedIn && !unsent },
  };
}

function useRead<Data>(key: CacheKey, query: Pick<UseQueryResult, 'error' | 'isEnabled'>, answer?: Data): Read<Data> {
  const patches = useEdits((state) => state.patches);
  const online = useConnection() === 'online';
  const navigation = use(NavigationContext);

  // Tabs and stacked screens stay mounted, so coming back to one has to ask again.
  const refetchIfStale = useEffectEvent(() => {
    if (!query.isEnabled) return;
    void queryClient.refetchQueries({ queryKey: key, exact: true, stale: true }, { cancelRefetch: false });
  });
  useEffect(() => navigation?.addListener('focus', () => refetchIfStale()), [navigation]);

  const data = applyPatches(patches, key, isGone(query.error) ? undefined : answer);
  const stranded = !online && (query.isEnabled || isUnsent(patches, key[1]));
  const failure = isGone(query.error) || !stranded ? query.error : NOT_SAVED_HERE;
  return {
    data,
    error: data === undefined ? (failure ?? undefined) : undefined,
    refetch: async () => {
      if (isOnline()) await queryClient.refetchQueries({ queryKey: key, exact: true });
      else checkConnection();
    },
  };
}

export function useRecord<Name extends ReadName>(
  name: Name,
  input: ReadInput<Name>,
  readOptions: ReadOptions = {},
): Read<ApiResponse<Name>> {
  const { options } = useQueryOptions([name, input as AnyInput, 'record'], readOptions);
  const query = useQuery({ ...options, queryFn: (): Promise<unknown> => callApi(name, input as never) });
  return useRead(options.queryKey, { error: query.error, isEnabled: query.isEnabled }, query.data as ApiResponse<Name>);
}

export function usePaged<Name extends ListName>(
  name: Name,
  input: ReadInput<Name>,
  readOptions: ReadOptions = {},
): PagedRead<Item<Name>, ApiResponse<Name>> {
  const { params, query: filters } = input as AnyInput;
  const { options, unsent } = useQueryOptions([name, input as AnyInput, 'pages'], readOptions);
  const query = useInfiniteQuery({
    ...options,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor }) =>
      callApi(name, { params, query: { ...filters, cursor } } as never) as Promise<Page<unknown>>,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  });
  const { data, error, isEnabled, isPaused, hasNextPage, isFetchNextPageError, isFetchingNextPage, fetchNextPage } =
    query;
  const read = useRead(options.queryKey, { error, isEnabled }, data ?? (unsent ? NO_ITEMS : undefined));
  const moreError = isFetchNextPageError && !isFetchingNextPage ? error : null;
  return {
    ...(read as Read<ApiResponse<Name>>),
    items: (read.data ?? NO_ITEMS).items as Item<Name>[],
    hasMore: hasNextPage && read.data !== undefined,
    moreError: isPaused ? NOT_SAVED_HERE : (moreError ?? undefined),
    loadMore: () => {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}
