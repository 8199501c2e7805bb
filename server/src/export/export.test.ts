import { api } from '@pet-social/domain';
import { strFromU8, unzipSync } from 'fflate';
import { Readable } from 'node:stream';
import sql from 'sql-template-tag';
import { afterEach, expect, test, vi } from 'vitest';
import { populate, PRIVATE } from '../testing/every-route';
import { uploadPhoto } from '../testing/media';
import { HOUR } from '../testing/server';
import { serverForSuite, serverForTest } from '../testing/suite';
import { about } from '../testing/trust';
import { ROWS_PER_READ } from './records';
import { EXPORTS } from './routes';

const server = serverForSuite();
afterEach(() => vi.restoreAllMocks());

async function unzip(response) {
  const files = unzipSync(new Uint8Array(await (await response).arrayBuffer()));
  const json = (name) => JSON.parse(strFromU8(files[`${name}.json`]));
  const names = Object.keys(files);
  const text = names.flatMap((name) => (name.endsWith('.json') ? strFromU8(files[name]) : [])).join();
  return { files, json, text, media: names.filter((name) => name.startsWith('media/')) };
}

/** A member with more photos than a test could upload, all stamped alike. The store gives each `size` bytes. */
async function photographer(photos, size) {
  const member = await server.member();
  const pet = await member.addPet();
  await server.services.db.run(sql`
    insert into media (id, owner_id, pet_id, purpose, kind, storage_key, content_type, size_bytes, blur, created_at)
    select gen_random_uuid(), ${member.id}, ${pet.id}, 'gallery', 'photo', gen_random_uuid(), 'image/jpeg', ${size}, 'AA', now()
    from generate_series(1, ${photos})`);
  const bytes = Buffer.alloc(size);
  const read = vi.spyOn(server.services.media, 'read').mockImplementation(async () => Readable.from([bytes]));
  return { member, read };
}

test('the download holds every kind of record, private ones too, and each file as it is stored', async () => {
  const { owner, friend, ids } = await populate(server.url);
  const { files, json, media } = await unzip(owner.send(api.exportMe));

  expect(json('profile')).toMatchObject({ email: owner.email, handle: owner.handle, ...PRIVATE.home });
  expect(json('profile')).toMatchObject({ lastLat: PRIVATE.location.lat, lastLng: PRIVATE.location.lng });
  expect(json('pets')).toMatchObject([{ name: 'Quill', speciesName: 'Hedgehog', status: 'lost' }, { name: 'Moss' }]);
  expect(json('health-entries')).toMatchObject([{ title: PRIVATE.healthTitle, date: '2024-05-17', isPublic: false }]);
  expect(json('achievements')).toMatchObject([{ title: 'First bath', petId: ids.pets }]);
  expect(json('lost-reports')).toMatchObject([{ contactNote: 'Ring the bell' }]);
  expect(json('family-links')).toMatchObject([{ relation: 'sibling_of', state: 'pending' }]);
  expect(json('following')).toMatchObject([{ petName: 'Quill', muted: false }]);
  expect(json('vouches-received')).toMatchObject([{ handle: friend.handle }]);
  expect(json('media').map(({ file }) => file)).toEqual(media);

  const { url } = await owner.call(api.getMedia, about({ id: ids.media }));
  const { file } = json('media').find(({ id }) => id === ids.media);
  expect(file).toMatch(/^media\/\d{4}-\d\d-\d\d-[\w-]+\.jpg$/);
  expect(files[file]).toEqual(new Uint8Array(await (await fetch(server.url + url)).arrayBuffer()));
});

test("it holds nothing private of anyone else's, and no name that a block hides", async () => {
  const { owner, friend } = await populate(server.url);
  const { json, text, media } = await unzip(friend.send(api.exportMe));
  expect(json('sightings-reported')).toMatchObject([{ note: 'By the bins' }]);
  expect(json('vouches-given')).toMatchObject([{ handle: owner.handle }]);
  expect(json('hearts-given')).toHaveLength(1);
  for (const secret of [owner.email, PRIVATE.healthTitle, PRIVATE.pushToken, String(PRIVATE.home.homeLat), 'argon2']) {
    expect(text).not.toContain(secret);
  }
  expect(media).toEqual([]);

  await owner.call(api.blockOwner, about(friend));
  expect((await unzip(friend.send(api.exportMe))).text).not.toContain(owner.handle);
  expect((await unzip(owner.send(api.exportMe))).json('blocks')).toMatchObject([{ handle: friend.handle }]);
});

test('lists longer than one read come out whole', async () => {
  const { member } = await photographer(ROWS_PER_READ + 1, 10);
  const { json, media } = await unzip(member.send(api.exportMe));
  expect(new Set(media).size).toBe(ROWS_PER_READ + 1);
  expect(json('media')).toHaveLength(ROWS_PER_READ + 1);
});

test('files are read only as the client takes them, and no more once it has gone', async () => {
  const { member, read } = await photographer(400, 1_000_000);
  const body = (await member.send(api.exportMe)).body.getReader();
  let taken = 0;
  while (taken < 30_000_000) taken += (await body.read()).value.length;
  // The rest of the lead is the buffers of two sockets.
  expect(read.mock.calls.length).toBeLessThan(60);
  await body.cancel();
  await expect.poll(() => read.mock.settledResults.every(({ value }) => value.destroyed)).toBe(true);
  expect(read.mock.calls.length).toBeLessThan(60);
});

test('a file that cannot be read breaks the download off, unless it was just deleted', async () => {
  const member = await server.member();
  const photo = await uploadPhoto(member, (await member.addPet()).id);
  const read = vi.spyOn(server.services.media, 'read').mockRejectedValueOnce(new Error('The store is down'));
  await expect(member.send(api.exportMe).then((response) => response.arrayBuffer())).rejects.toThrow();

  read.mockImplementationOnce(async () => {
    await member.call(api.deleteMedia, about(photo));
    throw new Error('No such file');
  });
  expect((await unzip(member.send(api.exportMe))).media).toEqual([]);
});

test('a download address needs no session, and works for a minute for a member who is still there', async () => {
  const [member, other] = [await server.member(), await server.member()];
  const newAddress = async () => server.url + (await member.call(api.createExportLink)).url;
  const address = await newAddress();
  expect((await unzip(fetch(address))).json('profile').id).toBe(member.id);
  expect((await fetch(address.replace(member.id, other.id))).status).toBe(404);
  server.skip(HOUR / 60);
  expect((await fetch(address)).status).toBe(404);

  const last = await newAddress();
  await member.call(api.deleteMe);
  expect((await fetch(last)).status).toBe(404);
});

test('downloads are limited, and the app hears so before it hands one to the browser', async () => {
  const member = await (await serverForTest({ RATE_LIMITS: 'on' })).member();
  for (let count = 0; count < EXPORTS.allowed; count++) await unzip(member.send(api.exportMe));
  for (const endpoint of [api.exportMe, api.createExportLink]) {
    expect(await member.callForError(endpoint)).toMatchObject({ status: 429 });
  }
});
