import { expect, test } from 'vitest';
import { formatDateTime, formatDay, dayName, timeAgo } from './format-date';

const now = +new Date('2027-01-20T00:30');

test.each([
  ['2027-01-20T00:32', 'just now', 'Today'],
  ['2027-01-20T00:25', '5 minutes ago', 'Today'],
  ['2027-01-19T23:30', '1 hour ago', 'Yesterday'],
  ['2027-01-18T23:30', '1 day ago', 'Monday, Jan 18'],
  ['2027-01-13T00:30', 'Jan 13', 'Wednesday, Jan 13'],
  ['2026-12-31T12:00', 'Dec 31, 2026', 'Dec 31, 2026'],
])('%s is "%s", under "%s"', (instant, ago, day) => {
  expect([timeAgo(instant, now), dayName(instant, now)]).toEqual([ago, day]);
});

test('a day and an instant are written the same way', () => {
  expect(formatDay('2027-01-03')).toBe('Jan 3, 2027');
  expect(formatDateTime(new Date('2027-01-03T23:30').toISOString())).toBe('Jan 3, 2027, 11:30 PM');
});
