// What each event on the socket makes out of date. Events are only hints: lists are filled from responses alone, so a
// missed or repeated event leaves no gap or duplicate.
import type { NotificationKind, OwnerNotification, SocketEvent } from '@pet-social/domain';
import type { ReadName } from '@/lib/endpoints';
import { outdate, outdateAll, readOnce } from './reads/refresh';

/** The lists, besides the notifications, that can gain or lose an item with each kind. */
const LISTS: Record<NotificationKind, ReadName[]> = {
  pet_updated: ['listFeed'],
  pet_lost: ['listFeed', 'listLostReports'],
  pet_found: ['listFeed', 'listLostReports'],
  lost_nearby: ['listFeed', 'listLostReports'],
  report_expiring: [],
  sighting: ['listSightings'],
  link_request: ['listLinkRequests'],
  link_answered: ['listLinkRequests', 'getFamily'],
  new_follower: ['listFollowers'],
  heart: ['listPetUpdates', 'listHearts'],
  vouch_received: ['listVouches'],
  badge_earned: ['listThanks'],
  moderation: ['listOpenReports', 'listMyPets'],
};

function hearNotification({ kind, ownerId, refId, pet }: OwnerNotification): void {
  const isAboutMember = kind === 'vouch_received' || kind === 'badge_earned';
  if (isAboutMember) void readOnce('getOwner', { params: { id: ownerId } });
  outdate({ names: ['listNotifications', ...LISTS[kind]], ids: isAboutMember ? [] : [refId, pet?.id] });
}

export function hear(event: SocketEvent): void {
  switch (event.type) {
    case 'ready':
    case 'changed':
      return outdateAll();
    case 'notification.created':
      return hearNotification(event.data);
    case 'notification.read':
      return outdate({ names: ['listNotifications'] });
    case 'lost.created':
    case 'lost.closed':
      return outdate({ names: ['listNotifications', 'listLostReports'], ids: [event.data.id, event.data.petId] });
    case 'sighting.created':
      return outdate({ names: ['listSightings'] });
  }
}
