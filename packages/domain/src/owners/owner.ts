import * as z from 'zod';
import { howKnown } from '../trust/rules';
import { VOUCH_BADGES } from '../trust/tiers';

export const badgeName = z.enum([...VOUCH_BADGES, 'helper']);
export type BadgeName = z.infer<typeof badgeName>;

export const BADGE_TITLES: Record<BadgeName, string> = { vouched: 'Vouched', trusted: 'Trusted', helper: 'Helper' };

/** An owner wherever they are mentioned. Every field is public. */
export const ownerSummary = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  badges: z.array(badgeName),
  /** The badges that would not be held on established members' vouches alone. */
  cautionedBadges: z.array(badgeName),
  /** Whether there is such a badge. */
  badgeCaution: z.boolean(),
  isNew: z.boolean(),
});
export type OwnerSummary = z.infer<typeof ownerSummary>;

export const ownerName = ownerSummary.pick({ id: true, handle: true, displayName: true });
export type OwnerName = z.infer<typeof ownerName>;

export const MAX_NAMED_VOUCHERS = 3;

/** An owner with what the viewer needs in order to judge their word. */
export const ownerStanding = ownerSummary.extend({
  createdAt: z.string(),
  vouchCount: z.number(),
  establishedVouchCount: z.number(),
  /** How many of the vouchers the viewer has vouched for, and the latest few of them. */
  knownVoucherCount: z.number(),
  knownVouchers: z.array(ownerName),
  yourVouch: z.object({ howKnown: howKnown.nullable(), note: z.string().nullable(), createdAt: z.string() }).nullable(),
});
export type OwnerStanding = z.infer<typeof ownerStanding>;
