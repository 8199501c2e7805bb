import type { BadgeName, NotificationKind } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { WINDOW } from '../change-log/change-log';
import type { Db } from '../lib/database/db';
import { lockMembers } from '../lib/database/locks';
import { sendToOwners } from '../lib/events';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { countUnread, IS_COMBINED, latestNews, WINDOW_END } from './unread';

/**
 * The notifications `n` that match, of a member whom the caller has locked. If another write holds one, it is deleting
 * it or marking it outdated, so there is no need to wait.
 */
const notBeingRemoved = (condition: Sql): Sql =>
  sql`n.id = any (array(select n.id from notifications n where ${condition} for no key update skip locked))`;

async function announceCount({ db: tx, events }: Services, viewer: Viewer): Promise<{ unreadCount: number }> {
  const data = await countUnread(tx, viewer);
  await sendToOwners(events, tx, [viewer.id], { type: 'notification.read', data });
  return data;
}

/** Marks what has happened so far, or up to `upTo`. A combined notification whose window is open can still gain news. */
export function markRead(
  outer: Services,
  viewer: Viewer,
  { ids, upTo = 'infinity' }: { ids?: string[]; upTo?: string },
): Promise<{ unreadCount: number }> {
  const isFinished = sql`(not ${IS_COMBINED} or ${WINDOW_END} <= least(${upTo}::timestamptz, ${viewer.now}))`;
  const latest = sql`least(${upTo}::timestamptz, coalesce(${latestNews(viewer, sql`n.gaps`)}, '-infinity'))`;
  return inTransaction(outer, async (services) => {
    await lockMembers(services.db, [viewer.id]);
    const marked = await services.db.run(sql`
      update notifications n set read = ${isFinished},
        seen = case when ${isFinished} then seen else seen + tstzmultirange(tstzrange(null, ${latest}, '[]')) end
      where ${notBeingRemoved(sql`
        n.owner_id = ${viewer.id} and not n.read and n.created_at <= ${upTo} ${ids ? sql`and n.id = any (${ids})` : sql``}`)}`);
    return marked ? announceCount(services, viewer) : countUnread(services.db, viewer);
  });
}

interface Outdated {
  kind: NotificationKind;
  refId: string;
  /** Without it, everyone's. */
  ownerId?: string;
  badge?: BadgeName;
}

/** Takes the unread mark off notifications that have stopped being true, such as that of a withdrawn vouch. */
export async function markOutdated(services: Services, { kind, refId, ownerId, badge }: Outdated): Promise<void> {
  const owners = await services.db.all<{ id: string }>(sql`
    update notifications n set read = true
    where ref_id = ${refId} and kind = ${kind} and not ${IS_COMBINED} and not read
      ${ownerId ? sql`and owner_id = ${ownerId}` : sql``} ${badge ? sql`and badge = ${badge}` : sql``}
    returning owner_id as id`);
  for (const { id } of owners) await announceCount(services, { id, now: services.clock() });
}

/**
 * Call it when a member follows, unfollows, mutes or changes a switch. From now on their open combined notifications
 * gather news, and are made unread by it, only if they should. Without `petId` it covers all of theirs.
 */
export async function applyPreferences(tx: Db, member: Viewer, petId?: string): Promise<void> {
  // Twice the window allows for servers whose clocks differ.
  const isOpen = sql`
    n.owner_id = ${member.id} and ${IS_COMBINED} and n.created_at > ${member.now}::timestamptz - 2 * ${WINDOW}
    ${petId ? sql`and n.pet_id = ${petId}` : sql``}`;
  await tx.run(sql`
    update notifications n set
      read = n.read and not is_enabled,
      gaps = case when gathers then n.gaps - future else n.gaps + future end,
      seen = case when not is_enabled then n.seen + future when n.read then '{(,)}' - future else n.seen - future end
    from (
      select n.id, n.kind <> 'pet_updated' or f.pet_id is not null as gathers,
             not coalesce(f.muted, false) and not o.notification_switches @> jsonb_build_object(n.kind, false) as is_enabled,
             tstzmultirange(tstzrange(${latestNews(member, sql`'{}'::tstzmultirange`)}, null, '()')) as future
      from notifications n join owners o on o.id = n.owner_id
        left join follows f on f.pet_id = n.pet_id and f.owner_id = n.owner_id
      where ${notBeingRemoved(isOpen)}) wanted
    where n.id = wanted.id`);
}
