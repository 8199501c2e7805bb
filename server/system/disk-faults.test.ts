// Each test fills a small disk of its own, and is skipped without the right to mount one.
import { api } from '@pet-social/domain';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { backUp } from '../src/backups/backup';
import { Client } from '../src/client/client';
import { uploadPhoto } from '../src/testing/media';
import { signUpMember, TEST_PASSWORD } from '../src/testing/members';
import { spawnServer } from '../src/testing/process';
import { smallDiskForTest } from '../src/testing/small-disk';
import { folderForTest, processForTest } from '../src/testing/storage';
import { serverForTest } from '../src/testing/suite';
import { about } from '../src/testing/trust';
import { PATIENTLY } from '../src/testing/write-load';

function onSmallDisk({ skip }) {
  const disk = smallDiskForTest(300) ?? skip('no right to mount a disk');
  return { disk, env: { DATA_DIR: join(disk.folder, 'data'), IN_MEMORY: '0', RATE_LIMITS: 'off' } };
}

const editBio = (owner, pet, bio) => owner.send(api.updatePet, { ...about(pet), body: { bio } });

/** Writes about this much to the database's log, and nothing to its tables. */
const writeLog = (db, megabytes) =>
  db.run(sql`select pg_logical_emit_message(true, '', repeat('.', ${megabytes * 2 ** 20}))`);

test('as the disk fills, uploads stop and then edits, reads go on, and all resumes with space', async (context) => {
  const { disk, env } = onSmallDisk(context);
  vi.spyOn(console, 'error').mockReturnValue();
  const server = await serverForTest(env);
  const { db } = server.services;
  const owner = await server.member();
  const pet = await owner.addPet();
  const photo = await uploadPhoto(owner, pet.id);

  disk.leave(90);
  await expect(uploadPhoto(owner, pet.id)).rejects.toThrow(/"status":507.*no room for this file/);
  expect((await editBio(owner, pet, 'Saved on a nearly full disk')).status).toBe(200);
  expect(await owner.call(api.getHealth)).toMatchObject({ status: 'degraded', problems: [{ code: 'disk_low' }] });

  disk.leave(0);
  server.skip(2 * 60 * 60 * 1000);
  expect((await editBio(owner, pet, 'Not saved')).status).toBe(507);
  expect(await owner.callForError(api.getHealth)).toMatchObject({ status: 503, code: 'disk_full' });
  expect(server.logLines.join()).toContain('The disk is full');
  // Days of reads and upkeep go through several log files.
  for (let round = 0; round < 5; round++) {
    await writeLog(db, 8);
    await db.query({ text: 'checkpoint' });
  }
  await owner.call(api.logIn, { body: { email: owner.email, password: TEST_PASSWORD } });
  expect((await owner.call(api.getPet, about(pet))).bio).toBe('Saved on a nearly full disk');
  expect((await fetch(server.url + photo.url)).status).toBe(200);

  // More than the log files hold, which crashes the database.
  await expect(writeLog(db, 60)).rejects.toThrow('crashed');
  disk.empty();
  await vi.waitFor(() => uploadPhoto(owner, pet.id), PATIENTLY);
  expect((await owner.call(api.getPet, about(pet))).bio).toBe('Saved on a nearly full disk');
  expect(await owner.call(api.getHealth)).toEqual({ status: 'ok' });
});

test('a server starts on a nearly full disk, and on a full one says so in a sentence', async (context) => {
  const { disk, env } = onSmallDisk(context);
  const first = await processForTest(env);
  const { token } = await signUpMember(first.url);
  await first.stop();

  disk.leave(0);
  await expect(spawnServer(env)).rejects.toThrow(/^The disk is full\. [^\n]*\n$/);
  disk.leave(50);
  await new Client((await processForTest(env)).url, token).call(api.getMe);
});

test('a backup checks for room first, and one that runs out of it leaves nothing behind', async (context) => {
  const { disk, env } = onSmallDisk(context);
  vi.spyOn(console, 'error').mockReturnValue();
  const { services, member } = await serverForTest(env);
  const owner = await member();
  await uploadPhoto(owner, (await owner.addPet()).id);
  const folder = join(disk.folder, 'backup');

  await services.db.run(sql`update media set size_bytes = 200000000`);
  await expect(backUp(services, folder)).rejects.toThrow(/not enough room.*needs about 3\d\d[.\d]* MB/);
  expect(existsSync(folder)).toBe(false);

  await services.db.run(sql`update media set size_bytes = 1000`);
  const { read } = services.media;
  vi.spyOn(services.media, 'read').mockImplementationOnce((key) => (disk.leave(0), read(key)));
  await expect(backUp(services, folder)).rejects.toThrow(/not enough room|was removed/);
  expect(existsSync(folder)).toBe(false);

  disk.leave(10);
  expect(await backUp(services, await folderForTest())).toContain('1 pets and 4 media files');
});
