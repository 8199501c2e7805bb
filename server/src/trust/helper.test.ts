import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { expireReports } from '../lost/closing';
import { notificationTexts } from '../testing/followers';
import { DAY } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { about, crowd, lostAndSeen } from '../testing/trust';

const server = serverForSuite();

const profileOf = (member) => member.call(api.getOwner, about(member));

async function bringHome(owner, pet, helpers) {
  await owner.call(api.markFound, about(await lostAndSeen(owner, pet, helpers)));
}

test('Helper comes to each reporter when the pet is found, and not before', async () => {
  const [owner, first, second, bystander] = await crowd(server, 4);
  const report = await lostAndSeen(owner, await owner.addPet(), [first, first, second]);
  expect((await profileOf(first)).badges).toEqual([]);

  await owner.call(api.markFound, about(report));
  for (const helper of [first, second]) {
    expect(await profileOf(helper)).toMatchObject({ badges: ['helper'], helpedPetCount: 1, helpedOwnerCount: 1 });
  }
  for (const other of [owner, bystander]) expect((await profileOf(other)).badges).toEqual([]);
});

test('it counts each pet and each owner once, keeps its first date and is announced once', async () => {
  const [helper, ada, ben] = await crowd(server, 3);
  const escapist = await ada.addPet();
  await bringHome(ada, escapist, [helper]);
  const { badgesSince } = await profileOf(helper);

  server.skip(DAY);
  await bringHome(ada, escapist, [helper]);
  await bringHome(ben, await ben.addPet(), [helper]);
  await Promise.all([1, 2].map(async () => bringHome(ada, await ada.addPet(), [helper])));

  expect(await profileOf(helper)).toMatchObject({ badgesSince, helpedPetCount: 4, helpedOwnerCount: 2 });
  const announcements = (await notificationTexts(helper)).filter((text) => text.includes('badge'));
  expect(announcements).toEqual(['You earned the Helper badge']);
});

test('it is kept for good, after the pet and its owner are deleted', async () => {
  const [helper, owner] = await crowd(server, 2);
  const pet = await owner.addPet();
  await bringHome(owner, pet, [helper]);
  const earned = await profileOf(helper);

  await owner.call(api.deletePet, about(pet));
  await owner.call(api.deleteMe);
  await server.jobsDone();
  expect(await profileOf(helper)).toEqual(earned);
});

test('a report that expires or is deleted earns nothing', async () => {
  const [reporter, owner] = await crowd(server, 2);
  const deleted = await owner.addPet();
  await lostAndSeen(owner, deleted, [reporter]);
  await owner.call(api.deletePet, about(deleted));
  const expired = await lostAndSeen(owner, await owner.addPet(), [reporter]);
  server.skip(31 * DAY);
  await expireReports.run(server.services, {});

  expect((await owner.callForError(api.markFound, about(expired))).status).toBe(409);
  expect(await profileOf(reporter)).toMatchObject({ badges: [], helpedPetCount: 0 });
});

test('a sighting that is dismissed, taken back or hidden by a block earns nothing', async () => {
  const [owner, honest, dismissed, withdrawn, blocked] = await crowd(server, 5);
  const report = await lostAndSeen(owner, await owner.addPet(), [honest, dismissed, withdrawn, blocked]);
  const sightingOf = async (member) => (await member.call(api.listSightings, about(report))).items[0];
  expect((await honest.callForError(api.removeSighting, about(await sightingOf(dismissed)))).status).toBe(404);
  await owner.call(api.removeSighting, about(await sightingOf(dismissed)));
  await withdrawn.call(api.removeSighting, about(await sightingOf(withdrawn)));
  await owner.call(api.blockOwner, about(blocked));
  expect(await notificationTexts(owner)).toEqual([expect.stringContaining(honest.handle)]);

  await owner.call(api.markFound, { ...about(report), body: { helperIds: [dismissed.id, blocked.id] } });
  expect((await profileOf(honest)).badges).toEqual(['helper']);
  for (const member of [dismissed, withdrawn, blocked]) {
    expect((await profileOf(member)).badges).toEqual([]);
    expect((await member.call(api.listThanks, about(member))).items).toEqual([]);
  }
});

test('thanks go only to those whom the owner names, then or later, and once', async () => {
  const [owner, first, second] = await crowd(server, 3);
  const report = await lostAndSeen(owner, await owner.addPet(), [first, second]);
  const thank = (...members) =>
    owner.call(api.markFound, { ...about(report), body: { helperIds: members.map(({ id }) => id) } });
  const thanksOf = async (member) => (await second.call(api.listThanks, about(member))).items;

  await thank(first);
  const given = await thanksOf(first);
  expect(given).toMatchObject([{ from: { id: owner.id }, petName: 'Quill' }]);
  expect(await thanksOf(second)).toEqual([]);
  expect((await first.call(api.listSightings, about(report))).items).toMatchObject([{ thanked: true }]);

  await thank(first, second);
  expect(await thanksOf(first)).toMatchObject([{ id: given[0].id, createdAt: given[0].createdAt }]);
  expect(await thanksOf(second)).toHaveLength(1);
  await second.call(api.blockOwner, about(owner));
  expect(await thanksOf(first)).toEqual([]);
});
