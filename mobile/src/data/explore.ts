import { isLongEnoughToSearch, type SearchScope } from '@pet-social/domain';
import { useDebounce } from 'use-debounce';
import type { Item } from '@/lib/endpoints';
import { usePaged, type PagedRead } from './reads/use-paged';

const TYPING_PAUSE_MS = 200;

/** Undefined while too little is typed. */
export function useSearch(typed: string, scope: SearchScope): PagedRead<Item<'search'>> | undefined {
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const enabled = isLongEnoughToSearch(q);
  const results = usePaged('search', { query: { q, scope } }, { enabled });
  return enabled ? results : undefined;
}
