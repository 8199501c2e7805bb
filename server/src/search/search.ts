import { searchLetters, type FoundOwner, type Page, type PetSummary, type SearchScope } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { ownerSummaryColumns } from '../columns/owner';
import { petSummaryColumns } from '../columns/pet';
import type { Db } from '../lib/database/db';
import { readPage, type PageOrder } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner, seesOwner } from '../visibility/visibility';

/** The longest prefix that `search_prefixes` holds. */
const MAX_PREFIX_LENGTH = 5;

const ALPHABETICAL: PageOrder = { direction: 'asc', keys: { 's.words': 'text', 's.name': 'text', 's.id': 'uuid' } };

/** Picks the rows of `search_prefixes s` in which a word starts with what was typed. */
function matches(scope: SearchScope, typed: string): Sql {
  const letters = [...searchLetters(typed)];
  const hasPrefix = sql`s.scope = ${scope} and s.prefix = ${letters.slice(0, MAX_PREFIX_LENGTH).join('')}`;
  if (letters.length <= MAX_PREFIX_LENGTH) return hasPrefix;
  const pattern = letters.map((letter) => letter.replace(/[$(-+?[-^{-}]/, '\\$&')).join(' ?');
  return sql`${hasPrefix} and s.words ~ ${`(?:^| )${pattern}`}`;
}

export function searchPets(
  db: Db,
  viewer: Viewer,
  scope: Exclude<SearchScope, 'owner'>,
  typed: string,
  cursor?: string,
): Promise<Page<PetSummary>> {
  return readPage(
    db,
    ALPHABETICAL,
    cursor,
    (page) => sql`
      select ${petSummaryColumns(viewer)}, ${page.position}
      from search_prefixes s join pets p on p.id = s.id ${joinVisibleOwner(viewer)}
      where ${matches(scope, typed)} and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}

export function searchOwners(db: Db, viewer: Viewer, typed: string, cursor?: string): Promise<Page<FoundOwner>> {
  return readPage(
    db,
    ALPHABETICAL,
    cursor,
    (page) => sql`
      select ${ownerSummaryColumns(viewer, 'o')}, o.pet_count as "petCount", ${page.position}
      from search_prefixes s join owners o on o.id = s.id
      where ${matches('owner', typed)} and ${page.afterCursor} and ${seesOwner(viewer, 'o')} ${page.orderAndLimit}`,
  );
}
