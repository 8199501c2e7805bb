import { queryOptions } from '@tanstack/react-query';
import { ApiError } from '@/lib/api-error';
import { callApi } from '@/lib/client';
import { timestamp } from '@/lib/clock';
import type { ApiResponse, Input, ReadName } from '@/lib/endpoints';
import { currentToken } from '@/lib/session';
import { recordKind, responseShape } from '../records/shapes';
import { changeSaved, receiveRead } from '../records/store';
import { withPage, type HeldPage, type ReadKey } from './pages';
import { queryClient } from './query-client';

const NO_PAGES: HeldPage[] = [];

export const heldPages = (key: ReadKey): HeldPage[] => queryClient.getQueryData(key) ?? NO_PAGES;

/** The id of the record that a read is of. An owner can also be asked for by handle. */
export function subjectOf([, , { params }]: ReadKey, pages: HeldPage[]): string | undefined {
  return (pages[0]?.data as { id?: string } | undefined)?.id ?? params?.id;
}

async function fetchPage(key: ReadKey, cursor: string | null): Promise<HeldPage[]> {
  const [, name, { params, query }] = key;
  const [shape, token, readAt] = [responseShape(name), currentToken(), timestamp()];
  const response = await callApi(name, { params, query: { ...query, cursor } } as never).catch((error: ApiError) => {
    const [kind, id] = [recordKind(shape), subjectOf(key, heldPages(key))];
    if (error.status === 404 && kind && id && token === currentToken()) {
      changeSaved((draft) => draft.remove(kind, id), readAt);
    }
    throw error;
  });
  // Another account may have signed in meanwhile.
  if (token !== currentToken()) throw ApiError.signedOut();
  return withPage(heldPages(key), { cursor, readAt, ...receiveRead(shape, response, readAt) });
}

/** The query that holds a read, set to fetch its page at `cursor`. `refresh.ts` decides when. */
export const readQuery = (key: ReadKey, cursor: string | null = null) =>
  queryOptions({
    queryKey: key,
    queryFn: () => fetchPage(key, cursor),
    // A query that has data keeps its error while it tries again, so a screen does not flash its skeleton.
    initialData: NO_PAGES,
    enabled: false,
    networkMode: 'always',
  });

/** Stores a response that was fetched outside a screen, as if that read had just been made. */
export function holdRead<Name extends ReadName>(name: Name, input: Input<Name>, response: ApiResponse<Name>): void {
  const readAt = timestamp();
  const page = { cursor: null, readAt, ...receiveRead(responseShape(name), response, readAt) };
  queryClient.setQueryData(['read', name, input], [page]);
}
