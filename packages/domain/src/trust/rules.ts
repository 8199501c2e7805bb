import * as z from 'zod';
import { badgeName, type BadgeName } from '../owners/owner';

/** The badges that follow the live count of vouches, lowest first. */
export const VOUCH_BADGES = ['vouched', 'trusted'] as const;
export type VouchBadge = (typeof VOUCH_BADGES)[number];

export const VOUCHES_NEEDED: Record<VouchBadge, number> = { vouched: 5, trusted: 25 };
export const VOUCHES_PER_DAY = 20;

/** A vouch from an account younger than this is marked as such. It counts like any other. */
export const NEW_ACCOUNT_DAYS = 7;

/** Accounts made after this moment are new. */
export function newAccountsBegin(now: Date): Date {
  return new Date(now.getTime() - NEW_ACCOUNT_DAYS * 24 * 60 * 60 * 1000);
}

export const howKnown = z.enum(['met', 'neighbour', 'cared_for_pet', 'online'], 'Choose one of the listed answers.');
export type HowKnown = z.infer<typeof howKnown>;

export function nextVouchBadge(vouchCount: number): VouchBadge | undefined {
  return VOUCH_BADGES.find((badge) => vouchCount < VOUCHES_NEEDED[badge]);
}

/** The badges that an owner holds once their count of vouches has moved. */
export function badgesAt(vouchCount: number, held: readonly BadgeName[]): BadgeName[] {
  return badgeName.options.filter((badge) =>
    badge === 'helper' ? held.includes(badge) : vouchCount >= VOUCHES_NEEDED[badge],
  );
}
