import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { uploadPhoto } from '../../server/src/testing/media';
import { serverForSuite } from '../../server/src/testing/suite';
import { EDITS_OF_100, rowsOf100 } from './samples/1.0.0';
import { deviceOf } from './support/device';

const server = serverForSuite();
afterEach(() => vi.useRealTimers());

const isWrite = (call) => !call.startsWith('GET');
const isUpload = (call) => /^POST .*media$/.test(call);
const writes = (device) => device.link.calls.filter(isWrite);
const settled = (device) => expect.poll(() => device.edits).toEqual([]);

async function ownerWithPet(fields = {}) {
  const owner = await server.member();
  const { id } = await owner.addPet(fields);
  const device = await deviceOf(owner);
  const screen = await device.open((app) => ({
    pet: app.usePet(id).data,
    photos: app.useGallery(id).items,
    uploads: app.useGalleryUploads(id),
  }));
  await expect.poll(() => screen.shown.pet).toBeDefined();
  const stored = () => owner.call(api.getPet, { params: { id } });
  const storedPhotos = () => owner.readAll(api.listGallery, { params: { id } });
  return { owner, device, app: device.app, screen, params: { id }, stored, storedPhotos };
}

test('an edit shows at once, but is not sent until the device has stored it', async () => {
  const { device, app, screen, params, stored } = await ownerWithPet();
  let finishStoring;
  device.hardware.storageDelay = new Promise((resolve) => (finishStoring = resolve));
  app.updatePet.queue({ params, body: { bio: 'Spiky' } });
  await expect.poll(() => screen.shown.pet.bio).toBe('Spiky');
  await sleep(200);
  expect(writes(device)).toEqual([]);
  finishStoring();
  await expect.poll(stored).toMatchObject({ bio: 'Spiky' });
});

test('edits made offline outlast a restart, and each is then sent once, in order', async () => {
  const { device, app, params, stored } = await ownerWithPet();
  device.setOnline(false);
  for (const bio of ['one', 'two', 'three']) app.updatePet.queue({ params, body: { bio } });
  await expect.poll(() => [...device.hardware.storage.keys()].filter((key) => key.includes('/queue/'))).toHaveLength(3);
  await device.start();
  device.setOnline(true);
  await settled(device);
  expect(writes(device)).toEqual(Array(3).fill(`PATCH /pets/${params.id}`));
  expect(await stored()).toMatchObject({ bio: 'three' });
});

test('an edit that keeps failing says so, holds up only its own record, and nothing is called deleted', async () => {
  const { owner, device, app, params, stored } = await ownerWithPet();
  const other = await owner.addPet({ name: 'Moss' });
  device.link.fail('answer 500', (call) => call === `PATCH /pets/${params.id}`);
  app.updatePet.queue({ params, body: { bio: 'Stuck' } });
  app.celebratePet.queue({ params });
  await app.showOutcome(app.deletePet.queue({ params: { id: other.id } }), { saved: 'Moss was deleted.' });
  expect(await owner.callForError(api.getPet, { params: { id: other.id } })).toMatchObject({ status: 404 });
  await expect.poll(() => device.edits.map(({ failure }) => failure?.state)).toEqual(['retrying', undefined]);

  device.link.fail('answer 500', isWrite);
  await app.showOutcome(app.deletePet.queue({ params }), { saved: 'Quill was deleted.', waiting: 'Not yet.' });
  expect(device.hardware.toasts).toEqual(['Moss was deleted.', 'Not yet.']);
  expect(await stored()).toMatchObject({ name: 'Quill' });
});

test('with storage full an edit is still sent, and until then is known to be unstored', async () => {
  const { device, app, params, stored } = await ownerWithPet();
  device.hardware.isStorageFull = true;
  device.setOnline(false);
  vi.spyOn(console, 'warn').mockReturnValue();
  app.updatePet.queue({ params, body: { bio: 'Kept in memory' } });
  await expect.poll(() => app.useQueue.getState().unstored).toHaveLength(1);
  device.setOnline(true);
  await expect.poll(stored).toMatchObject({ bio: 'Kept in memory' });
  await expect.poll(() => app.useQueue.getState().unstored).toEqual([]);
});

test('a trick added offline joins those that another device added', async () => {
  const { owner, device, app, params, stored } = await ownerWithPet({ tricks: ['Sit'] });
  device.setOnline(false);
  app.updatePet.queue({ params, body: { tricks: ['Sit', 'Spin'], base: { tricks: ['Sit'] } } });
  await owner.call(api.updatePet, { params, body: { tricks: ['Sit', 'Wave'] } });
  device.setOnline(true);
  await expect.poll(stored).toMatchObject({ tricks: ['Sit', 'Wave', 'Spin'] });
});

test('trying a refused edit again cannot undo a newer one', async () => {
  const { owner, device, app } = await ownerWithPet();
  const { handle } = await server.member();
  await app.updateMe.queue({ body: { handle, bio: 'Older', displayName: 'Kept' } });
  await expect.poll(() => device.edits[0].failure?.state).toBe('refused');
  await app.updateMe.queue({ body: { handle: `${handle}_2`, bio: 'Newer' } });
  app.editQueue().retry(device.edits[0].id);
  await settled(device);
  expect(await owner.call(api.getMe)).toMatchObject({ handle: `${handle}_2`, bio: 'Newer', displayName: 'Kept' });
});

