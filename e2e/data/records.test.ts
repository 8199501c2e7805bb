import { api, HEARTBEAT_MS } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { uploadPhoto } from '../../server/src/testing/media';
import { serverForSuite } from '../../server/src/testing/suite';
import { deviceOf } from './support/device';

const server = serverForSuite();
afterEach(() => vi.useRealTimers());

const names = ({ items }) => items.map(({ name }) => name);

/** Moves the device's clock on, without its timers. The next regular check then finds things old. */
function skipAMinute() {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 55_000, shouldAdvanceTime: true });
}

async function followerOf(owner, petCount = 1) {
  const follower = await server.member();
  const pets = [];
  for (let index = 0; index < petCount; index++) {
    pets.push(await owner.addPet({ name: `Pet ${index}` }));
    await follower.call(api.followPet, { params: { id: pets[index].id } });
  }
  await server.jobsDone();
  return { follower, pets };
}

test('a change on another device shows in the profile and in every list', async () => {
  const owner = await server.member();
  const { id } = await owner.addPet();
  const device = await deviceOf(owner);
  const screen = await device.open((app) => ({ pet: app.usePet(id).data, mine: app.useMyPets() }));
  await expect.poll(() => names(screen.shown.mine)).toEqual(['Quill']);
  await owner.call(api.updatePet, { params: { id }, body: { name: 'Moss' } });
  await expect.poll(() => [screen.shown.pet.name, ...names(screen.shown.mine)]).toEqual(['Moss', 'Moss']);
  await owner.call(api.deletePet, { params: { id } });
  await expect.poll(() => [screen.shown.pet, ...names(screen.shown.mine)]).toEqual([undefined]);
});

test('a list keeps its items when a read only adds fields that it does not show', async () => {
  const { follower, pets } = await followerOf(await server.member());
  const device = await deviceOf(follower);
  const list = await device.open((app) => app.usePaged('listFeed', {}));
  await expect.poll(() => list.shown.items).toHaveLength(1);
  const [card] = list.shown.items;
  const profile = await device.open((app) => app.usePet(pets[0].id).data);
  await expect.poll(() => profile.shown).toBeDefined();
  expect(list.shown.items[0].pet).toBe(card.pet);
});

test('a read that began before a save cannot bring the old value back', async () => {
  const owner = await server.member();
  const params = { id: (await owner.addPet({ bio: 'Old' })).id };
  const device = await deviceOf(owner);
  const bios = [];
  await device.open((app) => bios.push(app.usePet(params.id).data?.bio));
  await expect.poll(() => bios).toContain('Old');
  device.link.fail('hold the reply', (call) => call === `GET /pets/${params.id}`, 1);
  const refreshed = device.app.refreshScreen();
  await sleep(300);
  await device.app.updatePet.queue({ params, body: { bio: 'New' } });
  device.link.mend();
  await refreshed;
  await sleep(50);
  expect(bios.slice(bios.indexOf('New'))).not.toContain('Old');
  expect(bios.at(-1)).toBe('New');
});

test('offline, a new pet and its entry are in lists that were never opened', async () => {
  const owner = await server.member();
  const device = await deviceOf(owner);
  const id = randomUUID();
  device.setOnline(false);
  device.app.createPet.queue({ body: { id, name: 'Moss', speciesName: 'Snail' } });
  const body = { id: randomUUID(), type: 'vet_visit', date: '2026-05-01', title: 'Shell' };
  device.app.createHealthEntry.queue({ params: { id }, body });
  const { shown } = await device.open((app) => ({
    mine: app.useMyPets(),
    owned: app.useOwnerPets({ id: owner.handle }),
    entries: app.useHealthEntries(id),
    family: app.useFamily(id),
  }));
  expect(shown.mine).toMatchObject({ items: [{ name: 'Moss', completeness: 25 }], moreError: { code: 'not_cached' } });
  expect(names(shown.owned)).toEqual(['Moss']);
  expect(shown.family).toMatchObject({ data: { pets: [{ name: 'Moss' }], links: [] }, error: undefined });
  expect(shown.entries).toMatchObject({ items: [{ title: 'Shell' }], hasMore: false });
});

