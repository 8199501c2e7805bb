import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { afterEach, expect, test, vi } from 'vitest';
import { addCrowd, followedPet, notificationTexts } from '../testing/followers';
import { countPushes } from '../testing/pushes';
import { HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { deliverChange, FOLLOWERS_PER_BATCH } from './delivery';

const server = serverForSuite();
afterEach(() => vi.restoreAllMocks());

const notified = (petId: string) =>
  server.services.db.one(sql`
    select count(*) as notifications, count(distinct owner_id) as followers from notifications
    where pet_id = ${petId} and kind = 'pet_updated'`);

/** Leaves deliveries waiting, so that a test can run their job itself. */
const holdJobs = () => vi.spyOn(server.services.jobs, 'enqueue').mockResolvedValue();
const deliver = (petId: string) => deliverChange.run(server.services, { petId });

test('fifty simultaneous saves make one notification and one push for each follower', async () => {
  const pushesTo = countPushes(server);
  const { owner, follower, pet, params } = await followedPet(server);
  await addCrowd(server, pet.id, 30);
  await Promise.all(
    Array.from({ length: 50 }, (_, index) => owner.call(api.updatePet, { params, body: { bio: `Draft ${index}` } })),
  );
  await server.jobsDone();

  expect(await notified(pet.id)).toEqual({ notifications: 31, followers: 31 });
  expect(pushesTo(follower)).toBe(1);
});

test('members who follow during a storm of saves are each notified exactly once', async () => {
  const { owner, pet, params, edit } = await followedPet(server);
  const newcomers = await Promise.all(Array.from({ length: 8 }, () => server.member()));
  await Promise.all(
    newcomers.flatMap((newcomer, index) => [
      owner.call(api.updatePet, { params, body: { bio: `Before ${index}` } }),
      newcomer.call(api.followPet, { params }),
      owner.call(api.updatePet, { params, body: { bio: `After ${index}` } }),
    ]),
  );
  await edit({ tricks: ['Roll up'] });
  expect(await notified(pet.id)).toEqual({ notifications: 9, followers: 9 });
});

test.each([FOLLOWERS_PER_BATCH, FOLLOWERS_PER_BATCH + 1])(
  'each of %i followers is notified once',
  async (followers) => {
    const { owner, pet, params, edit } = await followedPet(server);
    await addCrowd(server, pet.id, followers - 1);
    await owner.call(api.updatePet, { params, body: { bio: 'Naps a lot.' } });
    await edit({ tricks: ['Roll up'] });
    expect(await notified(pet.id)).toEqual({ notifications: followers, followers });

    server.skip(7 * HOUR);
    await edit({ name: 'Bramble' });
    expect(await notified(pet.id)).toEqual({ notifications: 2 * followers, followers });
  },
);

test('a job that fails part of the way, or runs again and again, notifies nobody twice', async () => {
  const { owner, pet, params } = await followedPet(server);
  const followers = FOLLOWERS_PER_BATCH + 5;
  await addCrowd(server, pet.id, followers - 1);
  holdJobs();
  await owner.call(api.updatePet, { params, body: { bio: 'Naps a lot.' } });
  await deliver(pet.id);

  vi.spyOn(server.services.push, 'send').mockRejectedValueOnce(new Error('The channel is down'));
  await expect(deliver(pet.id)).rejects.toThrow('The channel is down');
  expect(await notified(pet.id)).toMatchObject({ notifications: FOLLOWERS_PER_BATCH });

  await Promise.all([deliver(pet.id), deliver(pet.id), deliver(pet.id)]);
  expect(await notified(pet.id)).toEqual({ notifications: followers, followers });
});

test('a late delivery goes by the time of each change', async () => {
  const { owner, follower, pet, params } = await followedPet(server);
  const latecomer = await server.member();
  holdJobs();
  await owner.call(api.updatePet, { params, body: { bio: 'Naps a lot.' } });
  await latecomer.call(api.followPet, { params });
  server.skip(7 * HOUR);
  await owner.call(api.updatePet, { params, body: { tricks: ['Roll up'] } });
  await Promise.all([deliver(pet.id), deliver(pet.id)]);

  expect(await notificationTexts(follower)).toEqual(['Quill learned Roll up', 'Quill has a new bio']);
  expect(await notificationTexts(latecomer)).toEqual(['Quill learned Roll up']);
});

test('saves that wait for delivery share one job, which goes on until all are delivered', async () => {
  const { owner, follower, pet, params } = await followedPet(server);
  const held = holdJobs();
  await owner.call(api.updatePet, { params, body: { bio: 'Naps a lot.' } });
  for (const trick of ['Roll up', 'Sit']) {
    server.skip(7 * HOUR);
    await owner.call(api.updatePet, { params, body: { tricks: [trick] } });
  }
  expect(held).toHaveBeenCalledOnce();

  held.mockRestore();
  await deliver(pet.id);
  await server.jobsDone();
  expect(await notified(pet.id)).toEqual({ notifications: 3, followers: 1 });
  expect(await notificationTexts(follower)).toEqual(['Quill learned Sit', 'Quill has a new bio']);
});

test('a delivery whose pet was deleted meanwhile notifies nobody', async () => {
  const { owner, follower, pet, params } = await followedPet(server);
  holdJobs();
  await owner.call(api.updatePet, { params, body: { bio: 'Naps a lot.' } });
  await owner.call(api.deletePet, { params });
  await deliver(pet.id);
  expect(await notificationTexts(follower)).toEqual([]);
});
