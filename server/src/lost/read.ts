import type { NearbyQuery, NearbyReport, Page, ReportWithPet } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { readPage, type PageOrder } from '../lib/database/paging';
import { found } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { ownerSummaryColumns } from '../columns/owner';
import { petSummaryColumns } from '../columns/pet';
import { REPORT_COLUMNS } from '../columns/report';
import { inBox } from './range';

const NEAREST_FIRST: PageOrder = {
  direction: 'asc',
  keys: { 'coalesce(nearest.km * 1000, 0)::integer': 'integer', 'r.id': 'uuid' },
};

function selectVisibleReports(viewer: Viewer, moreColumns: Sql = sql``): Sql {
  return sql`
    select ${REPORT_COLUMNS}, ${nested(petSummaryColumns(viewer))} as pet,
           ${nested(ownerSummaryColumns(viewer, 'o'))} as owner ${moreColumns}
    from lost_reports r join pets p on p.id = r.pet_id ${joinVisibleOwner(viewer)}`;
}

export async function readReport(db: Db, viewer: Viewer, reportId: string): Promise<ReportWithPet> {
  const row = await db.first<ReportWithPet>(sql`${selectVisibleReports(viewer)} where r.id = ${reportId}`);
  const report = found(row, 'report');
  // An owner gave out a phone number for the search, not for good.
  return report.state === 'active' || report.owner.id === viewer.id ? report : { ...report, contactNote: '' };
}

export function listNearbyReports(
  db: Db,
  viewer: Viewer,
  { lat, lng, include, cursor }: NearbyQuery,
): Promise<Page<NearbyReport>> {
  const distance = sql`great_circle_km(place.lat, place.lng, r.lat, r.lng)`;
  const followedPets = include ? sql`union all select pet_id from follows where owner_id = ${viewer.id}` : sql``;
  return readPage(
    db,
    NEAREST_FIRST,
    cursor,
    (page) => sql`
      with place as (
        select point.*, me.alert_radius_km
        from owners me, lateral (values
          (${lat ?? null}::double precision, ${lng ?? null}::double precision),
          (me.home_lat, me.home_lng), (me.last_lat, me.last_lng)) point (lat, lng)
        where me.id = ${viewer.id} and point.lat is not null)
      ${selectVisibleReports(viewer, sql`, nearest.km as "distanceKm", ${page.position}`)},
      lateral (select min(${distance}) as km from place) nearest
      where r.id = any (array(
          select r.id from place, boxes_around(place.lat, place.lng, place.alert_radius_km) box, lost_reports r
          where r.state = 'active' and ${inBox(sql`r.lat`, sql`r.lng`)} and ${distance} <= place.alert_radius_km
          union all
          select id from lost_reports
          where state = 'active'
            and pet_id = any (array(select id from pets where owner_id = ${viewer.id} ${followedPets}))))
        and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}
