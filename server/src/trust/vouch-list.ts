import type { ListedVouch, Page } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';
import { ownerSummaryColumns } from '../columns/owner';
import { visibleOwnerId } from '../owners/find';
import { knownVouches } from '../owners/standing';
import { IS_REFERENCE_HIDDEN, visibleReference } from './references';

/** People whom the viewer has vouched for come first, then everyone else. Each group is newest first. */
export async function listVouches(
  db: Db,
  viewer: Viewer,
  idOrHandle: string,
  cursor?: string,
): Promise<Page<ListedVouch>> {
  const ownerId = await visibleOwnerId(db, viewer, idOrHandle);
  // Ranking known vouchers far in the future lets one cursor serve both groups, and the rest be read by index.
  const known = sql`
    select v.*, true as known, v.created_at + interval '1000 years' as rank from (${knownVouches(viewer, ownerId)}) v`;
  const rest = sql`
    select v.*, false as known, v.created_at as rank from vouches v
    where v.owner_id = ${ownerId}
      and v.voucher_id <> all (array(select owner_id from vouches where voucher_id = ${viewer.id}))
      and not (select hidden from owners where id = v.voucher_id)`;
  const voucher = sql`${ownerSummaryColumns(viewer, 'o')}, iso(o.created_at) as "createdAt", o.established as "isEstablished"`;

  return readPage(
    db,
    newestFirst('v.rank', 'v.id'),
    cursor,
    (page) => sql`
      select v.id, v.owner_id as "ownerId", o.id as "voucherId", v.known, v.by_new_account as "byNewAccount",
             iso(v.created_at) as "createdAt", ${nested(voucher, sql`where o.id is not null`)} as voucher,
             case when o.id is not null then v.how_known end as "howKnown",
             case when o.id is not null then ${visibleReference(viewer)} end as note,
             o.id is not null and v.note is not null and ${IS_REFERENCE_HIDDEN} as "noteHidden", ${page.position}
      from (
        (select * from (${known}) v where ${page.afterCursor} ${page.orderAndLimit})
        union all
        (select * from (${rest}) v where ${page.afterCursor} ${page.orderAndLimit})) v
      left join lateral (select * from owners o where o.id = v.voucher_id and ${seesOwner(viewer, 'o')} offset 0) o on true
      ${page.orderAndLimit}`,
  );
}
