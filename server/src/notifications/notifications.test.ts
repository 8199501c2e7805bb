import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { followedPet } from '../testing/followers';
import { DAY, HOUR } from '../testing/server';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';
import { pruneNotifications } from './retention';

const server = serverForSuite();

async function notifiedThreeTimes() {
  const { owner, follower, edit } = await followedPet(server);
  for (const bio of ['One', 'Two', 'Three']) {
    await edit({ bio });
    server.skip(7 * HOUR);
  }
  const ids = (await follower.call(api.listNotifications)).items.map(({ id }) => id);
  return { owner, follower, ids };
}

test("marking one read, then all, reaches the member's other devices", async () => {
  const { follower, ids } = await notifiedThreeTimes();
  const { events } = await listenAs(follower);
  expect(await follower.call(api.markNotificationsRead, { body: { ids: [ids[1]] } })).toEqual({ unreadCount: 2 });
  expect((await follower.call(api.listNotifications)).items.map(({ read }) => read)).toEqual([false, true, false]);

  expect(await follower.call(api.markNotificationsRead)).toEqual({ unreadCount: 0 });
  await expect
    .poll(() => events.filter(({ type }) => type === 'notification.read'))
    .toMatchObject([{ data: { unreadCount: 2 } }, { data: { unreadCount: 0 } }]);
});

test("an empty list of ids marks nothing, and nobody can mark another member's", async () => {
  const { owner, follower, ids } = await notifiedThreeTimes();
  await owner.call(api.markNotificationsRead, { body: { ids } });
  expect(await follower.call(api.markNotificationsRead, { body: { ids: [] } })).toEqual({ unreadCount: 3 });
});

test('malformed ids and cursors are refused', async () => {
  const member = await server.member();
  expect(await member.callForError(api.markNotificationsRead, { body: { ids: ['first'] } })).toMatchObject({
    status: 400,
  });
  for (const list of [api.listNotifications, api.listFeed, api.listFollowing]) {
    expect(await member.callForError(list, { query: { cursor: 'next' } })).toMatchObject({ status: 400 });
  }
});

test('the unread count stops at 100, and pages follow the latest news however far it lifts an entry', async () => {
  const [owner, follower] = await Promise.all([server.member(), server.member()]);
  const names = Array.from({ length: 45 }, (_, index) => `Pet ${index}`);
  const pets = [];
  for (const name of names) pets.push({ id: (await owner.addPet({ name })).id });
  await follower.call(api.followAllPets, { params: { id: owner.id } });
  // Each entry is opened in one order, and lifted in the other.
  for (const [bio, order] of [
    ['One', pets],
    ['Two', pets.toReversed()],
  ]) {
    for (const params of order) {
      await owner.call(api.updatePet, { params, body: { bio } });
      server.skip(60_000);
    }
    await server.jobsDone();
  }
  expect((await follower.readAll(api.listNotifications)).map(({ pet }) => pet.name)).toEqual(names);
  expect(await follower.call(api.listNotifications)).toMatchObject({ unreadCount: 45 });

  await server.services.db.run(sql`
    insert into notifications (owner_id, kind, ref_id, read, created_at)
    select ${follower.id}, 'moderation', gen_random_uuid(), false, now() from generate_series(1, 60)`);
  expect(await follower.call(api.listNotifications)).toMatchObject({ unreadCount: 100 });
});

test('updates are removed after 90 days, and their cards and other kinds stay', async () => {
  const { owner, follower, edit } = await followedPet(server);
  await owner.call(api.giveVouch, { params: { id: follower.id } });
  await edit({ bio: 'One' });
  await follower.call(api.markNotificationsRead);
  server.skip(2 * DAY);
  await edit({ tricks: ['Sit'] });
  await follower.call(api.markNotificationsRead);
  await edit({ habits: ['Digs'] });
  server.skip(89 * DAY);
  await pruneNotifications.run(server.services, {});

  expect((await follower.call(api.listNotifications)).items).toMatchObject([
    { text: 'Quill picked up a new habit', read: false },
    { kind: 'vouch_received' },
  ]);
  expect((await follower.call(api.listFeed)).items).toHaveLength(2);
});
