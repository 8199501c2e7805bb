// Lost and found go out at once, each in a queue of its own, and are never combined with other news.
import type { GeoPoint, NotificationKind } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { holdOffWrites } from '../lib/database/locks';
import { sendToOwners } from '../lib/events';
import type { Job } from '../lib/jobs';
import { inTransaction, type Services } from '../lib/services';
import { notify, toOwners } from '../notifications/notify';
import { seesOwner } from '../visibility/visibility';
import { membersInRange } from './range';

/** Short enough that requests on the embedded database's one connection never wait long. */
export const NEIGHBOURS_PER_BATCH = 2500;
const TIME_LIMIT_SECONDS = 60;

interface Report extends GeoPoint {
  id: string;
  petId: string;
  ownerId: string;
  state: 'active' | 'found';
}

function findReport({ db }: Services, reportId: string, state: Report['state']): Promise<Report | undefined> {
  return db.first(sql`
    select r.id, r.pet_id as "petId", p.owner_id as "ownerId", r.lat, r.lng, r.state
    from lost_reports r join pets p on p.id = r.pet_id join owners o on o.id = p.owner_id
    where r.id = ${reportId} and r.state = ${state} and not o.hidden`);
}

/** Notifies the members whose ids `members` selects, a batch at a time. Nobody is notified twice of one report. */
async function alert(
  outer: Services,
  { id, petId, ownerId, state }: Report,
  kind: NotificationKind,
  members: Sql,
): Promise<void> {
  const { ids } = await outer.db.one<{ ids: string[] }>(sql`
    select coalesce(json_agg(id order by id), '[]') as ids from (${members}) member (id)`);
  for (let start = 0; start < ids.length; start += NEIGHBOURS_PER_BATCH) {
    await inTransaction(outer, async (services) => {
      const { db: tx, clock, events } = services;
      // The lock makes closing wait for this batch, so that all who are alerted hear of the end too.
      await holdOffWrites(tx, [ownerId]);
      if (!(await tx.run(sql`select from lost_reports where id = ${id} and state = ${state}`))) return;
      const news = { kind, refId: id, reportId: id, petId, at: clock() };
      const notified = await notify(services, news, toOwners(ids.slice(start, start + NEIGHBOURS_PER_BATCH)));
      if (state === 'active') await sendToOwners(events, tx, notified, { type: 'lost.created', data: { id, petId } });
    });
  }
}

const followersOf = ({ petId }: Report): Sql => sql`select f.owner_id from follows f where f.pet_id = ${petId}`;

/** Alerts everyone in range of a report's pin, and then the pet's other followers. A moved pin alerts only the first. */
export const alertNeighbours: Job<{ reportId: string; pinMoved?: boolean }> = {
  name: 'alert-neighbours',
  timeLimitSeconds: TIME_LIMIT_SECONDS,
  async run(services, { reportId, pinMoved }) {
    const report = await findReport(services, reportId, 'active');
    if (!report) return;
    // A follower who has switched nearby alerts off must still hear of this pet, so they are left for `pet_lost`.
    const neighbours = sql`
      select id from (${membersInRange({ id: report.ownerId, now: services.clock() }, report)}) near
      where not exists (
        ${followersOf(report)} and f.owner_id = near.id
          and (select notification_switches @> '{"lost_nearby": false}' from owners where id = f.owner_id))`;
    await alert(services, report, 'lost_nearby', neighbours);
    if (!pinMoved) await alert(services, report, 'pet_lost', followersOf(report));
  },
};

/** Gives the good news to the pet's followers, and to everyone who was alerted. */
export const announceFound: Job<{ reportId: string }> = {
  name: 'announce-found',
  timeLimitSeconds: TIME_LIMIT_SECONDS,
  async run(services, { reportId }) {
    const report = await findReport(services, reportId, 'found');
    if (!report) return;
    const alerted = sql`
      select o.id from notifications n join owners o on o.id = n.owner_id
      where n.report_id = ${reportId} and n.kind in ('lost_nearby', 'pet_lost')
        and ${seesOwner({ id: report.ownerId, now: services.clock() }, 'o')}`;
    await alert(services, report, 'pet_found', sql`${alerted} union ${followersOf(report)}`);
  },
};
