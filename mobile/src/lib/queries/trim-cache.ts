import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read back a row over 2 MB, and a browser must keep room for the edit queue. */
export const MAX_CACHE_CHARACTERS = 600_000;
const KEPT_PAGES = 2;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function withFirstPages(query: SavedQuery): SavedQuery {
  if (query.queryKey[2] !== 'pages') return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
  return { ...query, state: { ...query.state, data } };
}

/** Keeps the member's own record, then whatever was seen most recently and still fits. */
export function trimCache(client: PersistedClient): PersistedClient {
  const worth = ({ queryKey, state }: SavedQuery): number => (queryKey[0] === 'getMe' ? Infinity : state.dataUpdatedAt);
  let room = MAX_CACHE_CHARACTERS;
  const queries = client.clientState.queries
    .map(withFirstPages)
    .sort((one, other) => worth(other) - worth(one))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return { ...client, clientState: { mutations: [], queries } };
}
