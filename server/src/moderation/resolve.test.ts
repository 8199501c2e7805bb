import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { fileForm } from '../client/uploads';
import { notificationTexts } from '../testing/followers';
import { makePhoto, uploadPhoto } from '../testing/media';
import { serverForSuite } from '../testing/suite';
import { about, crowd, lostAndSeen, moderator } from '../testing/trust';
import { changeModerator } from './commands';
import { describeReports } from './operator-reports';

const server = serverForSuite();

async function cast() {
  const [reporter, owner] = await crowd(server, 2);
  const mod = await moderator(server);
  const report = (subject, { id }, by = reporter) =>
    by.call(api.reportAbuse, { body: { subject, subjectId: id, reason: 'unsuitable' } });
  const resolve = (filed, action, by = mod) => by.send(api.resolveReport, { ...about(filed), body: { action } });
  const open = async (by = mod) => (await by.readAll(api.listOpenReports)).filter((each) => each.owner.id === owner.id);
  return { reporter, owner, mod, report, resolve, open };
}

const unreadOf = async (member) => (await member.call(api.listNotifications)).unreadCount;

test('a moderator is notified of a report, sees the photo in spite of a block, and removes it', async () => {
  const { reporter, owner, mod, report, resolve, open } = await cast();
  const pet = await owner.addPet();
  const [photo, unreported] = [await uploadPhoto(owner, pet.id, { caption: 'Rude' }), await uploadPhoto(owner, pet.id)];
  const { url: unreportedUrl } = await mod.call(api.getMedia, about(unreported));
  const second = await server.member();
  await owner.call(api.blockOwner, about(mod));
  const filed = await report('media', photo);
  expect(await notificationTexts(mod)).toEqual(['A member flagged a photo or video. Reason: Unsuitable content']);

  const [shown] = await open();
  expect(shown).toMatchObject({ id: filed.id, content: 'Rude', removable: true, reporter: { id: reporter.id } });
  expect((await fetch(server.url + shown.media.url)).status).toBe(200);
  expect((await fetch(server.url + unreportedUrl)).status).toBe(404);

  await report('media', photo, second);
  for (let time = 0; time < 2; time++) expect((await resolve(filed, 'remove')).status).toBe(200);
  expect((await resolve(filed, 'suspend')).status).toBe(409);
  expect([await open(), await unreadOf(mod)]).toEqual([[], 0]);
  expect((await owner.call(api.getPet, about(pet))).coverMediaId).toBe(unreported.id);
  expect(await notificationTexts(owner)).toEqual([
    'A moderator removed a photo or video of Quill. Reason: Unsuitable content',
  ]);
  for (const member of [reporter, second]) {
    expect(await notificationTexts(member)).toEqual([
      'A moderator handled your report of a photo or video, and took action',
    ]);
  }
  expect(await describeReports(server.services, 1)).toContain(
    `remove @${owner.handle} (reported media), by @${mod.handle}`,
  );
});

test('a pet, a sighting, a reference and a profile photo with its bio can each be removed', async () => {
  const { reporter, owner, report, resolve } = await cast();
  const pet = await owner.addPet({ name: 'Rex' });
  const lost = await lostAndSeen(reporter, await reporter.addPet(), [owner]);
  await owner.call(api.giveVouch, { ...about(reporter), body: { note: 'Rude' } });
  await owner.call(api.updateMe, { body: { bio: 'Rude' } });
  await owner.call(api.setAvatar, { body: fileForm(await makePhoto()) });
  const sightings = () => reporter.readAll(api.listSightings, about(lost));
  const vouches = () => reporter.readAll(api.listVouches, about(reporter));

  const subjects = { pet, sighting: (await sightings())[0], vouch: (await vouches())[0], owner };
  for (const [subject, record] of Object.entries(subjects)) {
    server.skip(1000);
    await resolve(await report(subject, record), 'remove');
  }
  expect(await owner.call(api.getMe)).toMatchObject({ petCount: 0, bio: '', avatarUrl: null });
  expect([await sightings(), await vouches()]).toMatchObject([[], [{ note: null, voucherId: owner.id }]]);
  expect(await notificationTexts(owner)).toEqual(
    ['profile photo and bio', `reference for @${reporter.handle}`, 'sighting of Quill', 'pet Rex'].map(
      (what) => `A moderator removed your ${what}. Reason: Unsuitable content`,
    ),
  );
});

test('a dismissal, or removing what is already gone, is not announced to the member', async () => {
  const { reporter, owner, report, resolve, open } = await cast();
  const pet = await owner.addPet();
  const [first, second] = [await report('pet', pet), await report('pet', pet)];
  await resolve(first, 'dismiss');
  expect(await notificationTexts(reporter)).toEqual(['A moderator handled your report of a pet, and took no action']);
  await owner.call(api.deletePet, about(pet));
  expect(await open()).toMatchObject([{ id: second.id, removable: false, content: 'Quill\nHedgehog' }]);
  await resolve(second, 'remove');
  expect([await open(), await notificationTexts(owner)]).toEqual([[], []]);
});

test('suspending signs the member out, and their photo can still be removed', async () => {
  const { owner, report, resolve, open } = await cast();
  const photoReport = await report('media', await uploadPhoto(owner, (await owner.addPet()).id));
  await resolve(await report('owner', owner), 'suspend');
  expect((await owner.callForError(api.getMe)).status).toBe(401);
  expect(await open()).toMatchObject([{ id: photoReport.id, owner: { suspended: true } }]);
  expect((await resolve(photoReport, 'remove')).status).toBe(200);
});

test('a moderator neither sees nor settles a report about themselves, and none once they are removed', async () => {
  const { owner, mod, report, resolve, open } = await cast();
  await changeModerator(server.services, 'add', owner.handle);
  const filed = await report('owner', owner);
  expect([await open(owner), await notificationTexts(owner)]).toEqual([[], []]);
  expect((await resolve(filed, 'dismiss', owner)).status).toBe(403);

  await changeModerator(server.services, 'remove', mod.handle);
  expect((await mod.call(api.getMe)).isModerator).toBe(false);
  expect((await resolve(filed, 'dismiss')).status).toBe(403);
});
