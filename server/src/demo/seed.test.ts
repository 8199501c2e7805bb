import { api } from '@pet-social/domain';
import { beforeAll, expect, test } from 'vitest';
import { Client } from '../client/client';
import { serverForSuite } from '../testing/suite';
import { OWNERS } from './cast/owners';
import { DEMO_LOGIN } from './members';
import { seedDemo } from './seed';

const server = serverForSuite();
let visitor;
beforeAll(async () => {
  let behind = 0;
  await seedDemo(server, (ms) => {
    server.skip(behind - ms);
    behind = ms;
  });
  visitor = new Client(server.url, (await server.visitor.call(api.logIn, { body: DEMO_LOGIN })).token);
});

test('the printed account opens on something in every list', async () => {
  const { items: own } = await visitor.call(api.listMyPets);
  expect(own.map(({ completeness }) => completeness)).toEqual([30, 30, 30, 60, 70, 80, 100]);
  const params = { id: own.at(-1).id };
  for (const list of [
    api.listFeed,
    api.listLostReports,
    api.listGallery,
    api.listAchievements,
    api.listHealthEntries,
  ]) {
    expect((await visitor.call(list, { params })).items, list.path).not.toEqual([]);
  }
  expect((await visitor.call(api.listNotifications)).unreadCount).toBeGreaterThan(1);
  expect((await visitor.call(api.getFamily, { params })).pets).toHaveLength(5);
});

test('the printed account has new followers and hearts, and sees hearts on Home', async () => {
  const { items } = await visitor.call(api.listNotifications);
  expect(items.filter(({ read }) => !read).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['new_follower', 'heart']),
  );
  const counts = (await visitor.call(api.listFeed)).items.map(({ heartCount }) => heartCount);
  expect(new Set(counts).size).toBeGreaterThan(2);
});

test('it has a litter with a rough age, and a memorial', async () => {
  const { items: own } = await visitor.call(api.listMyPets, { query: { order: 'name' } });
  const plum = own.find(({ name }) => name === 'Plum');
  expect(plum.birthDatePrecision).toBe('month');
  const { pets } = await visitor.call(api.getFamily, { params: { id: plum.id } });
  expect(pets.map(({ name }) => name)).toEqual(['Plum', 'Pip', 'Pudding']);
  expect(own.at(-1)).toMatchObject({ name: 'Barley', diedOn: expect.any(String) });
});

test('pets of many species have pictures, and owners at every badge are marked as made up', async () => {
  const { items: pets } = await visitor.call(api.listRecentPets);
  expect(new Set(pets.map(({ speciesName }) => speciesName)).size).toBeGreaterThan(12);
  expect(pets.filter(({ cover }) => !cover)).toEqual([]);
  const owners = await Promise.all(pets.map(({ ownerId: id }) => visitor.call(api.getOwner, { params: { id } })));
  const held = new Set(owners.map(({ badges }) => badges.join()));
  expect(held).toEqual(new Set(['', 'vouched', 'vouched,trusted', 'vouched,helper']));
  expect(owners.filter(({ bio }) => !bio.includes('made-up'))).toEqual([]);
});

test('it shows references, thanks, one badge with a caution, and a report to moderate', async () => {
  const of = (id) => ({ params: { id } });
  const owners = await Promise.all(Object.keys(OWNERS).map((handle) => visitor.call(api.getOwner, of(handle))));
  expect(owners.filter(({ badgeCaution }) => badgeCaution)).toMatchObject([{ handle: 'scales_sam' }]);
  expect((await visitor.readAll(api.listVouches, of('mossfern'))).filter(({ note }) => note)).toHaveLength(3);
  expect(await visitor.readAll(api.listThanks, of('aiko'))).toMatchObject([{ petName: 'Henrietta' }]);
  expect(await visitor.readAll(api.listOpenReports)).toMatchObject([{ subject: 'sighting', reason: 'scam' }]);
});
