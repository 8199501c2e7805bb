import type { NewSighting, Page, Sighting } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql, { type Sql } from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import { sendToOwners } from '../lib/events';
import { conflict, idTaken } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';
import { notify, toOwners } from '../notifications/notify';
import { ownerSummaryColumns } from '../columns/owner';
import { SIGHTINGS, SIGHTINGS_OF_ONE_PET } from './limits';
import { readReport } from './read';
import { requireActive } from './stored-report';

const WITH_REPORTERS = sql`sightings s join owners a on a.id = s.reporter_id`;

function sightingColumns(viewer: Viewer): Sql {
  return sql`
    s.id, s.report_id as "reportId", s.reporter_id as "reporterId", s.lat, s.lng, s.note,
    iso(s.created_at) as "createdAt", ${nested(ownerSummaryColumns(viewer, 'a'))} as reporter`;
}

export async function listSightings(
  db: Db,
  viewer: Viewer,
  reportId: string,
  cursor?: string,
): Promise<Page<Sighting>> {
  const { owner } = await readReport(db, viewer, reportId);
  return readPage(
    db,
    newestFirst('s.created_at', 's.id'),
    cursor,
    (page) => sql`
      select ${sightingColumns(viewer)}, ${page.position} from ${WITH_REPORTERS}
      where s.report_id = ${reportId} and ${owner.id === viewer.id ? seesOwner(viewer, 'a') : sql`a.id = ${viewer.id}`}
        and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}

export function reportSighting(
  outer: Services,
  viewer: Viewer,
  reportId: string,
  { id = randomUUID(), lat, lng, note = '' }: NewSighting,
): Promise<Sighting> {
  const ownSighting = sql`
    select ${sightingColumns(viewer)} from ${WITH_REPORTERS}
    where s.id = ${id} and s.report_id = ${reportId} and a.id = ${viewer.id}`;
  return inTransaction(outer, async (services) => {
    const { db: tx, events, rateLimiter } = services;
    // Closing waits for this lock, so a sighting is either refused or counted.
    await tx.run(sql`select from lost_reports where id = ${reportId} for share`);
    const { owner, petId, state } = await readReport(tx, viewer, reportId);
    if (owner.id === viewer.id) throw conflict('own_pet', 'You cannot report a sighting of your own pet.');

    const created = await tx.run(sql`
      insert into sightings (id, report_id, reporter_id, lat, lng, note, created_at)
      values (${id}, ${reportId}, ${viewer.id}, ${lat}, ${lng}, ${note}, ${viewer.now})
      on conflict do nothing`);
    if (created) {
      requireActive({ state });
      await rateLimiter.spend(SIGHTINGS, viewer.id);
      await rateLimiter.spend(SIGHTINGS_OF_ONE_PET, `${viewer.id} ${petId}`);
      const news = { kind: 'sighting', refId: id, reportId, petId, actorId: viewer.id, at: viewer.now } as const;
      await notify(services, news, toOwners([owner.id]));
      await sendToOwners(events, tx, [owner.id], { type: 'sighting.created', data: { id, reportId } });
    }
    const sighting = await tx.first<Sighting>(ownSighting);
    if (!sighting) throw idTaken();
    return sighting;
  });
}
