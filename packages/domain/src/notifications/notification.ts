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
  /** For a combined kind, the time of its latest visible change, follower or heart. */
  createdAt: z.string(),
  text: z.string(),
  pet: petMention.pick({ id: true, name: true, status: true, cover: true }).nullable(),
  /** Who vouched, followed, gave a heart, saw the pet or asked for the link. */
  actor: ownerSummary.nullable(),
  /** For `new_follower` and `heart`: how many members it combines, `actor` being the latest. */
  actorCount: z.number().optional(),
  /** Those that the member has not seen come first, and then the most important. */
  changes: z.array(changeGroup.omit({ pictures: true })),
  /** The first photo among the changes. */
  picture: signedPicture.nullable(),
  report: z.object({ id: z.string(), state: reportState }).nullable(),
  badge: badgeName.nullable(),
  details: notificationDetails.optional(),
});
export type OwnerNotification = z.infer<typeof ownerNotification>;

/** The unread count stops here. */
export const MAX_UNREAD_COUNT = 100;

/** How many notifications one background check gets. Phones show only a few dozen of one app's. */
export const MAX_PENDING_NEWS = 20;

/** A `pet_updated` is removed after this long. Its card stays. */
export const UPDATE_RETENTION_DAYS = 90;

const unread = z.object({ unreadCount: z.number() });

export const notificationEndpoints = defineEndpoints({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications',
    query: pageQuery,
    response: pageOf(ownerNotification).extend(unread.shape),
  },
  listPendingNews: {
    method: 'GET',
    path: '/notifications/pending',
    summary: 'The unread notifications that a closed app should announce, lost pets first',
    response: z.object({ items: z.array(ownerNotification) }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark some notifications read, or all of them',
    body: z.object({
      ids: z.array(recordId).max(500).optional(),
      /** The newest `createdAt` that the member had seen. Later news stays unread. */
      upTo: z.iso
        .datetime('upTo is a time in UTC, like a notification’s createdAt.')
        .max(30)
        .refine((time) => Date.parse(time) >= 0, 'upTo is too long ago.')
        .optional(),
    }),
    response: unread,
  },
});
