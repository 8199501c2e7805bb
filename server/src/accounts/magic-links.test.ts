import { api } from '@pet-social/domain';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { afterAll, expect, test, vi } from 'vitest';
import { createMailer } from '../lib/mail';
import { readSettings } from '../lib/settings';
import { TEST_PASSWORD } from '../testing/members';
import { Client } from '../client/client';
import { startMailServer } from '../testing/mail-server';
import { HOUR } from '../testing/server';
import { listenAs } from '../testing/socket';
import { serverForSuite, serverForTest } from '../testing/suite';
import { removeStaleSignIns } from './expiry';

const MINUTE = HOUR / 60;
const mail = await startMailServer();
afterAll(mail.stop);
const server = serverForSuite({ SMTP_URL: mail.url, PUBLIC_URL: 'https://pets.example.test/' });

async function mailedToken(email, wish = {}) {
  await server.visitor.call(api.sendMagicLink, { body: { email, ...wish } });
  return mail.linkFor(email).split('#token=')[1];
}

const redeem = (token) => server.visitor.call(api.redeemMagicLink, { body: { token } });
const signInByLink = async (email) => new Client(server.url, (await redeem(await mailedToken(email))).token);

test('new and known addresses get the same response and a link to the public address', async () => {
  const member = await server.member();
  for (const email of [member.email, 'new@example.test']) {
    expect(await server.visitor.call(api.sendMagicLink, { body: { email } })).toEqual({ sendsMail: true });
    expect(mail.linkFor(email)).toMatch(/^https:\/\/pets\.example\.test\/app\/magic#token=[\w-]{43}$/);
  }
});

test('a link makes an account for a new address, which goes on to Owner Setup', async () => {
  const { token, passwordRevoked } = await redeem(await mailedToken('first@example.test'));
  expect(passwordRevoked).toBe(false);
  expect((await new Client(server.url, token).callForError(api.getMe)).code).toBe('setup_required');
});

test('a link works once, even when it is redeemed from many places at once', async () => {
  const body = { token: await mailedToken('once@example.test') };
  const responses = await Promise.all([1, 2, 3, 4].map(() => server.visitor.send(api.redeemMagicLink, { body })));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  expect((await server.visitor.callForError(api.redeemMagicLink, { body })).detail).toMatch(/already used/);
});

test('a link lasts ten minutes, and is then removed', async () => {
  const [early, late] = [await mailedToken('slow@example.test'), await mailedToken('slow@example.test')];
  server.skip(9 * MINUTE);
  await redeem(early);
  server.skip(MINUTE);
  await expect(redeem(late)).rejects.toThrow('has expired');
  await removeStaleSignIns.run(server.services, {});
  expect(await server.services.db.run(sql`select from magic_links`)).toBe(0);
});

test('the first link revokes the password and sessions made before it, and later links do not', async () => {
  const squatter = await server.member();
  const { email } = squatter;
  const { closed } = await listenAs(squatter);
  const proof = await redeem(await mailedToken(email));
  expect(proof.passwordRevoked).toBe(true);
  await closed;
  expect((await squatter.callForError(api.getMe)).status).toBe(401);
  expect((await server.visitor.callForError(api.logIn, { body: { email, password: TEST_PASSWORD } })).status).toBe(401);

  const owner = new Client(server.url, proof.token);
  await owner.call(api.setPassword, { body: { password: 'my very own words' } });
  expect((await redeem(await mailedToken(email))).passwordRevoked).toBe(false);
  expect(await owner.call(api.getMe)).toMatchObject({ id: squatter.id, hasPassword: true });
});

test('a link stands in for a forgotten password, but only for a while', async () => {
  const email = 'forgetful@example.test';
  await (await signInByLink(email)).call(api.setPassword, { body: { password: 'soon forgotten' } });
  const back = await signInByLink(email);
  await back.call(api.setPassword, { body: { password: 'written down this time' } });
  await server.visitor.call(api.logIn, { body: { email, password: 'written down this time' } });
  server.skip(HOUR);
  expect((await back.callForError(api.setPassword, { body: { password: 'a borrowed phone' } })).code).toBe(
    'wrong_password',
  );
});

test('a link carries the screen that was asked for, and that a password was forgotten', async () => {
  const email = 'returning@example.test';
  expect(await redeem(await mailedToken(email))).toMatchObject({ returnTo: null, resetsPassword: false });
  const wish = { returnTo: '/owner/mossfern?vouch=1', resetsPassword: true };
  expect(await redeem(await mailedToken(email, wish))).toMatchObject(wish);
  for (const returnTo of ['//evil.example', 'https://evil.example', '/\\evil.example', '/\t/evil.example']) {
    expect((await server.visitor.callForError(api.sendMagicLink, { body: { email, returnTo } })).status).toBe(400);
  }
});

test('a preview says whom a link signs in, and spends nothing', async () => {
  const body = { token: await mailedToken('curious@example.test', { resetsPassword: true }) };
  expect(mail.received.at(-1).subject).toMatch(/new password/);
  const preview = await server.visitor.call(api.previewMagicLink, { body });
  expect(preview).toEqual({ email: 'curious@example.test', authUserId: null });
  await redeem(body.token);
  expect((await server.visitor.callForError(api.previewMagicLink, { body })).code).toBe('link_spent');
});

test('a password change spends the links that were not used', async () => {
  const member = await server.member();
  const token = await mailedToken(member.email);
  await member.call(api.setPassword, { body: { password: 'changed in a hurry', currentPassword: TEST_PASSWORD } });
  await expect(redeem(token)).rejects.toThrow('has expired');
});

test('a link does not let a suspended member in', async () => {
  const { id, email } = await server.member();
  await server.services.db.run(sql`update owners set suspended_at = now() where id = ${id}`);
  await expect(redeem(await mailedToken(email))).rejects.toThrow('suspended');
});

test.each(['a@example.test\r\nBcc: b@example.test', 'a@example.test, b@example.test', 'A <a@example.test>'])(
  'the address %j cannot add a header or a recipient',
  async (email) => {
    expect((await server.visitor.callForError(api.sendMagicLink, { body: { email } })).status).toBe(400);
  },
);

test('an address that the mail server refuses is marked in the form', async () => {
  const problem = await server.visitor.callForError(api.sendMagicLink, { body: { email: 'nobody@example.test' } });
  expect(problem.errors).toEqual({ email: 'Mail cannot be delivered to that address.' });
});

test('a mail server that is down gets a clear message, and its password stays out of the log', async () => {
  const down = await startMailServer();
  await down.stop();
  const { visitor, logLines } = await serverForTest({ SMTP_URL: down.url.replace('//', '//mailer:smtp-secret@') });
  const problem = await visitor.callForError(api.sendMagicLink, { body: { email: 'a@example.test' } });
  expect(problem).toMatchObject({ status: 502, detail: expect.stringContaining('could not be sent') });
  expect(logLines.join()).not.toContain('smtp-secret');
});

test('without a mail server the link is left in the outbox until it is stale', async () => {
  const { visitor, services, skip } = await serverForTest({ IN_MEMORY: '0' });
  const outbox = join(services.settings.DATA_DIR, 'outbox');
  expect(await visitor.call(api.sendMagicLink, { body: { email: 'a@example.test' } })).toEqual({ sendsMail: false });
  const [file] = await readdir(outbox);
  const [, token] = (await readFile(join(outbox, file), 'utf8')).match(/^To: a@example\.test$.*#token=(\S+)$/ms);
  expect(file).toMatch(/\.eml$/);
  await visitor.call(api.redeemMagicLink, { body: { token } });

  skip(25 * HOUR);
  await removeStaleSignIns.run(services, {});
  expect(await readdir(outbox)).toEqual([]);
});

test('the in-memory stand-in prints its mail', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementationOnce(() => {});
  await createMailer(readSettings({ IN_MEMORY: '1' })).send([
    { to: 'a@example.test', subject: 'Hi', text: 'The link' },
  ]);
  expect(printed).toHaveBeenCalledWith(expect.stringMatching(/To: a@example\.test.*The link/s));
});
