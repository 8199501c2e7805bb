import { api, CLIENT_ID_HEADER, TRAIT_KEYS } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { listenAs } from './testing/socket';
import { serverForSuite } from './testing/suite';

const server = serverForSuite();
const date = '2024-05-17';

test('lists keep what either device added, and lose what either removed', async () => {
  const owner = await server.member();
  const base = { tricks: ['Sit', 'Roll', 'Beg'] };
  const params = { id: (await owner.addPet(base)).id };
  await owner.call(api.updatePet, { params, body: { tricks: ['Sit', 'Beg', 'Spin'], base } });
  const body = { tricks: ['Sit', 'Roll', 'spin', 'Wave'], base };
  expect((await owner.call(api.updatePet, { params, body })).tricks).toEqual(['Sit', 'Spin', 'Wave']);
  expect((await owner.call(api.updatePet, { params, body })).tricks).toEqual(['Sit', 'Spin', 'Wave']);
});

test('a merged list that passes its limit is a conflict', async () => {
  const owner = await server.member();
  const params = { id: (await owner.addPet({ traits: TRAIT_KEYS.slice(0, 6) })).id };
  const body = { traits: TRAIT_KEYS.slice(6, 12), base: { traits: [] } };
  expect(await owner.callForError(api.updatePet, { params, body })).toMatchObject({ code: 'edit_conflict' });
});

test('each patch refuses a field that changed differently, and saves nothing', async () => {
  const owner = await server.member({ displayName: 'Old' });
  const params = { id: (await owner.addPet({ name: 'Old' })).id };
  const achievement = await owner.call(api.createAchievement, { params, body: { title: 'Old', date } });
  const entry = await owner.call(api.createHealthEntry, { params, body: { type: 'vet_visit', title: 'Old', date } });
  const patches = [
    [api.updatePet, params.id, 'name', { bio: 'Unsaved' }],
    [api.updateAchievement, achievement.id, 'title', { date: '2020-01-01' }],
    [api.updateHealthEntry, entry.id, 'title', { notes: 'Unsaved' }],
    [api.updateMe, owner.id, 'displayName', { bio: 'Unsaved' }],
  ] as const;
  for (const [endpoint, id, field, other] of patches) {
    const change = (value, more = {}) => ({
      params: { id },
      body: { [field]: value, ...more, base: { [field]: 'Old' } },
    });
    await owner.call(endpoint, change('Theirs'));
    const error = await owner.callForError(endpoint, change('Ours', other));
    expect(error).toMatchObject({ status: 409, code: 'edit_conflict', errors: { [field]: expect.any(String) } });
    const replayed = await owner.call(endpoint, change('Theirs'));
    expect(replayed).toMatchObject({ [field]: 'Theirs' });
    expect(replayed).not.toMatchObject(other);
    expect(await owner.call(endpoint, { params: { id }, body: { [field]: 'Last' } })).toMatchObject({
      [field]: 'Last',
    });
  }
});

test('a note written for a private entry is not saved once the entry is public', async () => {
  const owner = await server.member();
  const pet = await owner.addPet();
  const fields = { type: 'vet_visit', title: 'Check', date, isPublic: true } as const;
  const { id } = await owner.call(api.createHealthEntry, { params: { id: pet.id }, body: fields });
  const body = { notes: 'Private', base: { notes: '', isPublic: false } };
  const { errors } = await owner.callForError(api.updateHealthEntry, { params: { id }, body });
  expect(Object.keys(errors ?? {})).toEqual(['isPublic']);
});

test('two devices can set different notification switches', async () => {
  const owner = await server.member();
  const turnOff = (kind) => ({
    body: { notificationSwitches: { [kind]: false }, base: { notificationSwitches: { [kind]: true } } },
  });
  await owner.call(api.updateMe, turnOff('sighting'));
  const { notificationSwitches } = await owner.call(api.updateMe, turnOff('pet_updated'));
  expect(notificationSwitches).toMatchObject({ sighting: false, pet_updated: false });
});

test("a write is announced to the member's other devices alone", async () => {
  const [owner, stranger] = [await server.member(), await server.member()];
  const sockets = await Promise.all([
    listenAs(owner, 'a'),
    listenAs(owner, 'b'),
    listenAs(owner),
    listenAs(stranger, 'c'),
  ]);
  const [writer, other, released, strangers] = sockets;
  const headers = { authorization: `Bearer ${owner.token}`, [CLIENT_ID_HEADER]: 'a' };
  await fetch(`${server.url}/me/location`, { method: 'DELETE', headers });
  await expect.poll(() => other.events).toEqual([{ type: 'changed' }]);
  await owner.call(api.getMe);
  expect([writer.events, released.events, strangers.events]).toEqual([[], [], []]);
});
