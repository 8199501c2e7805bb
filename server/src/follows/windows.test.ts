import { api, type PetPatch } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { updatePet } from '../pets/write';
import { feedTexts, followedPet, notificationTexts } from '../testing/followers';
import { countPushes } from '../testing/pushes';
import { HOUR } from '../testing/server';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

test('the first change makes one notification and one push, which reaches every device', async () => {
  const { owner, follower, pet, edit } = await followedPet(server);
  const devices = [await listenAs(follower), await listenAs(follower)];
  await edit({ bio: 'Naps a lot.' });

  const { items, unreadCount } = await follower.call(api.listNotifications);
  expect(items).toMatchObject([{ kind: 'pet_updated', refId: pet.id, read: false, text: 'Quill has a new bio' }]);
  expect(unreadCount).toBe(1);
  for (const { events } of devices) {
    await expect.poll(() => events).toEqual([{ type: 'notification.created', data: items[0] }]);
  }
  expect(await notificationTexts(owner)).toEqual([`@${follower.handle} started following Quill`]);
});

test('a later change joins with no push, and makes a read entry unread under its own time', async () => {
  const pushesTo = countPushes(server);
  const { follower, params, edit } = await followedPet(server);
  await edit({ tricks: ['Roll up'] });
  await follower.call(api.markNotificationsRead);
  server.skip(5 * HOUR);
  await edit({ bio: 'Naps a lot.' });

  const { updatedAt } = await follower.call(api.getPet, { params });
  expect(await follower.call(api.listNotifications)).toMatchObject({
    items: [{ read: false, createdAt: updatedAt, text: 'Quill has a new bio', changes: [{}, { kind: 'trick' }] }],
    unreadCount: 1,
  });
  expect(pushesTo(follower)).toBe(1);
});

test('marking read from a stale list spares what has joined since', async () => {
  const { follower, edit } = await followedPet(server);
  await edit({ bio: 'Naps a lot.' });
  const [{ id, createdAt: upTo }] = (await follower.call(api.listNotifications)).items;
  await edit({ tricks: ['Roll up'] });
  server.skip(7 * HOUR);
  for (const body of [{ ids: [id], upTo }, { upTo }]) {
    expect(await follower.call(api.markNotificationsRead, { body })).toEqual({ unreadCount: 1 });
  }
  await edit({ tricks: [] });
  expect(await follower.call(api.listNotifications)).toMatchObject({ items: [{ read: true }], unreadCount: 0 });
});

test('a combined change writes no row for any follower', async () => {
  const { pet, edit } = await followedPet(server);
  await edit({ bio: 'Naps a lot.' });
  const rowVersions = () =>
    server.services.db.all(sql`
      select xmin::text from notifications where pet_id = ${pet.id}
      union all select xmin::text from follows where pet_id = ${pet.id}`);
  const before = await rowVersions();
  await edit({ tricks: ['Roll up'] });
  expect(await rowVersions()).toEqual(before);
});

test('the window is six hours to the millisecond, and is never extended', async () => {
  const { owner, follower, pet } = await followedPet(server);
  const start = +server.services.clock() + HOUR;
  async function editAfter(milliseconds: number, patch: PetPatch) {
    await updatePet(server.services, { id: owner.id, now: new Date(start + milliseconds) }, pet.id, patch);
    await server.jobsDone();
  }
  await editAfter(0, { bio: 'Naps a lot.' });
  await editAfter(6 * HOUR - 1, { tricks: ['Roll up'] });
  await editAfter(6 * HOUR, { name: 'Bramble' });

  expect(await notificationTexts(follower)).toEqual(['Quill is now called Bramble', 'Bramble learned Roll up']);
});

test('a server whose clock is behind still notifies a new follower', async () => {
  const { owner, follower, pet } = await followedPet(server);
  const behind = new Date(+server.services.clock() - HOUR);
  await updatePet(server.services, { id: owner.id, now: behind }, pet.id, { bio: 'Naps a lot.' });
  await server.jobsDone();
  expect(await notificationTexts(follower)).toEqual(['Quill has a new bio']);
});

test('the window survives an unfollow and a refollow, and gathers nothing in between', async () => {
  const pushesTo = countPushes(server);
  const { follower, params, edit } = await followedPet(server);
  await edit({ bio: 'Naps a lot.' });
  await follower.call(api.unfollowPet, { params });
  await edit({ habits: ['Digs'] });
  await follower.call(api.followPet, { params });
  await edit({ tricks: ['Roll up'] });

  expect((await follower.call(api.listNotifications)).items).toMatchObject([
    { changes: [{ kind: 'trick' }, { kind: 'bio' }] },
  ]);
  expect(pushesTo(follower)).toBe(1);
});

