import { expect, test } from 'vitest';
import { badgesAt, nextVouchBadge } from './rules';

test.each([
  [4, [], 'vouched'],
  [5, ['vouched'], 'trusted'],
  [24, ['vouched'], 'trusted'],
  [25, ['vouched', 'trusted'], undefined],
])('%i vouches give %j, with %s to come', (count, badges, next) => {
  expect(badgesAt(count, ['vouched', 'trusted'])).toEqual(badges);
  expect(badgesAt(count, ['helper'])).toEqual([...badges, 'helper']);
  expect(nextVouchBadge(count)).toBe(next);
});
