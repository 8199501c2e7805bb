import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/paging';
import { characterCount, textField } from '../common/text';
import { ownerSummary } from '../owners/owner';
import { petSummary } from '../pets/pet';
import { searchLetters } from './words';

export const SEARCH_LENGTH = { min: 2, max: 100 } as const;

const searchScope = z.enum(['name', 'breed', 'owner'], 'Scope is name, breed or owner.');
export type SearchScope = z.infer<typeof searchScope>;

export function isLongEnoughToSearch(typed: string): boolean {
  return characterCount(searchLetters(typed)) >= SEARCH_LENGTH.min;
}

const foundOwner = ownerSummary.extend({ petCount: z.number() });
export type FoundOwner = z.infer<typeof foundOwner>;

export const searchEndpoints = defineEndpoints({
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Pets by the start of a word in their name, breed or species, or owners by their handle or display name',
    query: pageQuery.extend({
      q: textField({ label: 'A search', max: SEARCH_LENGTH.max }).refine(
        isLongEnoughToSearch,
        `Type at least ${SEARCH_LENGTH.min} characters to search.`,
      ),
      scope: searchScope.default('name'),
    }),
    response: pageOf(z.union([petSummary, foundOwner])),
  },
});
