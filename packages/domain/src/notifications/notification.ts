import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { recordId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { changeGroup } from '../followers/changes';
import { reportState } from '../lost/report';
import { signedPicture } from '../media/picture';
import { badgeName, ownerSummary } from '../owners/owner';
import { petMention } from '../pets/pet';
import { notificationDetails } from './details';
import { notificationKind } from './kinds';

export const ownerNotification = z.object({
  id: z.string(),
  ownerId: z.string(),
  kind: notificationKind,
  /** The pet, report, sighting, family link or voucher that the kind is about; for a badge, its owner. */
  refId: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
  text: z.string(),
  pet: petMention.pick({ id: true, name: true, status: true, cover: true }).nullable(),
  /** Who vouched, saw the pet or asked for the link. */
  actor: ownerSummary.nullable(),
  changes: z.array(changeGroup.omit({ pictures: true })),
  /** The first photo among the changes. */
  picture: signedPicture.nullable(),
  report: z.object({ id: z.string(), state: reportState }).nullable(),
  badge: badgeName.nullable(),
  details: notificationDetails.optional(),
});
export type OwnerNotification = z.infer<typeof ownerNotification>;

const unread = z.object({ unreadCount: z.number() });

export const notificationEndpoints = defineEndpoints({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications',
    query: pageQuery,
    response: pageOf(ownerNotification).extend(unread.shape),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark some notifications read, or all of them',
    body: z.object({ ids: z.array(recordId).max(500).optional() }),
    response: unread,
  },
});
