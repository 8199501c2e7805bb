// What a notification has gathered, and whether it is unread. Every condition here is on `notifications n`.
//
// A combined notification stores only the start of its window. Its news is whatever happened in the window: its pet's
// changes, or new followers or hearts. So joining it takes no write, and withdrawn news drops out by itself.
import { MAX_UNREAD_COUNT, type NotificationKind } from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { WINDOW } from '../change-log/change-log';
import type { Db } from '../lib/database/db';
import type { Audience, Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';

/** The `notified_once` index names these too. */
export const COMBINED_KINDS: NotificationKind[] = ['pet_updated', 'new_follower', 'heart'];
export const IS_COMBINED = raw(`n.kind in ('${COMBINED_KINDS.join("', '")}')`);
export const WINDOW_END = sql`(n.created_at + ${WINDOW})`;

/** The rows `ch` that may belong to a `pet_updated`. A follower's window overlaps at most two cards. */
export const FROM_CHANGES = sql`
  from pet_changes ch
  where n.kind = 'pet_updated' and ch.pet_id = n.pet_id and not ch.card_only
    and ch.card_opened_at > n.created_at - ${WINDOW} and ch.card_opened_at < ${WINDOW_END}`;

/** When the change `ch` was last made in the window and outside the times `skipped`. Null if it was not. */
export const changeTime = (skipped: Sql): Sql => sql`latest_time(ch.times, n.created_at, ${WINDOW_END}, ${skipped})`;

/** The follows or hearts `r` in the window that still stand, each with its visible member `a`. */
export function fromReactions(viewer: Audience): Sql {
  return sql`
    from reactions r join owners a on a.id = r.owner_id
    where r.pet_id = n.pet_id and r.kind = n.kind and r.created_at >= n.created_at and r.created_at < ${WINDOW_END}
      and ${seesOwner(viewer, 'a')} and case r.kind
        when 'heart' then (select true from hearts where card_id = r.subject_id and owner_id = a.id)
        else (select true from follows where pet_id = r.subject_id and owner_id = a.id) end`;
}

/** The card `c` whose window is the notification's own, as it is unless its owner followed midway or unfollowed. */
export const SAME_AS_CARD = sql`
  n.kind = 'pet_updated' and c.pet_id = n.pet_id and c.opened_at = n.created_at and isempty(n.gaps)`;

/** The time of the latest news outside the times `skipped`, or null if there is none. */
export function latestNews(viewer: Audience, skipped: Sql): Sql {
  return sql`case
    when n.kind = 'pet_updated' then (select max(${changeTime(skipped)}) ${FROM_CHANGES})
    when ${IS_COMBINED} then (
      select r.created_at ${fromReactions(viewer)} and not ${skipped} @> r.created_at order by r.created_at desc limit 1)
    else n.created_at end`;
}

/** The times whose news does not make a notification unread. */
export const NOT_NEW = sql`(n.gaps + n.seen)`;

/** A notification is hidden with its pet or its actor. */
export function seesSubject(viewer: Audience, petOwnerId: Sql): Sql {
  const sees = (ownerId: Sql): Sql => sql`(select ${seesOwner(viewer, 'o')} from owners o where o.id = ${ownerId})`;
  return sql`(n.pet_id is null or ${sees(petOwnerId)}) and (n.actor_id is null or ${sees(sql`n.actor_id`)})`;
}

/** Whether it is visible to its owner and unread, for news later than `since` if that is given. */
export function isUnread(viewer: Audience, since: Sql = sql`'-infinity'`): Sql {
  return sql`(
    not n.read and ${latestNews(viewer, NOT_NEW)} > ${since}
    and ${seesSubject(viewer, sql`(select owner_id from pets where id = n.pet_id)`)})`;
}

export function countUnread(db: Db, viewer: Viewer): Promise<{ unreadCount: number }> {
  return db.one(sql`
    select count(*) as "unreadCount" from (
      select from notifications n where n.owner_id = ${viewer.id} and ${isUnread(viewer)}
      limit ${raw(String(MAX_UNREAD_COUNT))}) unread`);
}
