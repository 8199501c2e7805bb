import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { about, crowd, lostAndSeen, vouchFor } from '../testing/trust';

const server = serverForSuite();

async function lostPet() {
  const [owner, reporter, friend] = await crowd(server, 3);
  const report = await lostAndSeen(owner, await owner.addPet(), []);
  const sight = (body) => reporter.call(api.reportSighting, { ...about(report), body });
  const errorsOf = async (body) => (await reporter.callForError(api.reportSighting, { ...about(report), body })).errors;
  const listed = async () => (await owner.call(api.listSightings, about(report))).items;
  return { owner, reporter, friend, report, sight, errorsOf, listed };
}

test('a sighting carries the time at which the pet was seen, and is listed by it', async () => {
  const { sight, errorsOf, listed } = await lostPet();
  const fromNow = (ms) => new Date(Date.now() + ms).toISOString();
  const fresh = await sight({ note: 'Just now', seenAt: fromNow(60_000) });
  expect(fresh.seenAt).toBe(fresh.createdAt);
  const seenAt = fromNow(-3 * HOUR);
  await sight({ note: 'Sent late', seenAt });
  expect(await listed()).toMatchObject([{ note: 'Just now' }, { note: 'Sent late', seenAt }]);
  expect(await errorsOf({ note: 'Soon', seenAt: fromNow(HOUR) })).toHaveProperty('seenAt');
});

test('a sighting needs a whole pin or some words, and says when it has no pin of its own', async () => {
  const { report, sight, errorsOf } = await lostPet();
  expect(await sight({ note: 'Behind the bakery' })).toMatchObject({ hasPin: false, lat: report.lat, lng: report.lng });
  expect(await sight({ lat: 0, lng: 0 })).toMatchObject({ hasPin: true, lat: 0, lng: 0 });
  expect(await errorsOf({ lat: null, lng: null, note: ' ' })).toHaveProperty('note');
  expect(await errorsOf({ lat: 1, note: 'Half a pin' })).toHaveProperty('lat');
});

test("it tells the pet's owner whom they know among its sender's vouchers", async () => {
  const { owner, reporter, friend, sight, listed } = await lostPet();
  await vouchFor(friend, [owner]);
  await vouchFor(reporter, [friend, await server.member()]);
  await sight({ note: 'By the bins' });
  expect((await listed())[0].reporter).toMatchObject({
    createdAt: (await reporter.call(api.getMe)).createdAt,
    isNew: true,
    vouchCount: 2,
    knownVouchers: [{ handle: friend.handle }],
  });
});
