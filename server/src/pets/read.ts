import type { Page, PetProfile, PetSummary } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { batchQuery } from '../lib/database/batch';
import type { Db } from '../lib/database/db';
import { newestFirst, readPage, type PageOrder } from '../lib/database/paging';
import { found } from '../lib/http/errors';
import type { Services } from '../lib/services';
import type { Audience, Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { petProfileColumns, petSummaryColumns } from '../columns/pet';

function selectPet(viewer: Audience, petId: string | Sql): Sql {
  return sql`select ${petProfileColumns(viewer)} from pets p ${joinVisibleOwner(viewer)} where p.id = ${petId} limit 1`;
}

export async function readPet(db: Db, viewer: Viewer, petId: string): Promise<PetProfile> {
  return found(await db.first<PetProfile>(selectPet(viewer, petId)), 'pet');
}

/** Like `readPet`, but in batches. */
export function createPetReader({ db, clock }: Services): (viewer: Viewer, petId: string) => Promise<PetProfile> {
  const read = batchQuery<PetProfile, 'viewerId' | 'petId'>(db, { viewerId: 'uuid', petId: 'uuid' }, (args) =>
    selectPet({ id: args.viewerId, now: clock() }, args.petId),
  );
  return async (viewer, petId) => found((await read({ viewerId: viewer.id, petId }))[0], 'pet');
}

/** Throws a 404 unless the viewer may see the pet. */
export async function requireVisiblePet(db: Db, viewer: Viewer, petId: string): Promise<{ ownerId: string }> {
  const pet = await db.first<{ ownerId: string }>(sql`
    select p.owner_id as "ownerId" from pets p ${joinVisibleOwner(viewer)} where p.id = ${petId}`);
  return found(pet, 'pet');
}

export function listRecentPets(db: Db, viewer: Viewer, cursor?: string): Promise<Page<PetSummary>> {
  return readPage(
    db,
    newestFirst('p.updated_at', 'p.id'),
    cursor,
    (page) => sql`
      select ${petSummaryColumns(viewer)}, ${page.position}
      from pets p ${joinVisibleOwner(viewer)}
      where ${page.afterCursor} ${page.orderAndLimit}`,
  );
}

const BY_NAME = { 'p.name_words': 'text', 'p.id': 'uuid' } as const;
const OWN_PET_ORDERS = {
  completeness: { 'p.completeness': 'integer', ...BY_NAME },
  name: { '(p.died_on is not null)': 'boolean', ...BY_NAME },
} satisfies Record<string, PageOrder['keys']>;

export function listOwnPets(
  db: Db,
  viewer: Viewer,
  { cursor, order = 'completeness' }: { cursor?: string; order?: keyof typeof OWN_PET_ORDERS },
): Promise<Page<PetProfile>> {
  return readPage(
    db,
    { direction: 'asc', keys: OWN_PET_ORDERS[order] },
    cursor,
    (page) => sql`
      select ${petProfileColumns(viewer)}, ${page.position}
      from pets p join owners o on o.id = p.owner_id
      where p.owner_id = ${viewer.id} and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}
