import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { createOwnerReader } from './profile';
import { fileForm } from '../client/uploads';
import { makePhoto } from '../testing/media';
import { serverForSuite } from '../testing/suite';
import { about, crowd } from '../testing/trust';

const server = serverForSuite();

test('a profile opens by id or by handle, however the handle is typed', async () => {
  const owner = await server.member({ handle: 'mossfern', displayName: 'Moss Fern', bio: 'Keeps hedgehogs.' });
  const viewer = await server.member();
  const profile = await viewer.call(api.getOwner, about(owner));
  expect(profile).toEqual({
    id: owner.id,
    handle: 'mossfern',
    displayName: 'Moss Fern',
    bio: 'Keeps hedgehogs.',
    avatarUrl: null,
    createdAt: (await owner.call(api.getMe)).createdAt,
    petCount: 0,
    vouchCount: 0,
    newAccountVouchCount: 0,
    knownVoucherCount: 0,
    knownVouchers: [],
    establishedVouchCount: 0,
    howKnownCounts: { met: 0, neighbour: 0, cared_for_pet: 0, online: 0 },
    addressConfirmed: false,
    isEstablished: false,
    isNew: true,
    badges: [],
    cautionedBadges: [],
    badgeCaution: false,
    badgesSince: { vouched: null, trusted: null, helper: null },
    helpedPetCount: 0,
    helpedOwnerCount: 0,
    isYou: false,
    yourVouch: null,
  });
  for (const id of ['mossfern', '@MossFern', owner.id.toUpperCase()]) {
    expect(await viewer.call(api.getOwner, { params: { id } })).toEqual(profile);
  }
  expect(await owner.call(api.getOwner, about(owner))).toEqual({ ...profile, isYou: true });
});

test.each(['nobody_here', randomUUID(), 'x', '%', "o'neil", 'nul\0'])('%j names no owner', async (id) => {
  const viewer = await server.member();
  for (const endpoint of [api.getOwner, api.listOwnerPets, api.listVouches]) {
    expect((await viewer.callForError(endpoint, { params: { id } })).status).toBe(404);
  }
});

test('profiles that are asked for together are one query, and each is as its own viewer sees it', async () => {
  const [owner, voucher, blocked] = await crowd(server, 3);
  await voucher.call(api.giveVouch, about(owner));
  await owner.call(api.blockOwner, about(blocked));
  const db = { all: vi.fn(server.services.db.all) };
  const readOwner = createOwnerReader({ ...server.services, db });
  const read = ({ id }, key) => readOwner({ id }, key).catch(({ status }) => status);

  const asked = [read(blocked, owner.id), read(owner, owner.handle), read(owner, 'nobody'), read(voucher, owner.id)];
  expect(await Promise.all(asked)).toMatchObject([
    404,
    { isYou: true, yourVouch: null },
    404,
    { isYou: false, yourVouch: {} },
  ]);
  expect(db.all).toHaveBeenCalledOnce();
});

test('the paged pets agree with the count, newest first', async () => {
  const [owner, viewer] = await crowd(server, 2);
  const pets = await Promise.all(Array.from({ length: 23 }, () => owner.addPet()));
  await Promise.all(pets.slice(0, 2).map((pet) => owner.call(api.deletePet, about(pet))));
  server.skip(1000);
  const newest = await owner.addPet();

  const listed = await viewer.readAll(api.listOwnerPets, about(owner));
  expect(listed[0].id).toBe(newest.id);
  expect(listed.map(({ id }) => id).sort()).toEqual([...pets.slice(2), newest].map(({ id }) => id).sort());
  expect((await viewer.call(api.getOwner, about(owner))).petCount).toBe(22);
});

test('others get an avatar that is square and has lost its location', async () => {
  const [owner, viewer] = await crowd(server, 2);
  const located = await sharp(await makePhoto())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .toBuffer();
  expect((await sharp(located).metadata()).exif).toBeDefined();
  await owner.call(api.setAvatar, { body: fileForm(located) });

  const { avatarUrl } = await viewer.call(api.getOwner, about(owner));
  for (const address of [avatarUrl, avatarUrl.replace('/thumbnail', '/file')]) {
    const response = await fetch(server.url + address);
    const { width, height, exif, xmp } = await sharp(await response.arrayBuffer()).metadata();
    expect({ width, exif, xmp }).toEqual({ width: height, exif: undefined, xmp: undefined });
  }
});
