import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { feedTexts, followedPet, notificationTexts } from '../testing/followers';
import { HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

test('a card gathers six hours of changes, and the next change opens another', async () => {
  const { follower, edit } = await followedPet(server);
  server.skip(7 * HOUR);
  await edit({ tricks: ['Roll up'] });
  server.skip(5 * HOUR);
  await edit({ bio: 'Naps a lot.' });
  server.skip(1.5 * HOUR);
  await edit({ traits: ['shy'] });

  const { items } = await follower.call(api.listFeed);
  expect(items.map(({ changes }) => changes.map(({ kind }) => kind))).toEqual([
    ['trait'],
    ['trick', 'bio'],
    ['joined'],
  ]);
  expect(items[1]).toMatchObject({
    text: 'Quill learned Roll up',
    changes: [{ labels: ['Roll up'] }, { labels: ['Naps a lot.'] }],
  });
});

test('a combined change lifts its card, which keeps its id', async () => {
  const { owner, follower, edit } = await followedPet(server);
  server.skip(HOUR);
  await follower.call(api.followPet, { params: { id: (await owner.addPet({ name: 'Moss' })).id } });
  const [moss, quill] = (await follower.call(api.listFeed)).items;
  server.skip(HOUR);
  await edit({ tricks: ['Roll up'] });

  const { items } = await follower.call(api.listFeed);
  expect(items.map(({ id }) => id)).toEqual([quill!.id, moss!.id]);
  expect(items[0]!.createdAt).toBe(quill!.createdAt);
  expect(items[0]!.updatedAt > quill!.updatedAt).toBe(true);
});

test('following fills the feed with earlier cards, and unfollowing removes them', async () => {
  const { params, edit } = await followedPet(server);
  server.skip(7 * HOUR);
  await edit({ tricks: ['Roll up'] });
  const latecomer = await server.member();
  expect(await feedTexts(latecomer)).toEqual([]);

  await latecomer.call(api.followPet, { params });
  expect(await feedTexts(latecomer)).toEqual(['Quill learned Roll up', 'Quill is new here']);
  expect((await latecomer.call(api.listNotifications)).items).toEqual([]);

  await latecomer.call(api.unfollowPet, { params });
  expect(await feedTexts(latecomer)).toEqual([]);
});

test('cards call a pet by the name it has now, and go when it is deleted', async () => {
  const { owner, follower, params, edit } = await followedPet(server);
  server.skip(7 * HOUR);
  await edit({ name: 'Bramble' });
  expect(await feedTexts(follower)).toEqual(['Quill is now called Bramble', 'Bramble is new here']);

  await owner.call(api.deletePet, { params });
  expect(await feedTexts(follower)).toEqual([]);
  expect(await follower.call(api.listNotifications)).toMatchObject({ items: [], unreadCount: 0 });
});

test('pages stay full and in order past a long run of emptied cards', async () => {
  const { owner, follower, edit } = await followedPet(server);
  const moss = { id: (await owner.addPet({ name: 'Moss' })).id };
  await follower.call(api.followPet, { params: moss });
  const expected = ['Moss is new here', 'Quill is new here'];
  for (let day = 0; day < 70; day++) {
    server.skip(7 * HOUR);
    if (day < 15 || day >= 60) {
      await owner.call(api.updatePet, { params: moss, body: { bio: `Day ${day}` } });
      expected.unshift('Moss has a new bio');
    }
    // Each trick replaces the one before, which empties that one's card.
    await edit({ tricks: [day % 2 ? 'Wave' : 'Sit'] });
  }
  expected.unshift('Quill learned Wave');

  const first = await follower.call(api.listFeed);
  const second = await follower.call(api.listFeed, { query: { cursor: first.nextCursor! } });
  expect(first.items).toHaveLength(20);
  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(expected);
  expect(second.nextCursor).toBeNull();
});

test('an earlier card never quotes a later bio, and a replaced bio is quoted nowhere', async () => {
  const { follower, edit } = await followedPet(server);
  for (const bio of ['Naps a lot.', 'Naps a lot. Digs too.']) {
    server.skip(7 * HOUR);
    await edit({ bio });
  }
  const { items } = await follower.call(api.listFeed);
  expect(items.map(({ changes }) => changes[0].labels)).toEqual([['Naps a lot. Digs too.'], [], []]);
});

test('a withdrawn change takes its time and its place with it', async () => {
  const { owner, follower, edit } = await followedPet(server);
  server.skip(7 * HOUR);
  await edit({ bio: 'Naps a lot.' });
  server.skip(HOUR);
  const moss = { params: { id: (await owner.addPet({ name: 'Moss' })).id } };
  await follower.call(api.followPet, moss);
  await owner.call(api.updatePet, { ...moss, body: { bio: 'Digs.' } });
  await server.jobsDone();
  await follower.call(api.markNotificationsRead);
  const lists = () => Promise.all([follower.call(api.listFeed), follower.call(api.listNotifications)]);
  const before = await lists();

  server.skip(60_000);
  await edit({ tricks: ['Roll up'], name: 'Bramble' });
  expect((await lists()).map(({ items }) => items[0].text)).toEqual(Array(2).fill('Quill is now called Bramble'));
  await edit({ tricks: [], name: 'Quill' });
  expect(await lists()).toEqual(before);
});

test('a rename gives the name that each follower knew', async () => {
  const { follower, params, edit } = await followedPet(server);
  await edit({ name: 'Bramble' });
  const latecomer = await server.member();
  await latecomer.call(api.followPet, { params });
  await edit({ name: 'Thistle' });
  expect(await notificationTexts(follower)).toEqual(['Quill is now called Thistle']);
  expect(await notificationTexts(latecomer)).toEqual(['Bramble is now called Thistle']);

  server.skip(7 * HOUR);
  await edit({ name: 'Quill' });
  expect((await notificationTexts(follower))[0]).toBe('Thistle is now called Quill');
});

test('a reworded trick is not learned again', async () => {
  const { follower, edit } = await followedPet(server);
  await edit({ tricks: ['Rol up'] });
  await edit({ tricks: ['Roll up'] });
  expect((await follower.call(api.listNotifications)).items[0].changes).toMatchObject([
    { kind: 'trick', labels: ['Roll up'] },
  ]);
  server.skip(7 * HOUR);
  await edit({ tricks: ['Roll up tight'] });
  expect(await notificationTexts(follower)).toEqual(['Quill has a reworded trick', 'Quill learned Roll up tight']);
  await edit({ tricks: [] });
  expect(await notificationTexts(follower)).toEqual([]);
});

test('a death is announced once, ahead of all else, and undoing it withdraws it', async () => {
  const { follower, edit } = await followedPet(server);
  await edit({ diedOn: '2024-05-01', bio: 'Much missed.' });
  server.skip(7 * HOUR);
  await edit({ diedOn: '2024-05-02' });
  expect(await notificationTexts(follower)).toEqual(['Quill has passed away']);
  await edit({ diedOn: null });
  expect(await notificationTexts(follower)).toEqual(['Quill has a new bio']);
});
