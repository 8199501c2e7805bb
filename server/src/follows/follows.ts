import type { FollowedPet, FollowState, Page } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockViewer, ownersOfPets } from '../lib/database/locks';
import { newestFirst, readPage } from '../lib/database/paging';
import { conflict } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import { applyPreferences } from '../notifications/mark-read';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { petSummaryColumns } from '../columns/pet';
import { readPet, requireVisiblePet } from '../pets/read';
import { announceReaction } from './reactions';

/** Updates the pets that gain a follower. A newcomer has no open window, so the next change must be delivered. */
export function markFollowed(now: Date): Sql {
  return sql`
    update pets set quiet_until = null,
                    last_followed_at = greatest(${now}, last_followed_at, updated_at + interval '1 ms')`;
}

export function follow(outer: Services, viewer: Viewer, petId: string, muted?: boolean): Promise<FollowState> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    await lockViewer(tx, viewer, ownersOfPets(petId));
    const { ownerId } = await requireVisiblePet(tx, viewer, petId);
    if (ownerId === viewer.id) throw conflict('own_pet', 'You cannot follow your own pet.');

    const alreadyFollows = await tx.run(sql`
      update follows set muted = coalesce(${muted ?? null}, muted) where pet_id = ${petId} and owner_id = ${viewer.id}`);
    if (!alreadyFollows) {
      await tx.run(sql`
        with followed as (${markFollowed(viewer.now)} where id = ${petId} returning id, last_followed_at)
        insert into follows (pet_id, owner_id, muted, created_at)
        select id, ${viewer.id}, ${muted ?? false}, last_followed_at from followed`);
      await announceReaction(services, viewer, { kind: 'new_follower', subjectId: petId, petId, petOwnerId: ownerId });
    }
    await applyPreferences(tx, viewer, petId);
    return readPet(tx, viewer, petId);
  });
}

export function mute(db: Db, viewer: Viewer, petId: string, muted: boolean): Promise<FollowState> {
  return db.transaction(async (tx) => {
    await lockViewer(tx, viewer, ownersOfPets(petId));
    await requireVisiblePet(tx, viewer, petId);
    const follows = await tx.run(
      sql`update follows set muted = ${muted} where pet_id = ${petId} and owner_id = ${viewer.id}`,
    );
    if (!follows) throw conflict('not_following', 'You no longer follow this pet.');
    await applyPreferences(tx, viewer, petId);
    return readPet(tx, viewer, petId);
  });
}

export function unfollow(db: Db, viewer: Viewer, petId: string): Promise<FollowState> {
  return db.transaction(async (tx) => {
    await lockViewer(tx, viewer, ownersOfPets(petId));
    await tx.run(sql`delete from follows where pet_id = ${petId} and owner_id = ${viewer.id}`);
    await applyPreferences(tx, viewer, petId);
    return readPet(tx, viewer, petId);
  });
}

export function listFollowing(db: Db, viewer: Viewer, cursor?: string): Promise<Page<FollowedPet>> {
  return readPage(
    db,
    newestFirst('f.created_at', 'f.pet_id'),
    cursor,
    (page) => sql`
      select ${petSummaryColumns(viewer)}, f.muted, ${page.position}
      from follows f join pets p on p.id = f.pet_id ${joinVisibleOwner(viewer)}
      where f.owner_id = ${viewer.id} and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}
