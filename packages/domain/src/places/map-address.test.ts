import { expect, test } from 'vitest';
import { readCoordinates } from './coordinates';
import { mapAddress } from './map-address';

test.each(['android', 'apple', 'web'])('the address for %s reads back as the same place', (app) => {
  for (const point of [
    { lat: 48.2, lng: 16.37 },
    { lat: -33.865143, lng: -180 },
    { lat: 10, lng: 0 },
  ]) {
    expect(readCoordinates(mapAddress(app, point, 'Tom & Jerry (2) #1')).point).toEqual(point);
  }
});

test('a label stays a label, and a tiny angle has no exponent', () => {
  expect(mapAddress('android', { lat: 1e-7, lng: 20 }, 'A&b (c)')).toBe('geo:0,20?q=0,20(A%26b%20c)');
});
