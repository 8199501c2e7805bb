import { searchLetters, type FoundOwner, type Page, type PetSummary, type SearchScope } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { ownerSummaryColumns } from '../columns/owner';
import { petSummaryColumns } from '../columns/pet';
import { createPageReader } from '../lib/database/page-reader';
import type { PageOrder } from '../lib/database/paging';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner, seesOwner } from '../visibility/visibility';

/** The longest prefix that `search_prefixes` holds. */
const MAX_PREFIX_LENGTH = 10;

const ALPHABETICAL: PageOrder = { direction: 'asc', keys: { 's.words': 'text', 's.name': 'text', 's.id': 'uuid' } };

const TERM_TYPES = { scope: 'text', prefix: 'text', pattern: 'text' } as const;
type Term = keyof typeof TERM_TYPES;

/** What was typed, as the prefix to look up and, if it is longer than that, a pattern for the rest. */
function termsOf(scope: SearchScope, typed: string): Record<Term, string | null> {
  const letters = [...searchLetters(typed)];
  const escaped = letters.map((letter) => letter.replace(/[$(-+?[-^{-}]/, '\\$&'));
  const pattern = letters.length > MAX_PREFIX_LENGTH ? `(?:^| )${escaped.join(' ?')}` : null;
  return { scope, prefix: letters.slice(0, MAX_PREFIX_LENGTH).join(''), pattern };
}

/** Picks the rows of `search_prefixes s` in which a word starts with what was typed. */
function matches({ scope, prefix, pattern }: Record<Term, Sql | string | null>): Sql {
  return sql`s.scope = ${scope} and s.prefix = ${prefix} and coalesce(s.words ~ ${pattern}, true)`;
}

type Search = (
  viewer: Viewer,
  scope: SearchScope,
  typed: string,
  cursor?: string,
) => Promise<Page<PetSummary | FoundOwner>>;

export function createSearch(services: Services): Search {
  const list = { order: ALPHABETICAL, argumentTypes: TERM_TYPES };
  const findPets = createPageReader<PetSummary, Term>(services, {
    ...list,
    query: (viewer, page, terms) => sql`
      select ${petSummaryColumns(viewer)}, ${page.position}
      from search_prefixes s join pets p on p.id = s.id ${joinVisibleOwner(viewer)}
      where ${matches(terms)} and ${page.afterCursor} ${page.orderAndLimit}`,
  });
  const findOwners = createPageReader<FoundOwner, Term>(services, {
    ...list,
    query: (viewer, page, terms) => sql`
      select ${ownerSummaryColumns(viewer, 'o')}, o.pet_count as "petCount", ${page.position}
      from search_prefixes s join owners o on o.id = s.id
      where ${matches(terms)} and ${page.afterCursor} and ${seesOwner(viewer, 'o')} ${page.orderAndLimit}`,
  });
  return (viewer, scope, typed, cursor) =>
    (scope === 'owner' ? findOwners : findPets)(viewer, cursor, termsOf(scope, typed));
}
