import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { uploadPhoto } from '../testing/media';
import { serverForSuite } from '../testing/suite';
import { about } from '../testing/trust';

const server = serverForSuite();
let owner;
let other;
beforeAll(async () => {
  [owner, other] = await Promise.all([server.member(), server.member()]);
});

const FAMILY = '👨‍👩‍👧‍👦';
const numbered = (count) => Array.from({ length: count }, (_, index) => `Number ${index}`);
const edit = (pet, body) => owner.call(api.updatePet, { ...about(pet), body });

test('a name and a species are enough', async () => {
  const unset = { breed: null, sex: 'unknown', birthDate: null, bio: '', traits: [], habits: [], tricks: [] };
  expect(await owner.addPet()).toMatchObject({ ...unset, ownerId: owner.id, status: 'normal', completeness: 15 });
});

test('all 40 traits come at once, and any ten of them can be picked', async () => {
  const { items, nextCursor } = await owner.call(api.listTraits);
  expect([new Set(items.map(({ key }) => key)).size, nextCursor]).toEqual([40, null]);
  const traits = items.slice(30).map(({ key }) => key);
  expect(await owner.addPet({ traits })).toMatchObject({ traits });
  const body = { name: 'Quill', speciesName: 'Hedgehog', traits: [...traits, items[0].key] };
  expect((await owner.callForError(api.createPet, { body })).errors).toEqual({ traits: expect.stringContaining('10') });
});

describe('limits', () => {
  test.each([
    ['name', FAMILY.repeat(40), FAMILY.repeat(41)],
    ['speciesName', 'x'.repeat(60), 'x'.repeat(61)],
    ['breed', 'x'.repeat(60), 'x'.repeat(61)],
    ['bio', FAMILY.repeat(1000), 'x'.repeat(1001)],
    ['habits', numbered(20), numbered(21)],
    ['tricks', numbered(20), numbered(21)],
    ['habits', ['x'.repeat(80)], ['x'.repeat(81)]],
    ['tricks', ['x'.repeat(80)], ['x'.repeat(81)]],
  ])('%s is taken at its limit and refused just over it', async (field, most, tooMuch) => {
    const pet = await owner.addPet({ [field]: most });
    expect(pet[field]).toEqual(most);
    const problem = await owner.callForError(api.updatePet, { ...about(pet), body: { [field]: tooMuch } });
    expect(problem).toMatchObject({ status: 400, errors: { [field]: expect.stringContaining('at most') } });
    expect((await owner.call(api.getPet, about(pet)))[field]).toEqual(most);
  });

  test.each([
    ['name', ' \u200b '],
    ['name', null],
    ['name', `e${'\u0301'.repeat(900)}`],
    ['speciesName', ''],
    ['bio', 'nul\u0000'],
    ['sex', 'other'],
    ['traits', ['telepathic']],
    ['habits', 'Naps'],
    ['tricks', [7]],
    ['birthDate', '2021-02-29'],
    ['birthDate', '2020-01-01T00:00:00Z'],
    ['birthDate', `${new Date().getFullYear() + 2}-01-01`],
  ])('a bad %s is refused by name (%#)', async (field, value) => {
    const body = { name: 'Quill', speciesName: 'Hedgehog', [field]: value };
    const { status, errors } = await owner.callForError(api.createPet, { body });
    expect([status, Object.keys(errors)]).toEqual([400, [field]]);
  });
});

describe('text', () => {
  test('is trimmed and stored in NFC, and padding earns nothing', async () => {
    const pet = await owner.addPet({ name: '  Zoe\u0308 ', bio: `Hi${' '.repeat(30)}`, breed: ' ' });
    expect(pet).toMatchObject({ name: 'Zoë', bio: 'Hi', breed: null, completeness: 15 });
  });

  test('stays as it was typed', async () => {
    const typed = { name: `'); drop table pets; --`, bio: '<b>100%</b>\n\\_', habits: ['{"a",b}', 'NULL', '\\'] };
    expect(await other.call(api.getPet, about(await owner.addPet(typed)))).toMatchObject(typed);
  });

  test('blank and repeated traits, habits and tricks are dropped before they count', async () => {
    const pet = await owner.addPet({
      traits: ['shy', 'Shy', '', 'calm'],
      habits: ['Naps', ' naps ', ''],
      tricks: [' '],
    });
    expect(pet).toMatchObject({ traits: ['shy', 'calm'], habits: ['Naps'], tricks: [], completeness: 25 });
  });
});

test('a birth date is a calendar day, which can be today and can be cleared', async () => {
  const pet = await owner.addPet({ birthDate: '2020-02-29' });
  expect((await edit(pet, { name: 'Leap' })).birthDate).toBe('2020-02-29');
  const today = new Date().toISOString().slice(0, 10);
  expect((await edit(pet, { birthDate: today })).birthDate).toBe(today);
  expect((await edit(pet, { birthDate: null })).birthDate).toBeNull();
});

test('a patch changes only what it names, and never what the server works out', async () => {
  const pet = await owner.addPet({ breed: 'Pygmy', habits: ['Naps'] });
  const body = { sex: 'female', completeness: 100, followerCount: 9, status: 'lost', ownerId: other.id };
  expect(await edit(pet, body)).toEqual({ ...pet, sex: 'female', updatedAt: expect.any(String) });
});

test('a create repeated under its id makes one pet, and nobody else can use that id', async () => {
  const keeper = await server.member();
  const id = randomUUID();
  const responses = await Promise.all([1, 2, 3].map(() => keeper.addPet({ id })));
  expect(responses).toMatchObject(Array(3).fill({ id, completeness: 15 }));
  expect((await keeper.call(api.getMe)).petCount).toBe(1);
  const body = { id, name: 'Copy', speciesName: 'Cat' };
  expect(await other.callForError(api.createPet, { body })).toMatchObject({ status: 409, code: 'id_taken' });
});

test.each(['updatePet', 'celebratePet', 'deletePet'])('%s is for the owner of a pet that exists', async (name) => {
  const pet = await owner.addPet();
  const body = name === 'updatePet' ? { name: 'Mine' } : undefined;
  expect((await other.callForError(api[name], { ...about(pet), body })).status).toBe(403);
  expect((await owner.callForError(api[name], { ...about({ id: randomUUID() }), body })).status).toBe(404);
  expect(await owner.call(api.getPet, about(pet))).toEqual(pet);
});

test('a deleted pet is gone for everyone, with its parts and its follows', async () => {
  const [keeper, follower] = await Promise.all([server.member(), server.member()]);
  const pet = await keeper.addPet();
  await follower.call(api.followPet, about(pet));
  const photo = await uploadPhoto(keeper, pet.id);
  await server.jobsDone();
  await keeper.call(api.deletePet, about(pet));

  for (const member of [keeper, follower]) expect((await member.callForError(api.getPet, about(pet))).status).toBe(404);
  expect((await fetch(new URL(photo.url, server.url))).status).toBe(404);
  expect((await keeper.call(api.getMe)).petCount).toBe(0);
  for (const list of [api.listFollowing, api.listFeed, api.listNotifications]) {
    expect((await follower.call(list)).items).toEqual([]);
  }
});
