import { describe, expect, test } from 'vitest';
import { afterRemoval, checklistOf, checklistRow, dropWarning, stepsLeft } from './checklist';
import { completenessOf } from './completeness';
import golden from './completeness.golden.json';

/** For each part, facts that just miss it and facts that just earn it. */
const EDGES = {
  basics: [
    { name: 'Quill', speciesName: '' },
    { name: 'Quill', speciesName: 'Hedgehog' },
  ],
  cover: [
    { coverMediaId: null, photoCount: 0 },
    { coverMediaId: 'photo', photoCount: 1 },
  ],
  bio: [{ bio: 'x'.repeat(19) }, { bio: 'x'.repeat(20) }],
  traits: [{ traits: ['shy', 'calm'] }, { traits: ['shy', 'calm', 'tidy'] }],
  habits: [{ habits: [] }, { habits: ['Naps'] }],
  tricks: [{ tricks: [] }, { tricks: ['Rolls up'] }],
  achievements: [{ achievementCount: 0 }, { achievementCount: 1 }],
  health: [{ healthEntryCount: 0 }, { healthEntryCount: 1 }],
};

const petWith = (parts) =>
  Object.assign({}, ...Object.entries(EDGES).map(([part, edges]) => edges[Number(parts.includes(part))]));
const complete = petWith(golden.parts);

/** The golden table is indexed by a byte with a bit for each part, the first part in the highest. */
const combinations = golden.percents.map((percent, byte) => ({
  percent,
  parts: golden.parts.filter((_, place) => byte & (0x80 >> place)),
}));

test('all 256 combinations give the golden percent, and a checklist that agrees', () => {
  expect(combinations).toHaveLength(256);
  for (const { parts, percent } of combinations) {
    const pet = petWith(parts);
    const earned = checklistOf(pet).filter((row) => row.earned);
    expect(completenessOf(pet), parts.join()).toBe(percent);
    expect(earned.map(({ part }) => part).sort()).toEqual([...parts].sort());
    expect(earned.reduce((sum, { points }) => sum + points, 0)).toBe(percent);
  }
});

test('more than a part needs earns no more', () => {
  expect(completenessOf({ ...complete, habits: ['a', 'b'], achievementCount: 900, bio: 'x'.repeat(1000) })).toBe(100);
});

test('a joined emoji is one character of the bio', () => {
  const family = '👨‍👩‍👧‍👦';
  expect(checklistRow({ ...complete, bio: family.repeat(19) }, 'bio').shortfall).toBe('1 more character');
  expect(completenessOf({ ...complete, bio: family.repeat(20) })).toBe(100);
});

test.each([
  ['bio', { bio: 'Fourteen chars' }, '6 more characters', 'Finish the bio'],
  ['bio', { bio: '' }, '20 characters or more', 'Write a short bio'],
  ['traits', { traits: ['shy', 'calm'] }, '2 of 3 traits', 'Pick 1 more trait'],
  ['traits', { traits: [] }, '0 of 3 traits', 'Pick 3 traits'],
  ['basics', { speciesName: '' }, 'Species is missing', 'Add a name and species'],
  ['cover', { coverMediaId: null }, 'No photo yet', 'Add a cover photo'],
])('the %s row with %j says "%s"', (part, facts, shortfall, step) => {
  expect(checklistRow({ ...complete, ...facts }, part)).toMatchObject({ earned: false, shortfall, step });
});

describe('the next step', () => {
  test('is always a missing part that no other missing part outscores', () => {
    for (const { parts } of combinations.slice(0, -1)) {
      const pet = petWith(parts);
      const missing = checklistOf(pet).filter((row) => !row.earned);
      expect(missing).toContainEqual(stepsLeft(pet)[0]);
      expect(stepsLeft(pet)[0].points).toBe(Math.max(...missing.map(({ points }) => points)));
    }
  });

  test('leads from a name and species to 100%, least effort first', () => {
    const parts = ['basics'];
    for (let next; (next = stepsLeft(petWith(parts))[0]);) parts.push(next.part);
    expect(parts).toEqual(['basics', 'cover', 'traits', 'bio', 'habits', 'tricks', 'achievements', 'health']);
  });
});

describe('the bar knows when to stop', () => {
  test('a skipped part earns nothing and is not suggested, until it is filled in anyway', () => {
    for (const { parts, percent } of combinations) {
      const pet = { ...petWith(parts), skippedParts: ['tricks', 'health'] };
      expect(completenessOf(pet)).toBe(percent);
      expect(
        stepsLeft(pet)
          .map(({ part }) => part)
          .sort(),
      ).toEqual(golden.parts.filter((part) => !parts.includes(part) && !pet.skippedParts.includes(part)).sort());
      expect(checklistRow(pet, 'tricks').skipped).toBe(!parts.includes('tricks'));
    }
  });

  test('a pet that has died gets no suggestions', () => {
    expect(stepsLeft({ ...petWith(['basics']), diedOn: '2024-05-01' })).toEqual([]);
  });
});

describe('a drop', () => {
  test.each([
    ['photo', 'This lowers Quill’s profile by 15%, from 100% to 85%.'],
    ['achievement', 'This lowers Quill’s profile by 10%, from 100% to 90%.'],
    ['healthEntry', 'This lowers Quill’s profile by 10%, from 100% to 90%.'],
  ])('is shown before the last %s goes, and not while another remains', (item, warning) => {
    expect(dropWarning(complete, afterRemoval(complete, item))).toBe(warning);
    const two = { ...complete, [`${item}Count`]: 2 };
    expect(dropWarning(two, afterRemoval(two, item))).toBeNull();
  });

  test('is the net change of an edit', () => {
    const before = { ...complete, habits: [] };
    expect(dropWarning(before, { ...complete, bio: '' })).toContain('by 5%, from 90% to 85%');
    expect(dropWarning(before, { ...complete, tricks: [] })).toBeNull();
  });
});
