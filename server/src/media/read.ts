import type { Media, Page } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { newestFirst } from '../lib/database/paging';
import { found } from '../lib/http/errors';
import { signedAddress } from '../columns/picture';
import type { Viewer } from '../lib/viewer';
import { seesMediaOfOwner, seesOwner } from '../visibility/visibility';
import { readPartsPage } from '../pets/parts';

const mediaColumns = (viewer: Viewer): Sql => sql`
  m.id, m.pet_id as "petId", m.kind, m.purpose, m.storage_key as "storageKey", m.duration_sec as "durationSec",
  m.size_bytes as "sizeBytes", m.caption, m.blur, 'uploaded' as "uploadState", iso(m.created_at) as "createdAt",
  ${signedAddress(viewer, sql`m.id`, 'file')} as url,
  ${signedAddress(viewer, sql`m.id`, 'thumbnail')} as "thumbnailUrl"`;

/** A media id as a `Media`, or null for null. */
export function nestedMedia(viewer: Viewer, mediaId: Sql): Sql {
  return nested(mediaColumns(viewer), sql`from media m where m.id = ${mediaId}`);
}

/** Whether the media aliased `m` is visible. */
export function seesMedia(viewer: Viewer): Sql {
  return sql`
    exists (select from owners o where o.id = m.owner_id and ${seesOwner(viewer, 'o')}) and ${seesMediaOfOwner(viewer)}`;
}

export function findMedia(db: Db, viewer: Viewer, mediaId: string): Promise<Media | undefined> {
  return db.first(sql`
    select ${mediaColumns(viewer)} from media m
    where m.id = ${mediaId} and m.purpose <> 'avatar' and ${seesMedia(viewer)}`);
}

export async function readMedia(db: Db, viewer: Viewer, mediaId: string): Promise<Media> {
  return found(await findMedia(db, viewer, mediaId), 'photo or video');
}

export function listGallery(db: Db, viewer: Viewer, petId: string, cursor?: string): Promise<Page<Media>> {
  return readPartsPage(db, viewer, petId, cursor, {
    columns: mediaColumns(viewer),
    from: sql`media m`,
    where: sql`m.pet_id = ${petId} and m.purpose = 'gallery'`,
    order: newestFirst('m.created_at', 'm.id'),
  });
}
