import { api, PREVIEW_SIZES } from '@pet-social/domain';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { backUp } from '../src/backups/backup';
import { readFromCopies } from '../src/backups/snapshot';
import { deliverChange } from '../src/delivery/delivery';
import { bucketForTest, hasSeaweedFs } from '../src/testing/bucket';
import { signUpMember } from '../src/testing/members';
import { Client } from '../src/client/client';
import { populate } from '../src/testing/every-route';
import { followedPet } from '../src/testing/followers';
import { uploadPhoto } from '../src/testing/media';
import { runAdmin } from '../src/testing/process';
import { DATABASES, folderForTest, processForTest, storageForSuite } from '../src/testing/storage';
import { everyFile, everyRow } from '../src/testing/stored-data';
import { serverForTest } from '../src/testing/suite';
import { about } from '../src/testing/trust';
import { startWriteLoad } from '../src/testing/write-load';

const storage = storageForSuite();
const SUCCESS = { code: 0, output: expect.stringMatching(/^(Backed up|Restored) \d+ owners/) };
const failure = (text) => ({ code: 1, output: expect.stringContaining(text) });

async function restored(backup, database, settings) {
  const env = { ...(await storage.fresh(database)), ...settings };
  expect(await runAdmin(env, 'restore', backup)).toEqual(SUCCESS);
  const server = await serverForTest(env);
  await server.jobsDone();
  return server;
}

async function contentsOf({ services }) {
  const { migrations, recurring_jobs, ...rows } = await everyRow(services.db, 'public');
  return { rows, files: await everyFile(services.media) };
}

test('every row and file survives a move through each database and store, and members stay signed in', async () => {
  let server = await serverForTest(await storage.fresh('embedded'));
  const { owner, ids } = await populate(server.url);
  await owner.call(api.updateMe, { body: { bio: 'A "quote", a \\ and a line\nbreak\u2028👩‍👩‍👧' } });
  const { url } = await owner.call(api.getMedia, { params: { id: ids.media } });
  await server.jobsDone();
  const original = await contentsOf(server);

  for (const [database, settings] of [
    [DATABASES.at(-1), hasSeaweedFs() && (await bucketForTest()).env],
    ['embedded'],
  ]) {
    const backup = await folderForTest();
    await backUp(server.services, backup);
    server = await restored(backup, database, settings);
    expect(await contentsOf(server)).toEqual(original);
  }

  expect((await fetch(server.url + url)).status).toBe(200);
  // Cascades and counting triggers are back in force.
  const member = new Client(server.url, owner.token);
  await member.call(api.deletePet, { params: { id: ids.pets } });
  await server.jobsDone();
  expect((await member.call(api.getMe)).petCount).toBe(1);
  expect(await everyFile(server.services.media)).toEqual({});
});

test.each(DATABASES)('a backup taken under load shows one moment: %s', async (database) => {
  const env = await storage.fresh(database);
  const load = await startWriteLoad((await processForTest(env)).url);
  await load.progress(100);
  const finishedBefore = [...load.tally.petIds];
  expect(await runAdmin(env, 'backup')).toEqual(SUCCESS);
  await load.finish();

  const [name] = await readdir(join(env.DATA_DIR, 'backups'));
  const { db, media } = (await restored(join(env.DATA_DIR, 'backups', name), database)).services;
  const pets = await db.all(sql`
    select id, bio, follower_count, photo_count, (select count(*) from follows where pet_id = p.id) as follows,
           (select count(*) from media where pet_id = p.id) as photos,
           (select count(*) from notifications where pet_id = p.id and kind = 'pet_updated') as notified
    from pets p`);
  expect(pets.map(({ id }) => id)).toEqual(expect.arrayContaining(finishedBefore));
  for (const pet of pets) {
    expect(pet).toMatchObject({
      follower_count: pet.follows,
      photo_count: pet.photos,
      notified: pet.bio ? pet.follows : 0,
    });
  }
  expect(Object.keys(await everyFile(media))).toHaveLength(
    (1 + PREVIEW_SIZES.length) * pets.filter(({ photos }) => photos).length,
  );
});

test('a notification still on its way is delivered after the restore', async () => {
  const server = await serverForTest();
  const { owner, follower, params } = await followedPet(server);
  const backup = await folderForTest();
  let release;
  vi.spyOn(deliverChange, 'run').mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
  await owner.call(api.updatePet, { params, body: { bio: 'Not yet announced' } });
  await backUp(server.services, backup).finally(release);
  expect((await follower.call(api.listNotifications)).items).toEqual([]);

  const { url } = await restored(backup, DATABASES.at(-1));
  expect((await new Client(url, follower.token).call(api.listNotifications)).items).toHaveLength(1);
});

test('a photo deleted during a backup is whole in it, and leaves the store afterwards', async () => {
  const server = await serverForTest();
  const { media } = server.services;
  const member = await server.member();
  const photo = await uploadPhoto(member, (await member.addPet()).id);
  const { read } = media;
  let deleting;
  vi.spyOn(media, 'read').mockImplementation(async (key) => {
    await (deleting ??= member.call(api.deleteMedia, about(photo)).then(server.jobsDone));
    return read(key);
  });
  expect(await backUp(server.services, await folderForTest())).toContain('4 media files');
  await server.jobsDone();
  expect(await everyFile(media)).toEqual({});
});

test('nothing is overwritten, a damaged backup is refused, and a failed restore can be run again', async () => {
  const source = await storage.fresh(DATABASES.at(-1));
  const server = await processForTest(source);
  const member = await signUpMember(server.url);
  await uploadPhoto(member, (await member.addPet()).id);
  await server.stop();
  const backup = await folderForTest();
  expect(await runAdmin(source, 'backup', backup)).toEqual(SUCCESS);
  expect(await runAdmin(source, 'backup', backup)).toEqual(failure('is not empty'));
  expect(await runAdmin(source, 'restore', backup)).toEqual(failure('already in use'));

  const target = await storage.fresh(DATABASES.at(-1));
  const manifest = await readFile(join(backup, 'manifest.json'), 'utf8');
  const [file] = await readdir(join(backup, 'media'));
  const damages = {
    'does not hold a finished backup': (copy) => rm(join(copy, 'manifest.json')),
    'A newer release': (copy) => writeFile(join(copy, 'manifest.json'), manifest.replace('[', '["2099_later",')),
    '3 of its 4 media files': (copy) => rm(join(copy, 'media', file)),
    'pets has 0 of its 1 rows': (copy) => writeFile(join(copy, 'records', 'pets.jsonl'), ''),
  };
  for (const [message, damage] of Object.entries(damages)) {
    const copy = await folderForTest();
    await cp(backup, copy, { recursive: true });
    await damage(copy);
    expect(await runAdmin(target, 'restore', copy)).toEqual(failure(message));
  }
  expect(await runAdmin(target, 'restore', backup)).toEqual(SUCCESS);

  await rm(join(source.DATA_DIR, 'media', file));
  expect(await runAdmin(source, 'backup')).toEqual(failure('1 media files could not be read'));
});

test('members are served, and their writes left out, while the embedded database is written to a backup', async () => {
  const server = await serverForTest(await storage.fresh('embedded'));
  const owner = await server.member();
  await owner.addPet();
  const tables = {};
  await readFromCopies(server.services.db, async (table, batches) => {
    await owner.addPet();
    tables[table] = (await Readable.from(batches).toArray()).flat();
  });
  expect(tables.pets).toHaveLength(1);
  expect(await server.services.db.run(sql`select from pg_class where relpersistence = 't'`)).toBe(0);
});
