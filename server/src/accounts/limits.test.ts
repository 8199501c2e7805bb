import { api } from '@pet-social/domain';
import { afterAll, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/members';
import { startMailServer } from '../testing/mail-server';
import { serverForSuite, serverForTest } from '../testing/suite';
import { LINKS_TO_ONE_ADDRESS, LOG_INS, PASSWORD_TRIES, SIGN_UPS } from './limits';

const mail = await startMailServer();
afterAll(mail.stop);
const server = serverForSuite({ RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.0/8', SMTP_URL: mail.url });

/** A request as the proxy would pass it on from `forwardedFor`. */
function post({ app }, { path }, forwardedFor, payload) {
  return app.inject({ method: 'POST', url: path, payload, headers: { 'x-forwarded-for': forwardedFor } });
}

async function statusesUpToOneTooMany({ allowed }, attempt) {
  const statuses = [];
  for (let count = 0; count <= allowed; count++) statuses.push((await attempt(count)).statusCode);
  return statuses;
}

const allowedThenLimited = ({ allowed }, status) => [...Array(allowed).fill(status), 429];

test("a stranger's guesses are stopped, and the member still logs in", async () => {
  const { email } = await server.member();
  const guess = () => post(server, api.logIn, '203.0.113.7', { email, password: 'a wrong guess' });
  expect(await statusesUpToOneTooMany(PASSWORD_TRIES, guess)).toEqual(allowedThenLimited(PASSWORD_TRIES, 401));
  expect(Number((await guess()).headers['retry-after'])).toBeGreaterThan(0);
  expect((await post(server, api.logIn, '198.51.100.1', { email, password: TEST_PASSWORD })).statusCode).toBe(200);
});

test.each([
  ['its own forwarded header', (count) => `198.51.100.${count}, 203.0.113.8`],
  ['another address of its IPv6 network', (count) => `2001:db8:0:1::${count + 1}`],
  ['the IPv6 form of its address', (count) => (count % 2 ? '::ffff:203.0.113.9' : '203.0.113.9')],
])('a caller gets no more tries by using %s', async (_, address) => {
  const guess = (count) => post(server, api.logIn, address(count), { email: 'a@example.test', password: 'wrong' });
  expect((await statusesUpToOneTooMany(PASSWORD_TRIES, guess)).at(-1)).toBe(429);
});

test('without a configured proxy the forwarded header is ignored', async () => {
  const direct = await serverForTest({ RATE_LIMITS: 'on' });
  const guess = (count) => post(direct, api.logIn, `203.0.113.${count}`, { email: 'a@example.test', password: 'no' });
  expect((await statusesUpToOneTooMany(PASSWORD_TRIES, guess)).at(-1)).toBe(429);
});

test('one network cannot try account after account', async () => {
  const guess = (count) => post(server, api.logIn, '203.0.113.10', { email: `${count}@example.test`, password: 'no' });
  expect(await statusesUpToOneTooMany(LOG_INS, guess)).toEqual(allowedThenLimited(LOG_INS, 401));
});

test('a crowd of 300 can sign up on one network, and the next is told how long to wait', async () => {
  const signUp = (count) =>
    post(server, api.signUp, '203.0.113.11', { email: `${count}@example.test`, password: TEST_PASSWORD });
  await server.services.rateLimiter.spend(SIGN_UPS, '203.0.113.11', 299);
  expect((await signUp(300)).statusCode).toBe(201);
  expect((await signUp(301)).json()).toMatchObject({
    status: 429,
    detail: expect.stringMatching(/in (1 hour|60 minutes)/),
  });
});

test('strangers cannot flood an inbox, and what they sent still signs the member in', async () => {
  const { email } = await server.member();
  const ask = (count) => post(server, api.sendMagicLink, `192.0.2.${count}`, { email });
  const statuses = await statusesUpToOneTooMany(LINKS_TO_ONE_ADDRESS, ask);
  expect(statuses).toEqual(allowedThenLimited(LINKS_TO_ONE_ADDRESS, 200));
  const token = mail.linkFor(email).split('#token=')[1];
  expect((await post(server, api.redeemMagicLink, '198.51.100.1', { token })).statusCode).toBe(200);
});

test('a mail that failed uses up no limit', async () => {
  const ask = () => post(server, api.sendMagicLink, '192.0.2.200', { email: 'nobody@example.test' });
  expect(new Set(await statusesUpToOneTooMany(LINKS_TO_ONE_ADDRESS, ask))).toEqual(new Set([400]));
});

test("a domain's two spellings share one limit", async () => {
  const spellings = ['lee@müller.example', 'lee@xn--mller-kva.example'];
  const ask = (count) => post(server, api.sendMagicLink, '192.0.2.201', { email: spellings[count % 2] });
  expect((await statusesUpToOneTooMany(LINKS_TO_ONE_ADDRESS, ask)).at(-1)).toBe(429);
});
