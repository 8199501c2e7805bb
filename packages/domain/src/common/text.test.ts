import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { characterCount, cleanText, initialOf, isBlank, isolate, monogramOf, textField, visibleText } from './text';

const SEEDED = { seed: 18, numRuns: 300 };
const INVISIBLE = [
  ...' \n\t\u00a0\u00ad\u034f\u061c\u115f\u1160\u180e\u200b\u200c\u200d\u200e\u200f\u202e\u2060\u2067\u2800',
  ...'\u3000\u3164\ufe0f\ufeff\uffa0\ufffc\u{e0020}\u{e0100}',
];
const invisibleText = fc.string({ unit: fc.constantFrom(...INVISIBLE) });
const anyText = fc.string({ unit: fc.oneof(fc.constantFrom(...INVISIBLE), fc.constantFrom(...'aé\u0301ש👩')) });

describe('text that a reader cannot see', () => {
  test('is blank, and fills no required field', () => {
    const name = textField({ label: 'Name', max: 40, required: true });
    fc.assert(
      fc.property(invisibleText, (text) => {
        expect(isBlank(text)).toBe(true);
        expect(name.safeParse(text).error.issues[0].message).toBe('Name is required.');
      }),
      SEEDED,
    );
  });

  test('counts as one space at most', () => {
    expect(visibleText(`a${' '.repeat(18)}b`)).toBe('a b');
    expect(visibleText(`a${'\u200b'.repeat(18)}b`)).toBe('ab');
    fc.assert(
      fc.property(invisibleText, (gap) => characterCount(visibleText(`${gap}a${gap}b${gap}`)) <= 3),
      SEEDED,
    );
  });
});

describe('stored text', () => {
  test('has no direction controls, and keeps its line breaks', () => {
    expect(cleanText(' \u200eRe\u202ex \u2067y\r\n\nz\u2069 ')).toBe('Rex y\n\nz');
  });

  test.each([
    ['a family', '👨‍👩‍👧‍👦'],
    ['a heart', '❤\ufe0f'],
    ['the flag of Wales', '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}'],
    ['Persian', 'می\u200cخواهم'],
    ['Malayalam', 'അവന്\u200d'],
  ])('keeps the joiners of %s', (_, text) => {
    expect(cleanText(` ${text} `)).toBe(text);
    expect(visibleText(text)).toBe(text);
  });

  test('is the same when cleaned again', () => {
    fc.assert(
      fc.property(anyText, (text) => cleanText(cleanText(text)) === cleanText(text)),
      SEEDED,
    );
  });
});

test('a name cannot turn round the sentence that holds it', () => {
  expect(isolate('Quill')).toBe('Quill');
  expect(isolate('\u202eQuill')).toBe('Quill');
  expect(isolate('לונה\u2069')).toBe('\u200e\u2068לונה\u2069');
});

test.each([
  ['quill', 'Q'],
  ['🇳🇿 Kiwi', '🇳🇿'],
  ['👩‍🚀 Laika', '👩‍🚀'],
  ['\u200ee\u0301clair', 'É'],
  ['ßeta', 'S'],
  ['', ''],
])('the initial of "%s" is "%s"', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});

test.each([
  ['plum', 'Pl'],
  ['Hen  2', 'H2'],
  ['Sir Digby chicken', 'SC'],
  ['X', 'X'],
  ['🇳🇿🇳🇿', '🇳🇿🇳🇿'],
  ['', ''],
])('the monogram of "%s" is "%s"', (name, monogram) => {
  expect(monogramOf(name)).toBe(monogram);
});
