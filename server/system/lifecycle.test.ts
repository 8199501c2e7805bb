import { api } from '@pet-social/domain';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { signUpMember, TEST_PASSWORD } from '../src/testing/members';
import { Client } from '../src/client/client';
import { uploadPhoto } from '../src/testing/media';
import { spawnServer } from '../src/testing/process';
import { listenAs } from '../src/testing/socket';
import { DATABASES, folderForTest, processForTest, storageForSuite } from '../src/testing/storage';
import { about } from '../src/testing/trust';
import { PATIENTLY } from '../src/testing/write-load';

const storage = storageForSuite();

/** A request whose headers the server has taken. Returns the function that sends its body. */
async function halfSentPet(member) {
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' };
  const sending = request(`${member.url}/pets`, { method: 'POST', headers: { ...headers, expect: '100-continue' } });
  await once(sending, 'continue');
  return async () => {
    const [response] = await once(sending.end(JSON.stringify({ name: 'Late', speciesName: 'Snail' })), 'response');
    return response.resume().statusCode;
  };
}

test.each(DATABASES)('SIGTERM finishes the request in hand, and all is there after a restart: %s', async (database) => {
  const env = await storage.fresh(database);
  const first = await processForTest(env);
  const member = await signUpMember(first.url);
  const photo = await uploadPhoto(member, (await member.addPet()).id);
  const { closed } = await listenAs(member);
  const sendTheRest = await halfSentPet(member);

  const stopped = first.stop();
  await closed;
  expect(await sendTheRest()).toBe(201);
  expect(await stopped).toBe(0);
  expect(first.output()).toBe('');

  const second = await processForTest(env);
  expect((await new Client(second.url, member.token).call(api.getMe)).petCount).toBe(2);
  expect((await fetch(second.url + photo.url)).status).toBe(200);
});

test('a second server on one folder is refused, until the first is killed', async () => {
  const env = await storage.fresh('embedded');
  const first = await processForTest(env);
  const member = await signUpMember(first.url);
  await expect(spawnServer(env)).rejects.toThrow(`Another server is using ${env.DATA_DIR}. Stop it`);
  const pet = await member.addPet();

  await first.stop('SIGKILL');
  const second = await processForTest(env);
  expect((await new Client(second.url, member.token).call(api.getPet, about(pet))).name).toBe(pet.name);
});

test('the stand-in leaves nothing in the data folder, and a port in use is explained', async () => {
  const env = { IN_MEMORY: '1', DATA_DIR: await folderForTest() };
  const server = await processForTest(env);
  const member = await signUpMember(server.url);
  await uploadPhoto(member, (await member.addPet()).id);
  await member.call(api.sendMagicLink, { body: { email: member.email } });
  expect(await readdir(env.DATA_DIR)).toEqual([]);

  const again = spawnServer({ ...env, PORT: new URL(server.url).port }, { healthPath: '/never-up' });
  await expect(again).rejects.toThrow(/^Cannot listen on 127\.0\.0\.1:\d+\. .*\n$/);
});

test('a bad setting or an unreachable database stops the start with one line, and no password', async () => {
  await expect(spawnServer({ RATE_LIMITS: 'maybe' })).rejects.toThrow(/^RATE_LIMITS: must be on or off\n$/);
  const DATABASE_URL = `postgres://pets:db-secret@/pets?host=${await folderForTest()}`;
  const { message } = await spawnServer({ DATABASE_URL }).catch((error) => error);
  expect(message).toMatch(/^The database could not be opened: .*\n$/);
  expect(message).not.toContain('db-secret');
});

test('the log names routes, but no password, token, address, signature or place', async () => {
  const env = await storage.fresh('embedded');
  const server = await processForTest({ ...env, LOG_LEVEL: 'debug' }, { keepsLog: true });
  const member = await signUpMember(server.url);
  const { email, token } = member;
  await listenAs(member);
  await member.callForError(api.signUp, { body: { email, password: TEST_PASSWORD } });
  await member.call(api.listLostReports, { query: { lat: 48.137154, lng: 11.576124 } });
  const { url } = await uploadPhoto(member, (await member.addPet()).id);
  await (await fetch(server.url + url)).arrayBuffer();
  await fetch(`${server.url}/no-such-route?token=${token}`);
  await member.call(api.sendMagicLink, { body: { email } });
  const outbox = join(env.DATA_DIR, 'outbox');
  const [, linkToken] = (await readFile(join(outbox, (await readdir(outbox))[0]), 'utf8')).match(/#token=(\S+)/);
  await member.call(api.redeemMagicLink, { body: { token: linkToken } });

  await vi.waitFor(() => expect(server.output()).toContain('"route":"/auth/magic-link/redeem"'), PATIENTLY);
  const signature = new URL(url, server.url).searchParams.get('signature');
  for (const secret of [TEST_PASSWORD, token, linkToken, email, signature, '48.137']) {
    expect(server.output()).not.toContain(secret);
  }
});
