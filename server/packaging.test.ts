import { api } from '@pet-social/domain';
import { execFile } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ROOT } from '../scripts/lib/run.js';
import { signUpMember } from './src/testing/members';
import { uploadFile } from './src/client/uploads';
import { makeClip, uploadPhoto } from './src/testing/media';
import { folderForTest, processForTest } from './src/testing/storage';

// Without what npm and the test runner add, as in an operator's shell.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_registry)|NODE_ENV|VITEST|INIT_CWD)/.test(name)),
);
const run = (cwd, [program, ...args], settings) =>
  promisify(execFile)(program, args, { cwd, env: { ...env, ...settings }, maxBuffer: Infinity });

async function expectWorkingCommand(command) {
  const settings = { DATA_DIR: await folderForTest() };
  const server = await processForTest(settings, { script: command });

  const page = await (await fetch(`${server.url}/app/pet/any-screen`)).text();
  const [, scriptPath] = page.match(/<script src="([^"]+)"/);
  const script = await fetch(server.url + scriptPath, { headers: { 'accept-encoding': 'br' } });
  expect([script.status, script.headers.get('content-encoding')]).toEqual([200, 'br']);
  await script.arrayBuffer();

  const member = await signUpMember(server.url);
  const pet = await member.addPet();
  await uploadPhoto(member, pet.id);
  await uploadFile(member, pet.id, await makeClip());
  expect((await member.call(api.getPet, { params: { id: pet.id } })).completeness).toBe(30);

  const elsewhere = await folderForTest();
  await run(elsewhere, [command, 'admin', 'backup', 'tonight'], settings);
  expect(await readdir(join(elsewhere, 'tonight'))).toContain('manifest.json');
  expect(await server.stop()).toBe(0);
}

test("npm pack's tarball installs a command that serves the API and the web app", async () => {
  const folder = await folderForTest();
  await run(ROOT, ['npm', 'pack', '--pack-destination', folder]);
  const [tarball] = await readdir(folder);
  await run(folder, ['npm', 'install', '--global', '--prefix', folder, '--ignore-scripts', `./${tarball}`]);
  await expectWorkingCommand(join(folder, 'bin', 'pet-social-profile'));
});

test('so does a git URL, which builds the last commit from nothing', async () => {
  const folder = await folderForTest();
  await writeFile(join(folder, 'package.json'), '{}');
  await run(folder, ['npm', 'install', `git+${pathToFileURL(join(ROOT, '.git'))}`]);
  await expectWorkingCommand(join(folder, 'node_modules', '.bin', 'pet-social-profile'));
});
