import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { followedPet, notificationTexts } from '../testing/followers';
import { countPushes } from '../testing/pushes';
import { HOUR } from '../testing/server';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

/** Each test has a latitude of its own, so that no other test's members are near. */
async function lose({ owner, params }, lat) {
  const { id } = await owner.call(api.markLost, { params, body: { lat, lng: 0, lastSeenAt: '2024-05-01T10:00:00Z' } });
  await server.jobsDone();
  server.skip(1000);
  return { params: { id } };
}

async function find({ owner }, report) {
  await owner.call(api.markFound, report);
  await server.jobsDone();
}

const kindsOf = async (member) => (await member.call(api.listNotifications)).items.map(({ kind }) => kind);

test('a follower who has read and muted the pet still hears at once that it is lost, and that it is found', async () => {
  const pushesTo = countPushes(server);
  const scene = await followedPet(server);
  const { follower, params, edit } = scene;
  await edit({ bio: 'Naps a lot.' });
  await follower.call(api.markNotificationsRead);
  await follower.call(api.followPet, { params, body: { muted: true } });

  const report = await lose(scene, 10);
  const refId = report.params.id;
  expect((await follower.call(api.listNotifications)).items[0]).toMatchObject({ text: 'Quill is lost', read: false });
  expect((await follower.call(api.listLostReports)).items).toEqual([]);
  expect((await follower.call(api.listLostReports, { query: { include: 'followed' } })).items).toMatchObject([
    { id: refId },
  ]);

  await find(scene, report);
  expect((await follower.call(api.listNotifications)).items).toMatchObject([
    { kind: 'pet_found', refId, read: false, text: 'Quill has been found' },
    { kind: 'pet_lost', refId, text: 'Quill was lost, and has been found' },
    { kind: 'pet_updated', read: true, changes: [{ kind: 'bio' }] },
  ]);
  expect(pushesTo(follower)).toBe(3);
});

test('one loss is one alert, and all who had one hear of the finding', async () => {
  const scene = await followedPet(server);
  const [near, nearButOff, neighbour] = await Promise.all(
    [20, 20, 20].map((homeLat) => server.member({ homeLat, homeLng: 0 })),
  );
  const latecomer = await server.member();
  for (const each of [near, nearButOff]) await each.call(api.followPet, { params: scene.params });
  await nearButOff.call(api.updateMe, { body: { notificationSwitches: { lost_nearby: false } } });
  await scene.follower.call(api.updateMe, { body: { homeLat: 21, homeLng: 0 } });

  const report = await lose(scene, 20);
  await latecomer.call(api.followPet, { params: scene.params });
  await scene.owner.call(api.updateLostReport, { ...report, body: { lat: 21, lng: 0 } });
  await server.jobsDone();
  await scene.follower.call(api.unfollowPet, { params: scene.params });
  await find(scene, report);

  expect(await Promise.all([near, neighbour, nearButOff, scene.follower, latecomer].map(kindsOf))).toEqual([
    ['pet_found', 'lost_nearby'],
    ['pet_found', 'lost_nearby'],
    ['pet_found', 'pet_lost'],
    ['pet_found', 'pet_lost'],
    ['pet_found'],
  ]);
});

test('a second loss leaves the earlier cards as they were', async () => {
  const scene = await followedPet(server);
  const cards = async () => (await scene.follower.call(api.listFeed)).items.map(({ text }) => text);
  const first = await lose(scene, 30);
  server.skip(7 * HOUR);
  await find(scene, first);
  server.skip(7 * HOUR);
  await find(scene, await lose(scene, 30));
  server.skip(7 * HOUR);
  await lose(scene, 30);
  expect(await cards()).toEqual([
    'Quill is lost',
    'Quill has been found',
    'Quill has been found',
    'Quill was reported lost',
  ]);
});

test('deleting a lost pet closes its report on every follower’s screen', async () => {
  const scene = await followedPet(server);
  const report = await lose(scene, 40);
  const { events } = await listenAs(scene.follower);
  await scene.owner.call(api.deletePet, { params: scene.params });
  await expect.poll(() => events).toMatchObject([{ type: 'lost.closed', data: report.params }]);
  expect(await notificationTexts(scene.follower)).toEqual([]);
});
