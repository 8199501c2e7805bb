import { api } from '@pet-social/domain';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { sendToServer } from '../src/cli/admin-channel';
import { signUpMember, TEST_PASSWORD } from '../src/testing/members';
import { Client } from '../src/client/client';
import { runAdmin } from '../src/testing/process';
import { listenAs } from '../src/testing/socket';
import { DATABASES, folderForTest, processForTest, storageForSuite } from '../src/testing/storage';

const storage = storageForSuite();

test.each(DATABASES)('commands work while the server runs, and after it is killed: %s', async (database) => {
  const env = await storage.fresh(database);
  const server = await processForTest(env);
  const member = await signUpMember(server.url);
  const { closed } = await listenAs(member);

  expect(await runAdmin(env, 'suspend', member.handle)).toMatchObject({ code: 0 });
  await closed;
  expect((await member.callForError(api.getMe)).status).toBe(401);
  expect(await runAdmin(env, 'suspend', 'no_such_owner')).toEqual({ code: 1, output: expect.stringMatching(/^.+\n$/) });

  await server.stop('SIGKILL');
  expect(await runAdmin(env, 'unsuspend', member.handle)).toMatchObject({ code: 0 });
  const again = new Client((await processForTest(env)).url);
  expect((await again.send(api.logIn, { body: { email: member.email, password: TEST_PASSWORD } })).status).toBe(200);
});

test('the running server obeys only whoever can read its data folder', async () => {
  const env = await storage.fresh('embedded');
  const member = await signUpMember((await processForTest(env)).url);
  const door = join(env.DATA_DIR, 'admin.json');
  expect((await stat(door)).mode & 0o077).toBe(0);

  const elsewhere = await folderForTest();
  const { port } = JSON.parse(await readFile(door, 'utf8'));
  await writeFile(join(elsewhere, 'admin.json'), JSON.stringify({ port, key: '00'.repeat(32) }));
  await expect(sendToServer(elsewhere, { name: 'suspend', values: [member.handle] })).rejects.toThrow(
    'did not respond',
  );
  expect((await member.call(api.getMe)).id).toBe(member.id);
});

test('a command aimed at no data says so, and makes no database', async () => {
  const DATA_DIR = join(await folderForTest(), 'mistyped');
  expect(await runAdmin({ DATA_DIR }, 'backup')).toEqual({ code: 1, output: expect.stringContaining('no data in') });
  await expect(stat(DATA_DIR)).rejects.toThrow('ENOENT');
});
