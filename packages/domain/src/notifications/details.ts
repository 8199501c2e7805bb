import * as z from 'zod';
import { moderationNotice } from '../moderation/notice';

/** Facts that are stored with a notification, because no record holds them. Each kind uses its own few. */
export const notificationDetails = z
  .object({
    /** `link_answered`: whether the request was accepted. */
    accepted: z.boolean(),
    /** `pet_found`: whether the reader had reported a sighting. */
    sighted: z.boolean(),
    moderation: moderationNotice,
  })
  .partial();
export type NotificationDetails = z.infer<typeof notificationDetails>;
