import fc from 'fast-check';
import { expect, test } from 'vitest';
import { birthFromAge, birthInPeriod, formatAge, formatLifeYears } from './age';

const TODAY = new Date(2026, 5, 15, 0, 30);
const born = (birthDate, birthDatePrecision = 'day') => ({ birthDate, birthDatePrecision });

test.each([
  ['2026-06-16', 'day', 'Born today'],
  ['2026-06-15', 'day', 'Born today'],
  ['2026-06-14', 'day', '1 day old'],
  ['2026-06-01', 'day', '2 weeks old'],
  ['2026-03-15', 'day', '3 months old'],
  ['2025-06-16', 'day', '11 months old'],
  ['2025-06-15', 'day', '1 year old'],
  ['1946-01-01', 'day', '80 years old'],
  ['2026-06-15', 'month', 'About 1 week old'],
  ['2024-12-15', 'month', 'About 18 months old'],
  ['2022-07-01', 'year', 'About 4 years old'],
  ['2026-06-15', 'year', 'About 1 month old'],
])('a pet born on %s, known to the %s, is "%s" on 15 June 2026', (birthDate, precision, words) => {
  expect(formatAge(born(birthDate, precision), TODAY)).toBe(words);
});

test('a rough age reads back as it was entered, on any day', () => {
  const days = fc.date({ min: new Date(2024, 0, 1), max: new Date(2029, 0, 1), noInvalidDate: true });
  const ages = fc.oneof(
    fc.tuple(fc.integer({ min: 2, max: 12 }), fc.constant('weeks')),
    fc.tuple(fc.integer({ min: 3, max: 23 }), fc.constant('months')),
    fc.tuple(fc.integer({ min: 2, max: 150 }), fc.constant('years')),
  );
  function readsBack(today, [count, unit]) {
    expect(formatAge(birthFromAge(count, unit, today), today)).toBe(`About ${count} ${unit} old`);
  }
  fc.assert(fc.property(days, ages, readsBack), { seed: 18, numRuns: 1000 });
});

test('a year or a month stands for its middle, and one under way for no later than today', () => {
  expect(birthInPeriod(2020, null, TODAY)).toEqual(born('2020-07-01', 'year'));
  expect(birthInPeriod(2020, 3, TODAY)).toEqual(born('2020-03-15', 'month'));
  expect(birthInPeriod(2026, null, TODAY)).toEqual(born('2026-06-15', 'year'));
  expect(birthInPeriod(2026, 9, TODAY)).toEqual(born('2026-09-15', 'month'));
});

test.each([
  [born('2011-04-02'), '2011–2025'],
  [born('2011-07-01', 'year'), 'About 2011–2025'],
  [born('2025-01-02'), '2025'],
  [born(null, null), 'Died 2025'],
])('a memorial’s years for %j are "%s"', (birth, years) => {
  expect(formatLifeYears(birth, '2025-03-01')).toBe(years);
});
