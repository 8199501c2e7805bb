import { api, PAGE_SIZE } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { followedPet } from '../testing/followers';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

test('following and unfollowing can be repeated, and count once', async () => {
  const { follower, params } = await followedPet(server);
  expect(await follower.call(api.followPet, { params })).toEqual({ following: true, muted: false, followerCount: 1 });
  await follower.call(api.unfollowPet, { params });
  expect(await follower.call(api.unfollowPet, { params })).toEqual({
    following: false,
    muted: false,
    followerCount: 0,
  });
});

test('the count is right after simultaneous follows and unfollows', async () => {
  const { owner, follower, params } = await followedPet(server);
  const newcomers = await Promise.all([server.member(), server.member(), server.member()]);
  await Promise.all([
    ...[...newcomers, ...newcomers, ...newcomers].map((each) => each.call(api.followPet, { params })),
    ...[follower, follower, follower].map((each) => each.call(api.unfollowPet, { params })),
  ]);
  expect(await owner.call(api.getPet, { params })).toMatchObject({ followerCount: 3 });
});

test('an owner cannot follow their own pet, and nobody can follow a missing one', async () => {
  const { owner, params } = await followedPet(server);
  expect(await owner.callForError(api.followPet, { params })).toMatchObject({ status: 409, code: 'own_pet' });
  expect(await owner.callForError(api.followPet, { params: { id: randomUUID() } })).toMatchObject({ status: 404 });
});

test('a mute outlasts a repeated follow, and ends with an unfollow', async () => {
  const { follower, pet, params } = await followedPet(server);
  await follower.call(api.followPet, { params, body: { muted: true } });
  await follower.call(api.followPet, { params });
  expect((await follower.call(api.listFollowing)).items).toMatchObject([{ id: pet.id, muted: true }]);

  await follower.call(api.unfollowPet, { params });
  expect((await follower.call(api.listFollowing)).items).toEqual([]);
  expect(await follower.call(api.followPet, { params })).toMatchObject({ muted: false });
});

test('the Following list, the feed and notifications page without repeats while rows are added', async () => {
  const [owner, follower] = await Promise.all([server.member(), server.member()]);
  async function followAndEdit(name: string) {
    const params = { id: (await owner.addPet({ name })).id };
    await follower.call(api.followPet, { params });
    await owner.call(api.updatePet, { params, body: { bio: 'Naps a lot.' } });
    await server.jobsDone();
    server.skip(1000);
  }
  const names = Array.from({ length: PAGE_SIZE + 3 }, (_, index) => `Pet ${index}`);
  for (const name of names) await followAndEdit(name);

  const lists = [api.listFollowing, api.listFeed, api.listNotifications];
  const firstPages = await Promise.all(lists.map((list) => follower.call(list)));
  await followAndEdit('Latecomer');
  for (const [index, list] of lists.entries()) {
    const first = firstPages[index]!;
    const second = await follower.call(list, { query: { cursor: first.nextCursor! } });
    const listed = [...first.items, ...second.items].map((item) => ('name' in item ? item.name : item.pet?.name));
    expect(listed).toEqual(names.toReversed());
    expect(second.nextCursor).toBeNull();
  }
});
