import * as z from 'zod';

export const notificationKind = z.enum([
  'pet_updated',
  'lost_nearby',
  'sighting',
  'link_request',
  'pet_found',
  'vouch_received',
  'badge_earned',
]);
export type NotificationKind = z.infer<typeof notificationKind>;
