// One member cannot flood others or the disk, and an honest retry never counts against them.
import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { fileForm, uploadFile } from './client/uploads';
import { FAMILY_REQUESTS } from './family/limits';
import { UPLOADED_KILOBYTES } from './media/limits';
import { makeClip } from './testing/media';
import { DAY } from './testing/server';
import { listenAs, openSocket } from './testing/socket';
import { serverForSuite } from './testing/suite';
import { NEW_PETS } from './pets/write';

const server = serverForSuite({ RATE_LIMITS: 'on' });

async function memberWithPet() {
  const member = await server.member();
  return Object.assign(member, { pet: await member.addPet() });
}

const waitOf = (wait) => ({ status: 429, detail: expect.stringMatching(`Try again in (${wait})\\.$`) });

test('ten sightings an hour are taken from each member, even at once, and a replay is not one more', async () => {
  const [owner, reporter, neighbour] = await Promise.all([memberWithPet(), server.member(), server.member()]);
  const lost = { lat: 0, lng: 0, lastSeenAt: new Date().toISOString() };
  const params = { id: (await owner.call(api.markLost, { params: { id: owner.pet.id }, body: lost })).id };
  const sighting = () => ({ params, body: { id: randomUUID(), lat: 0, lng: 0 } });
  const first = sighting();
  for (let replay = 0; replay < 3; replay++) await reporter.call(api.reportSighting, first);

  await Promise.all(Array.from({ length: 15 }, () => reporter.send(api.reportSighting, sighting())));
  expect(await owner.readAll(api.listSightings, { params })).toHaveLength(10);
  expect(await reporter.callForError(api.reportSighting, sighting())).toMatchObject(waitOf('1 hour|60 minutes'));
  expect((await reporter.call(api.reportSighting, first)).id).toBe(first.body.id);
  await neighbour.call(api.reportSighting, sighting());
});

test('60 family requests a day go to other owners, and links between own pets are free', async () => {
  const [asker, other] = await Promise.all([memberWithPet(), memberWithPet()]);
  const link = (petId, relation) => ({ params: { id: asker.pet.id }, body: { petId, relation } });
  await server.services.rateLimiter.spend(FAMILY_REQUESTS, asker.id, 59);
  await asker.call(api.addLink, link(other.pet.id, 'sibling'));
  expect(await asker.callForError(api.addLink, link(other.pet.id, 'parent'))).toMatchObject(waitOf('1 day|24 hours'));
  expect((await asker.call(api.addLink, link((await asker.addPet()).id, 'parent'))).state).toBe('accepted');
});

test('a declined request cannot be sent again for a week, in any form', async () => {
  const [asker, other] = await Promise.all([memberWithPet(), memberWithPet()]);
  const link = (from, to, relation) => ({ params: { id: from.pet.id }, body: { petId: to.pet.id, relation } });
  const params = { id: (await asker.call(api.addLink, link(asker, other, 'sibling'))).id };
  await other.call(api.declineLink, { params });
  await asker.send(api.removeLink, { params });
  expect(await asker.callForError(api.addLink, link(asker, other, 'offspring'))).toMatchObject(waitOf('7 days'));
  // The owner who declined can ask at once.
  await other.call(api.addLink, link(other, asker, 'offspring'));

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 7 * DAY });
  onTestFinished(() => vi.useRealTimers());
  expect((await asker.call(api.addLink, link(asker, other, 'sibling'))).state).toBe('pending');
});

test('100 pets a day can be added, and neither a replay nor a failed save counts', async () => {
  const member = await server.member();
  await server.services.rateLimiter.spend(NEW_PETS, member.id, 98);
  const { id } = await member.addPet();
  await member.addPet({ id });
  await expect(member.addPet({ id: (await memberWithPet()).pet.id })).rejects.toThrow('id_taken');
  await member.addPet();
  await expect(member.addPet()).rejects.toThrow(/Try again in (1 day|24 hours)/);
  expect((await member.addPet({ id })).id).toBe(id);
});

test('2 GB a day can be uploaded, and a file that does not fit leaves room for one that does', async () => {
  const owner = await memberWithPet();
  const params = { id: owner.pet.id };
  const [large, small] = await Promise.all([makeClip({ bytes: 200_000 }), makeClip({ bytes: 60_000 })]);
  await server.services.rateLimiter.spend(UPLOADED_KILOBYTES, owner.id, 2_000_000 - 150);
  expect(await owner.callForError(api.uploadMedia, { params, body: fileForm(large) })).toMatchObject({ status: 429 });
  const { id } = await uploadFile(owner, params.id, small);
  await uploadFile(owner, params.id, small, { id });
  await uploadFile(owner, params.id, small);
  expect(await owner.callForError(api.uploadMedia, { params, body: fileForm(small) })).toMatchObject({ status: 429 });
});

test('a member can hold 20 sockets', async () => {
  const member = await server.member();
  const held = await Promise.all(Array.from({ length: 20 }, () => listenAs(member)));
  const extra = await openSocket(server.url);
  extra.socket.send(JSON.stringify({ token: member.token }));
  expect(await extra.closed).toBe(1013);
  expect(held.filter(({ socket }) => socket.readyState === socket.OPEN)).toHaveLength(20);
});

test('a use is given back when the action that it paid for fails', async () => {
  const limit = { name: 'once', allowed: 1, perSeconds: 110, message: 'Only once.' };
  const spendOn = (action) => server.services.rateLimiter.spendOn(limit, 'someone', action);
  await expect(spendOn(() => Promise.reject(new Error('No mail')))).rejects.toThrow('No mail');
  expect(await spendOn(async () => 'sent')).toBe('sent');
  await expect(spendOn(async () => 'sent')).rejects.toThrow('Only once. Try again in 2 minutes.');
});