test("someone who follows during other people's windows is notified of the next change, and has their own window", async () => {
  const pushesTo = countPushes(server);
  const { follower, params, edit } = await followedPet(server);
  await edit({ bio: 'Naps a lot.' });
  server.skip(4 * HOUR);
  const latecomer = await server.member();
  await latecomer.call(api.followPet, { params });
  await edit({ tricks: ['Roll up'] });
  server.skip(4 * HOUR);
  await edit({ name: 'Bramble' });

  expect((await latecomer.call(api.listNotifications)).items).toMatchObject([
    { changes: [{ kind: 'name' }, { kind: 'trick' }] },
  ]);
  expect(await notificationTexts(follower)).toEqual(['Quill is now called Bramble', 'Bramble learned Roll up']);
  expect([pushesTo(latecomer), pushesTo(follower)]).toEqual([1, 2]);
});

test.each<[string, PetPatch]>([
  ['the same values', { name: ' Quill ', bio: 'Naps a lot.', tricks: ['Roll up', 'Sniff'] }],
  ['a new order', { tricks: ['Sniff', 'Roll up'] }],
  ['a removal', { bio: '', breed: null, tricks: ['Sniff'] }],
])('saving %s notifies nobody, and leaves updatedAt alone', async (_, patch) => {
  const fields = { bio: 'Naps a lot.', breed: 'African pygmy', tricks: ['Roll up', 'Sniff'] };
  const { follower, pet, params, edit } = await followedPet(server, fields);
  await edit(patch);
  expect(await notificationTexts(follower)).toEqual([]);
  expect(await follower.call(api.getPet, { params })).toMatchObject({ updatedAt: pet.updatedAt });
});

test.each<[PetPatch, string]>([
  [{ name: 'Bramble' }, 'name'],
  [{ speciesName: 'Tenrec' }, 'species'],
  [{ breed: 'African pygmy' }, 'breed'],
  [{ sex: 'female' }, 'sex'],
  [{ birthDate: '2024-02-29' }, 'birthDate'],
  [{ traits: ['shy'] }, 'trait'],
  [{ habits: ['Naps in socks'] }, 'habit'],
])('saving %j is a change', async (patch, kind) => {
  const { follower, edit } = await followedPet(server);
  await edit(patch);
  expect((await follower.call(api.listNotifications)).items).toMatchObject([{ changes: [{ kind, count: 1 }] }]);
});

test.each(['muting the pet', 'switching the kind off'])(
  '%s stops the push and the unread mark, not the entry or the card',
  async (how) => {
    const pushesTo = countPushes(server);
    const { follower, params, edit } = await followedPet(server);
    const silence = (silenced: boolean) =>
      how === 'muting the pet'
        ? follower.call(api.followPet, { params, body: { muted: silenced } })
        : follower.call(api.updateMe, { body: { notificationSwitches: { pet_updated: !silenced } } });
    await silence(true);
    await edit({ bio: 'Naps a lot.' });

    expect(await follower.call(api.listNotifications)).toMatchObject({ items: [{ read: true }], unreadCount: 0 });
    expect((await follower.call(api.listFeed)).items).toMatchObject([{ changes: [{}, { kind: 'bio' }] }]);
    expect(pushesTo(follower)).toBe(0);

    await silence(false);
    expect(await follower.call(api.listNotifications)).toMatchObject({ unreadCount: 0 });
    await edit({ habits: ['Digs'] });
    expect(await follower.call(api.listNotifications)).toMatchObject({ items: [{ read: false }], unreadCount: 1 });
    expect(pushesTo(follower)).toBe(0);

    server.skip(7 * HOUR);
    await edit({ tricks: ['Roll up'] });
    expect(pushesTo(follower)).toBe(1);
  },
);

test('what is removed drops out, and an emptied notification is hidden and not counted', async () => {
  const { follower, edit } = await followedPet(server);
  server.skip(7 * HOUR);
  await edit({ bio: 'Naps a lot.', tricks: ['Roll up'] });
  await edit({ tricks: [] });
  expect(await notificationTexts(follower)).toEqual(['Quill has a new bio']);

  await edit({ bio: '' });
  expect(await follower.call(api.listNotifications)).toMatchObject({ items: [], unreadCount: 0 });
  expect(await feedTexts(follower)).toEqual(['Quill is new here']);
});

test('news that came while muted is not folded under older unread news', async () => {
  const { follower, pet, edit } = await followedPet(server);
  await edit({ tricks: ['Sit'] });
  await follower.call(api.followPet, { params: { id: pet.id }, body: { muted: true } });
  await edit({ diedOn: '2024-05-02' });
  expect(await notificationTexts(follower)).toEqual([expect.stringMatching(/^Quill has passed away/)]);
});
