import { addressAtSize, api, changeSentence } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { feedTexts, followedPet } from '../testing/followers';
import { uploadFile } from '../client/uploads';
import { makeClip, uploadPhoto } from '../testing/media';
import { countPushes } from '../testing/pushes';
import { HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

const VISIT = { type: 'vet_visit', date: '2024-05-01', title: 'Check-up' };
const BATH = { title: 'First bath', date: '2024-05-01' };
const REPORT = { lat: 51.5, lng: -0.1, lastSeenAt: '2024-05-01T10:00:00Z', description: 'Shy', contactNote: 'Write' };

async function nextWindow() {
  await server.jobsDone();
  server.skip(7 * HOUR);
}

async function scene() {
  const followed = await followedPet(server);
  await nextWindow();
  /** Each card and its notification, newest first, as the sentences of all their changes. */
  async function expectNews(...expected: string[]) {
    await server.jobsDone();
    const sentences = ({ pet, changes }) => changes.map((change) => changeSentence(pet, change)).join('. ');
    const { items, unreadCount } = await followed.follower.call(api.listNotifications);
    expect(items.map(sentences)).toEqual(expected);
    expect((await followed.follower.call(api.listFeed)).items.map(sentences)).toEqual([
      ...expected,
      'Quill is new here',
    ]);
    expect(unreadCount).toBe(expected.length);
  }
  return { ...followed, expectNews };
}

test('photos and a trick make one card, with pictures that the follower can load', async () => {
  const pushesTo = countPushes(server);
  const { owner, follower, pet, edit, expectNews } = await scene();
  const photos = [];
  for (let count = 0; count < 3; count++) photos.unshift(await uploadPhoto(owner, pet.id));
  await edit({ tricks: ['Roll up'] });
  await expectNews('Quill has 3 new photos. Quill learned Roll up');
  expect(pushesTo(follower)).toBe(1);

  const { pictures } = (await follower.call(api.listFeed)).items[0]!.changes[0]!;
  expect(pictures.map(({ id }) => id)).toEqual(photos.map(({ id }) => id));
  expect((await fetch(server.url + addressAtSize(pictures[0]!.url, 'thumbnail'))).status).toBe(200);
});

test('a deleted photo or video drops out, and the cover that takes its place is no news', async () => {
  const { owner, follower, pet, expectNews } = await scene();
  const [cover, other] = [await uploadPhoto(owner, pet.id), await uploadPhoto(owner, pet.id)];
  const clip = await uploadFile(owner, pet.id, await makeClip());
  await expectNews('Quill has 2 new photos. Quill has a new video');
  const [poster] = (await follower.call(api.listFeed)).items[0]!.changes[1]!.pictures;
  const { headers } = await fetch(server.url + addressAtSize(poster!.url, 'thumbnail'));
  expect([poster!.id, headers.get('content-type')]).toEqual([clip.id, expect.stringMatching(/^image/)]);

  await nextWindow();
  await owner.call(api.deleteMedia, { params: { id: cover.id } });
  await expectNews('Quill has a new photo. Quill has a new video');
  for (const { id } of [other, clip]) await owner.call(api.deleteMedia, { params: { id } });
  await expectNews();
});

test('a caption and a chosen cover are changes, and a cleared caption drops out', async () => {
  const { owner, follower, pet, edit, expectNews } = await scene();
  await uploadPhoto(owner, pet.id);
  const { id } = await uploadPhoto(owner, pet.id);
  await nextWindow();
  await owner.call(api.updateMedia, { params: { id }, body: { caption: 'Asleep in a sock' } });
  await edit({ coverMediaId: id });
  await expectNews('Quill has a new cover photo. Quill has a new caption', 'Quill has 2 new photos');

  const [later, earlier] = (await follower.call(api.listFeed)).items;
  expect([later.changes[1].labels, earlier.changes[0].labels]).toEqual([['Asleep in a sock'], []]);

  await owner.call(api.updateMedia, { params: { id }, body: { caption: null } });
  await expectNews('Quill has a new cover photo', 'Quill has 2 new photos');
});

test('a milestone is shown by the title it has now, until it is deleted', async () => {
  const { owner, params, expectNews } = await scene();
  const { id } = await owner.call(api.createAchievement, { params, body: BATH });
  await owner.call(api.updateAchievement, { params: { id }, body: { title: 'First swim' } });
  await expectNews('Quill reached the milestone “First swim”');

  await nextWindow();
  await owner.call(api.updateAchievement, { params: { id }, body: { title: 'First swim' } });
  await expectNews('Quill reached the milestone “First swim”');
  await owner.call(api.updateAchievement, { params: { id }, body: { title: 'First dive' } });
  await expectNews('Quill has an updated milestone', 'Quill reached the milestone “First dive”');

  await owner.call(api.deleteAchievement, { params: { id } });
  await expectNews();
});

test('a private health entry and its photo move nothing that others see but the percent', async () => {
  const { owner, follower, pet, params, expectNews } = await scene();
  const before = await follower.call(api.getPet, { params });
  const photo = await uploadPhoto(owner, pet.id, { purpose: 'health' });
  const { id } = await owner.call(api.createHealthEntry, { params, body: { ...VISIT, beforeMediaId: photo.id } });
  await owner.call(api.updateHealthEntry, { params: { id }, body: { title: 'Mites' } });

  await expectNews();
  expect(await follower.call(api.getPet, { params })).toEqual({ ...before, completeness: before.completeness + 10 });
});

test('a health entry is news while it is public, and leaves no trace once it is private', async () => {
  const { owner, params, expectNews } = await scene();
  const { id } = await owner.call(api.createHealthEntry, { params, body: { ...VISIT, isPublic: true } });
  await nextWindow();
  await owner.call(api.updateHealthEntry, { params: { id }, body: { notes: 'All well.' } });
  await expectNews('Quill has an updated health entry', 'Quill has a health update');

  await owner.call(api.updateHealthEntry, { params: { id }, body: { isPublic: false } });
  await expectNews();
  await owner.call(api.updateHealthEntry, { params: { id }, body: { isPublic: true } });
  await expectNews('Quill has a health update');
});

test('other kinds go out at once inside a window, and muting a pet does not silence them', async () => {
  const pushesTo = countPushes(server);
  const { owner, follower, params, edit } = await scene();
  await follower.call(api.updateMe, { body: { homeLat: REPORT.lat, homeLng: REPORT.lng } });
  await follower.call(api.followPet, { params, body: { muted: true } });
  await edit({ bio: 'Naps a lot.' });
  await owner.call(api.markLost, { params, body: REPORT });
  await server.jobsDone();

  expect((await follower.call(api.listNotifications)).items).toMatchObject([
    { kind: 'lost_nearby', read: false },
    { kind: 'pet_updated', read: true },
  ]);
  expect(pushesTo(follower)).toBe(1);
});

test('a switch silences its own kind and no other', async () => {
  const pushesTo = countPushes(server);
  const { owner, follower, edit } = await scene();
  await follower.call(api.updateMe, { body: { notificationSwitches: { vouch_received: false } } });
  await owner.call(api.giveVouch, { params: { id: follower.id } });
  server.skip(1000);
  await edit({ bio: 'Naps a lot.' });

  expect((await follower.call(api.listNotifications)).items).toMatchObject([
    { kind: 'pet_updated', read: false },
    { kind: 'vouch_received', read: true },
  ]);
  expect(pushesTo(follower)).toBe(1);
});

test.each(['blocks the follower', 'deletes their account'])('nothing is left when the owner %s', async (how) => {
  const { owner, follower, edit } = await scene();
  await edit({ bio: 'Naps a lot.' });
  if (how === 'blocks the follower') await owner.call(api.blockOwner, { params: { id: follower.id } });
  else await owner.call(api.deleteMe);

  expect(await follower.call(api.listNotifications)).toMatchObject({ items: [], unreadCount: 0 });
  expect(await feedTexts(follower)).toEqual([]);
  expect((await follower.call(api.listFollowing)).items).toEqual([]);
});
