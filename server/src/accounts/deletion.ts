import sql, { raw } from 'sql-template-tag';
import { isLockTimeout, lockMembers, stopWaitingForLocks } from '../lib/database/locks';
import type { Db } from '../lib/database/db';
import type { Job } from '../lib/jobs';
import { discardMailTo } from '../lib/outbox';
import { inTransaction, type Services } from '../lib/services';
import { queueFileSweep } from '../files/sweep';
import { hideMember } from '../trust/hiding';
import { endSessions } from '../sessions/sessions';
import { spendUnusedLinks } from './passwords';

export const ROWS_PER_BATCH = 1000;

const OF_THEIR_PETS = 'join pets p on p.id = doomed.pet_id where p.owner_id';

/** Cascades would remove all of this with the owner, but these can be too many rows for one short transaction. */
const LONG_LISTS = [
  ['notifications', OF_THEIR_PETS],
  ['notifications', 'where doomed.owner_id'],
  ['follows', OF_THEIR_PETS],
  ['media', 'where doomed.owner_id'],
  ['pets', 'where doomed.owner_id'],
] as const;

/** Returns whether the owner is gone, or there is more to do. */
function purgeBatch(outer: Services, ownerId: string): Promise<boolean> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    await lockMembers(tx, [ownerId]);
    // Its cascades reach the rows of any number of other members.
    await stopWaitingForLocks(tx);
    for (const [table, owned] of LONG_LISTS) {
      const removed = await tx.run(sql`
        delete from ${raw(table)} where ctid = any (array(
          select doomed.ctid from ${raw(table)} doomed ${raw(owned)} = ${ownerId} limit ${ROWS_PER_BATCH}))`);
      if (removed === ROWS_PER_BATCH) return false;
    }
    await tx.run(sql`delete from owners where id = ${ownerId}`);
    await queueFileSweep(services);
    return true;
  });
}

export const purgeOwner: Job<{ ownerId: string }> = {
  name: 'purge-owner',
  timeLimitSeconds: 60,
  async run(services, { ownerId }) {
    const isGone = await purgeBatch(services, ownerId).catch((error) => {
      if (!isLockTimeout(error)) throw error;
      return false;
    });
    if (!isGone) await services.jobs.enqueue(services.db, purgeOwner, { ownerId });
  },
};

/** Ends the account and hides its owner at once. The rows and files follow by a job. */
export function deleteAccount(outer: Services, accountId: string): Promise<void> {
  return inTransaction(outer, async (services) => {
    const { db: tx, jobs, settings } = services;
    await lockMembers(tx, sql`select id from owners where account_id = ${accountId}`);
    // This lock holds off an Owner Setup, which would leave an owner that nothing purges.
    const account = await tx.first<{ email: string }>(
      sql`select email from accounts where id = ${accountId} for update`,
    );
    if (!account) return;
    const owner = await tx.first<{ id: string }>(sql`select id from owners where account_id = ${accountId}`);
    if (owner) {
      await hideMember(services, owner.id, 'deletion');
      await jobs.enqueue(tx, purgeOwner, { ownerId: owner.id });
    }
    await endSessions(services, accountId);
    await spendUnusedLinks(tx, accountId);
    await tx.run(sql`delete from accounts where id = ${accountId}`);
    await discardMailTo(settings, account.email);
  });
}

/** Only an account's own devices know its id. */
export async function accountExists(db: Db, accountId: string): Promise<boolean> {
  return (await db.run(sql`select from accounts where id = ${accountId}`)) > 0;
}
