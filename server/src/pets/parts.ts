import type { Page } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { readPage, type PageOrder } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { requireVisiblePet } from './read';

interface PartsQuery {
  columns: Sql;
  from: Sql;
  where: Sql;
  order: PageOrder;
}

/** The order of a timeline whose rows have this alias. */
export function latestDateFirst(alias: string): PageOrder {
  return {
    direction: 'desc',
    keys: { [`${alias}.date`]: 'date', [`${alias}.created_at`]: 'timestamptz', [`${alias}.id`]: 'uuid' },
  };
}

/** A page of a pet's media, achievements or health entries, or a 404 if the pet, aliased `p`, is not visible. */
export async function readPartsPage<Item>(
  db: Db,
  viewer: Viewer,
  petId: string,
  cursor: string | undefined,
  { columns, from, where, order }: PartsQuery,
): Promise<Page<Item>> {
  // The limit sits inside the lateral join, so that a long list is read by its index and never sorted whole.
  const page = await readPage<Item>(
    db,
    order,
    cursor,
    ({ position, afterCursor, orderAndLimit }) => sql`
      select part.* from pets p ${joinVisibleOwner(viewer)},
      lateral (select ${columns}, ${position} from ${from} where ${where} and ${afterCursor} ${orderAndLimit}) part
      where p.id = ${petId}`,
  );
  if (page.items.length === 0) await requireVisiblePet(db, viewer, petId);
  return page;
}

/** Whether a patch gives a part something new to see. Clearing a field is a deletion, and so is silent. */
export function addsOrAlters<Part extends object>(part: Part, patch: Partial<Part>): boolean {
  return Object.entries(patch).some(([field, value]) => value !== null && value !== part[field as keyof Part]);
}
