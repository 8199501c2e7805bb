import { api } from '@pet-social/domain';
import fc from 'fast-check';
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
    'Mr. Biscuit',
    'O’Malley',
    '🐾 Luna',
    '🐾Lunar',
    'Bella Belle',
    'a+(b)*[c]\\',
  ];
  for (const name of names) await member.addPet({ name });
  await member.addPet({ name: 'Rex', breed: 'Löwchen' });
});

test.each([
  ['zo', ['Mister Zoom', 'Zoë', 'zorro']],
  ['  ZOE ', ['Zoë']],
  ['zoom', ['Mister Zoom']],
  ['oom', []],
  ['biscuit', ['Mr. Biscuit']],
  ['mr bis', ['Mr. Biscuit']],
  ['Mr.Biscuits', []],
  ['omal', ['O’Malley']],
  ["o'malley", ['O’Malley']],
  ['luna', ['🐾 Luna', '🐾Lunar']],
  ['bel', ['Bella Belle']],
  ['a+(b)*[c', ['a+(b)*[c]\\']],
  ['a+(b)*[c]\\', ['a+(b)*[c]\\']],
  ['a+(b)*.*', []],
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

test('Breed matches any word of the breed or the species, in order of breed and then name', async () => {
  await member.addPet({ name: 'Pip', speciesName: 'Dog', breed: 'Golden Retriever' });
  await member.addPet({ name: 'Ash', speciesName: 'Dog', breed: 'Golden Retriever' });
  await member.addPet({ name: 'Tao', speciesName: 'Dog', breed: 'Shih-Tzu' });
  await member.addPet({ name: 'Hop', speciesName: 'Rabbit' });
  await member.addPet({ name: 'Lop', speciesName: 'Rabbit', breed: 'Lop rabbit' });
  expect(await find('retriever', 'breed')).toEqual(['Ash', 'Pip']);
  for (const q of ['shih tzu', 'shihtzu', 'Shih–Tzu', 'tzu']) expect(await find(q, 'breed')).toEqual(['Tao']);
  expect(await find('rabbit', 'breed')).toEqual(['Lop', 'Hop']);
});

test('any name is found by any prefix of any of its words, once', async () => {
  const word = fc.stringMatching(/^[qxéÑ]{2,8}$/);
  for (const words of fc.sample(fc.array(word, { minLength: 1, maxLength: 4 }), { seed: 19, numRuns: 8 })) {
    const { id } = await member.addPet({ name: words.join('-') });
    for (const q of words.flatMap((each) => [each.slice(0, 2), each])) {
      const ids = (await member.readAll(api.search, { query: { q } })).map((pet) => pet.id);
      expect(
        ids.filter((each) => each === id),
        q,
      ).toHaveLength(1);
    }
  }
});

test('owners are found by handle or display name, with nothing private', async () => {
  const owner = await server.member({ handle: 'mossfern', displayName: 'Fern', homeLat: 51, homeLng: 0 });
  await Promise.all([owner.addPet(), owner.addPet()]);
  expect((await member.call(api.search, { query: { q: '@MO', scope: 'owner' } })).items).toEqual([
    {
      id: owner.id,
      handle: 'mossfern',
      displayName: 'Fern',
      avatarUrl: null,
      badges: [],
      cautionedBadges: [],
      badgeCaution: false,
      isNew: true,
      petCount: 2,
    },
  ]);
  expect(await find('fern', 'owner')).toEqual(['mossfern']);
  await owner.call(api.updateMe, { body: { displayName: 'Ann Bracken' } });
  expect([await find('fern', 'owner'), await find('brack', 'owner')]).toEqual([[], ['mossfern']]);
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