test('discarding a new pet takes the edits and uploads that depend on it, and no others', async () => {
  const { device, app, params } = await ownerWithPet();
  const id = randomUUID();
  device.setOnline(false);
  app.createPet.queue({ body: { id, name: 'Moss', speciesName: 'Snail' } });
  app.updatePet.queue({ params: { id }, body: { bio: 'Slow' } });
  await app.uploadCover({ id, coverMediaId: null }, await device.pickPhoto());
  app.updatePet.queue({ params, body: { bio: 'Spiky' } });
  app.editQueue().discard(({ name }) => name === 'createPet');
  expect(device.edits.map(({ label }) => label)).toEqual(['Edit Quill’s profile']);
  await expect.poll(() => device.hardware.files.size).toBe(0);
});

test('Mute on a stale list does not follow the pet again', async () => {
  const [owner, follower] = [await server.member(), await server.member()];
  const params = { id: (await owner.addPet()).id };
  const { app } = await deviceOf(follower);
  expect(await app.mutePet.queue({ params, body: { muted: true } })).toMatchObject({
    error: { code: 'not_following' },
  });
  expect(await follower.call(api.getPet, { params })).toMatchObject({ following: false });
});

test('a stalled upload fails, and Retry stores it once', async () => {
  const { device, app, screen, params, storedPhotos } = await ownerWithPet();
  const photo = await device.pickPhoto();
  device.link.fail('hold', isUpload, 1);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  await app.addToGallery(params.id, photo);
  await expect.poll(() => device.link.calls.some(isUpload)).toBe(true);
  vi.advanceTimersByTime(46_000);
  await expect.poll(() => screen.shown.uploads).toMatchObject([{ state: 'failed' }]);
  app.retryUpload(photo.id);
  await expect
    .poll(() => screen.shown)
    .toMatchObject({ uploads: [], photos: [{ id: photo.id }], pet: { completeness: 30 } });
  expect(await storedPhotos()).toHaveLength(1);
});

test('an upload that is cancelled after it has arrived is taken back', async () => {
  const { device, app, screen, params, storedPhotos } = await ownerWithPet();
  const photo = await device.pickPhoto();
  device.link.fail('hold the reply', isUpload);
  await app.addToGallery(params.id, photo);
  await expect.poll(storedPhotos).toHaveLength(1);
  app.cancelUpload(photo.id);
  await settled(device);
  expect(await storedPhotos()).toEqual([]);
  await expect.poll(() => screen.shown).toMatchObject({ photos: [], uploads: [], pet: { cover: null } });
});

test('an upload whose reply was lost stops being Failed once its photo is seen, so it cannot return', async () => {
  const { device, app, screen, params } = await ownerWithPet();
  device.link.fail('lose the reply', isUpload);
  await app.addToGallery(params.id, await device.pickPhoto());
  await expect.poll(() => screen.shown.uploads).toMatchObject([{ state: 'failed' }]);
  await app.refreshScreen();
  await expect.poll(() => screen.shown).toMatchObject({ uploads: [], photos: [{}] });
});

test('a slow cover upload gives way to a later choice, made here or on another device', async () => {
  const { owner, device, app, screen, params, stored } = await ownerWithPet();
  const [first, second] = [await uploadPhoto(owner, params.id), await uploadPhoto(owner, params.id)];
  await expect.poll(() => screen.shown.photos).toHaveLength(2);
  device.link.fail('hold', isUpload);
  await app.uploadCover(screen.shown.pet, await device.pickPhoto());
  await app.chooseCover(params.id, second.id);
  await settled(device);
  expect(await stored()).toMatchObject({ coverMediaId: second.id, ownerOnly: { photoCount: 2 } });

  await app.uploadCover(await stored(), await device.pickPhoto());
  await owner.call(api.updatePet, { params, body: { coverMediaId: first.id } });
  device.link.mend();
  await expect.poll(() => device.edits.map(app.clashOf)).toMatchObject([{ field: 'coverMediaId', theirs: first.id }]);
  expect(await stored()).toMatchObject({ coverMediaId: first.id });
});

test('the edits and uploads that 1.0.0 left waiting are all there, and are sent', async () => {
  const owner = await server.member();
  const pet = await owner.addPet();
  const ids = { pet: pet.id, newPet: randomUUID(), entry: randomUUID() };
  const device = await deviceOf(owner, async (old, account) => {
    Object.assign(ids, { account, photo: (await old.pickPhoto()).id, healthPhoto: (await old.pickPhoto()).id });
    for (const [key, row] of Object.entries(rowsOf100(ids))) old.hardware.storage.set(key, row);
  });
  await expect
    .poll(() => device.edits)
    .toMatchObject([
      { input: { body: { handle: 'taken' } }, failure: { state: 'refused', message: 'That handle is taken.' } },
      { id: ids.photo, failure: { state: 'failed' } },
    ]);
  device.app.retryUpload(ids.photo);
  await expect
    .poll(() => owner.call(api.getPet, { params: { id: pet.id } }))
    .toMatchObject({ coverMediaId: ids.photo });
  expect(await owner.call(api.getPet, { params: { id: ids.newPet } })).toMatchObject({
    bio: 'Slow and sure.',
    tricks: ['Climbs'],
  });
  expect(await owner.readAll(api.listHealthEntries, { params: { id: pet.id } })).toMatchObject([
    { title: 'Paw', beforeMediaId: ids.healthPhoto },
  ]);
  expect([...device.app.editTable().keys()]).toEqual(expect.arrayContaining(EDITS_OF_100));
  expect(device.hardware.storage.has(`${ids.account}/edits`)).toBe(false);
});
