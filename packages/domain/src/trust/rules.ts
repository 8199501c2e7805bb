import * as z from 'zod';
import type { OwnerSummary } from '../owners/owner';
import { VOUCH_BADGES, VOUCHES_NEEDED } from './tiers';

export const VOUCHES_PER_DAY = 20;

/** A younger account is marked as new, and cannot be established yet. Its vouch counts like any other. */
export const NEW_ACCOUNT_DAYS = 7;
const NEW_ACCOUNT_MS = NEW_ACCOUNT_DAYS * 24 * 60 * 60 * 1000;

/** Accounts made after this moment are new. */
export function newAccountsBegin(now: Date): Date {
  return new Date(now.getTime() - NEW_ACCOUNT_MS);
}

export function newUntil(createdAt: string): Date {
  return new Date(Date.parse(createdAt) + NEW_ACCOUNT_MS);
}

export const howKnown = z.enum(['met', 'neighbour', 'cared_for_pet', 'online'], 'Choose one of the listed answers.');
export type HowKnown = z.infer<typeof howKnown>;

type Badges = Pick<OwnerSummary, 'badges' | 'badgeCaution' | 'cautionedBadges'>;

/** An owner's badges at these counts. One that established members' vouches alone would not hold has a caution. */
export function badgesAt(vouchCount: number, establishedVouchCount: number, isHelper: boolean): Badges {
  const held = VOUCH_BADGES.filter((badge) => vouchCount >= VOUCHES_NEEDED[badge]);
  const cautionedBadges = held.filter((badge) => establishedVouchCount < VOUCHES_NEEDED[badge]);
  return { badges: isHelper ? [...held, 'helper'] : held, cautionedBadges, badgeCaution: cautionedBadges.length > 0 };
}
