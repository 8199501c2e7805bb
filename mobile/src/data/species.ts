import { normalizeForSearch, PET_LIMITS, type Species } from '@pet-social/domain';
import { useLatestDefined } from '@/lib/use-latest-defined';
import { useRecord } from './reads/use-record';

/** The list changes only with a release of the server. */
const FRESH_FOR_MS = 24 * 60 * 60 * 1000;

/** The best matches, or the most kept animals before anything is typed. Free text works without them, so a failure shows none. */
export function useSpeciesMatches(typed: string): Species[] {
  const query = { q: normalizeForSearch(typed).slice(0, PET_LIMITS.species) };
  const { data } = useRecord('listSpecies', { query }, { freshForMs: FRESH_FOR_MS });
  return useLatestDefined(data)?.items ?? [];
}
