// What a `moderation` notification stores and says. It never names a reporter or a moderator.
import * as z from 'zod';
import { isolate } from '../common/text';
import { ABUSE_REASON_TITLES, abuseReason, abuseSubject, type AbuseSubject } from './abuse-reports';

const cause = z.object({ subject: abuseSubject, reason: abuseReason });

export const moderationNotice = z.discriminatedUnion('event', [
  // To the moderators.
  cause.extend({ event: z.literal('reported') }),
  // To the reporter.
  cause.extend({ event: z.literal('handled'), acted: z.boolean() }),
  // To the member who lost something. `name` is the pet's, or for a reference the handle of its subject.
  cause.extend({ event: z.literal('removed'), name: z.string() }),
]);
export type ModerationNotice = z.infer<typeof moderationNotice>;

export const REPORTED_THINGS: Record<AbuseSubject, string> = {
  owner: 'a profile',
  pet: 'a pet',
  media: 'a photo or video',
  sighting: 'a sighting',
  vouch: 'a reference',
};

const REMOVED_THINGS: Record<AbuseSubject, (name: string) => string> = {
  owner: () => 'your profile photo and bio',
  pet: (name) => `your pet ${name}`,
  media: (name) => (name ? `a photo or video of ${name}` : 'your profile photo'),
  sighting: (name) => `your sighting of ${name}`,
  vouch: (name) => `your reference for @${name}`,
};

export function moderationText(notice: ModerationNotice): string {
  const [thing, reason] = [REPORTED_THINGS[notice.subject], ABUSE_REASON_TITLES[notice.reason]];
  switch (notice.event) {
    case 'reported':
      return `A member flagged ${thing}. Reason: ${reason}`;
    case 'handled':
      return `A moderator handled your report of ${thing}, and ${notice.acted ? 'took action' : 'took no action'}`;
    case 'removed':
      return `A moderator removed ${REMOVED_THINGS[notice.subject](isolate(notice.name))}. Reason: ${reason}`;
  }
}
