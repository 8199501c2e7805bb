import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { recordId } from '../common/fields';
import { textField } from '../common/text';
import { ownerHandle } from '../owners/handle';

export const ABUSE_NOTE_LIMIT = 500;

export const abuseReason = z.enum(
  ['scam', 'fake_vouches', 'harassment', 'animal_harm', 'unsuitable', 'other'],
  'Choose a reason.',
);
export type AbuseReason = z.infer<typeof abuseReason>;

export const ABUSE_REASON_TITLES: Record<AbuseReason, string> = {
  scam: 'Scam or spam',
  fake_vouches: 'Fake account or vouches',
  harassment: 'Harassment',
  animal_harm: 'Harm to an animal',
  unsuitable: 'Unsuitable content',
  other: 'Something else',
};

export const abuseSubject = z.enum(
  ['owner', 'pet', 'media', 'sighting', 'vouch'],
  'You can report an owner, a pet, a media item, a sighting or a vouch.',
);
export type AbuseSubject = z.infer<typeof abuseSubject>;

const isId = (text: string): boolean => recordId.safeParse(text).success;

export const newAbuseReport = z
  .object({
    id: recordId.optional(),
    subject: abuseSubject,
    /** An owner can also be named by handle, which may be all that is left to go by after a block. */
    subjectId: z.union([recordId, ownerHandle], 'That is not a valid id or handle.'),
    reason: abuseReason,
    note: textField({ label: 'Details', max: ABUSE_NOTE_LIMIT, multiline: true }).optional(),
  })
  .refine(({ subject, subjectId }) => subject === 'owner' || isId(subjectId), {
    path: ['subjectId'],
    error: 'That is not a valid id.',
  });
export type NewAbuseReport = z.infer<typeof newAbuseReport>;

export const abuseReport = z.object({
  id: z.string(),
  subject: abuseSubject,
  subjectId: z.string(),
  reason: abuseReason,
  note: z.string(),
  createdAt: z.string(),
});
export type AbuseReport = z.infer<typeof abuseReport>;

export const abuseReportEndpoints = defineEndpoints({
  reportAbuse: {
    method: 'POST',
    path: '/abuse-reports',
    summary: "Report an owner, a pet, a media item, a sighting or a vouch's reference to the moderators",
    body: newAbuseReport,
    response: abuseReport,
    status: 201,
  },
});
