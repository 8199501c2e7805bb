// Keeps `owners.established`, and with it each owner's count of vouches from established members, up to date.
import { newAccountsBegin } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Backfill } from '../lib/database/backfills';
import type { Db } from '../lib/database/db';
import type { Job } from '../lib/jobs';
import { lockWithVouched } from './locks';

/** Few enough that nobody waits long for the locks. */
const MEMBERS_PER_BATCH = 200;

/** Whether `owners o` has become established, or has stopped being so. Age alone is never enough. */
function isStale(now: Date): Sql {
  return sql`o.established <> (o.created_at <= ${newAccountsBegin(now)} and (
    exists (select from accounts where id = o.account_id and email_proven_at is not null)
    or exists (select from pets where owner_id = o.id and cover_media_id is not null)))`;
}

function updateBatch(db: Db, ids: string[], now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await lockWithVouched(tx, ids);
    const changed = await tx.all<{ id: string }>(sql`
      update owners o set established = not established where id = any (${ids}) and ${isStale(now)} returning id`);
    await tx.run(sql`
      update owners o set established_vouch_count = o.established_vouch_count + moved.step
      from (
        select v.owner_id, sum(case when voucher.established then 1 else -1 end) as step
        from vouches v join owners voucher on voucher.id = v.voucher_id and not voucher.hidden
        where v.voucher_id = any (${changed.map(({ id }) => id)}) group by 1) moved
      where o.id = moved.owner_id`);
  });
}

/** For one member, or without `ownerId` for all. */
export async function updateEstablished(db: Db, now: Date, ownerId?: string): Promise<void> {
  const { ids } = await db.one<{ ids: string[] }>(sql`
    select coalesce(json_agg(id), '[]') as ids from owners o
    where ${ownerId ? sql`o.id = ${ownerId}` : sql`true`} and ${isStale(now)}`);
  for (let start = 0; start < ids.length; start += MEMBERS_PER_BATCH) {
    await updateBatch(db, ids.slice(start, start + MEMBERS_PER_BATCH), now);
  }
}

export const establishMembers: Job = {
  name: 'establish-members',
  cron: '17 * * * *',
  timeLimitSeconds: 600,
  run: ({ db, clock }) => updateEstablished(db, clock()),
};

export const establishStoredMembers: Backfill = {
  name: 'established-members',
  run: (tx) => updateEstablished(tx, new Date()),
};
