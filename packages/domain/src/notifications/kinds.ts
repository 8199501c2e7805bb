import * as z from 'zod';

/** What each kind says, looks like and opens is in `kind-table.ts`. */
export const notificationKind = z.enum([
  'pet_updated',
  'pet_lost',
  'lost_nearby',
  'sighting',
  'pet_found',
  'report_expiring',
  'new_follower',
  'heart',
  'link_request',
  'link_answered',
  'vouch_received',
  'badge_earned',
  'moderation',
]);
export type NotificationKind = z.infer<typeof notificationKind>;
