import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { ownerName, ownerSummary } from '../owners/owner';
import { abuseReport, type AbuseSubject } from './abuse-reports';

export const moderationAction = z.enum(['dismiss', 'remove', 'suspend'], 'Choose dismiss, remove or suspend.');
export type ModerationAction = z.infer<typeof moderationAction>;

/** What `remove` takes away. */
export const REMOVED_PARTS: Record<AbuseSubject, string> = {
  owner: 'profile photo and bio',
  pet: 'pet',
  media: 'photo or video',
  sighting: 'sighting',
  vouch: 'reference',
};

const openReport = abuseReport.extend({
  /** The reported words, as they were then. */
  content: z.string(),
  /** The reported photo or video, or the pet's cover or the owner's photo, while it exists. */
  media: z
    .object({ id: z.string(), kind: z.enum(['photo', 'video']), url: z.string(), thumbnailUrl: z.string() })
    .nullable(),
  /** False once the reported thing is gone. */
  removable: z.boolean(),
  owner: ownerSummary.extend({ suspended: z.boolean() }),
  /** Null once they have deleted their account. */
  reporter: ownerName.nullable(),
});
export type OpenReport = z.infer<typeof openReport>;

const resolution = z.object({ id: z.string(), action: moderationAction, resolvedAt: z.string() });
export type Resolution = z.infer<typeof resolution>;

export const moderationEndpoints = defineEndpoints({
  listOpenReports: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'For moderators: the open abuse reports, except those about you',
    query: pageQuery,
    response: pageOf(openReport),
  },
  resolveReport: {
    method: 'POST',
    path: '/moderation/reports/:id/resolve',
    summary: 'For moderators: dismiss a report, remove what was reported, or suspend its owner',
    params: byId,
    body: z.object({ action: moderationAction }),
    response: resolution,
  },
});
