import { expect, it } from 'vitest';
import { frameAround } from './map-frame';

it('frames pins on both sides of the 180th meridian the short way round', () => {
  const { sw, ne } = frameAround([
    { lat: -17, lng: 179.9 },
    { lat: -16, lng: -179.9 },
  ]);
  expect([...sw, ...ne].map((degrees) => degrees.toFixed(1))).toEqual(['179.9', '-17.0', '180.1', '-16.0']);
});
