import type { OwnerSummary, Page } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { ownerSummaryColumns } from '../columns/owner';
import type { Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import { notYours } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { requireVisiblePet } from '../pets/read';
import { seesOwner } from '../visibility/visibility';

/** The members behind some follows or hearts, newest first. */
export function listMembers(db: Db, viewer: Viewer, rows: Sql, cursor?: string): Promise<Page<OwnerSummary>> {
  return readPage(
    db,
    newestFirst('given.created_at', 'given.owner_id'),
    cursor,
    (page) => sql`
      select ${ownerSummaryColumns(viewer, 'o')}, ${page.position}
      from (${rows}) given join owners o on o.id = given.owner_id
      where ${seesOwner(viewer, 'o')} and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}

export async function listFollowers(
  db: Db,
  viewer: Viewer,
  petId: string,
  cursor?: string,
): Promise<Page<OwnerSummary>> {
  const { ownerId } = await requireVisiblePet(db, viewer, petId);
  if (ownerId !== viewer.id) throw notYours('pet');
  return listMembers(db, viewer, sql`select * from follows where pet_id = ${petId}`, cursor);
}
