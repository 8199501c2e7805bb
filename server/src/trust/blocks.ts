import type { BlockedMember, Page } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { ownerNameColumns } from '../columns/owner';
import { removeHeartsGiven } from '../follows/hearts';
import { applyPreferences } from '../notifications/mark-read';
import type { Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import { conflict, found } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { isOwner } from '../owners/find';
import { lockPair } from './locks';
import { removeVouch } from './vouches';

/** Looks past blocks, so that blocking can be repeated and two members can each hold their own. */
async function findMember(db: Db, { now }: Viewer, idOrHandle: string): Promise<string> {
  const member = await db.first<{ id: string }>(sql`select o.id from owners o where ${isOwner(idOrHandle, now)}`);
  return found(member, 'owner').id;
}

/** Ends what one member has given or asked of the other: a vouch, follows and pending family links. */
async function cutTies(services: Services, fromId: string, toId: string): Promise<void> {
  const { db: tx } = services;
  const theirPets = sql`select id from pets where owner_id = ${toId}`;
  const follows = sql`f.owner_id = ${fromId} and f.pet_id in (${theirPets})`;
  await removeVouch(services, fromId, toId);
  await tx.run(sql`delete from follows f where ${follows}`);
  await applyPreferences(tx, { id: fromId, now: services.clock() });
  await removeHeartsGiven(tx, fromId, toId);
  await tx.run(sql`
    delete from family_links
    where state = 'pending' and requested_by = ${fromId} and (from_pet_id in (${theirPets}) or to_pet_id in (${theirPets}))`);
}

export function block(outer: Services, viewer: Viewer, idOrHandle: string): Promise<void> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    const memberId = await findMember(tx, viewer, idOrHandle);
    if (memberId === viewer.id) throw conflict('own_profile', 'You cannot block yourself.');
    await lockPair(tx, viewer, memberId);
    await tx.run(sql`
      insert into blocks (blocker_id, blocked_id, created_at) values (${viewer.id}, ${memberId}, ${viewer.now})
      on conflict do nothing`);
    await cutTies(services, viewer.id, memberId);
    await cutTies(services, memberId, viewer.id);
  });
}

export async function unblock(db: Db, viewer: Viewer, idOrHandle: string): Promise<void> {
  const memberId = await findMember(db, viewer, idOrHandle);
  await db.run(sql`delete from blocks where blocker_id = ${viewer.id} and blocked_id = ${memberId}`);
}

/** A suspended member stays on the list, since the block will still hold when they come back. */
export function listBlocked(db: Db, viewer: Viewer, cursor?: string): Promise<Page<BlockedMember>> {
  return readPage(
    db,
    newestFirst('b.created_at', 'b.blocked_id'),
    cursor,
    (page) => sql`
      select ${ownerNameColumns('o')}, iso(b.created_at) as "blockedAt", ${page.position}
      from blocks b join owners o on o.id = b.blocked_id and o.deletion_requested_at is null
      where b.blocker_id = ${viewer.id} and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}
