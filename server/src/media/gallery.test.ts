import { api } from '@pet-social/domain';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { fileForm, uploadFile } from '../client/uploads';
import { makeClip, makePhoto, uploadPhoto } from '../testing/media';
import { changesShown, ownerWithPet, storedKeys } from '../testing/pet-parts';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();
const get = (address, headers) => fetch(server.url + address, { headers });
const statusOf = async (address) => (await get(address)).status;

describe('the gallery', () => {
  test('it pages newest first, and an upload meanwhile causes no repeat', async () => {
    const { owner, petId, params } = await ownerWithPet(server);
    const ids = [];
    for (let count = 0; count < 22; count++) ids.unshift((await uploadPhoto(owner, petId)).id);
    const first = await owner.call(api.listGallery, { params });
    await uploadPhoto(owner, petId);
    const second = await owner.call(api.listGallery, { params, query: { cursor: first.nextCursor } });
    expect(first.items).toHaveLength(20);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
  });

  test('the first gallery photo is the cover, and deleting it promotes the newest', async () => {
    const { owner, petId, params } = await ownerWithPet(server);
    const pet = () => owner.call(api.getPet, { params });
    const remove = ({ id }) => owner.call(api.deleteMedia, { params: { id } });
    const others = [
      await uploadFile(owner, petId, await makeClip()),
      await uploadPhoto(owner, petId, { purpose: 'health' }),
    ];
    expect(await pet()).toMatchObject({ coverMediaId: null, completeness: 15 });
    for (const { id } of others)
      expect((await owner.callForError(api.updatePet, { params, body: { coverMediaId: id } })).status).toBe(400);

    const [first, second, third] = [
      await uploadPhoto(owner, petId),
      await uploadPhoto(owner, petId),
      await uploadPhoto(owner, petId),
    ];
    expect(await pet()).toMatchObject({ coverMediaId: first.id, completeness: 30 });
    await remove(first);
    expect((await pet()).coverMediaId).toBe(third.id);
    await Promise.all([second, third].map(remove));
    expect(await pet()).toMatchObject({ coverMediaId: null, completeness: 15 });
  });

  test('uploads and captions are changes; a repeat, a cleared caption and a deletion are not', async () => {
    const { owner, petId, params } = await ownerWithPet(server);
    const updatedAt = async () => (await owner.call(api.getPet, { params })).updatedAt;
    const { id } = await uploadPhoto(owner, petId);
    const caption = (text) => owner.call(api.updateMedia, { params: { id }, body: { caption: text } });
    await uploadFile(owner, petId, await makeClip());
    expect((await caption('Nap')).caption).toBe('Nap');
    expect(await changesShown(server, petId)).toEqual(['photo', 'video']);

    const before = await updatedAt();
    await caption('Nap');
    expect((await caption(' ')).caption).toBeNull();
    await owner.call(api.deleteMedia, { params: { id } });
    expect(await updatedAt()).toBe(before);
    expect(await changesShown(server, petId)).toEqual(['video']);
  });

  test('only the owner captions or deletes', async () => {
    const { owner, petId } = await ownerWithPet(server);
    const params = { id: (await uploadPhoto(owner, petId)).id };
    const other = await server.member();
    expect((await other.callForError(api.updateMedia, { params, body: { caption: 'Mine' } })).status).toBe(403);
    expect((await other.callForError(api.deleteMedia, { params })).status).toBe(403);
  });
});

describe('addresses', () => {
  test('a video serves Range requests, under a fixed type', async () => {
    const { owner, petId } = await ownerWithPet(server);
    const { url, sizeBytes } = await uploadFile(owner, petId, await makeClip({ container: 'mp4' }));
    const whole = await get(url);
    expect(Object.fromEntries(whole.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'accept-ranges': 'bytes',
      'x-content-type-options': 'nosniff',
    });
    const bytes = Buffer.from(await whole.arrayBuffer());
    for (const [range, start, end] of [
      ['10-19', 10, 19],
      ['-5', sizeBytes - 5, sizeBytes - 1],
      ['100-', 100, sizeBytes - 1],
    ]) {
      const part = await get(url, { range: `bytes=${range}` });
      expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/${sizeBytes}`]);
      expect(Buffer.from(await part.arrayBuffer())).toEqual(bytes.subarray(start, end + 1));
    }
    expect((await get(url, { range: `bytes=${sizeBytes}-` })).status).toBe(416);
  });

  const suspend = ({ id }) => server.services.db.run(sql`update owners set suspended_at = now() where id = ${id}`);

  test.each([
    ['a block', (owner, viewer) => owner.call(api.blockOwner, { params: { id: viewer.id } })],
    ["the owner's suspension", (owner) => suspend(owner)],
    ["the viewer's suspension", (_, viewer) => suspend(viewer)],
    ["the owner's deletion", (owner) => owner.call(api.deleteMe)],
    ["the viewer's deletion", (_, viewer) => viewer.call(api.deleteMe)],
  ])('%s ends an address at once', async (_, hide) => {
    const { owner, petId, params } = await ownerWithPet(server);
    await uploadPhoto(owner, petId);
    const viewer = await server.member();
    const [{ url, thumbnailUrl }] = (await viewer.call(api.listGallery, { params })).items;
    expect(await statusOf(url)).toBe(200);
    await hide(owner, viewer);
    expect([await statusOf(url), await statusOf(thumbnailUrl)]).toEqual([404, 404]);
    expect((await viewer.send(api.listGallery, { params })).ok).toBe(false);
  });
});

describe('avatars', () => {
  test('an avatar is square, and replaces the one before', async () => {
    const member = await server.member();
    const before = await storedKeys(server);
    const body = fileForm(await makePhoto({ width: 900, height: 300 }));
    await Promise.all([1, 2, 3].map(() => member.call(api.setAvatar, { body })));
    const { avatarUrl } = await member.call(api.getMe);
    const picture = sharp(await (await get(avatarUrl)).arrayBuffer());
    expect(await picture.metadata()).toMatchObject({ width: 512, height: 512 });
    expect(await storedKeys(server)).toHaveLength(before.length + 4);

    await member.call(api.removeAvatar);
    await member.call(api.removeAvatar);
    expect((await member.call(api.getMe)).avatarUrl).toBeNull();
    expect(await storedKeys(server)).toEqual(before);
  });

  test('a large file or a video is refused', async () => {
    const member = await server.member();
    const large = await member.callForError(api.setAvatar, { body: fileForm(Buffer.alloc(20_000_000)) });
    expect(large).toMatchObject({ status: 413, detail: 'This file is too large. It can be at most 10 MB.' });
    expect((await member.callForError(api.setAvatar, { body: fileForm(await makeClip()) })).code).toBe('photo_needed');
  });
});
