import sql, { raw, type Sql } from 'sql-template-tag';
import type { Audience } from '../visibility/visibility';

const HOUR_SECONDS = 60 * 60;
const LIFETIME_HOURS = 24;

export const SIGNING_KEY = sql`(select key from signing_key)`;

/** A media id as an address that is signed for this viewer, or null for null. */
export function signedAddress(viewer: Audience, mediaId: Sql, size: 'file' | 'thumbnail'): Sql {
  // Whole hours keep an address the same from one answer to the next, so that clients can cache it.
  const expires = (Math.ceil(viewer.now.getTime() / 1000 / HOUR_SECONDS) + LIFETIME_HOURS) * HOUR_SECONDS;
  return sql`media_address(${SIGNING_KEY}, ${mediaId}, '${raw(size)}', ${viewer.id}, ${expires})`;
}

/** A media id as a `SignedPicture`, or null for null. */
export function signedPicture(viewer: Audience, mediaId: Sql): Sql {
  return sql`case when ${mediaId} is not null
    then json_build_object('id', ${mediaId}, 'url', ${signedAddress(viewer, mediaId, 'file')}) end`;
}
