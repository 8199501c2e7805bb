import { describe, expect, it } from 'vitest';
import { palette, TINT_OPACITY } from './tokens';
import { TINTS } from './tones';

const rgb = (name) => [1, 3, 5].map((at) => parseInt(palette[name].slice(at, at + 2), 16) / 255);
const tinted = (accent, ground) => rgb(accent).map((c, i) => c * TINT_OPACITY + rgb(ground)[i] * (1 - TINT_OPACITY));

function luminance(colour) {
  const [r, g, b] = colour.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const accents = Object.keys(TINTS);
const grounds = ['page', 'card', 'raised', 'pressed', 'chosen'];
const pairs = (names, others) => names.flatMap((name) => others.map((other) => [name, other]));

describe('WCAG AA contrast', () => {
  it.each(pairs(['bright', 'quiet', ...accents], grounds))('%s text on %s', (text, ground) => {
    expect(contrast(rgb(text), rgb(ground))).toBeGreaterThanOrEqual(4.5);
  });

  it.each(pairs(accents, ['page', 'card']))(
    'a %s tint over %s carries its own and secondary text',
    (accent, ground) => {
      expect(contrast(rgb(accent), tinted(accent, ground))).toBeGreaterThanOrEqual(4.5);
      expect(contrast(rgb('soft'), tinted(accent, ground))).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(grounds.slice(0, 3))('an input outline stands out from %s', (ground) => {
    expect(contrast(rgb('outline'), rgb(ground))).toBeGreaterThanOrEqual(3);
  });
});
