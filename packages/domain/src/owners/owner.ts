import * as z from 'zod';

export const badgeName = z.enum(['vouched', 'trusted', 'helper']);
export type BadgeName = z.infer<typeof badgeName>;

export const BADGE_TITLES: Record<BadgeName, string> = { vouched: 'Vouched', trusted: 'Trusted', helper: 'Helper' };

/** An owner wherever they are mentioned. Every field is public. */
export const ownerSummary = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  badges: z.array(badgeName),
});
export type OwnerSummary = z.infer<typeof ownerSummary>;
