import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../testing/media';
import { changesShown, ownerWithPet, storedKeys } from '../testing/pet-parts';
import { HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();
const JAB = { type: 'vaccination', date: '2024-03-01', title: 'Secret jab' };
const statusOf = async (address) => (await fetch(server.url + address)).status;

async function timeline() {
  const { owner, petId, params } = await ownerWithPet(server);
  return {
    owner,
    petId,
    params,
    photo: () => uploadPhoto(owner, petId, { purpose: 'health', caption: 'Secret photo' }),
    add: (fields) => owner.call(api.createHealthEntry, { params, body: { ...JAB, ...fields } }),
    edit: ({ id }, body) => owner.call(api.updateHealthEntry, { params: { id }, body }),
  };
}

test('an entry keeps every field, and a patch changes only those it names', async () => {
  const { add, edit, photo } = await timeline();
  const fields = {
    notes: 'One\nTwo',
    clinic: 'Riverside',
    vaccine: 'Rabies',
    nextDueDate: '2099-01-01',
    isPublic: true,
  };
  const before = await photo();
  const entry = await add({ ...fields, beforeMediaId: before.id });
  expect(entry).toMatchObject({ ...JAB, ...fields, beforeMedia: before, afterMedia: null });
  expect(await edit(entry, { clinic: '', title: 'Booster' })).toEqual({ ...entry, clinic: null, title: 'Booster' });
});

test('a private entry reaches another member by no route, and moves nothing but the percent', async () => {
  const { owner, petId, params, add, photo } = await timeline();
  const other = await server.member();
  await other.call(api.followPet, { params });
  const profile = await other.call(api.getPet, { params });
  const picture = await photo();
  const entry = await add({ beforeMediaId: picture.id });
  await owner.call(api.updateMedia, { params: { id: picture.id }, body: { caption: 'Secret caption' } });
  await server.jobsDone();

  expect(entry.isPublic).toBe(false);
  expect(await other.call(api.getPet, { params })).toEqual({ ...profile, completeness: 25 });
  expect(await changesShown(server, petId)).toEqual([]);
  expect((await other.call(api.listNotifications)).items).toEqual([]);

  for (const endpoint of Object.values(api).filter(({ method }) => method === 'GET')) {
    for (const id of [petId, owner.id, entry.id, picture.id]) {
      const text = await (await other.send(endpoint, { params: { id }, query: { q: 'secret' } })).text();
      expect(text, endpoint.path).not.toMatch(new RegExp(`Secret|${entry.id}|${picture.id}`));
    }
  }
  for (const [endpoint, { id }, body] of [
    [api.updateHealthEntry, entry, {}],
    [api.deleteHealthEntry, entry],
    [api.updateMedia, picture, {}],
    [api.deleteMedia, picture],
  ])
    expect((await other.callForError(endpoint, { params: { id }, body })).status).toBe(404);

  const own = { id: (await other.addPet()).id };
  const create = (fields) => other.callForError(api.createHealthEntry, { params: own, body: { ...JAB, ...fields } });
  expect((await create({ id: entry.id })).code).toBe('id_taken');
  expect((await create({ afterMediaId: picture.id })).status).toBe(400);
});

test("another member's old addresses stop working when an entry turns private", async () => {
  const { petId, params, add, edit, photo } = await timeline();
  const other = await server.member();
  const entry = await add({ afterMediaId: (await photo()).id, isPublic: true });
  const [{ afterMedia }] = (await other.call(api.listHealthEntries, { params })).items;
  expect((await fetch(server.url + afterMedia.url)).headers.get('cache-control')).toBe('no-store');
  expect(await statusOf(afterMedia.thumbnailUrl)).toBe(200);
  expect((await other.call(api.listGallery, { params })).items).toEqual([]);
  expect((await other.callForError(api.deleteHealthEntry, { params: { id: entry.id } })).status).toBe(403);

  await edit(entry, { isPublic: false });
  expect([await statusOf(afterMedia.url), await statusOf(afterMedia.thumbnailUrl)]).toEqual([404, 404]);
  expect(await statusOf(entry.afterMedia.url)).toBe(200);
  expect(await changesShown(server, petId)).toEqual([]);
});

test('going public is a new entry to followers, and only a real edit is another change', async () => {
  const { petId, add, edit } = await timeline();
  const entry = await add();
  await edit(entry, { isPublic: true });
  // On the same card, an edit would be shown as part of the new entry.
  server.skip(7 * HOUR);
  await edit(entry, { ...JAB, isPublic: true });
  expect(await changesShown(server, petId)).toEqual(['health']);
  await edit(entry, { notes: 'All well' });
  expect(await changesShown(server, petId)).toEqual(['healthEdit', 'health']);
});

test('the timeline pages by date, and filters by type', async () => {
  const { owner, params, add } = await timeline();
  const dates = Array.from({ length: 23 }, (_, index) => `20${10 + ((index * 7) % 12)}-01-01`);
  for (const date of dates) await add({ date });
  await add({ type: 'milestone' });
  const list = (query) => owner.call(api.listHealthEntries, { params, query });
  const first = await list({ type: 'vaccination' });
  const second = await list({ type: 'vaccination', cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ date }) => date)).toEqual(dates.sort().reverse());
  expect((await list({ type: 'milestone' })).items).toHaveLength(1);
});

test('an entry takes only health photos, and they go when no entry uses them', async () => {
  const { owner, petId, params, add, edit, photo } = await timeline();
  const body = { ...JAB, beforeMediaId: (await uploadPhoto(owner, petId)).id };
  expect((await owner.callForError(api.createHealthEntry, { params, body })).errors).toHaveProperty('beforeMediaId');
  expect((await owner.call(api.listHealthEntries, { params })).items).toEqual([]);

  const [one, two] = [await photo(), await photo()];
  const entry = await add({ beforeMediaId: one.id, afterMediaId: two.id });
  await edit(entry, { beforeMediaId: two.id, afterMediaId: null });
  expect(await storedKeys(server)).not.toContain(one.storageKey);
  expect(await storedKeys(server)).toContain(two.storageKey);
  await owner.call(api.deleteHealthEntry, { params: { id: entry.id } });
  expect(await storedKeys(server)).not.toContain(two.storageKey);
});

test('a repeated create makes one entry, and undoes no later edit', async () => {
  const { add, edit } = await timeline();
  const id = randomUUID();
  const [entry] = await Promise.all([add({ id, isPublic: true }), add({ id, isPublic: true })]);
  const edited = await edit(entry, { isPublic: false });
  expect(await add({ id, isPublic: true })).toEqual(edited);
});

test('a due date before its entry is refused, but one that is already stored can be edited', async () => {
  const { owner, params, add, edit } = await timeline();
  const early = { nextDueDate: '2024-02-29' };
  const { errors } = await owner.callForError(api.createHealthEntry, { params, body: { ...JAB, ...early } });
  expect(errors.nextDueDate).toMatch(/cannot be before/);
  const entry = await add({ nextDueDate: '2024-04-01' });
  await expect(edit(entry, { date: '2024-04-02' })).rejects.toThrow(/cannot be before/);
  await server.services.db.run(
    sql`update health_entries set next_due_date = ${early.nextDueDate} where id = ${entry.id}`,
  );
  expect(await edit(entry, { ...early, title: 'Booster' })).toMatchObject({ ...early, title: 'Booster' });
});
