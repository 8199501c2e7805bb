// Media addresses, signed in SQL for one viewer. A page of the feed holds about thirty, so they are short, and all
// that is the same for each is worked out once in a query. `media/pass.ts` reads them back.
import type { PictureSize } from '@pet-social/domain';
import { millisecondsInDay, secondsInDay } from 'date-fns/constants';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Audience } from '../lib/viewer';

export const SIGNING_KEY = sql`(select key from signing_key)`;
/** In hex digits. A guess costs a request, so 80 bits are plenty. */
export const SIGNATURE_LENGTH = 20;

/**
 * A media id as an address that is signed for this viewer, or null for null. It stays the same for a UTC day, so that
 * clients can cache it, and works until the end of the next. Its pass is the viewer, that day and the signature.
 */
export function signedAddress(viewer: Audience, mediaId: Sql, size: PictureSize): Sql {
  const expiryDay = Math.floor(+viewer.now / millisecondsInDay) + 2;
  const viewerAndDay = sql`uuid_send(${viewer.id}) || substr(int4send(${expiryDay}), 3)`;
  const signature = sql`media_signature(${SIGNING_KEY}, ${mediaId}, ${viewer.id}, ${expiryDay * secondsInDay})`;
  return sql`('/media/' || ${mediaId}::text
    || (select '/${raw(size)}?pass=' || translate(encode(${viewerAndDay}, 'base64'), '+/', '-_'))
    || left(${signature}, ${raw(String(SIGNATURE_LENGTH))}))`;
}

/** No part can need escaping, and joined text is a third quicker than `json_build_object`. */
function pictureJson(viewer: Audience, mediaId: Sql, blur: Sql): Sql {
  return sql`('{"id":"' || ${mediaId}::text || '","url":"' || ${signedAddress(viewer, mediaId, 'file')}
    || coalesce('","blur":"' || ${blur}, '') || '"}')::json`;
}

/** The cover of the pet `p` as a `SignedPicture`, or null. */
export function coverPicture(viewer: Audience): Sql {
  return pictureJson(viewer, sql`p.cover_media_id`, sql`p.cover_blur`);
}

/** A media id as a `SignedPicture`, or null for null. It costs one index lookup. */
export function signedPicture(viewer: Audience, mediaId: Sql): Sql {
  return sql`(select ${pictureJson(viewer, sql`picture.id`, sql`picture.blur`)}
    from media picture where picture.id = ${mediaId})`;
}
