import type { GeoPoint } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { sendToOwners } from '../lib/events';
import type { Job } from '../lib/jobs';
import { inTransaction, type Services } from '../lib/services';
import { notify, toOwners } from '../notifications/notify';
import { membersInRange } from './range';

/** Short enough that requests on the embedded database's one connection never wait long. */
export const NEIGHBOURS_PER_BATCH = 2500;

interface OpenReport extends GeoPoint {
  id: string;
  petId: string;
  ownerId: string;
}

/** The lock makes closing wait for this batch, so that all who are alerted hear of the end too. */
function alertBatch(outer: Services, { id, petId }: OpenReport, ownerIds: string[]): Promise<void> {
  return inTransaction(outer, async (services) => {
    const { db: tx, clock, events } = services;
    if (!(await tx.run(sql`select from lost_reports where id = ${id} and state = 'active' for share`))) return;
    const news = { kind: 'lost_nearby', refId: id, reportId: id, petId, at: clock() } as const;
    const told = await notify(services, news, toOwners(ownerIds));
    await sendToOwners(events, tx, told, { type: 'lost.created', data: { id, petId } });
  });
}

/** Alerts everyone in range of a report's pin. Nobody is told twice, so it also serves a retry and a moved pin. */
export const alertNeighbours: Job<{ reportId: string }> = {
  name: 'alert-neighbours',
  async run(services, { reportId }) {
    const { db, clock } = services;
    const report = await db.first<OpenReport>(sql`
      select r.id, r.pet_id as "petId", p.owner_id as "ownerId", r.lat, r.lng
      from lost_reports r join pets p on p.id = r.pet_id join owners o on o.id = p.owner_id
      where r.id = ${reportId} and r.state = 'active' and not o.hidden`);
    if (!report) return;

    const { ids } = await db.one<{ ids: string[] }>(sql`
      select coalesce(json_agg(id order by id), '[]') as ids
      from (${membersInRange({ id: report.ownerId, now: clock() }, report)}) neighbours`);
    for (let start = 0; start < ids.length; start += NEIGHBOURS_PER_BATCH) {
      await alertBatch(services, report, ids.slice(start, start + NEIGHBOURS_PER_BATCH));
    }
  },
};
