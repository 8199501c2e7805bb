import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/members';
import { Client } from '../client/client';
import { DAY } from '../testing/server';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';
import { removeStaleSignIns } from './expiry';

const server = serverForSuite({ OPERATOR_CONTACT: 'help@example.test' });

const NEW_PASSWORD = 'a slow walk by the canal';
const signUp = (email, password = TEST_PASSWORD) => server.visitor.send(api.signUp, { body: { email, password } });

async function logIn(email, password = TEST_PASSWORD) {
  const { token } = await server.visitor.call(api.logIn, { body: { email, password } });
  return new Client(server.url, token);
}

test('an email is one account whatever its letter case, even when two sign up at once', async () => {
  const responses = await Promise.all([signUp('Fern@Example.test'), signUp(' fern@example.TEST ')]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await logIn('FERN@example.test')).token).toMatch(/^[\w-]{43}$/);
});

test.each([
  ['too short', 'wren42!', /at least 8/],
  ['seven joined emoji', '👩‍👩‍👧'.repeat(7), /at least 8/],
  ['too long', 'wren'.repeat(32) + '!', /at most 128/],
  ['common', 'password', /too common/],
  ['common, in capitals', 'QWERTYUIOP', /too common/],
])('a password that is %s is refused beside its field', async (_, password, message) => {
  const problem = await server.visitor.callForError(api.signUp, { body: { email: 'weak@example.test', password } });
  expect(problem).toMatchObject({ status: 400, errors: { password: expect.stringMatching(message) } });
});

test('any characters will do, and all 128 count however their accents were typed', async () => {
  const password = 'é'.repeat(128);
  await signUp('long@example.test', password);
  await logIn('long@example.test', password.normalize('NFD'));
  await expect(logIn('long@example.test', `${password.slice(0, -1)}e`)).rejects.toThrow('wrong_credentials');
});

test('a wrong password and an unknown email get the same error', async () => {
  const { email } = await server.member();
  const wrong = await server.visitor.callForError(api.logIn, { body: { email, password: NEW_PASSWORD } });
  const body = { email: 'unknown@example.test', password: NEW_PASSWORD };
  expect(wrong.status).toBe(401);
  expect(await server.visitor.callForError(api.logIn, { body })).toEqual(wrong);
});

test('passwords are stored as Argon2id, and tokens hashed', async () => {
  const { email, token } = await server.member();
  const stored = await server.services.db.one(sql`
    select password_hash, token_hash from accounts a join sessions s on s.account_id = a.id where email = ${email}`);
  expect(stored.password_hash).toMatch(/^\$argon2id\$/);
  expect([stored.token_hash.toString(), stored.token_hash.toString('base64url')]).not.toContain(token);
});

test('log-out ends that session and its socket, and no other', async () => {
  const phone = await server.member();
  const laptop = await logIn(phone.email);
  const { closed } = await listenAs(phone);
  await phone.call(api.logOut);
  await closed;
  expect((await phone.callForError(api.getMe)).status).toBe(401);
  expect((await laptop.call(api.getMe)).id).toBe(phone.id);
});

test('changing the password needs the current one, and signs the other devices out', async () => {
  const phone = await server.member();
  const laptop = await logIn(phone.email);
  const { closed } = await listenAs(laptop);
  for (const currentPassword of [undefined, 'not this one']) {
    const problem = await phone.callForError(api.setPassword, { body: { password: NEW_PASSWORD, currentPassword } });
    expect(problem).toMatchObject({ status: 400, errors: { currentPassword: expect.any(String) } });
  }
  const weak = await phone.callForError(api.setPassword, {
    body: { password: 'iloveyou', currentPassword: TEST_PASSWORD },
  });
  expect(weak.code).toBe('weak_password');

  await phone.call(api.setPassword, { body: { password: NEW_PASSWORD, currentPassword: TEST_PASSWORD } });
  await closed;
  expect((await laptop.callForError(api.getMe)).status).toBe(401);
  expect((await phone.call(api.getMe)).id).toBe(phone.id);
  await expect(logIn(phone.email)).rejects.toThrow('wrong_credentials');
  await logIn(phone.email, NEW_PASSWORD);
});

test('a password change that is sent again after a lost reply succeeds', async () => {
  const member = await server.member();
  const body = { password: NEW_PASSWORD, currentPassword: TEST_PASSWORD };
  await member.call(api.setPassword, { body });
  await member.call(api.setPassword, { body });
  await logIn(member.email, NEW_PASSWORD);

  const withOldPassword = await member.callForError(api.setPassword, {
    body: { ...body, password: 'yet another one' },
  });
  expect(withOldPassword.code).toBe('wrong_password');
});

test('a suspended member is told whom to contact, but only after giving the right password', async () => {
  const { id, email } = await server.member();
  await server.services.db.run(sql`update owners set suspended_at = now() where id = ${id}`);
  await expect(logIn(email, NEW_PASSWORD)).rejects.toThrow('wrong_credentials');
  expect(await server.visitor.callForError(api.logIn, { body: { email, password: TEST_PASSWORD } })).toMatchObject({
    status: 403,
    code: 'suspended',
    detail: expect.stringContaining('help@example.test'),
  });
});

test('a session ends after 90 days without use, and is then removed', async () => {
  const [idle, regular] = [await server.member(), await server.member()];
  server.skip(89 * DAY);
  await regular.call(api.getMe);
  server.skip(2 * DAY);
  expect((await idle.callForError(api.getMe)).status).toBe(401);

  await removeStaleSignIns.run(server.services, {});
  expect(await server.services.db.run(sql`select from sessions`)).toBe(1);
  expect((await regular.call(api.getMe)).id).toBe(regular.id);
});
