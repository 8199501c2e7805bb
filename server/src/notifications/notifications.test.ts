import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { followedPet } from '../testing/followers';
import { HOUR } from '../testing/server';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

async function toldThreeTimes() {
  const { owner, follower, edit } = await followedPet(server);
  for (const bio of ['One', 'Two', 'Three']) {
    await edit({ bio });
    server.skip(7 * HOUR);
  }
  const ids = (await follower.call(api.listNotifications)).items.map(({ id }) => id);
  return { owner, follower, ids };
}

test("marking one read, then all, reaches the member's other devices", async () => {
  const { follower, ids } = await toldThreeTimes();
  const { events } = await listenAs(follower);
  expect(await follower.call(api.markNotificationsRead, { body: { ids: [ids[1]] } })).toEqual({ unreadCount: 2 });
  expect((await follower.call(api.listNotifications)).items.map(({ read }) => read)).toEqual([false, true, false]);

  expect(await follower.call(api.markNotificationsRead)).toEqual({ unreadCount: 0 });
  await expect
    .poll(() => events.filter(({ type }) => type === 'notification.read'))
    .toMatchObject([{ data: { unreadCount: 2 } }, { data: { unreadCount: 0 } }]);
});

test("an empty list of ids marks nothing, and nobody can mark another member's", async () => {
  const { owner, follower, ids } = await toldThreeTimes();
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
