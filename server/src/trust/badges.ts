import { VOUCH_BADGES, VOUCHES_NEEDED, type BadgeName } from '@pet-social/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import sql, { type Sql } from 'sql-template-tag';
import type { Services } from '../lib/services';
import { markOutdated } from '../notifications/mark-read';
import { notify, toOwners } from '../notifications/notify';

/** An earlier date is kept, and `notify` announces each badge once, however often it comes and goes. */
export async function grantBadge(services: Services, ownerId: string, badge: BadgeName, now: Date): Promise<void> {
  await services.db.run(sql`
    update owners set badges_since = ${{ [badge]: now }}::jsonb || badges_since where id = ${ownerId}`);
  // A moment later than its cause, so that the badge is the newer of the two notifications.
  const at = addMilliseconds(now, 1);
  await notify(services, { kind: 'badge_earned', refId: ownerId, badge, at }, toOwners([ownerId]));
}

/** `paused` is for a suspension, which can be lifted: a badge that it takes away keeps its date. */
export type VouchChange = 'added' | 'removed' | 'paused';

/**
 * Counts some `vouches` rows in or out, at most one for each owner, and moves the badges with the counts.
 * The caller has locked those owners and the vouchers.
 */
export async function countVouches(services: Services, vouches: Sql, change: VouchChange, now: Date): Promise<void> {
  const { db: tx } = services;
  const step = change === 'added' ? 1 : -1;
  const counted = await tx.all<{ id: string; vouchCount: number }>(sql`
    with moved as (${vouches})
    update owners o set
      vouch_count = o.vouch_count + ${step},
      new_account_vouch_count = o.new_account_vouch_count + ${step} * moved.by_new_account::integer,
      established_vouch_count = o.established_vouch_count + ${step} * voucher.established::integer,
      how_known_counts = add_to_count(o.how_known_counts, moved.how_known, ${step})
    from moved join owners voucher on voucher.id = moved.voucher_id where o.id = moved.owner_id
    returning o.id, o.vouch_count as "vouchCount"`);

  for (const { id, vouchCount } of counted) {
    const higherCount = Math.max(vouchCount, vouchCount - step);
    const badge = VOUCH_BADGES.find((each) => VOUCHES_NEEDED[each] === higherCount);
    if (!badge) continue;
    if (change === 'added') await grantBadge(services, id, badge, now);
    else await markOutdated(services, { kind: 'badge_earned', refId: id, badge });
    if (change === 'removed')
      await tx.run(sql`update owners set badges_since = badges_since - ${badge} where id = ${id}`);
  }
}
