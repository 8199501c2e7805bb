/**
 * The badges that follow the live count of vouches, lowest first, and the count that each needs. The server's SQL,
 * the schemas and the screens are all built from this table.
 */
export const VOUCHES_NEEDED = { vouched: 5, trusted: 25 } as const;

export type VouchBadge = keyof typeof VOUCHES_NEEDED;
export const VOUCH_BADGES = Object.keys(VOUCHES_NEEDED) as VouchBadge[];

export function nextVouchBadge(vouchCount: number): VouchBadge | undefined {
  return VOUCH_BADGES.find((badge) => vouchCount < VOUCHES_NEEDED[badge]);
}
