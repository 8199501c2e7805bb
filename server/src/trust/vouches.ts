import { newAccountsBegin, VOUCHES_PER_DAY, type HowKnown, type OwnerProfile } from '@pet-social/domain';
import { secondsInDay } from 'date-fns/constants';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { conflict } from '../lib/http/errors';
import type { RateLimit } from '../lib/rate-limits';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { notify, toOwners } from '../notifications/notify';
import { readOwner, visibleOwnerId } from '../owners/profile';
import { countVouches } from './badges';
import { lockPair } from './locks';

const VOUCH_LIMIT: RateLimit = {
  name: 'vouches',
  allowed: VOUCHES_PER_DAY,
  perSeconds: secondsInDay,
  message: `You can give ${VOUCHES_PER_DAY} vouches a day, and you have reached that.`,
};

const isVouch = (voucherId: string, ownerId: string): Sql => sql`voucher_id = ${voucherId} and owner_id = ${ownerId}`;

async function addVouch(services: Services, viewer: Viewer, ownerId: string, howKnown: HowKnown | null): Promise<void> {
  const { id, now } = viewer;
  await notify(services, { kind: 'vouch_received', refId: id, actorId: id, at: now }, toOwners([ownerId]));
  const added = sql`
    insert into vouches (voucher_id, owner_id, how_known, by_new_account, created_at)
    select id, ${ownerId}, ${howKnown}, created_at > ${newAccountsBegin(now)}, ${now}
    from owners where id = ${id}
    returning *`;
  await countVouches(services, added, 1, now);
}

/** Answers whether there is such a vouch. Leaving `howKnown` out keeps what was said before. */
async function reviseVouch(tx: Db, vouch: Sql, howKnown?: HowKnown | null): Promise<boolean> {
  const revised = howKnown === undefined ? sql`how_known` : howKnown;
  return (await tx.run(sql`update vouches set how_known = ${revised} where ${vouch}`)) > 0;
}

export async function giveVouch(
  outer: Services,
  viewer: Viewer,
  idOrHandle: string,
  howKnown?: HowKnown | null,
): Promise<OwnerProfile> {
  const { id: ownerId, yourVouch } = await readOwner(outer.db, viewer, idOrHandle);
  if (ownerId === viewer.id) throw conflict('own_profile', 'You cannot vouch for yourself.');
  if (!yourVouch) await outer.rateLimiter.spend(VOUCH_LIMIT, viewer.id);

  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    await lockPair(tx, viewer, ownerId);
    const repeated = await reviseVouch(tx, isVouch(viewer.id, ownerId), howKnown);
    if (!repeated) await addVouch(services, viewer, ownerId, howKnown ?? null);
    // If a block got in first, this refuses, and the vouch is rolled back.
    return readOwner(tx, viewer, ownerId);
  });
}

/** The caller has locked both members, and neither is hidden. */
export function removeVouch(services: Services, voucherId: string, ownerId: string): Promise<void> {
  const removed = sql`delete from vouches where ${isVouch(voucherId, ownerId)} returning *`;
  return countVouches(services, removed, -1, services.clock());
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
