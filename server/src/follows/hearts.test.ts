import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { followedPet, notificationTexts } from '../testing/followers';
import { countPushes } from '../testing/pushes';
import { HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { hideMember, liftSuspension } from '../trust/hiding';

const server = serverForSuite();

const handles = ({ items }) => items.map(({ handle }) => handle);

async function twoFollowers() {
  const scene = await followedPet(server);
  const second = await server.member();
  await second.call(api.followPet, { params: scene.params });
  const [{ id }] = (await second.call(api.listFeed)).items;
  return { ...scene, second, card: { params: { id } } };
}

test('a heart counts once, the owner sees who gave it, and others see the count', async () => {
  const { owner, follower, second, params, card } = await twoFollowers();
  await Promise.all([follower, follower, follower].map((each) => each.call(api.giveHeart, card)));
  server.skip(1000);
  expect(await second.call(api.giveHeart, card)).toEqual({ heartCount: 2, hearted: true });

  const [asFollower] = (await follower.call(api.listFeed)).items;
  expect((await owner.call(api.listPetUpdates, { params })).items).toEqual([{ ...asFollower, hearted: false }]);
  expect(handles(await owner.call(api.listHearts, card))).toEqual([second.handle, follower.handle]);
  expect(handles(await owner.call(api.listFollowers, { params }))).toEqual([second.handle, follower.handle]);
  expect(await follower.callForError(api.listHearts, card)).toMatchObject({ status: 403 });
  expect(await follower.callForError(api.listFollowers, { params })).toMatchObject({ status: 403 });

  await second.call(api.removeHeart, card);
  expect(await second.call(api.removeHeart, card)).toEqual({ heartCount: 1, hearted: false });
  expect(await owner.callForError(api.giveHeart, card)).toMatchObject({ code: 'own_pet' });
  expect(await (await server.member()).callForError(api.giveHeart, card)).toMatchObject({ code: 'not_following' });
});

test('followers and hearts are each combined, and repeating either notifies nobody', async () => {
  const pushesTo = countPushes(server);
  const { owner, follower, second, params, card } = await twoFollowers();
  await follower.call(api.giveHeart, card);
  await second.call(api.giveHeart, card);
  const texts = [
    `@${second.handle} and 1 other sent Quill a heart`,
    `@${second.handle} and 1 other started following Quill`,
  ];
  expect(await notificationTexts(owner)).toEqual(texts);

  await owner.call(api.markNotificationsRead);
  server.skip(7 * HOUR);
  for (const [endpoint, input] of [
    [api.removeHeart, card],
    [api.unfollowPet, { params }],
    [api.followPet, { params }],
    [api.giveHeart, card],
  ]) {
    await second.call(endpoint, input);
  }
  expect(await notificationTexts(owner)).toEqual(texts);
  expect(await owner.call(api.listNotifications)).toMatchObject({ unreadCount: 0 });
  expect(pushesTo(owner)).toBe(2);
});

test('a member who gives hearts to two cards is named once', async () => {
  const { owner, follower, edit } = await followedPet(server);
  server.skip(7 * HOUR);
  await edit({ bio: 'Naps a lot.' });
  for (const { id } of (await follower.call(api.listFeed)).items)
    await follower.call(api.giveHeart, { params: { id } });
  expect(await notificationTexts(owner)).toContain(`@${follower.handle} sent Quill a heart`);
});

test('a suspended, blocked or deleted member leaves the count, the list and the notifications', async () => {
  const { owner, follower, second, params, card } = await twoFollowers();
  for (const each of [follower, second]) await each.call(api.giveHeart, card);
  async function expectHearts(count) {
    expect((await owner.call(api.listPetUpdates, { params })).items[0].heartCount).toBe(count);
    expect((await owner.call(api.listHearts, card)).items).toHaveLength(count);
    const { items } = await owner.call(api.listNotifications);
    expect(items.map(({ actorCount }) => actorCount)).toEqual(count > 0 ? [count, count] : []);
  }

  await hideMember(server.services, second.id, 'suspension');
  await expectHearts(1);
  await liftSuspension(server.services, second.id);
  await expectHearts(2);
  await owner.call(api.blockOwner, { params: { id: second.id } });
  await expectHearts(1);
  await follower.call(api.deleteMe);
  await expectHearts(0);
  await server.jobsDone();
  await expectHearts(0);
});

test('Follow all follows the pets that are left, and keeps a mute', async () => {
  const { owner, follower, params } = await followedPet(server);
  await follower.call(api.followPet, { params, body: { muted: true } });
  await owner.addPet({ name: 'Moss' });
  const ofOwner = { params: { id: owner.id } };
  expect(await follower.call(api.getOwnerFollows, ofOwner)).toEqual({ petCount: 2, followedCount: 1 });
  expect(await follower.call(api.followAllPets, ofOwner)).toEqual({ petCount: 2, followedCount: 2 });
  expect((await follower.call(api.listFollowing)).items).toMatchObject([
    { name: 'Moss', muted: false },
    { muted: true },
  ]);
  expect(await owner.callForError(api.followAllPets, ofOwner)).toMatchObject({ code: 'own_pet' });
});
