import { addHours } from 'date-fns/addHours';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockMembers } from '../lib/database/locks';
import type { Job } from '../lib/jobs';
import { inTransaction } from '../lib/services';
import { notify, toOwners } from '../notifications/notify';

const REMINDER_HOURS = 3 * 24;

/** Notifies the owner of each report that is about to expire, once. */
export const remindOfExpiry: Job = {
  name: 'remind-of-expiry',
  cron: '*/10 * * * *',
  run: (outer) =>
    inTransaction(outer, async (services) => {
      const now = services.clock();
      const selectDue = sql`
        select r.id, r.pet_id as "petId", p.owner_id as "ownerId" from lost_reports r join pets p on p.id = r.pet_id
        where r.state = 'active' and r.expires_at <= ${addHours(now, REMINDER_HOURS)}
          and not exists (select from notifications where report_id = r.id and kind = 'report_expiring')`;
      await lockMembers(services.db, sql`select "ownerId" from (${selectDue}) due`);
      const due = await services.db.all<{ id: string; petId: string; ownerId: string }>(selectDue);
      for (const { id, petId, ownerId } of due) {
        await notify(
          services,
          { kind: 'report_expiring', refId: id, reportId: id, petId, at: now },
          toOwners([ownerId]),
        );
      }
    }),
};

/** After a renewal the reminder is untrue, and a later one must be free to go out. */
export async function withdrawReminder(tx: Db, reportId: string): Promise<void> {
  await tx.run(sql`delete from notifications where report_id = ${reportId} and kind = 'report_expiring'`);
}
