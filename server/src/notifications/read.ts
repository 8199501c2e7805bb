import {
  notificationText,
  type ChangeGroup,
  type NotificationFacts,
  type OwnerNotification,
  type Page,
} from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { changeGroups, hasVisibleChanges, sortByImportance } from '../change-log/change-log';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import { seesOwner, type Audience } from '../visibility/visibility';
import { ownerSummaryColumns } from '../columns/owner';
import { petMentionColumns } from '../columns/pet';

type Row = Omit<NotificationFacts, 'changes'> & { changes: ChangeGroup[] };

const WITH_PETS = sql`notifications n left join pets p on p.id = n.pet_id`;

/** A notification is hidden with its pet or its actor. */
function seesSubject(viewer: Audience): Sql {
  return sql`
    (p.id is null or (select ${seesOwner(viewer, 'o')} from owners o where o.id = p.owner_id))
    and (n.actor_id is null or (select ${seesOwner(viewer, 'a')} from owners a where a.id = n.actor_id))`;
}

/** It is hidden too when none of its changes is left. */
const hasNews = ({ kind, changes }: NotificationFacts): boolean => kind !== 'pet_updated' || changes !== null;

function notificationColumns(viewer: Audience): Sql {
  return sql`
    n.id, n.owner_id as "ownerId", n.kind, n.ref_id as "refId", n.read, n.badge, n.details, iso(n.created_at) as "createdAt",
    case when p.id is not null then ${nested(petMentionColumns(viewer))} end as pet,
    case when n.actor_id is not null
      then ${nested(ownerSummaryColumns(viewer, 'a'), sql`from owners a where a.id = n.actor_id`)} end as actor,
    case when n.report_id is not null
      then ${nested(sql`r.id, r.state`, sql`from lost_reports r where r.id = n.report_id`)} end as report,
    case when n.kind = 'pet_updated' then ${changeGroups(viewer, sql`n.created_at`, 'notification')} end as changes`;
}

function withText(row: Row): OwnerNotification {
  row.details ??= undefined;
  row.changes = sortByImportance(row.changes);
  const picture = row.changes.find(({ pictures }) => pictures.length > 0)?.pictures[0] ?? null;
  // Copying each row would cost as much as writing the page's JSON.
  return Object.assign(row, { picture, text: notificationText(row) });
}

export async function listNotifications(db: Db, viewer: Viewer, cursor?: string): Promise<Page<OwnerNotification>> {
  const { items, nextCursor } = await readPage<Row>(
    db,
    newestFirst('n.created_at', 'n.id'),
    cursor,
    (page) => sql`
      select ${notificationColumns(viewer)}, ${page.position} from ${WITH_PETS}
      where n.owner_id = ${viewer.id} and ${page.afterCursor} and ${seesSubject(viewer)} ${page.orderAndLimit}`,
    hasNews,
  );
  return { items: items.map(withText), nextCursor };
}

/** Whether the notification aliased `n` is visible to its owner and unread, for news later than `since` if given. */
export function isUnread(viewer: Audience, since?: Sql): Sql {
  return sql`(not n.read ${since ? sql`and n.created_at > ${since}` : sql``} and (
    select ${seesSubject(viewer)} and (n.kind <> 'pet_updated' or ${hasVisibleChanges(sql`n.created_at`)})
    from (select) one left join pets p on p.id = n.pet_id))`;
}

export function countUnread(db: Db, viewer: Viewer): Promise<{ unreadCount: number }> {
  return db.one(sql`
    select count(*) as "unreadCount" from notifications n where n.owner_id = ${viewer.id} and ${isUnread(viewer)}`);
}

/** Each notification as its own owner sees it. */
export async function readForOwners(db: Db, now: Date, ids: string[]): Promise<OwnerNotification[]> {
  const eachOwner = { id: sql`n.owner_id`, now };
  const rows = await db.all<Row>(sql`
    select ${notificationColumns(eachOwner)} from ${WITH_PETS} where n.id = any (${ids}) and ${seesSubject(eachOwner)}`);
  return rows.filter(hasNews).map(withText);
}
