import { normalizeForSearch, PET_LIMITS, type Species } from '@pet-social/domain';
import { useRecord } from '@/lib/queries/reads';

/** The list changes only with a release of the server. */
const FRESH_FOR_MS = 24 * 60 * 60 * 1000;

/** The best matches, or the most kept animals before anything is typed. Free text works without them, so a failure shows none. */
export function useSpeciesMatches(typed: string): Species[] {
  const query = { q: normalizeForSearch(typed).slice(0, PET_LIMITS.species) };
  return useRecord('listSpecies', { query }, { staleTime: FRESH_FOR_MS, keepPrevious: true }).data?.items ?? [];
}
