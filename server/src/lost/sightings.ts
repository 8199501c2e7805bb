import type { NewSighting, Page, Sighting } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql, { type Sql } from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { lockMembers, lockViewer, ownersOfReports } from '../lib/database/locks';
import { newestFirst, readPage } from '../lib/database/paging';
import { sendToOwners } from '../lib/events';
import { conflict, found, idTaken } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';
import { markOutdated } from '../notifications/mark-read';
import { notify, toOwners } from '../notifications/notify';
import { joinKnownVouchers, standingColumns } from '../owners/standing';
import { SIGHTINGS, SIGHTINGS_OF_ONE_PET } from './limits';
import { readReport } from './read';
import { requireActive } from './stored-report';

function selectSightings(viewer: Viewer, moreColumns: Sql = sql``): Sql {
  return sql`
    select s.id, s.report_id as "reportId", s.reporter_id as "reporterId", s.lat is not null as "hasPin",
           coalesce(s.lat, r.lat) as lat, coalesce(s.lng, r.lng) as lng, s.note, iso(s.seen_at) as "seenAt",
           iso(s.created_at) as "createdAt", ${nested(standingColumns(viewer))} as reporter,
           r.state = 'found' and exists (
             select from helped_pets where helper_id = o.id and pet_id = r.pet_id and thanked_at is not null) as thanked
           ${moreColumns}
    from sightings s join lost_reports r on r.id = s.report_id join owners o on o.id = s.reporter_id
    ${joinKnownVouchers(viewer)}`;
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
    newestFirst('s.seen_at', 's.id'),
    cursor,
    (page) => sql`
      ${selectSightings(viewer, sql`, ${page.position}`)}
      where s.report_id = ${reportId} and ${owner.id === viewer.id ? seesOwner(viewer, 'o') : sql`o.id = ${viewer.id}`}
        and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}

export function reportSighting(
  outer: Services,
  viewer: Viewer,
  reportId: string,
  { id = randomUUID(), lat = null, lng = null, note = '', seenAt }: NewSighting,
): Promise<Sighting> {
  const ownSighting = sql`
    ${selectSightings(viewer)} where s.id = ${id} and s.report_id = ${reportId} and o.id = ${viewer.id}`;
  return inTransaction(outer, async (services) => {
    const { db: tx, events, rateLimiter } = services;
    await lockViewer(tx, viewer, ownersOfReports(reportId));
    const { owner, petId, state } = await readReport(tx, viewer, reportId);
    if (owner.id === viewer.id) throw conflict('own_pet', 'You cannot report a sighting of your own pet.');

    const created = await tx.run(sql`
      insert into sightings (id, report_id, reporter_id, lat, lng, note, seen_at, created_at)
      values (${id}, ${reportId}, ${viewer.id}, ${lat}, ${lng}, ${note},
              least(${seenAt ? new Date(seenAt) : null}::timestamptz, ${viewer.now}), ${viewer.now})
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

/** The pet's owner dismisses a sighting, or its reporter takes it back. Nobody is notified, and it earns nothing. */
export function removeSighting(outer: Services, viewer: Viewer, id: string): Promise<void> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    await lockMembers(tx, ownersOfReports(sql`select report_id from sightings where id = ${id}`));
    const removed = await tx.first(sql`
      delete from sightings s using lost_reports r join pets p on p.id = r.pet_id
      where s.id = ${id} and r.id = s.report_id and ${viewer.id} in (p.owner_id, s.reporter_id) returning s.id`);
    found(removed, 'sighting');
    // Marked first, so that the owner's devices get their new unread count.
    await markOutdated(services, { kind: 'sighting', refId: id });
    await tx.run(sql`delete from notifications where kind = 'sighting' and ref_id = ${id}`);
  });
}
