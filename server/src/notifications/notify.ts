import type { BadgeName, NotificationDetails, NotificationKind } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Push } from '../lib/push';
import type { Services } from '../lib/services';
import { COMBINED_KINDS } from './unread';

/** What happened. Each record that is named takes its notifications with it when it is deleted or hidden. */
interface News {
  kind: NotificationKind;
  refId: string;
  at: Date;
  petId?: string;
  actorId?: string;
  reportId?: string;
  linkId?: string;
  badge?: BadgeName;
  details?: NotificationDetails;
}

/** Recipients for `notify`, from a list of owner ids. */
export function toOwners(ownerIds: string[]): Sql {
  return sql`select unnest(${ownerIds}::uuid[]), false`;
}

/**
 * Stores a notification for each row (owner id, muted) of `recipients`, and pushes those that are not silenced.
 * Apart from the combined kinds, nobody is notified twice of one `refId`. Returns the owners who were newly notified.
 * Recipients need not be locked: one who is being purged is waited for, and left out.
 */
export async function notify({ db: tx, push }: Services, news: News, recipients: Sql): Promise<string[]> {
  const { notified } = await tx.one<{ notified: (Push & { read: boolean })[] }>(sql`
    with stored as (
      insert into notifications
        (owner_id, kind, ref_id, pet_id, actor_id, report_id, link_id, badge, details, created_at, read)
      select o.id, ${news.kind}, ${news.refId}, ${news.petId ?? null}, ${news.actorId ?? null},
             ${news.reportId ?? null}, ${news.linkId ?? null}, ${news.badge ?? null}, ${news.details ?? null}, ${news.at},
             recipient.muted or o.notification_switches @> jsonb_build_object(${news.kind}::text, false)
      from (${recipients}) recipient (id, muted) join owners o using (id) for key share of o
      ${COMBINED_KINDS.includes(news.kind) ? sql`` : sql`on conflict do nothing`}
      returning id as "notificationId", owner_id as "ownerId", read,
                (select push_token from owners where id = owner_id) as token)
    select coalesce(json_agg(stored), '[]') as notified from stored`);
  const unsilenced = notified.filter(({ read }) => !read);
  await push.send(tx, unsilenced, news.kind);
  return notified.map(({ ownerId }) => ownerId);
}
