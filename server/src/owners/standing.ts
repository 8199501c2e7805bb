import { MAX_NAMED_VOUCHERS } from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { ownerNameColumns, ownerSummaryColumns } from '../columns/owner';
import { nested } from '../lib/database/db';
import type { Audience } from '../lib/viewer';

/**
 * An owner's vouches from people whom the viewer has vouched for. `offset 0` makes it start from the viewer's few
 * vouches, never from the owner's thousands.
 */
export function knownVouches(viewer: Audience, ownerId: Sql | string): Sql {
  return sql`
    select theirs.* from vouches yours, lateral (
      select v.* from vouches v join owners voucher on voucher.id = v.voucher_id and not voucher.hidden
      where v.voucher_id = yours.owner_id and v.owner_id = ${ownerId} offset 0) theirs
    where yours.voucher_id = ${viewer.id}`;
}

/** Goes after `owners o` in the from clause of a query that selects `standingColumns`. */
export function joinKnownVouchers(viewer: Audience): Sql {
  const name = nested(ownerNameColumns('voucher'), sql`from owners voucher where voucher.id = v.voucher_id`);
  return sql`cross join lateral (
    select count(*) as total, array_agg(${name} order by v.created_at desc) as names
    from (${knownVouches(viewer, sql`o.id`)}) v where o.vouch_count > 0) known`;
}

/** An `OwnerStanding`, from `owners o`. */
export function standingColumns(viewer: Audience): Sql {
  const yourVouch = nested(
    sql`v.how_known as "howKnown", v.note, iso(v.created_at) as "createdAt"`,
    sql`from vouches v where v.voucher_id = ${viewer.id} and v.owner_id = o.id`,
  );
  return sql`
    ${ownerSummaryColumns(viewer, 'o')}, iso(o.created_at) as "createdAt", o.vouch_count as "vouchCount",
    o.established_vouch_count as "establishedVouchCount", known.total as "knownVoucherCount",
    coalesce(to_json(known.names[:${raw(String(MAX_NAMED_VOUCHERS))}]), '[]') as "knownVouchers",
    ${yourVouch} as "yourVouch"`;
}
