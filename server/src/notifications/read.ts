import { notificationText, PAGE_SIZE, type OwnerNotification, type Page, type SignedPicture } from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { WINDOW } from '../change-log/change-log';
import { CHANGE_COLUMNS, groupChanges, type LoggedChange } from '../change-log/read';
import { ownerSummaryColumns } from '../columns/owner';
import { petMentionColumns } from '../columns/pet';
import { signedPicture } from '../columns/picture';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage, type PageClauses } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import type { Audience } from '../visibility/visibility';
import { changeTime, FROM_CHANGES, fromReactions, IS_COMBINED, latestNews, NOT_NEW, seesSubject } from './unread';

interface Row extends Omit<OwnerNotification, 'text' | 'changes'> {
  logged: LoggedChange[] | null;
  picture: SignedPicture | null;
  isShown: boolean;
}

/** Adds to each of these notifications the time of its latest news. One with none left keeps its place, unshown. */
function withTimes(viewer: Audience, notifications: Sql): Sql {
  return sql`
    select n.*, coalesce(latest, n.created_at) as shown_at, latest is not null as has_news
    from (select n.*, ${latestNews(viewer, sql`n.gaps`)} as latest from (${notifications}) n offset 0) n`;
}

function selectShown(viewer: Audience, timed: Sql, moreColumns = sql``): Sql {
  const actor = nested(
    ownerSummaryColumns(viewer, 'a'),
    sql`from owners a where a.id = coalesce(n.actor_id, fans.latest)`,
  );
  return sql`
    select n.id, n.owner_id as "ownerId", n.kind, n.ref_id as "refId", n.badge, n.details,
      iso(n.shown_at) as "createdAt", n.has_news and ${seesSubject(viewer, sql`p.owner_id`)} as "isShown",
      n.read or (not isempty(n.seen) and ${latestNews(viewer, NOT_NEW)} is null) as read,
      case when p.id is not null then ${nested(petMentionColumns(viewer))} end as pet,
      case when coalesce(n.actor_id, fans.latest) is not null then ${actor} end as actor, fans.count as "actorCount",
      case when n.report_id is not null
        then ${nested(sql`r.id, r.state`, sql`from lost_reports r where r.id = n.report_id`)} end as report,
      news.logged, ${signedPicture(viewer, sql`news.photos[1]`)} as picture ${moreColumns}
    from (${timed}) n left join pets p on p.id = n.pet_id,
    lateral (
      select json_agg(json_build_array(kind, subject, label, previous, photo, is_unseen)) as logged,
             array_agg(photo) filter (where photo is not null) as photos
      from (
        select ${CHANGE_COLUMNS.notification}, ${changeTime(sql`n.gaps`)} as at,
               not n.read and not isempty(n.seen) and ${changeTime(NOT_NEW)} is not null as is_unseen
        ${FROM_CHANGES} order by at desc) changes
      where at is not null) news,
    lateral (
      select nullif(count(distinct a.id), 0) as count, (array_agg(a.id order by r.created_at desc))[1] as latest
      ${fromReactions(viewer)} and n.kind <> 'pet_updated' and ${IS_COMBINED}) fans`;
}

function withText(row: Row): OwnerNotification {
  row.details ??= undefined;
  row.actorCount ??= undefined;
  // Copying each row would cost as much as writing the page's JSON.
  const facts = Object.assign(row, { changes: row.logged ? groupChanges(row.logged, []) : [] });
  return Object.assign(facts, { text: notificationText(facts) });
}

/**
 * The notifications that can be on a page. News moves one forward by less than a window, so none can that opened
 * a window before the last of a pageful that are surely past the cursor.
 */
function candidates(viewer: Viewer, page: PageClauses): Sql {
  const own = sql`from notifications n where n.owner_id = ${viewer.id} and ${page.isAfterCursor(sql`n.created_at, n.id`)}`;
  return sql`
    select n.* ${own} and n.created_at > coalesce((
      select n.created_at - ${WINDOW} ${own} and ${page.isAfterCursor(sql`n.created_at + ${WINDOW}, n.id`)}
      order by n.created_at desc offset ${raw(String(PAGE_SIZE))} limit 1), '-infinity')`;
}

export async function listNotifications(db: Db, viewer: Viewer, cursor?: string): Promise<Page<OwnerNotification>> {
  const { items, nextCursor } = await readPage<Row>(
    db,
    newestFirst('n.shown_at', 'n.id'),
    cursor,
    (page) => {
      const onPage = sql`
        select * from (${withTimes(viewer, candidates(viewer, page))}) n where ${page.afterCursor} ${page.orderAndLimit}`;
      return sql`${selectShown(viewer, onPage, sql`, ${page.position}`)} ${page.orderAndLimit}`;
    },
    ({ isShown }) => isShown,
  );
  return { items: items.map(withText), nextCursor };
}

/** Each notification as its own owner sees it. */
export async function readForOwners(db: Db, now: Date, ids: string[]): Promise<OwnerNotification[]> {
  const eachOwner = { id: sql`n.owner_id`, now };
  const rows = await db.all<Row>(
    selectShown(eachOwner, withTimes(eachOwner, sql`select * from notifications where id = any (${ids})`)),
  );
  return rows.filter(({ isShown }) => isShown).map(withText);
}
