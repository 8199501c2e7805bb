import { expect, test } from 'vitest';
import { formatAge } from './pet-words';

test.each([
  ['2026-06-16', 'Born today'],
  ['2026-06-15', 'Born today'],
  ['2026-06-14', '1 day old'],
  ['2026-06-01', '2 weeks old'],
  ['2026-03-15', '3 months old'],
  ['2025-06-16', '11 months old'],
  ['2025-06-15', '1 year old'],
  ['1946-01-01', '80 years old'],
])('a pet born on %s is "%s" on 15 June 2026', (birthDate, words) => {
  expect(formatAge(birthDate, new Date(2026, 5, 15, 0, 30))).toBe(words);
});
