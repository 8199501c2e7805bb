// The news that a closed app is notified of, by mail or by the phone's background check.
import {
  MAX_PENDING_NEWS,
  MAX_UNREAD_COUNT,
  NOTIFICATION_KINDS,
  notificationKind,
  type OwnerNotification,
} from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { WINDOW } from '../change-log/change-log';
import type { Db } from '../lib/database/db';
import type { Viewer } from '../lib/viewer';
import { readForOwners } from './read';
import { isUnread } from './unread';

const URGENT_KINDS = notificationKind.options.filter((kind) => NOTIFICATION_KINDS[kind].urgent);

/**
 * Whether the notification `n` of the owner `o` has unread news later than `since`. Alerts keeps one unread after its
 * kind is switched off, its pet muted or its report closed, but nobody should be disturbed for it.
 */
export function isPending(now: Date, since?: Sql): Sql {
  return sql`(
    ${isUnread({ id: sql`n.owner_id`, now }, since)}
    and not o.notification_switches @> jsonb_build_object(n.kind, false)
    and (n.kind <> 'pet_updated' or (select not muted from follows where pet_id = n.pet_id and owner_id = o.id))
    and (n.report_id is null or n.kind = 'pet_found'
         or (select state = 'active' from lost_reports where id = n.report_id)))`;
}

/** The ids of the owner `o`'s pending notifications: lost and found first, then followed pets, then the rest. */
export function pendingIds(now: Date, since?: Sql): Sql {
  const limit = raw(`limit ${MAX_UNREAD_COUNT}`);
  // The newest of each kind are enough to choose from, however many are unread.
  return sql`to_json(array(
    select n.id from unnest(${notificationKind.options}::text[]) kinds (kind), lateral (
      select n.id, n.created_at from notifications n
      where n.owner_id = o.id and n.kind = kinds.kind and ${isPending(now, since)}
        ${since ? sql`and n.created_at > ${since} - ${WINDOW}` : sql``}
      order by n.created_at desc ${limit}) n
    order by kinds.kind = any (${URGENT_KINDS}) desc, kinds.kind = 'pet_updated' desc, n.created_at desc ${limit}))`;
}

export async function listPendingNews(db: Db, { id, now }: Viewer): Promise<OwnerNotification[]> {
  const { ids } = await db.one<{ ids: string[] }>(sql`select ${pendingIds(now)} as ids from owners o where id = ${id}`);
  if (ids.length === 0) return [];
  const news = await readForOwners(db, now, ids.slice(0, MAX_PENDING_NEWS));
  return news.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}
