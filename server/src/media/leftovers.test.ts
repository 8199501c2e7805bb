import { api } from '@pet-social/domain';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { fileForm } from '../client/uploads';
import { makePhoto, uploadPhoto } from '../testing/media';
import { ownerWithPet, storedKeys } from '../testing/pet-parts';
import { DAY, HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { UPLOADS } from './limits';
import { fileKeys } from '../files/keys';
import { sweepLeftovers } from '../files/sweep';

const folder = await mkdtemp(join(tmpdir(), 'pet-social-media-'));
afterAll(() => rm(folder, { recursive: true }));
const server = serverForSuite({ IN_MEMORY: '0', DATA_DIR: folder, RATE_LIMITS: 'on' });
const scratch = () => readdir(join(folder, 'incoming'));
afterEach(() => vi.restoreAllMocks());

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
  const form = new Response(fileForm(await makePhoto()));
  const bytes = Buffer.from(await form.arrayBuffer());
  const upload = request(`${server.url}/pets/${petId}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': form.headers.get('content-type'),
      'content-length': bytes.length,
    },
  });
  upload.write(bytes.subarray(0, bytes.length / 2));
  await expect.poll(() => readdir(join(folder, 'incoming'), { recursive: true }), { timeout: 30_000 }).toHaveLength(2);
  await once(upload.destroy(), 'error');

  await expect.poll(scratch, { timeout: 30_000 }).toEqual([]);
  expect((await owner.call(api.listGallery, { params })).items).toEqual([]);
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
