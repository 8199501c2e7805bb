import { expect, it } from 'vitest';
import { addRecord, applyPatches, applyPatchesToPages, changeItems, changeRecord, isUnsent } from './patches';

const petKey = (id) => ['getPet', { params: { id } }, 'record'];
const rename = (name) => changeRecord('getPet', { params: { id: 'a' } }, (pet) => ({ ...pet, name }));
const draft = addRecord('getPet', { params: { id: 'a' } }, { name: 'Draft' });

it('lets the last write win, on the matching record only', () => {
  const patches = [rename('One'), rename('Two')];
  expect(applyPatches(patches, petKey('a'), { name: 'Old' })).toEqual({ name: 'Two' });
  expect(applyPatches(patches, petKey('b'), { name: 'Old' })).toEqual({ name: 'Old' });
  expect(applyPatches(patches, petKey('a'), undefined)).toBeUndefined();
});

it('supplies a record that the server lacks, and yields to the real one', () => {
  expect(applyPatches([draft, rename('Two')], petKey('a'), undefined)).toEqual({ name: 'Two' });
  expect(applyPatches([draft], petKey('a'), { name: 'Real' })).toEqual({ name: 'Real' });
  expect([{ params: { id: 'a' } }, { params: { id: 'b' } }, {}].map((input) => isUnsent([draft], input))).toEqual([
    true,
    false,
    false,
  ]);
});

it('changes items across pages without repeats, and keeps the cursors', () => {
  const pages = [
    { items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'second' },
    { items: [{ id: 'c' }], nextCursor: 'third' },
  ];
  const prepend = changeItems('listFollowing', {}, (items) => [{ id: 'new' }, ...items]);
  const patched = applyPatchesToPages([prepend, prepend], ['listFollowing', {}, 'pages'], { pages, pageParams: [] });
  expect(patched.pages).toEqual([
    { items: [{ id: 'new' }, { id: 'a' }], nextCursor: 'second' },
    { items: [{ id: 'b' }, { id: 'c' }], nextCursor: 'third' },
  ]);
});
