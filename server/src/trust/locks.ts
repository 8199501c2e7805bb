import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { notFound } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';

/**
 * Every change to a vouch, a block or a member's standing first locks the members it touches, as a follow does.
 * Taking the locks in order keeps two such changes from waiting on each other.
 */
export async function lockOwners(tx: Db, ids: string[] | Sql): Promise<void> {
  await tx.run(sql`select from owners where id = any (${ids}) order by id for no key update`);
}

/** Locks these members and all whom they vouched for, whose counts move with their standing. */
export function lockWithVouched(tx: Db, ids: string[]): Promise<void> {
  return lockOwners(tx, sql`array(select owner_id from vouches where voucher_id = any (${ids})) || ${ids}::uuid[]`);
}

/** Locks the viewer and another member, and throws if either has been hidden meanwhile. */
export async function lockPair(tx: Db, viewer: Viewer, ownerId: string): Promise<void> {
  const ids = [...new Set([viewer.id, ownerId])];
  await lockOwners(tx, ids);
  const shown = await tx.run(sql`select from owners where id = any (${ids}) and not hidden`);
  if (shown < ids.length) throw notFound('owner');
}

/** Locks the pets of the `follows f` that match, before their follower counts move. */
export async function lockFollowedPets(tx: Db, follows: Sql): Promise<void> {
  await tx.run(sql`
    select from pets where id = any (array(select f.pet_id from follows f where ${follows}))
    order by id for no key update`);
}
