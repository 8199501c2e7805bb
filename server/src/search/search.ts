import { normalizeForSearch, type FoundOwner, type Page, type PetSummary } from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { readPage } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner, seesOwner } from '../visibility/visibility';
import { ownerSummaryColumns } from '../columns/owner';
import { petSummaryColumns } from '../columns/pet';

const SEARCH_COLUMNS = { name: 'p.name_folded', breed: 'p.breed_folded' };
const LAST_CODE_POINT = '\u{10ffff}';

/** A range rather than `like`: it uses the index under any plan, and `%` and `_` mean nothing in it. */
function startsWith(column: string, typed: string): Sql {
  const prefix = normalizeForSearch(typed);
  return sql`${raw(column)} >= ${prefix} and ${raw(column)} < ${prefix + LAST_CODE_POINT}`;
}

export function searchPets(
  db: Db,
  viewer: Viewer,
  scope: keyof typeof SEARCH_COLUMNS,
  typed: string,
  cursor?: string,
): Promise<Page<PetSummary>> {
  const column = SEARCH_COLUMNS[scope];
  return readPage(
    db,
    { direction: 'asc', keys: { [column]: 'text', 'p.id': 'uuid' } },
    cursor,
    (page) => sql`
      select ${petSummaryColumns(viewer)}, ${page.position}
      from pets p ${joinVisibleOwner(viewer)}
      where ${page.afterCursor} and ${startsWith(column, typed)} ${page.orderAndLimit}`,
  );
}

export function searchOwners(db: Db, viewer: Viewer, typed: string, cursor?: string): Promise<Page<FoundOwner>> {
  return readPage(
    db,
    { direction: 'asc', keys: { 'o.handle': 'text' } },
    cursor,
    (page) => sql`
      select ${ownerSummaryColumns(viewer, 'o')}, o.pet_count as "petCount", ${page.position}
      from owners o
      where ${page.afterCursor} and ${startsWith('o.handle', typed)} and ${seesOwner(viewer, 'o')}
      ${page.orderAndLimit}`,
  );
}
