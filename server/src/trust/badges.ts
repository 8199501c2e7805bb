import { VOUCH_BADGES, VOUCHES_NEEDED, type BadgeName } from '@pet-social/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Services } from '../lib/services';
import { notify, toOwners } from '../notifications/notify';
import { lockOwners } from './locks';

/** `notify` tells an owner of each badge once, however often it comes and goes. */
async function announce(services: Services, ownerId: string, badge: BadgeName, now: Date): Promise<void> {
  // A moment later than its cause, so that the badge is the newer of the two notifications.
  const at = addMilliseconds(now, 1);
  await notify(services, { kind: 'badge_earned', refId: ownerId, badge, at }, toOwners([ownerId]));
}

/**
 * Counts some `vouches` rows in (1) or out (-1), at most one for each owner, and moves the badges with the counts.
 * The caller has locked those owners.
 */
export async function countVouches(services: Services, vouches: Sql, step: 1 | -1, now: Date): Promise<void> {
  const [vouchedSince, trustedSince] = VOUCH_BADGES.map((badge) => {
    const since = raw(`o.${badge}_since`);
    return sql`case when o.vouch_count + ${step} >= ${VOUCHES_NEEDED[badge]} then coalesce(${since}, ${now}) end`;
  });
  const counted = await services.db.all<{ id: string; vouchCount: number }>(sql`
    with moved as (${vouches})
    update owners o set
      vouch_count = o.vouch_count + ${step},
      new_account_vouch_count = o.new_account_vouch_count + ${step} * moved.by_new_account::integer,
      vouched_since = ${vouchedSince}, trusted_since = ${trustedSince}
    from moved where o.id = moved.owner_id
    returning o.id, o.vouch_count as "vouchCount"`);
  if (step < 0) return;
  for (const { id, vouchCount } of counted) {
    const badge = VOUCH_BADGES.find((each) => VOUCHES_NEEDED[each] === vouchCount);
    if (badge) await announce(services, id, badge, now);
  }
}

/** Gives Helper, for good, to all who reported a sighting. Call it in the transaction that marks the report found. */
export async function awardHelpers(services: Services, reportId: string, now: Date): Promise<void> {
  const { db: tx } = services;
  const reporters = sql`select reporter_id from sightings where report_id = ${reportId}`;
  await lockOwners(tx, sql`array(${reporters})`);
  const helpers = await tx.all<{ id: string }>(sql`
    with added as (
      insert into homecomings (helper_id, pet_owner_id, pet_id)
      select reporter_id, p.owner_id, p.id
      from (${reporters}) reporters, lost_reports r join pets p on p.id = r.pet_id where r.id = ${reportId}
      on conflict do nothing returning helper_id, pet_owner_id)
    update owners o set
      helper_since = coalesce(o.helper_since, ${now}),
      helped_pet_count = o.helped_pet_count + 1,
      helped_owner_count = o.helped_owner_count + (not exists (
        select from homecomings earlier
        where earlier.helper_id = o.id and earlier.pet_owner_id = added.pet_owner_id))::integer
    from added where o.id = added.helper_id
    returning o.id`);
  for (const { id } of helpers) await announce(services, id, 'helper', now);
}
