import type { HealthEntry, HealthEntryType, Page } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { found } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner, seesHealthEntry } from '../visibility/visibility';
import { nestedMedia } from '../media/read';
import { latestDateFirst, readPartsPage } from '../pets/parts';

function entryColumns(viewer: Viewer): Sql {
  return sql`
    h.id, h.pet_id as "petId", h.type, h.date, h.title, h.notes, h.clinic, h.vaccine, h.next_due_date as "nextDueDate",
    h.is_public as "isPublic", iso(h.created_at) as "createdAt",
    h.before_media_id as "beforeMediaId", ${nestedMedia(viewer, sql`h.before_media_id`)} as "beforeMedia",
    h.after_media_id as "afterMediaId", ${nestedMedia(viewer, sql`h.after_media_id`)} as "afterMedia"`;
}

export async function readHealthEntry(db: Db, viewer: Viewer, id: string): Promise<HealthEntry> {
  const entry = await db.first<HealthEntry>(sql`
    select ${entryColumns(viewer)} from health_entries h join pets p on p.id = h.pet_id ${joinVisibleOwner(viewer)}
    where h.id = ${id} and ${seesHealthEntry(viewer)}`);
  return found(entry, 'health entry');
}

export function listHealthEntries(
  db: Db,
  viewer: Viewer,
  petId: string,
  { type, cursor }: { type?: HealthEntryType; cursor?: string },
): Promise<Page<HealthEntry>> {
  return readPartsPage(db, viewer, petId, cursor, {
    columns: entryColumns(viewer),
    from: sql`health_entries h`,
    where: sql`h.pet_id = ${petId} and ${seesHealthEntry(viewer)} ${type ? sql`and h.type = ${type}` : sql``}`,
    order: latestDateFirst('h'),
  });
}
