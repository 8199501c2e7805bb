import { isLongEnoughToSearch, type SearchScope } from '@pet-social/domain';
import { useEffect, useState } from 'react';
import type { Item } from '@/lib/endpoints';
import { usePaged, type PagedRead } from '@/lib/queries/reads';

const TYPING_PAUSE_MS = 200;

/** Searches after a pause in typing, and keeps the last results until the next have come. Undefined for too short a text. */
export function useSearch(typed: string, scope: SearchScope): PagedRead<Item<'search'>> | undefined {
  const [q, setQ] = useState(typed.trim());
  useEffect(() => {
    const pause = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
  const enabled = isLongEnoughToSearch(q);
  const results = usePaged('search', { query: { q, scope } }, { enabled, keepPrevious: true });
  return enabled ? results : undefined;
}
