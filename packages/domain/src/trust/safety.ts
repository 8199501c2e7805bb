import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { recordId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { textField } from '../common/text';
import { ownerSummary } from '../owners/owner';
import { byOwner } from '../owners/profile';

export const ABUSE_NOTE_LIMIT = 500;

const abuseReason = z.enum(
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

const abuseSubject = z.enum(['owner', 'pet', 'media'], 'You can report an owner, a pet or a media item.');
export type AbuseSubject = z.infer<typeof abuseSubject>;

export const newAbuseReport = z.object({
  id: recordId.optional(),
  subject: abuseSubject,
  subjectId: recordId,
  reason: abuseReason,
  note: textField({ label: 'Details', max: ABUSE_NOTE_LIMIT, multiline: true }).optional(),
});
export type NewAbuseReport = z.infer<typeof newAbuseReport>;

const abuseReport = z.object({
  id: z.string(),
  subject: abuseSubject,
  subjectId: z.string(),
  reason: abuseReason,
  note: z.string(),
  createdAt: z.string(),
});
export type AbuseReport = z.infer<typeof abuseReport>;

/** Just enough to tell who it is: the rest of their profile is hidden by the block. */
const blockedMember = ownerSummary
  .pick({ id: true, handle: true, displayName: true })
  .extend({ blockedAt: z.string() });
export type BlockedMember = z.infer<typeof blockedMember>;

export const safetyEndpoints = defineEndpoints({
  blockOwner: { method: 'PUT', path: '/owners/:id/block', summary: 'Block a member', params: byOwner },
  unblockOwner: { method: 'DELETE', path: '/owners/:id/block', summary: 'Lift your block', params: byOwner },
  listBlocked: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The members whom you have blocked',
    query: pageQuery,
    response: pageOf(blockedMember),
  },
  reportAbuse: {
    method: 'POST',
    path: '/abuse-reports',
    summary: 'Report an owner, a pet or a media item to the operator',
    body: newAbuseReport,
    response: abuseReport,
    status: 201,
  },
});
