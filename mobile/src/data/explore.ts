import { isLongEnoughToSearch, type SearchScope } from '@pet-social/domain';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useConnection } from '@/lib/connection';
import type { Item } from '@/lib/endpoints';
import { usePaged, type PagedRead } from './reads/use-paged';

const TYPING_PAUSE_MS = 200;

interface SearchQuery {
  q: string;
  scope: SearchScope;
}

export interface Search extends PagedRead<Item<'search'>> {
  /** What these are the results of. */
  query: SearchQuery;
}

/** Undefined while too little is typed. Offline, a search that was never made keeps the last one's results. */
export function useSearch(typed: string, scope: SearchScope): Search | undefined {
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const enabled = isLongEnoughToSearch(q);
  const query = { q, scope };
  const results = usePaged('search', { query }, { enabled });

  const [answered, setAnswered] = useState<SearchQuery>();
  if (results.data && (answered?.q !== q || answered.scope !== scope)) setAnswered(query);
  const earlier = usePaged('search', { query: answered ?? query }, { enabled: false });
  const isOffline = useConnection() !== 'online';

  if (!enabled) return undefined;
  return isOffline && answered && !results.data ? { ...earlier, query: answered } : { ...results, query };
}
