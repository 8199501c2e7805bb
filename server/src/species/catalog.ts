import type { Species } from '@pet-social/domain';
import { invalid } from '../lib/http/errors';
import { BIRDS } from './catalog/birds';
import { FISH_AND_INVERTEBRATES } from './catalog/fish-and-invertebrates';
import { MAMMALS } from './catalog/mammals';
import { REPTILES_AND_AMPHIBIANS } from './catalog/reptiles-and-amphibians';

/** Each key has a name, then its synonyms. Pets store the keys, so one is never changed or used again. */
const NAMES_BY_KEY = { ...MAMMALS, ...BIRDS, ...REPTILES_AND_AMPHIBIANS, ...FISH_AND_INVERTEBRATES };

export const SPECIES: Species[] = Object.entries(NAMES_BY_KEY).map(([key, [name, ...synonyms]]) => ({
  key: Number(key),
  name,
  synonyms,
}));

export function requireListedSpecies(key: number | null | undefined): void {
  if (key && !(key in NAMES_BY_KEY)) throw invalid('speciesKey', 'Pick a species from the list, or type your own.');
}
