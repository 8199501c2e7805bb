import type { BadgeName, NotificationKind } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { sendToOwners } from '../lib/events';
import type { Services } from '../lib/services';
import { countUnread } from './read';

interface Outdated {
  kind: NotificationKind;
  refId: string;
  /** Without it, everyone's. */
  ownerId?: string;
  badge?: BadgeName;
}

/** Takes the unread mark off notifications that have stopped being true, such as that of a withdrawn vouch. */
export async function markOutdated(
  { db: tx, events, clock }: Services,
  { kind, refId, ownerId, badge }: Outdated,
): Promise<void> {
  const owners = await tx.all<{ id: string }>(sql`
    update notifications set read = true
    where ref_id = ${refId} and kind = ${kind} and kind not in ('pet_updated', 'new_follower', 'heart') and not read
      ${ownerId ? sql`and owner_id = ${ownerId}` : sql``} ${badge ? sql`and badge = ${badge}` : sql``}
    returning owner_id as id`);
  for (const { id } of owners) {
    const data = await countUnread(tx, { id, now: clock() });
    await sendToOwners(events, tx, [id], { type: 'notification.read', data });
  }
}
