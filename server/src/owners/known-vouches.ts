import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../lib/viewer';

/**
 * An owner's vouches from people whom the viewer has vouched for. `offset 0` makes it start from the viewer's few
 * vouches, never from the owner's thousands.
 */
export function knownVouches(viewer: Viewer, ownerId: Sql | string): Sql {
  return sql`
    select theirs.* from vouches yours, lateral (
      select v.* from vouches v join owners voucher on voucher.id = v.voucher_id and not voucher.hidden
      where v.voucher_id = yours.owner_id and v.owner_id = ${ownerId} offset 0) theirs
    where yours.voucher_id = ${viewer.id}`;
}
