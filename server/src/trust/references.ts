import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockViewer } from '../lib/database/locks';
import { found } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';

/** Whether the subject of the vouch aliased `v` has hidden its words. */
export const IS_REFERENCE_HIDDEN = sql`
  exists (select from hidden_references where owner_id = v.owner_id and voucher_id = v.voucher_id)`;

/** The words of the vouch aliased `v`, unless they are hidden from the viewer. */
export function visibleReference(viewer: Viewer): Sql {
  return sql`case when ${viewer.id} in (v.owner_id, v.voucher_id) or not ${IS_REFERENCE_HIDDEN} then v.note end`;
}

export function setReferenceHidden(db: Db, viewer: Viewer, vouchId: string, hidden: boolean): Promise<void> {
  const voucher = sql`select voucher_id as id from vouches where id = ${vouchId} and owner_id = ${viewer.id}`;
  return db.transaction(async (tx) => {
    await lockViewer(tx, viewer, voucher);
    const { id } = found(await tx.first<{ id: string }>(voucher), 'vouch');
    await tx.run(
      hidden
        ? sql`insert into hidden_references (owner_id, voucher_id) values (${viewer.id}, ${id}) on conflict do nothing`
        : sql`delete from hidden_references where owner_id = ${viewer.id} and voucher_id = ${id}`,
    );
  });
}
