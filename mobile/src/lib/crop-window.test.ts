import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { moveWindow, widestWindow } from './crop-window';

const landscape = { width: 1600, height: 800 };

test('it starts as the middle square', () => {
  expect(widestWindow(landscape)).toEqual({ left: 400, top: 0, side: 800 });
});

test('dragging the photo right shows more of its left, and zooming keeps the middle', () => {
  const start = widestWindow(landscape);
  expect(moveWindow(start, landscape, { right: 0.25 })).toEqual({ left: 200, top: 0, side: 800 });
  expect(moveWindow(start, landscape, { zoom: 2 })).toEqual({ left: 600, top: 200, side: 400 });
});

test('no moves take it outside the photo', () => {
  const length = fc.integer({ min: 1, max: 2048 });
  const drag = fc.double({ min: -3, max: 3, noNaN: true });
  const move = fc.record({ right: drag, down: drag, zoom: fc.double({ min: 0.1, max: 10, noNaN: true }) });
  const staysInside = fc.property(fc.record({ width: length, height: length }), fc.array(move), (photo, moves) => {
    const { left, top, side } = moves.reduce((window, each) => moveWindow(window, photo, each), widestWindow(photo));
    expect(Math.min(left, top, side - 1, photo.width - side - left, photo.height - side - top)).toBeGreaterThanOrEqual(
      0,
    );
  });
  fc.assert(staysInside, { seed: 5 });
});
