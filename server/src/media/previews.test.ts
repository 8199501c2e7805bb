import { addressAtSize, api, PREVIEW_SIZES } from '@pet-social/domain';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, test } from 'vitest';
import { uploadFile } from '../client/uploads';
import { SIGNING_KEY } from '../columns/picture';
import { previewKey } from '../files/keys';
import { jobsDone } from '../lib/jobs';
import { makePhoto, uploadPhoto } from '../testing/media';
import { ownerWithPet } from '../testing/pet-parts';
import { DAY, HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { queueOlderPreviews } from './older-previews';

const server = serverForSuite();
const statusOf = async (address) => (await fetch(server.url + address)).status;

async function shapeOf(address, size) {
  const bytes = await (await fetch(server.url + addressAtSize(address, size))).arrayBuffer();
  const { width, height } = await sharp(bytes).metadata();
  return `${width}x${height}`;
}
const shapesOf = ({ url }) => Promise.all(PREVIEW_SIZES.map((size) => shapeOf(url, size)));

test('a picture comes in three sizes, and with a blur of its colour wherever it is named', async () => {
  const { owner, petId, params } = await ownerWithPet(server);
  const red = await uploadFile(owner, petId, await makePhoto({ width: 1200, height: 900, colour: 'red' }));
  const tiny = await uploadFile(owner, petId, await makePhoto({ width: 90, height: 30, colour: 'blue' }));
  expect(await shapesOf(red)).toEqual(['720x540', '400x400', '160x160']);
  expect(await shapesOf(tiny)).toEqual(['90x30', '30x30', '30x30']);
  const { r, b } = thumbHashToAverageRGBA(Buffer.from(red.blur, 'base64'));
  expect([Math.round(r), Math.round(b)]).toEqual([1, 0]);

  const pictureOf = ({ id, url, blur }) => ({ id, url, blur });
  const body = { title: 'First bath', date: '2024-01-01', mediaId: tiny.id };
  expect((await owner.call(api.createAchievement, { params, body })).media).toEqual(pictureOf(tiny));
  expect((await owner.call(api.getPet, { params })).cover).toEqual(pictureOf(red));
  await owner.call(api.deleteMedia, { params: { id: red.id } });
  expect((await owner.call(api.getPet, { params })).cover).toEqual(pictureOf(tiny));
});

test('pictures from 1.0.0 open at once, and gain their previews, even after one whose file is lost', async () => {
  const { db, media } = server.services;
  const { owner, petId, params } = await ownerWithPet(server);
  const photo = await uploadFile(owner, petId, await makePhoto({ width: 1200, height: 900 }));
  const lost = await uploadPhoto(owner, petId, { id: '00000000-0000-4000-8000-000000000001' });
  await db.run(sql`update media set blur = null where pet_id = ${petId}`);
  await db.run(sql`update pets set cover_blur = null where id = ${petId}`);
  for (const size of ['tile', 'small']) await media.remove(previewKey(photo.storageKey, size));
  await media.remove(previewKey(lost.storageKey, 'thumbnail'));
  expect((await owner.call(api.getPet, { params })).cover).toEqual({ id: photo.id, url: photo.url });
  expect(await shapesOf(photo)).toEqual(['720x540', '720x540', '720x540']);

  await queueOlderPreviews(server.services);
  await jobsDone(db);
  expect(await shapesOf(photo)).toEqual(['720x540', '400x400', '160x160']);
  expect((await owner.call(api.getPet, { params })).cover.blur).toMatch(/^.{20,}$/);
});

test('an address holds only for its own item, viewer and day', async () => {
  const { owner, petId } = await ownerWithPet(server);
  const [{ id, url }, another] = [await uploadPhoto(owner, petId), await uploadPhoto(owner, petId)];
  const addressFor = async (member) => (await member.call(api.getMedia, { params: { id } })).url;
  const withSignature = (address) => address.slice(0, -20) + url.slice(-20);
  expect(await statusOf(url.replace(id, another.id))).toBe(404);
  expect(await statusOf(withSignature(await addressFor(await server.member())))).toBe(404);
  expect(await statusOf(url.slice(0, -1))).toBe(400);
  expect(await statusOf(url.split('?')[0])).toBe(400);
  server.skip(DAY);
  expect(await statusOf(withSignature(await addressFor(owner)))).toBe(404);
});

test('an address stays the same for a day, and works for one more', async () => {
  server.skip(DAY - (+server.services.clock() % DAY) + 1000);
  const { owner, petId } = await ownerWithPet(server);
  const { id, url } = await uploadPhoto(owner, petId);
  server.skip(23 * HOUR);
  expect((await owner.call(api.getMedia, { params: { id } })).url).toBe(url);
  server.skip(24 * HOUR);
  expect(await statusOf(url)).toBe(200);
  server.skip(HOUR);
  expect(await statusOf(url)).toBe(404);
});

test('an address that 1.0.0 handed out works until it expires', async () => {
  const { owner, petId } = await ownerWithPet(server);
  const { id } = await uploadPhoto(owner, petId);
  const expires = Math.floor((+server.services.clock() + HOUR) / 1000);
  const { signature } = await server.services.db.one(
    sql`select media_signature(${SIGNING_KEY}, ${id}, ${owner.id}, ${expires}) as signature`,
  );
  const url = `/media/${id}/file?viewer=${owner.id}&expires=${expires}&signature=${signature}`;
  expect([await statusOf(url), await statusOf(url.replace('/file?', '/thumbnail?'))]).toEqual([200, 200]);
  expect(await statusOf(url.slice(0, -31))).toBe(404);
  server.skip(2 * HOUR);
  expect(await statusOf(url)).toBe(404);
});
