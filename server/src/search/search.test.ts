import { api } from '@pet-social/domain';
import { beforeAll, expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();
let member;

async function find(q, scope = 'name') {
  const { items } = await member.call(api.search, { query: { q, scope } });
  return items.map((item) => item.name ?? item.handle);
}

beforeAll(async () => {
  member = await server.member();
  const names = [
    'Zoë',
    'zorro',
    'Mister Zoom',
    'Straße',
    'İpek',
    'ΟΔΥΣΣΕΑΣ',
    'Мурка',
    'मोती',
    'मीता',
    '100%',
    '1000',
    'a_b',
    'abb',
    '🐾🐾 Pad',
  ];
  for (const name of names) await member.addPet({ name });
  await member.addPet({ name: 'Rex', breed: 'Löwchen' });
});

test.each([
  ['zo', ['Zoë', 'zorro']],
  ['  ZOE ', ['Zoë']],
  ['zoom', []],
  ['mister  z', ['Mister Zoom']],
  ['STRASS', ['Straße']],
  ['ip', ['İpek']],
  ['οδυσ', ['ΟΔΥΣΣΕΑΣ']],
  ['ΟΔΥΣ', ['ΟΔΥΣΣΕΑΣ']],
  ['му', ['Мурка']],
  ['मोत', ['मोती']],
  ['100%', ['100%']],
  ['%%', []],
  ['a_', ['a_b']],
  ['🐾🐾', ['🐾🐾 Pad']],
])('"%s" finds %j', async (q, names) => {
  expect(await find(q)).toEqual(names);
});

test('a scope searches its own field alone', async () => {
  expect(await find('low', 'breed')).toEqual(['Rex']);
  expect([await find('low'), await find('re', 'breed')]).toEqual([[], []]);
});

test('owners are found by handle, with nothing private', async () => {
  const owner = await server.member({ handle: 'mossfern', displayName: 'Fern', homeLat: 51, homeLng: 0 });
  await Promise.all([owner.addPet(), owner.addPet()]);
  expect((await member.call(api.search, { query: { q: '@MO', scope: 'owner' } })).items).toEqual([
    { id: owner.id, handle: 'mossfern', displayName: 'Fern', avatarUrl: null, badges: [], petCount: 2 },
  ]);
  expect(await find('fern', 'owner')).toEqual([]);
});

test.each([
  { q: 'z' },
  { q: ' @z ' },
  { q: '👩‍👩‍👧' },
  { q: 'a\0' },
  {},
  { q: 'zo', scope: 'bio' },
  { q: 'zo', cursor: 'x' },
])('%j is refused', async (query) => {
  expect((await member.callForError(api.search, { query })).status).toBe(400);
});

test('pages of equal names have no repeats, even after an insert ahead of the cursor', async () => {
  const pets = await Promise.all(Array.from({ length: 25 }, () => member.addPet({ name: 'Twin' })));
  const first = await member.call(api.search, { query: { q: 'tw' } });
  await member.addPet({ name: 'Twig' });
  const second = await member.call(api.search, { query: { q: 'tw', cursor: first.nextCursor } });
  expect(first.items).toHaveLength(20);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(pets.map(({ id }) => id).sort());
});

test('a renamed pet is found by its new name, and a blocked owner and their pets by none', async () => {
  const owner = await server.member({ handle: 'hiddenone' });
  const { id } = await owner.addPet({ name: 'Oldname' });
  await owner.call(api.updatePet, { params: { id }, body: { name: 'Newname' } });
  expect([await find('oldn'), await find('newn')]).toEqual([[], ['Newname']]);
  await owner.call(api.blockOwner, { params: { id: member.id } });
  expect([await find('newn'), await find('hidden', 'owner')]).toEqual([[], []]);
});
