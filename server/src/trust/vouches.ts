import {
  newAccountsBegin,
  VOUCHES_PER_DAY,
  type HowKnown,
  type OwnerProfile,
  type VouchInput,
} from '@pet-social/domain';
import { secondsInDay } from 'date-fns/constants';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { conflict } from '../lib/http/errors';
import type { RateLimit } from '../lib/rate-limits';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { markOutdated } from '../notifications/mark-read';
import { notify, toOwners } from '../notifications/notify';
import { visibleOwnerId } from '../owners/find';
import { readOwner } from '../owners/profile';
import { countVouches } from './badges';
import { updateEstablished } from './established';
import { lockPair } from './locks';

const VOUCH_LIMIT: RateLimit = {
  name: 'vouches',
  allowed: VOUCHES_PER_DAY,
  perSeconds: secondsInDay,
  message: `You can give ${VOUCHES_PER_DAY} vouches a day, and you have reached that.`,
};

interface StoredVouch {
  id: string;
  ownerId: string;
  howKnown: HowKnown | null;
  note: string | null;
}

const isVouch = (voucherId: string, ownerId: string): Sql => sql`voucher_id = ${voucherId} and owner_id = ${ownerId}`;

async function addVouch(services: Services, { id, now }: Viewer, ownerId: string, input: VouchInput): Promise<void> {
  await services.rateLimiter.spend(VOUCH_LIMIT, id);
  await notify(services, { kind: 'vouch_received', refId: id, actorId: id, at: now }, toOwners([ownerId]));
  const added = sql`
    insert into vouches (voucher_id, owner_id, how_known, note, by_new_account, created_at)
    select id, ${ownerId}, ${input.howKnown ?? null}, ${input.note ?? null}, created_at > ${newAccountsBegin(now)}, ${now}
    from owners where id = ${id}
    returning *`;
  await countVouches(services, added, 'added', now);
}

async function reviseVouch(tx: Db, before: StoredVouch, input: VouchInput): Promise<void> {
  const { howKnown = before.howKnown, note = before.note } = input;
  await tx.run(sql`
    with revised as (update vouches set how_known = ${howKnown}, note = ${note} where id = ${before.id})
    update owners set how_known_counts = add_to_count(add_to_count(how_known_counts, ${before.howKnown}, -1), ${howKnown}, 1)
    where id = ${before.ownerId}`);
}

export async function giveVouch(
  outer: Services,
  viewer: Viewer,
  idOrHandle: string,
  input: VouchInput,
): Promise<OwnerProfile> {
  const ownerId = await visibleOwnerId(outer.db, viewer, idOrHandle);
  if (ownerId === viewer.id) throw conflict('own_profile', 'You cannot vouch for yourself.');
  // Without waiting for the hourly job, so that a new vouch is weighed as its voucher stands now.
  await updateEstablished(outer.db, viewer.now, viewer.id);

  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    await lockPair(tx, viewer, ownerId);
    const before = await tx.first<StoredVouch>(sql`
      select id, owner_id as "ownerId", how_known as "howKnown", note from vouches where ${isVouch(viewer.id, ownerId)}`);
    await (before ? reviseVouch(tx, before, input) : addVouch(services, viewer, ownerId, input));
    // If a block got in first, this throws, and the vouch is rolled back.
    return readOwner(tx, viewer, ownerId);
  });
}

/** The caller has locked both members, and neither is hidden. */
export async function removeVouch(services: Services, voucherId: string, ownerId: string): Promise<void> {
  const removed = sql`delete from vouches where ${isVouch(voucherId, ownerId)} returning *`;
  await countVouches(services, removed, 'removed', services.clock());
  await markOutdated(services, { kind: 'vouch_received', refId: voucherId, ownerId });
}

export function withdrawVouch(outer: Services, viewer: Viewer, idOrHandle: string): Promise<OwnerProfile> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    const ownerId = await visibleOwnerId(tx, viewer, idOrHandle);
    await lockPair(tx, viewer, ownerId);
    await removeVouch(services, viewer.id, ownerId);
    return readOwner(tx, viewer, ownerId);
  });
}