test('offline, deleting the cover promotes the newest photo', async () => {
  const owner = await server.member();
  const { id } = await owner.addPet();
  const [cover, , newest] = [await uploadPhoto(owner, id), await uploadPhoto(owner, id), await uploadPhoto(owner, id)];
  const device = await deviceOf(owner);
  const screen = await device.open((app) => ({ mine: app.useMyPets().items, photos: app.useGallery(id).items }));
  await expect.poll(() => screen.shown).toMatchObject({ mine: [{ cover: { id: cover.id } }], photos: { length: 3 } });
  device.setOnline(false);
  device.app.deleteMedia.queue({ params: { id: cover.id } });
  await expect.poll(() => screen.shown).toMatchObject({ mine: [{ cover: { id: newest.id } }], photos: { length: 2 } });
});

test('offline, a vouch is in both the count and the list, and a block hides the member everywhere', async () => {
  const owner = await server.member();
  const { follower, pets } = await followerOf(owner);
  await owner.call(api.updatePet, { params: { id: pets[0].id }, body: { bio: 'News' } });
  await server.jobsDone();
  const device = await deviceOf(follower);
  const params = { id: owner.id };
  const screen = await device.open((app) => {
    return {
      count: app.useOwner(params).data?.vouchCount,
      vouches: app.useVouches(params, owner.id).data?.items.length,
      pet: app.usePet(pets[0].id).data?.name,
      lists: [app.useFollowing(), app.usePaged('listFeed', {}), app.useNotifications()].map(
        ({ items }) => items.length,
      ),
      blocked: app.useBlocked().items.length,
    };
  });
  const before = { count: 0, vouches: 0, pet: 'Pet 0', lists: [1, 1, 1], blocked: 0 };
  await expect.poll(() => screen.shown).toEqual(before);
  await device.app.refreshScreen();
  device.setOnline(false);
  device.app.giveVouch.queue({ params, body: {} });
  await expect.poll(() => screen.shown).toEqual({ ...before, count: 1, vouches: 1 });
  device.app.blockOwner.queue({ params });
  await expect
    .poll(() => screen.shown)
    .toMatchObject({ count: undefined, pet: undefined, lists: [0, 0, 0], blocked: 1 });
});

test('Mark all read, offline, spares what arrives later', async () => {
  const owner = await server.member();
  const { follower, pets } = await followerOf(owner, 2);
  const announce = ({ id }) =>
    owner.call(api.updatePet, { params: { id }, body: { bio: 'News' } }).then(server.jobsDone);
  await announce(pets[0]);
  const device = await deviceOf(follower);
  const screen = await device.open((app) => app.useNotifications());
  await expect.poll(() => screen.shown.data?.unreadCount).toBe(1);
  device.setOnline(false);
  device.app.markAllRead(screen.shown.data);
  await expect.poll(() => screen.shown.data.unreadCount).toBe(0);
  await announce(pets[1]);
  device.setOnline(true);
  await expect.poll(() => device.edits).toEqual([]);
  await expect
    .poll(() => screen.shown.data)
    .toMatchObject({ unreadCount: 1, items: [{ read: false }, { read: true }] });
  expect(await follower.call(api.listNotifications)).toMatchObject({ unreadCount: 1 });
});

test('one notification costs at most 3 requests, however far the lists were scrolled, and leaves no gap', async () => {
  const owner = await server.member();
  const { follower, pets } = await followerOf(owner, 66);
  const announce = ({ id }) => owner.call(api.updatePet, { params: { id }, body: { bio: 'News' } });
  for (const pet of pets.slice(1)) await announce(pet);
  await server.jobsDone();
  const device = await deviceOf(follower);
  const screen = await device.open((app) => {
    const lists = [app.useNotifications(), app.usePaged('listFeed', {})];
    app.useLoadWhile(lists[0], true);
    app.useLoadWhile(lists[1], true);
    return lists.map(({ items }) => items.map(({ pet }) => pet.name));
  });
  await expect.poll(() => screen.shown.map(({ length }) => length)).toEqual([65, 66]);
  await device.app.refreshScreen();

  device.link.calls.length = 0;
  await announce(pets[0]);
  const expected = [0, ...pets.keys()]
    .map((index, at) => `Pet ${at === 0 ? index : 66 - index}`)
    .filter((name) => name !== 'Pet 66');
  await expect.poll(() => screen.shown).toEqual([expected, expected]);
  await sleep(500);
  expect(device.link.calls.length).toBeLessThanOrEqual(3);
});

