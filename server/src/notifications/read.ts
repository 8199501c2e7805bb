import {
  CHANGE_KINDS,
  MAX_COUNTED_ACTORS,
  notificationText,
  PAGE_SIZE,
  type ChangeGroup,
  type ChangeKind,
  type NotificationDetails,
  type OwnerNotification,
  type PetMention,
} from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { WINDOW } from '../change-log/change-log';
import { groupChanges, type LoggedChange } from '../change-log/read';
import { ownerSummaryColumns } from '../columns/owner';
import { petMentionColumns } from '../columns/pet';
import { signedPicture } from '../columns/picture';
import { nested, type Db } from '../lib/database/db';
import { createPageReader, type PageReader } from '../lib/database/page-reader';
import { newestFirst, type PageClauses } from '../lib/database/paging';
import type { Services } from '../lib/services';
import type { Audience } from '../lib/viewer';
import {
  changeTime,
  FROM_CHANGES,
  fromReactions,
  IS_COMBINED,
  latestNews,
  NOT_NEW,
  SAME_AS_CARD,
  seesSubject,
} from './unread';

/** The pet's columns lie beside the notification's, which PostgreSQL sends much faster than a nested object. */
interface Row
  extends
    PetMention,
    Pick<OwnerNotification, 'kind' | 'refId' | 'read' | 'createdAt' | 'actor' | 'report' | 'badge' | 'picture'> {
  notificationId: string;
  readerId: string;
  details: NotificationDetails | null;
  actorCount: number | null;
  logged: LoggedChange[] | null;
  isShown: boolean;
}

/** Adds the time of each one's latest news, and its card's copy of the changes if that will do. */
function withTimes(viewer: Audience, notifications: Sql): Sql {
  return sql`
    select n.*, coalesce(latest, n.created_at) as shown_at from (
      select n.*, c.changes, c.photo_ids, coalesce(c.combined_at, ${latestNews(viewer, sql`n.gaps`)}) as latest
      from (${notifications}) n left join lateral (
        select * from feed_cards c where ${SAME_AS_CARD} and (n.read or isempty(n.seen)) offset 0) c on true
      offset 0) n`;
}

/** What a notification gathered, where no card has it: its changes, or its latest member and how many there are. */
function gathered(viewer: Audience): Sql {
  return sql`
    select json_agg(json_build_array(kind, subject, label, previous, photo_id, is_unseen)) as changes,
           array_agg(photo_id) filter (where photo_id is not null) as photo_ids, null::uuid[] as actor_ids
    from (
      select ch.*, ${changeTime(sql`n.gaps`)} as at, not n.read and ${changeTime(NOT_NEW)} is not null as is_unseen
      ${FROM_CHANGES} order by at desc, label) changes
    where at is not null
    having n.kind = 'pet_updated' and n.changes is null
    union all
    select null, null, array_agg(id) from (
      select a.id ${fromReactions(viewer)}
      group by a.id order by max(r.created_at) desc limit ${raw(String(MAX_COUNTED_ACTORS))}) members
    having n.kind <> 'pet_updated' and ${IS_COMBINED}`;
}

function selectShown(viewer: Audience, timed: Sql, moreColumns = sql``): Sql {
  const actorId = sql`coalesce(n.actor_id, news.actor_ids[1])`;
  const photoId = sql`coalesce(n.photo_ids[1], news.photo_ids[1])`;
  return sql`
    select n.id as "notificationId", n.owner_id as "readerId", n.kind, n.ref_id as "refId", n.badge, n.details,
      iso(n.shown_at) as "createdAt", n.latest is not null and ${seesSubject(viewer, sql`p.owner_id`)} as "isShown",
      n.read or (not isempty(n.seen) and ${latestNews(viewer, NOT_NEW)} is null) as read,
      coalesce(n.changes, news.changes) as logged, cardinality(news.actor_ids) as "actorCount",
      case when ${photoId} is not null then ${signedPicture(viewer, photoId)} end as picture,
      case when ${actorId} is not null
        then ${nested(ownerSummaryColumns(viewer, 'a'), sql`from owners a where a.id = ${actorId}`)} end as actor,
      case when n.report_id is not null
        then ${nested(sql`r.id, r.state`, sql`from lost_reports r where r.id = n.report_id`)} end as report,
      ${petMentionColumns(viewer)} ${moreColumns}
    from (${timed}) n left join lateral (select * from pets where id = n.pet_id offset 0) p on true
      left join lateral (${gathered(viewer)}) news on true`;
}

/** A notification is one sentence, so it leaves quotations to the card. */
const QUOTED_KINDS: ChangeKind[] = ['bio', 'photo', 'video', 'caption'];

function changesOf({ logged }: Row): ChangeGroup[] {
  const groups = groupChanges(logged ?? [], []).filter(({ kind }) => !CHANGE_KINDS[kind].cardOnly);
  for (const group of groups) if (QUOTED_KINDS.includes(group.kind)) group.labels = [];
  return groups;
}

function toNotification(row: Row): OwnerNotification {
  const { notificationId: id, readerId: ownerId, kind, refId, read, createdAt, actor, report, badge, picture } = row;
  const notification: OwnerNotification = {
    id,
    ownerId,
    kind,
    refId,
    read,
    createdAt,
    actor,
    report,
    badge,
    picture,
    pet: row.id ? row : null,
    changes: changesOf(row),
    text: '',
  };
  if (row.details) notification.details = row.details;
  if (row.actorCount) notification.actorCount = row.actorCount;
  notification.text = notificationText(notification);
  return notification;
}

/**
 * The notifications that can be on a page. News moves one forward by less than a window, so none can that opened
 * a window before the last of a pageful that are surely past the cursor.
 */
function candidates(viewer: Audience, page: PageClauses): Sql {
  const own = sql`from notifications n where n.owner_id = ${viewer.id} and ${page.isAfterCursor(sql`n.created_at, n.id`)}`;
  return sql`
    select n.* ${own} and n.created_at > coalesce((
      select n.created_at - ${WINDOW} ${own} and ${page.isAfterCursor(sql`n.created_at + ${WINDOW}, n.id`)}
      order by n.created_at desc offset ${raw(String(PAGE_SIZE))} limit 1), '-infinity')`;
}

function selectPage(viewer: Audience, page: PageClauses): Sql {
  const onPage = sql`
    select * from (${withTimes(viewer, candidates(viewer, page))}) n where ${page.afterCursor} ${page.orderAndLimit}`;
  return sql`${selectShown(viewer, onPage, sql`, ${page.position}`)} ${page.orderAndLimit}`;
}

export function createNotificationReader(services: Services): PageReader<OwnerNotification> {
  const read = createPageReader<Row, never>(services, {
    order: newestFirst('n.shown_at', 'n.id'),
    argumentTypes: {},
    query: selectPage,
    keep: ({ isShown }) => isShown,
  });
  return async (viewer, cursor) => {
    const { items, nextCursor } = await read(viewer, cursor, {});
    return { items: items.map(toNotification), nextCursor };
  };
}

/** Each notification as its own owner sees it. */
export async function readForOwners(db: Db, now: Date, ids: string[]): Promise<OwnerNotification[]> {
  const eachOwner = { id: sql`n.owner_id`, now };
  const rows = await db.all<Row>(
    selectShown(eachOwner, withTimes(eachOwner, sql`select * from notifications where id = any (${ids})`)),
  );
  return rows.filter(({ isShown }) => isShown).map(toNotification);
}
