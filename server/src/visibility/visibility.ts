import sql, { raw, type Sql } from 'sql-template-tag';
import type { Audience } from '../lib/viewer';

/** Whether the `owners` row with this alias, and so all that is theirs, is visible: not deleted, suspended or blocked. */
export function seesOwner(viewer: Audience, alias: string): Sql {
  const owner = raw(alias);
  return sql`(not ${owner}.hidden and ${owner}.id <> all (array(
    select blocked_id from blocks where blocker_id = ${viewer.id}
    union all
    select blocker_id from blocks where blocked_id = ${viewer.id})))`;
}

/** Joins the owner, as `o`, to the pets aliased `p`, and so drops the pets that are not visible. */
export function joinVisibleOwner(viewer: Audience): Sql {
  return sql`join owners o on o.id = p.owner_id and ${seesOwner(viewer, 'o')}`;
}

/** Whether the health entry aliased `h`, of the visible pet aliased `p`, is visible. */
export function seesHealthEntry(viewer: Audience): Sql {
  return sql`(h.is_public or p.owner_id = ${viewer.id})`;
}

/** The health entries `h` that use the photo aliased `m`. */
export const ENTRIES_WITH_PHOTO = sql`
  select from health_entries h where h.pet_id = m.pet_id and m.id in (h.before_media_id, h.after_media_id)`;

/** Whether the media aliased `m`, of a visible owner, is visible. Others see a health photo only in a public entry. */
export function seesMediaOfOwner(viewer: Audience): Sql {
  return sql`(m.purpose <> 'health' or m.owner_id = ${viewer.id} or exists (${ENTRIES_WITH_PHOTO} and h.is_public))`;
}

/** Whether the viewer is a moderator, and the media aliased `m` is in an open report that they may handle. */
export function moderatesMedia(viewer: Audience): Sql {
  return sql`exists (
    select from abuse_reports r join owners moderator on moderator.id = ${viewer.id} and moderator.is_moderator
    where r.media_id = m.id and r.action is null)`;
}
