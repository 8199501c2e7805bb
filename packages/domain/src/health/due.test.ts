import { expect, test } from 'vitest';
import { dueDateError, dueStatus } from './due';

const jab = (date, nextDueDate, vaccine = 'Rabies') => ({ date, nextDueDate, vaccine, title: 'Jab' });

test.each([
  [null, undefined],
  ['2026-05-31', 'overdue'],
  ['2026-06-01', 'due'],
  ['2026-07-01', 'due'],
  ['2026-07-02', undefined],
])('on 1 June, a due date of %s is %s', (nextDueDate, status) => {
  const entry = jab('2025-06-01', nextDueDate);
  expect(dueStatus(entry, [entry], '2026-06-01')).toBe(status);
});

test('only a later entry for the same vaccine settles an overdue one', () => {
  const entry = jab('2024-06-01', '2025-06-01');
  const statusBeside = (other) => dueStatus(entry, [other, entry], '2026-06-01');
  expect(statusBeside(jab('2025-06-03', null, ' rabies'))).toBeUndefined();
  expect(statusBeside(jab('2025-06-03', null, 'Parvo'))).toBe('overdue');
  expect(statusBeside(jab('2023-06-03', null))).toBe('overdue');
});

test('a due date before its entry is an error, unless it is already stored so', () => {
  const backwards = jab('2026-06-01', '2026-05-31');
  expect(dueDateError(backwards)).toMatch(/cannot be before/);
  expect(dueDateError(backwards, jab('2026-05-01', '2026-05-31'))).toMatch(/cannot be before/);
  expect([dueDateError(backwards, backwards), dueDateError(jab('2026-06-01', '2026-06-01'))]).toEqual([
    undefined,
    undefined,
  ]);
});
