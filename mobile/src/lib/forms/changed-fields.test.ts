import { expect, test } from 'vitest';
import { changedNames, patchFrom } from './changed-fields';

test('lists are compared by what they hold, and a field that is left out is no change', () => {
  const before = { name: 'Quill', bio: '', tricks: ['Sit'], breed: null };
  expect(changedNames(before, { name: 'Quill', bio: 'Spiky', tricks: ['Sit'], breed: undefined })).toEqual(['bio']);
});

test('a patch holds the changed fields and the guards, each with the value that the form started from', () => {
  const changes = { base: { title: 'Jab', notes: '', isPublic: false }, changed: ['notes'], guards: ['isPublic'] };
  expect(patchFrom(changes, { title: 'Jab', notes: 'Sore', isPublic: false })).toEqual({
    notes: 'Sore',
    isPublic: false,
    base: { notes: '', isPublic: false },
  });
  expect(patchFrom({ ...changes, changed: ['photo'] }, { title: 'Jab', isPublic: false })).toBeUndefined();
});
