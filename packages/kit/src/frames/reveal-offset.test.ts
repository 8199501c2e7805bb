import { expect, it } from 'vitest';
import { revealOffset } from './reveal-offset';

const viewport = { top: 100, height: 300 };

it.each([
  ['leaves a field that is in view where it is', { top: 200, height: 80 }, 100],
  ['lifts a field that the keyboard covers', { top: 380, height: 80 }, 172],
  ['lowers a field that is above the view', { top: 60, height: 80 }, 48],
  ['shows the top of a field that cannot fit', { top: 500, height: 400 }, 488],
  ['never scrolls past the start', { top: 4, height: 80 }, 0],
])('%s', (_, field, offset) => {
  expect(revealOffset(field, viewport)).toBe(offset);
});
