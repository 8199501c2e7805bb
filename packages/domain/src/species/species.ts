import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/paging';

/** Species keys come in blocks of a thousand, one for each kind in this order: 1001 is a dog, 2001 a cat. */
// prettier-ignore
const KINDS_BY_BLOCK = [
  'other', 'dog', 'cat', 'smallMammal', 'horse', 'farm', 'bird', 'poultry', 'reptile', 'amphibian', 'fish', 'invertebrate',
] as const;

export type AnimalKind = (typeof KINDS_BY_BLOCK)[number];

/** Works from the key alone, so the app needs neither the list nor a connection. */
export function animalKindOf(speciesKey: number | null | undefined): AnimalKind {
  return KINDS_BY_BLOCK[Math.floor((speciesKey ?? 0) / 1000)] ?? 'other';
}

export const species = z.object({ key: z.number(), name: z.string(), synonyms: z.array(z.string()) });
export type Species = z.infer<typeof species>;

export const speciesEndpoints = defineEndpoints({
  listSpecies: {
    method: 'GET',
    path: '/species',
    summary: 'Kept animals by name or everyday synonym, best match first',
    query: pageQuery.extend({ q: z.string().max(1200).optional() }),
    response: pageOf(species),
  },
});
