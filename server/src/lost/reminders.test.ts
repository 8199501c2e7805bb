import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { DAY } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { remindOfExpiry } from './reminders';

const server = serverForSuite();

async function lose(owner, name, lat) {
  const { id } = await owner.addPet({ name });
  return owner.call(api.markLost, { params: { id }, body: { lat, lng: 0, lastSeenAt: new Date().toISOString() } });
}

test('the nearest lost pets are listed first, on every page', async () => {
  const [owner, neighbour] = await Promise.all([server.member(), server.member({ homeLat: 10, homeLng: 0 })]);
  const steps = Array.from({ length: 23 }, (_, index) => (index * 7) % 23);
  for (const step of steps) await lose(owner, `Pet ${step}`, 10 + step / 1000);
  const names = (await neighbour.readAll(api.listLostReports)).map(({ pet }) => pet.name);
  expect(names).toEqual(steps.toSorted((one, other) => one - other).map((step) => `Pet ${step}`));
  expect(await owner.readAll(api.listLostReports)).toHaveLength(23);
});

test('the owner is notified once, 3 days before a report expires, and again after a renewal', async () => {
  const owner = await server.member();
  const params = { id: (await lose(owner, 'Quill', 50)).id };
  async function remindersAfter(days) {
    server.skip(days * DAY);
    await remindOfExpiry.run(server.services, {});
    return (await owner.readAll(api.listNotifications)).map(({ text }) => text);
  }
  const unreadCount = async () => (await owner.call(api.listNotifications)).unreadCount;
  const reminder = 'The lost report for Quill ends soon. Renew it if you are still looking';

  expect(await remindersAfter(26.9)).toEqual([]);
  expect(await remindersAfter(0.2)).toEqual([reminder]);
  expect(await remindersAfter(1)).toEqual([reminder]);
  expect(await unreadCount()).toBe(1);
  await owner.call(api.renewLostReport, { params });
  expect(await unreadCount()).toBe(0);
  expect(await remindersAfter(26.9)).toEqual([]);
  expect(await remindersAfter(0.2)).toEqual([reminder]);
  expect(await unreadCount()).toBe(1);
  await owner.call(api.markFound, { params });
  expect(await unreadCount()).toBe(0);
  expect(await remindersAfter(0)).toEqual(['The lost report for Quill has ended']);
});
