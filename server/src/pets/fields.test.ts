import { api, PET_FIELD_NAMES, PET_FIELDS } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { runBackfills } from '../lib/database/backfills';
import { uploadPhoto } from '../testing/media';
import { changesShown } from '../testing/pet-parts';
import { serverForSuite } from '../testing/suite';
import { about } from '../testing/trust';
import { recomputeCompleteness } from './backfill';

const server = serverForSuite();
let owner;
let other;
beforeAll(async () => {
  [owner, other] = await Promise.all([server.member(), server.member()]);
});

const edit = (pet, body) => owner.call(api.updatePet, { ...about(pet), body });
const errorsOf = async (pet, body) => (await owner.callForError(api.updatePet, { ...about(pet), body })).errors;

test('every field in the table is saved and read back', async () => {
  const pet = await owner.addPet();
  await uploadPhoto(owner, pet.id);
  const values = {
    name: 'Juniper',
    speciesName: 'Dog',
    speciesKey: 1001,
    breed: 'Collie',
    sex: 'female',
    birthDate: '2010-07-01',
    birthDatePrecision: 'year',
    diedOn: '2024-03-02',
    bio: 'Herded everything.',
    traits: ['loyal'],
    habits: ['Snores'],
    tricks: ['Sit'],
    coverMediaId: (await uploadPhoto(owner, pet.id)).id,
  };
  expect(Object.keys(values)).toEqual(PET_FIELD_NAMES);
  for (const field of PET_FIELD_NAMES) expect(values[field]).not.toEqual(PET_FIELDS[field].blank);
  expect(await edit(pet, values)).toMatchObject(values);
  expect(await other.call(api.getPet, about(pet))).toMatchObject(values);
});

describe('a birth date', () => {
  test('is exact unless it says otherwise, and a new date does not inherit "about"', async () => {
    const pet = await owner.addPet({ birthDate: '2020-07-01', birthDatePrecision: 'year' });
    expect((await edit(pet, { name: 'Fern', birthDate: '2020-07-01' })).birthDatePrecision).toBe('year');
    expect((await edit(pet, { birthDate: '2020-03-04' })).birthDatePrecision).toBe('day');
    expect((await edit(pet, { birthDatePrecision: 'month' })).birthDatePrecision).toBe('month');
    expect((await edit(pet, { birthDate: null })).birthDatePrecision).toBeNull();
    expect(await errorsOf(pet, { birthDatePrecision: 'decade' })).toHaveProperty('birthDatePrecision');
  });

  test('with its precision is one change', async () => {
    const pet = await owner.addPet();
    await edit(pet, { birthDate: '2020-03-15', birthDatePrecision: 'month' });
    expect(await changesShown(server, pet.id)).toEqual(['birthDate']);
  });

  test('comes before the death, as far as it is known', async () => {
    const pet = await owner.addPet({ birthDate: '2020-07-01', birthDatePrecision: 'year' });
    expect(await errorsOf(pet, { diedOn: '2019-12-31' })).toEqual({ diedOn: expect.stringContaining('before') });
    expect(await errorsOf(pet, { diedOn: '2999-01-01' })).toEqual({ diedOn: expect.stringContaining('future') });
    expect((await edit(pet, { diedOn: '2020-02-01' })).diedOn).toBe('2020-02-01');
    expect(await errorsOf(pet, { birthDate: '2020-02-02' })).toHaveProperty('birthDate');
  });
});

test('a death closes the open report, keeps everything, bars Mark lost, and can be undone', async () => {
  const pet = await owner.addPet({ habits: ['Naps'] });
  const lost = { ...about(pet), body: { lat: 51.5, lng: -0.1, lastSeenAt: '2024-05-01T10:00:00Z' } };
  const report = await owner.call(api.markLost, lost);
  const memorial = await edit(pet, { diedOn: '2024-05-02' });
  expect(memorial).toMatchObject({ status: 'normal', activeReport: null, habits: ['Naps'], completeness: 25 });
  expect(await other.call(api.getLostReport, about(report))).toMatchObject({ state: 'expired' });
  expect(await owner.callForError(api.markLost, lost)).toMatchObject({ status: 409, code: 'pet_died' });

  await edit(pet, { diedOn: null });
  expect(await owner.call(api.markLost, lost)).toMatchObject({ state: 'active' });
});

test('a skipped part is the owner’s secret, earns nothing, and can be taken up again', async () => {
  const pet = await owner.addPet();
  const seen = await other.call(api.getPet, about(pet));
  const part = (name) => ({ params: { id: pet.id, part: name } });
  for (const name of ['tricks', 'health', 'tricks']) await owner.call(api.skipPart, part(name));
  await owner.call(api.unskipPart, part('health'));
  expect(await owner.call(api.getPet, about(pet))).toMatchObject({
    completeness: 15,
    ownerOnly: { skippedParts: ['tricks'] },
  });
  expect(await other.call(api.getPet, about(pet))).toEqual(seen);
  expect((await owner.callForError(api.skipPart, part('wings'))).status).toBe(400);
});

describe('text that a reader cannot see', () => {
  const PADDED = { bio: `a${' '.repeat(18)}b`, habits: ['\u200e'], tricks: ['\u3164\u200d'] };

  test('earns nothing', async () => {
    expect(await owner.addPet(PADDED)).toMatchObject({ bio: PADDED.bio, habits: [], tricks: [], completeness: 15 });
  });

  test('loses the points that 1.0.0 gave it, silently and with the text kept', async () => {
    const pet = await owner.addPet();
    const { db } = server.services;
    await db.run(sql`
      update pets set bio = ${PADDED.bio}, habits = ${PADDED.habits}, completeness = 40 where id = ${pet.id}`);
    await db.run(sql`insert into backfills values ('completeness')`);
    await runBackfills(db, [recomputeCompleteness]);
    expect(await owner.call(api.getPet, about(pet))).toEqual({ ...pet, bio: PADDED.bio, habits: PADDED.habits });
    expect(await changesShown(server, pet.id)).toEqual([]);
  });
});

test('an owner’s pets can be listed by name, with those that have died last', async () => {
  const keeper = await server.member();
  const names = Array.from({ length: 21 }, (_, index) => `Pet ${String.fromCharCode(97 + index)}`);
  await keeper.addPet({ name: 'Abe', diedOn: '2024-01-01' });
  await Promise.all(names.map((name, index) => keeper.addPet({ name, habits: index % 2 ? [] : ['Naps'] })));
  const pets = await keeper.readAll(api.listMyPets, { query: { order: 'name' } });
  expect(pets.map(({ name }) => name)).toEqual([...names, 'Abe']);
});