test('within a minute an open screen drops what was withdrawn, and a failed refresh shows and catches up', async () => {
  const owner = await server.member();
  const { follower, pets } = await followerOf(owner);
  const photo = await uploadPhoto(owner, pets[0].id);
  await server.jobsDone();
  const device = await deviceOf(follower);
  const screen = await device.open((app) => ({ alerts: app.useNotifications().items, failed: app.useRefreshFailed() }));
  await expect.poll(() => screen.shown.alerts).toHaveLength(1);
  await device.app.refreshScreen();

  await owner.call(api.deleteMedia, { params: { id: photo.id } });
  device.link.fail('answer 500', (call) => call === 'GET /notifications');
  skipAMinute();
  await expect.poll(() => screen.shown).toMatchObject({ alerts: [{}], failed: true });
  device.link.mend();
  await expect.poll(() => screen.shown).toEqual({ alerts: [], failed: false });
});

test('a server that needs its operator is still online to the app', async () => {
  const failing = vi
    .spyOn(server.services.jobs, 'failing')
    .mockReturnValue([{ name: 'mail', retrying: 1, givenUp: 0 }]);
  onTestFinished(() => failing.mockRestore());
  const device = await deviceOf(await server.member());
  device.setOnline(false);
  device.setOnline(true);
  await expect.poll(() => device.app.useConnection.getState()).not.toBe('offline');
  expect(device.app.useConnection.getState()).toBe('online');
});

test('a socket that has gone silent is replaced within a minute', async () => {
  const member = await server.member();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const { link } = await deviceOf(member);
  link.sockets[0].pause();
  await vi.advanceTimersByTimeAsync(3 * HEARTBEAT_MS - 1000);
  await expect.poll(() => link.sockets.length).toBeGreaterThan(1);
});

test('the saved cache forgets old searches, and one change writes only its own rows', async () => {
  const owner = await server.member();
  const params = { id: (await owner.addPet()).id };
  const device = await deviceOf(owner);
  const searches = () => [...device.hardware.storage.keys()].filter((key) => key.includes('"search"'));
  for (let index = 0; index < 12; index++) {
    const screen = await device.open((app) => app.usePaged('search', { query: { q: `q${index}` } }));
    await expect.poll(() => screen.shown.data, { interval: 5 }).toBeDefined();
    screen.close();
  }
  await device.open((app) => app.usePet(params.id));
  await expect.poll(() => [...device.hardware.storage.keys()].join()).toContain(`pet/${params.id}`);
  expect(searches()).toHaveLength(5);

  await sleep(1000);
  device.hardware.writtenRows = 0;
  await device.app.celebratePet.queue({ params });
  await sleep(1000);
  expect(device.hardware.writtenRows).toBe(2);
});

test('an account that is deleted on one device is erased from the other, and a log-out there is not', async () => {
  const [leaving, deleting] = [await server.member(), await server.member()];
  const [kept, erased] = [await deviceOf(leaving), await deviceOf(deleting)];
  await expect.poll(() => [kept, erased].every(({ hardware }) => hardware.storage.size > 0)).toBe(true);
  await leaving.call(api.logOut);
  await deleting.call(api.deleteMe);
  await expect.poll(() => erased.app.useSession.getState().ended?.isDeleted).toBe(true);
  expect(erased.hardware.storage.size).toBe(0);
  await expect.poll(() => kept.link.calls).toContain('POST /auth/account-check');
  expect(kept.hardware.storage.size).toBeGreaterThan(0);
});

test('a deleted account that the app was closed too soon to check is erased at the next start', async () => {
  const member = await server.member();
  const device = await deviceOf(member);
  await expect.poll(() => device.hardware.storage.size).toBeGreaterThan(0);
  device.link.fail('hold', (call) => call === 'POST /auth/account-check', 1);
  await member.call(api.deleteMe);
  await expect.poll(() => device.link.calls).toContain('POST /auth/account-check');
  await device.start();
  await expect.poll(() => device.hardware.storage.size).toBe(0);
});
