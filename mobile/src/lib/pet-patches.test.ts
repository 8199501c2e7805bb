import { expect, test } from 'vitest';
import { applyPatches } from './edits/patches';
import { changePet, countAdded, countRemoved, removePet } from './pet-patches';

const pet = {
  id: 'quill',
  name: 'Quill',
  speciesName: 'Hedgehog',
  bio: '',
  traits: [],
  habits: [],
  tricks: [],
  cover: { id: 'photo' },
  coverMediaId: 'photo',
  completeness: 30,
  ownerOnly: { photoCount: 1, achievementCount: 0, healthEntryCount: 0 },
};
const other = { id: 'miso', completeness: 55 };

const profile = (patches, from = pet) => applyPatches(patches, ['getPet', { params: { id: pet.id } }, 'record'], from);
const list = (patches, name) => applyPatches(patches, [name, {}, 'pages'], { items: [pet, other] }).items;

test('an edit moves the percent on the profile and on every tile of that pet', () => {
  const patches = changePet(pet, (current) => ({ ...current, tricks: ['Rolls up'] }));
  expect(profile(patches).completeness).toBe(40);
  for (const name of ['listMyPets', 'listRecentPets', 'listOwnerPets', 'search']) {
    expect(list(patches, name)).toMatchObject([{ completeness: 40 }, other]);
  }
});

test('an entry that the server already has is not counted twice', () => {
  const patches = countAdded(pet, 'healthEntry');
  const once = profile(patches);
  expect(once).toMatchObject({ completeness: 40, ownerOnly: { healthEntryCount: 1 } });
  expect(profile(patches, once)).toEqual(once);
  expect(profile([...patches, ...countRemoved(once, 'healthEntry')])).toEqual(pet);
});

test('the cover goes with the last photo, and not before', () => {
  expect(profile(countRemoved(pet, 'photo'))).toMatchObject({ cover: null, completeness: 15 });
  const withTwo = { ...pet, ownerOnly: { ...pet.ownerOnly, photoCount: 2 } };
  expect(profile(countRemoved(withTwo, 'photo'), withTwo).completeness).toBe(30);
});

test('a deleted pet leaves the lists', () => {
  expect(list(removePet(pet.id), 'listMyPets')).toEqual([other]);
});
