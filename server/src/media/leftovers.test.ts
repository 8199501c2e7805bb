import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rm, stat, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { fileForm } from '../client/uploads';
import { makeClip, makePhoto, uploadPhoto } from '../testing/media';
import { ownerWithPet, storedKeys } from '../testing/pet-parts';
import { DAY, HOUR } from '../testing/server';
import { startSlowUpload } from '../testing/slow-upload';
import { serverForSuite } from '../testing/suite';
import { UPLOADS } from './limits';
import { MIN_PROGRESS } from './receive';
import { fileKeys } from '../files/keys';
import { clearStaleScratch } from '../files/scratch';
import { sweepLeftovers } from '../files/sweep';

const folder = await mkdtemp(join(tmpdir(), 'pet-social-media-'));
afterAll(() => rm(folder, { recursive: true }));
const server = serverForSuite({ IN_MEMORY: '0', DATA_DIR: folder, RATE_LIMITS: 'on' });
const scratch = () => readdir(join(folder, 'incoming'));
afterEach(() => void vi.useRealTimers().restoreAllMocks());

test("a photo's files go with its row, and with its pet", async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const { id, storageKey } = await uploadPhoto(owner, petId);
  await uploadPhoto(owner, petId);
  expect(await readdir(join(folder, 'media'))).toContain(storageKey);

  await owner.call(api.deleteMedia, { params: { id } });
  expect(await storedKeys(server)).toHaveLength(4);
  await owner.call(api.deletePet, { params });
  expect(await storedKeys(server)).toEqual([]);
  expect(await scratch()).toEqual([]);
});

test('a sender who drops half way leaves nothing', async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const upload = await startSlowUpload(owner, petId, await makePhoto());
  upload.send(1000);
  await expect.poll(() => readdir(join(folder, 'incoming'), { recursive: true }), { timeout: 30_000 }).toHaveLength(2);
  upload.connection.destroy();

  await expect.poll(scratch, { timeout: 30_000 }).toEqual([]);
  expect((await owner.call(api.listGallery, { params })).items).toEqual([]);
  expect(await storedKeys(server)).toEqual([]);
});

async function receivedBytes() {
  const files = (await readdir(join(folder, 'incoming'), { recursive: true })).filter((name) => /received/.test(name));
  const sizes = await Promise.all(files.map(async (name) => (await stat(join(folder, 'incoming', name))).size));
  return sizes.reduce((sum, size) => sum + size, 0);
}

test('silent uploads are dropped within a minute, and one at 11 KB/s succeeds however long it takes', async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const clip = await makeClip({ bytes: 1_200_000 });
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const [mute, stalled, honest] = await Promise.all([1, 2, 3].map(() => startSlowUpload(owner, petId, clip)));
  stalled.send(20_000);
  await vi.waitFor(() => expect(vi.getTimerCount()).toBe(3), { interval: 0, timeout: 30_000 });

  const bytesPerInterval = 11 * MIN_PROGRESS.intervalMs;
  for (let intervals = 1; honest.send(bytesPerInterval); intervals++) {
    await vi.waitFor(async () => expect(await receivedBytes()).toBeGreaterThan(intervals * bytesPerInterval - 1000), {
      interval: 0,
      timeout: 30_000,
    });
    vi.advanceTimersByTime(MIN_PROGRESS.intervalMs);
    if (intervals !== 2) continue;
    expect([await mute.outcome, await stalled.outcome]).toEqual(['dropped', 'dropped']);
    // As if it had started hours ago.
    for (const name of await scratch()) await utimes(join(folder, 'incoming', name), 0, 0).catch(() => undefined);
    await clearStaleScratch(server.services.settings, new Date(Date.now() - HOUR));
  }
  expect(await honest.outcome).toBe(201);
  vi.useRealTimers();
  await expect.poll(scratch).toEqual([]);
  await owner.call(api.deletePet, { params });
});

