import { animalKindOf, api, normalizeForSearch } from '@pet-social/domain';
import { beforeAll, expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();
let member;
beforeAll(async () => {
  member = await server.member();
});

const search = async (q) => (await member.call(api.listSpecies, { query: { q } })).items;

test('the pages hold at least 300 animals, each once and each of a known kind', async () => {
  const all = [];
  let page = await member.call(api.listSpecies);
  for (all.push(...page.items); page.nextCursor; all.push(...page.items)) {
    page = await member.call(api.listSpecies, { query: { cursor: page.nextCursor } });
  }
  expect(all.length).toBeGreaterThanOrEqual(300);
  expect(new Set(all.map(({ name }) => normalizeForSearch(name))).size).toBe(all.length);
  expect(all.filter(({ key }) => animalKindOf(key) === 'other')).toEqual([]);
});

test.each([
  ['dog', 'Dog', 1001, 'dog'],
  ['  KITTEN ', 'Cat', 2001, 'cat'],
  ['dogs', 'Dog', 1001, 'dog'],
  ['Puppies', 'Dog', 1001, 'dog'],
  ['hamsters', 'Hamster', 3003, 'smallMammal'],
  ['guinea pigs', 'Guinea pig', 3002, 'smallMammal'],
  ['bunny', 'Rabbit', 3001, 'smallMammal'],
  ['foal', 'Horse', 4001, 'horse'],
  ['lamb', 'Sheep', 5003, 'farm'],
  ['budgie', 'Budgerigar', 6001, 'bird'],
  ['hen', 'Chicken', 7001, 'poultry'],
  ['beardie', 'Bearded dragon', 8001, 'reptile'],
  ['hermanns', "Hermann's tortoise", 8045, 'reptile'],
  ['red eared', 'Red-eared slider', 8053, 'reptile'],
  ['axó', 'Axolotl', 9001, 'amphibian'],
  ['fighting fish', 'Betta', 10004, 'fish'],
  ['spider', 'Tarantula', 11001, 'invertebrate'],
])('"%s" finds %s first, under its lasting key', async (typed, name, key, kind) => {
  const [first] = await search(typed);
  expect(first).toMatchObject({ name, key });
  expect(animalKindOf(first.key)).toBe(kind);
});

test('a later word matches too, after the names that start with it', async () => {
  const names = (await search('gecko')).map(({ name }) => name);
  expect(names[0]).toBe('Gecko');
  expect(names).toContain('Leopard gecko');
  expect((await search('geckos')).map(({ name }) => name)).toEqual(names);
});

test.each(['unicorn', '%', '.*'])('"%s" finds nothing', async (typed) => {
  expect(await search(typed)).toEqual([]);
});

test('a foreign cursor is refused', async () => {
  expect(await member.callForError(api.listSpecies, { query: { cursor: '-1' } })).toMatchObject({ status: 400 });
});

test('a pet takes a listed key or free text, and no other key', async () => {
  const pet = await member.addPet({ speciesName: 'Dog', speciesKey: 1001 });
  const params = { id: pet.id };
  const refused = { status: 400, errors: { speciesKey: expect.any(String) } };
  const body = { name: 'Rex', speciesName: 'Dog', speciesKey: 999 };
  expect(await member.callForError(api.createPet, { body })).toMatchObject(refused);
  expect(await member.callForError(api.updatePet, { params, body })).toMatchObject(refused);
  expect(await member.call(api.updatePet, { params, body: { bio: 'Good.' } })).toMatchObject({ speciesKey: 1001 });
  const freeText = { speciesName: 'Pet rock', speciesKey: null };
  expect(await member.call(api.updatePet, { params, body: { speciesName: 'Pet rock' } })).toMatchObject(freeText);
});
