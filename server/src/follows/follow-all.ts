import type { OwnerFollows } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockViewer } from '../lib/database/locks';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { visibleOwnerId } from '../owners/find';
import { follow } from './follows';

const isFollowed = (viewer: Viewer): Sql =>
  sql`exists (select from follows where pet_id = p.id and owner_id = ${viewer.id})`;

export async function countOwnerFollows(db: Db, viewer: Viewer, ownerId: string): Promise<OwnerFollows> {
  return db.one(sql`
    select count(*) as "petCount", count(*) filter (where ${isFollowed(viewer)}) as "followedCount"
    from pets p where p.owner_id = ${await visibleOwnerId(db, viewer, ownerId)}`);
}

export function followAll(outer: Services, viewer: Viewer, ownerId: string): Promise<OwnerFollows> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    const id = await visibleOwnerId(tx, viewer, ownerId);
    await lockViewer(tx, viewer, [id]);
    const pets = await tx.all<{ id: string }>(sql`
      select id from pets p where p.owner_id = ${id} and not ${isFollowed(viewer)}`);
    for (const pet of pets) await follow(services, viewer, pet.id);
    return countOwnerFollows(tx, viewer, ownerId);
  });
}
