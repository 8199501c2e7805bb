import { VOUCHES_NEEDED } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';

/** Enough to earn a badge in a day. */
const BURST_SIZE = Math.min(...Object.values(VOUCHES_NEEDED));
const MAX_LISTED_VOUCHERS = 30;

export interface Burst {
  handle: string;
  suspended: boolean;
  size: number;
  endedAt: string;
  vouchers: string[];
}

/** Each owner's busiest 24 hours of vouches from new accounts. Vouchers who are already hidden are left out. */
export function readBursts(db: Db, since: Date): Promise<Burst[]> {
  return db.all(sql`
    with fresh as (
      select v.owner_id, v.created_at, voucher.handle
      from vouches v join owners voucher on voucher.id = v.voucher_id and not voucher.hidden
      where v.by_new_account and v.created_at >= ${since}),
    busiest as (
      select distinct on (owner_id) owner_id, created_at as ended_at,
             count(*) over (partition by owner_id order by created_at range interval '24 hours' preceding) as size
      from fresh order by owner_id, size desc, created_at desc)
    select o.handle, o.suspended_at is not null as suspended, b.size, iso(b.ended_at) as "endedAt",
           array(select handle from fresh f
                 where f.owner_id = b.owner_id and f.created_at between b.ended_at - interval '24 hours' and b.ended_at
                 order by f.created_at, handle limit ${MAX_LISTED_VOUCHERS}) as vouchers
    from busiest b join owners o on o.id = b.owner_id and o.deletion_requested_at is null
    where b.size >= ${BURST_SIZE} order by b.size desc, o.handle`);
}
