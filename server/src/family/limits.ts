import { secondsInDay, secondsInWeek } from 'date-fns/constants';
import type { LinkEnds } from '@pet-social/domain';
import type { RateLimit } from '../lib/rate-limits';

/** Links between a member's own pets notify nobody, and are not counted. */
export const FAMILY_REQUESTS: RateLimit = {
  name: 'family-requests',
  allowed: 60,
  perSeconds: secondsInDay,
  message: 'You have sent a lot of family requests today.',
};

/** A decline uses this up. It is not kept on the link, which its requester can remove. */
export const REQUEST_AFTER_DECLINE: RateLimit = {
  name: 'family-declined',
  allowed: 1,
  perSeconds: secondsInWeek,
  message: 'The other owner declined your last request for these two pets.',
};

/** Names a requester and two pets, whatever the relation or its direction. */
export function requestKey(requesterId: string, { fromPetId, toPetId }: LinkEnds): string {
  return [requesterId, ...[fromPetId, toPetId].sort()].join(' ');
}
