import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockMembers, lockViewer } from '../lib/database/locks';
import { notFound } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';

/** Locks these members and all whom they vouched for, whose counts move with their standing. */
export async function lockWithVouched(tx: Db, ids: string[]): Promise<void> {
  // Their vouches can change until they are locked themselves.
  await lockMembers(tx, ids);
  await lockMembers(tx, sql`select owner_id from vouches where voucher_id = any (${ids})`);
}

/** Locks the viewer and another member, and throws if either has been hidden meanwhile. */
export async function lockPair(tx: Db, viewer: Viewer, ownerId: string): Promise<void> {
  await lockViewer(tx, viewer, [ownerId]);
  if (!(await tx.run(sql`select from owners where id = ${ownerId} and not hidden`))) throw notFound('owner');
}
