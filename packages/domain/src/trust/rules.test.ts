import { expect, test } from 'vitest';
import { badgesAt } from './rules';
import { nextVouchBadge } from './tiers';

test.each([
  [4, [], 'vouched'],
  [5, ['vouched'], 'trusted'],
  [24, ['vouched'], 'trusted'],
  [25, ['vouched', 'trusted'], undefined],
])('%i vouches give %j, with %s to come', (count, badges, next) => {
  expect(badgesAt(count, count, false)).toEqual({ badges, cautionedBadges: [], badgeCaution: false });
  expect(badgesAt(count, 0, true).badges).toEqual([...badges, 'helper']);
  expect(nextVouchBadge(count)).toBe(next);
});

test.each([
  [4, 0, []],
  [5, 4, ['vouched']],
  [24, 5, []],
  [25, 24, ['trusted']],
  [25, 4, ['vouched', 'trusted']],
])('%i vouches, %i of them from established members, put a caution on %j', (count, established, cautionedBadges) => {
  expect(badgesAt(count, established, true)).toMatchObject({
    cautionedBadges,
    badgeCaution: cautionedBadges.length > 0,
  });
});
