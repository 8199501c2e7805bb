import sql, { type Sql } from 'sql-template-tag';
import type { Audience } from './visibility';

const HOUR_SECONDS = 60 * 60;
const LIFETIME_HOURS = 24;

export const SIGNING_KEY = sql`(select key from signing_key)`;

/** A media id as a `SignedPicture` for this viewer, or null for null. */
export function signedPicture(viewer: Audience, mediaId: Sql): Sql {
  // Whole hours keep an address the same from one answer to the next, so that clients can cache it.
  const expires = (Math.ceil(viewer.now.getTime() / 1000 / HOUR_SECONDS) + LIFETIME_HOURS) * HOUR_SECONDS;
  return sql`signed_picture(${SIGNING_KEY}, ${mediaId}, ${viewer.id}, ${expires})`;
}
