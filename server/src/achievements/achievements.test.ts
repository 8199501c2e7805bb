import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { uploadFile } from '../client/uploads';
import { makeClip, uploadPhoto } from '../testing/media';
import { changesShown, ownerWithPet } from '../testing/pet-parts';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();
const BATH = { title: 'First bath', date: '2024-03-01' };

test('an achievement is added once, edited and deleted, and followers see what is left', async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const percent = async () => (await owner.call(api.getPet, { params })).completeness;
  const id = randomUUID();
  const add = () => owner.call(api.createAchievement, { params, body: { id, ...BATH } });
  const edit = (body) => owner.call(api.updateAchievement, { params: { id }, body });

  expect(await add()).toEqual(await add());
  await edit(BATH);
  expect([await percent(), await changesShown(server, petId)]).toEqual([25, ['achievement']]);
  expect(await edit({ title: 'Swim' })).toMatchObject({ title: 'Swim', date: BATH.date });
  // An item that is added and edited on one card is shown once.
  expect(await changesShown(server, petId)).toEqual(['achievement']);
  await owner.call(api.deleteAchievement, { params: { id } });
  expect([await percent(), await changesShown(server, petId)]).toEqual([15, []]);
});

test('the list is in date order, and others can read but not change it', async () => {
  const { owner, params } = await ownerWithPet(server);
  for (const date of ['2022-01-01', '2024-01-01', '2023-01-01'])
    await owner.call(api.createAchievement, { params, body: { ...BATH, date } });
  const other = await server.member();
  const { items } = await other.call(api.listAchievements, { params });
  expect(items.map(({ date }) => date)).toEqual(['2024-01-01', '2023-01-01', '2022-01-01']);

  const theirs = { id: items[0].id };
  expect((await other.callForError(api.createAchievement, { params, body: BATH })).status).toBe(403);
  expect((await other.callForError(api.updateAchievement, { params: theirs, body: BATH })).status).toBe(403);
  expect((await other.callForError(api.deleteAchievement, { params: theirs })).status).toBe(403);
  await owner.call(api.blockOwner, { params: { id: other.id } });
  expect((await other.callForError(api.listAchievements, { params })).status).toBe(404);
});

test("its photo is one of the pet's gallery photos, and it outlives that photo", async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const unfit = [
    await uploadPhoto(owner, petId, { purpose: 'health' }),
    await uploadFile(owner, petId, await makeClip()),
    await uploadPhoto(owner, (await owner.addPet()).id),
  ];
  for (const { id } of unfit) {
    const problem = await owner.callForError(api.createAchievement, { params, body: { ...BATH, mediaId: id } });
    expect(problem.errors).toHaveProperty('mediaId');
  }

  const { id, url } = await uploadPhoto(owner, petId);
  const added = await owner.call(api.createAchievement, { params, body: { ...BATH, mediaId: id } });
  expect(added.media).toMatchObject({ id, url });
  await owner.call(api.deleteMedia, { params: { id } });
  expect((await owner.call(api.listAchievements, { params })).items).toMatchObject([{ ...BATH, media: null }]);
});

test('a title has at most 60 characters, and the date is real and not ahead', async () => {
  const { owner, params } = await ownerWithPet(server);
  const title = '👩‍👩‍👧'.repeat(60);
  expect((await owner.call(api.createAchievement, { params, body: { ...BATH, title } })).title).toBe(title);
  for (const bad of [{ title: `${title}!` }, { title: ' ' }, { date: '2023-02-29' }, { date: '2999-01-01' }]) {
    const problem = await owner.callForError(api.createAchievement, { params, body: { ...BATH, ...bad } });
    expect(Object.keys(problem.errors)).toEqual(Object.keys(bad));
  }
});