test('an upload that is cancelled while it is converted is not published', async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const photo = await makePhoto({ width: 6000, height: 6000, format: 'png' });
  const upload = await startSlowUpload(owner, petId, photo);
  upload.send(Infinity);
  await expect.poll(receivedBytes, { interval: 1 }).toBe(photo.length);
  upload.connection.destroy();
  await expect.poll(scratch).toEqual([]);
  expect((await owner.call(api.listGallery, { params })).items).toEqual([]);
});

test('a cancelled upload is not published, whether it arrives before or after its cancellation', async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const cancel = (mediaId) => owner.call(api.cancelUpload, { params: { ...params, mediaId } });
  const [early, late] = [(await uploadPhoto(owner, petId)).id, randomUUID()];
  for (const id of [early, late, late]) await cancel(id);
  for (const id of [early, late]) await expect(uploadPhoto(owner, petId, { id })).rejects.toThrow('was cancelled');
  expect(await owner.call(api.getPet, { params })).toMatchObject({ cover: null, completeness: 15 });
  expect(await storedKeys(server)).toEqual([]);
});

test.each([
  ['full', { code: 'ENOSPC', syscall: 'copyfile' }, 507, 'storage_full'],
  ['down', { code: 'ECONNREFUSED', syscall: 'connect' }, 503, 'storage_unavailable'],
])(
  'a store that is %s between the file and its thumbnail is an error, and keeps neither',
  async (_, fault, status, code) => {
    const { owner, params } = await ownerWithPet(server);
    const { media } = server.services;
    const { put } = media;
    vi.spyOn(console, 'error').mockReturnValue();
    vi.spyOn(media, 'put')
      .mockImplementationOnce(put)
      .mockRejectedValue(Object.assign(new Error('Store failed'), fault));

    const problem = await owner.callForError(api.uploadMedia, { params, body: fileForm(await makePhoto()) });
    expect(problem).toMatchObject({ status, code });
    expect((await owner.call(api.listGallery, { params })).items).toEqual([]);
    expect(await storedKeys(server)).toEqual([]);
  },
);

test('an upload that dies between its file and its row is swept, and one under way is not', async () => {
  const { owner, params } = await ownerWithPet(server);
  const { media } = server.services;
  const { put } = media;
  let resume;
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(media, 'put')
    .mockImplementationOnce(put)
    .mockImplementationOnce(() => new Promise((resolve) => (resume = resolve)));
  const stalled = owner.callForError(api.uploadMedia, { params, body: fileForm(await makePhoto()) });
  await expect.poll(() => resume, { timeout: 30_000 }).toBeDefined();
  await mkdir(join(folder, 'incoming', 'left-by-a-crash'));

  await sweepLeftovers.run(server.services, {});
  expect(await storedKeys(server)).toHaveLength(1);
  server.skip(2 * HOUR);
  await sweepLeftovers.run(server.services, {});
  expect(await storedKeys(server)).toEqual([]);
  expect(await scratch()).toEqual([]);

  resume();
  expect((await stalled).status).toBe(503);
});

test('a health photo that no entry uses is swept', async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const used = await uploadPhoto(owner, petId, { purpose: 'health' });
  await uploadPhoto(owner, petId, { purpose: 'health' });
  const body = { type: 'vet_visit', date: '2024-01-01', title: 'Check-up', afterMediaId: used.id };
  await owner.call(api.createHealthEntry, { params, body });

  await sweepLeftovers.run(server.services, {});
  expect(await storedKeys(server)).toHaveLength(8);
  server.skip(8 * DAY);
  await sweepLeftovers.run(server.services, {});
  expect(await storedKeys(server)).toEqual(fileKeys(used.storageKey).sort());
});

test('uploads are rate-limited for each member', async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  await server.services.rateLimiter.spend(UPLOADS, owner.id, UPLOADS.allowed - 1);
  await uploadPhoto(owner, petId);
  const body = fileForm(await makePhoto());
  const refused = await owner.send(api.uploadMedia, { params, body });
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await (await server.member()).call(api.setAvatar, { body })).avatarUrl).toBeTruthy();
});
