import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { feedTexts, followedPet } from '../testing/followers';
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
    text: 'Quill learned Roll up and has a new bio',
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
  expect(await feedTexts(follower)).toEqual(['Bramble has a new name', 'Bramble is new here']);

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
      await owner.call(api.updatePet, { params: moss, body: { name: day % 2 ? 'Moss' : `Moss ${day}` } });
      expected.unshift('Moss has a new name');
    }
    // Each trick replaces the one before, which empties that one's card.
    await edit({ tricks: [`Trick ${day}`] });
  }
  expected.unshift('Quill learned Trick 69');

  const first = await follower.call(api.listFeed);
  const second = await follower.call(api.listFeed, { query: { cursor: first.nextCursor! } });
  expect(first.items).toHaveLength(20);
  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(expected);
  expect(second.nextCursor).toBeNull();
});
