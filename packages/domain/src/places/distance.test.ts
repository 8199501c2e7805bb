import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeOffset, distanceKm, formatDistance } from './distance';

test.each([
  [[48.2, 16.37], [48.2032, 16.3652], '500 m north-west of the pin'],
  [[48.2, 16.37], [52.52, 13.405], '524 km north-west of the pin'],
  [[0, 179.99], [0, -179.99], '2.2 km east of the pin'],
  [[89.99, 0], [89.99, 180], '2.2 km north of the pin'],
  [[10, 10], [-10, 10], '2,224 km south of the pin'],
  [[10, 10], [10.0001, 10], 'Very close to the pin'],
])('from %j, %j is %s', ([lat, lng], [toLat, toLng], words) => {
  expect(describeOffset({ lat, lng }, { lat: toLat, lng: toLng }, 'the pin')).toBe(words);
});

test('a distance is rounded before its unit is chosen', () => {
  expect([0, 0.994, 0.996, 9.96].map(formatDistance)).toEqual(['10 m', '990 m', '1 km', '10 km']);
});

test('any two points have words, and one distance both ways', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const property = fc.property(point, point, (one, other) => {
    expect(describeOffset(one, other, 'it')).toMatch(/^(Very close to|[\d,.]+ k?m [a-z-]+(th|st) of) it$/);
    expect(distanceKm(one, other)).toBeCloseTo(distanceKm(other, one));
  });
  fc.assert(property, { seed: 1 });
});
