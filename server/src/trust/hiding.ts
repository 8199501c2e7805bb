import sql, { raw, type Sql } from 'sql-template-tag';
import { endSessions } from '../sessions/sessions';
import { markFollowed } from '../follows/follows';
import { pauseHearts } from '../follows/hearts';
import type { Db } from '../lib/database/db';
import { lockMembers, ownersOfPets } from '../lib/database/locks';
import { inTransaction, type Services } from '../lib/services';
import { countVouches } from './badges';
import { lockWithVouched } from './locks';

const HIDDEN_SINCE = { suspension: raw('suspended_at'), deletion: raw('deletion_requested_at') };

interface Standing {
  hidden: boolean;
  accountId: string | null;
}

const vouchesBy = (ownerId: string): Sql => sql`select * from vouches where voucher_id = ${ownerId}`;

/** Locks a member and all whose counts they are part of. Returns nothing for one who has been purged. */
async function lockMember(tx: Db, ownerId: string): Promise<Standing | undefined> {
  await lockWithVouched(tx, [ownerId]);
  const followedOrHearted = sql`
    select pet_id from follows where owner_id = ${ownerId}
    union all select pet_id from paused_follows where owner_id = ${ownerId}
    union all select c.pet_id from hearts h join feed_cards c on c.id = h.card_id where h.owner_id = ${ownerId}`;
  await lockMembers(tx, ownersOfPets(followedOrHearted));
  return tx.first(sql`select hidden, account_id as "accountId" from owners where id = ${ownerId}`);
}

async function pauseFollows(tx: Db, ownerId: string): Promise<void> {
  await tx.run(sql`
    with paused as (delete from follows where owner_id = ${ownerId} returning owner_id, pet_id, muted, created_at)
    insert into paused_follows (owner_id, pet_id, muted, created_at) select * from paused`);
}

async function resumeFollows(tx: Db, ownerId: string, now: Date): Promise<void> {
  await tx.run(sql`${markFollowed(now)} where id in (select pet_id from paused_follows where owner_id = ${ownerId})`);
  await tx.run(sql`
    with resumed as (
      delete from paused_follows where owner_id = ${ownerId} returning owner_id, pet_id, muted, created_at)
    insert into follows (owner_id, pet_id, muted, created_at) select * from resumed`);
}

/**
 * Hides a member from everyone, ends their sessions, and takes their vouches and follows out of other members' counts
 * and badges. It joins an open transaction and is safe to repeat. Deleting the `owners` row later moves no count.
 */
export function hideMember(outer: Services, ownerId: string, cause: keyof typeof HIDDEN_SINCE): Promise<void> {
  return inTransaction(outer, async (services) => {
    const { db: tx, clock } = services;
    const before = await lockMember(tx, ownerId);
    if (!before) return;
    const since = HIDDEN_SINCE[cause];
    await tx.run(sql`update owners set ${since} = coalesce(${since}, ${clock()}) where id = ${ownerId}`);
    if (before.accountId) await endSessions(services, before.accountId);
    if (before.hidden) return;
    await countVouches(services, vouchesBy(ownerId), cause === 'suspension' ? 'paused' : 'removed', clock());
    await pauseFollows(tx, ownerId);
    await pauseHearts(tx, ownerId, true);
  });
}

/** Undoes a suspension. A member who has also asked for deletion stays hidden. */
export function liftSuspension(outer: Services, ownerId: string): Promise<void> {
  return inTransaction(outer, async (services) => {
    const { db: tx, clock } = services;
    const before = await lockMember(tx, ownerId);
    if (!before) return;
    const after = await tx.one<Pick<Standing, 'hidden'>>(sql`
      update owners set suspended_at = null where id = ${ownerId} returning hidden`);
    if (before.hidden === after.hidden) return;
    await countVouches(services, vouchesBy(ownerId), 'added', clock());
    await resumeFollows(tx, ownerId, clock());
    await pauseHearts(tx, ownerId, false);
  });
}
