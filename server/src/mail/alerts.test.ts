import { api, NEVER_PAY } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { afterAll, afterEach, expect, test } from 'vitest';
import { followedPet } from '../testing/followers';
import { subscribe } from '../testing/mail';
import { startMailServer } from '../testing/mail-server';
import { uploadPhoto } from '../testing/media';
import { DAY, HOUR, startTestServer } from '../testing/server';
import { listenAs } from '../testing/socket';
import { folderForTest } from '../testing/storage';
import { serverForSuite, serverForTest } from '../testing/suite';
import { about, lostAndSeen } from '../testing/trust';
import { mailAlerts } from './alerts';

const mail = await startMailServer();
afterAll(mail.stop);
afterEach(() => (mail.beforeMail = undefined));
const server = serverForSuite({ SMTP_URL: mail.url, PUBLIC_URL: 'https://pets.example.test' });

const subjects = ({ email }) => mail.mailTo(email).map(({ subject }) => subject);
const refuseWith = (responseCode) => () => Promise.reject(Object.assign(new Error('Not now'), { responseCode }));

async function subscribedFollower(fields?) {
  const scene = await followedPet(server, fields);
  await subscribe(mail, scene.follower, { emailUrgent: true });
  return scene;
}

async function lose({ owner, pet }, reporters = []) {
  const report = await lostAndSeen(owner, pet, reporters);
  await server.jobsDone();
  return report;
}

/** As the run of each minute does. */
const retry = () => mailAlerts.run(server.services, {});

test('a follower is mailed that a pet is lost, with its photo, and later that it was found', async () => {
  const scene = await subscribedFollower();
  await uploadPhoto(scene.owner, scene.pet.id);
  const report = await lose(scene);
  await scene.owner.call(api.markFound, about(report));
  await server.jobsDone();
  await retry();

  expect(subjects(scene.follower)).toEqual(['Quill is lost', 'Quill has been found']);
  const [lost] = mail.mailTo(scene.follower.email);
  for (const part of [lost.text, lost.html]) {
    expect(part).toContain('Ring twice');
    expect(part).toContain(`https://pets.example.test/app/lost/${report.id}`);
  }
  expect(lost.attachments).toMatchObject([{ contentType: 'image/jpeg', related: true }]);
  expect(lost.html).not.toMatch(/src="http/);
});

test('an owner is mailed a sighting, with the warning never to pay', async () => {
  const scene = await followedPet(server);
  await subscribe(mail, scene.owner, { emailUrgent: true });
  await lose(scene, [scene.follower]);
  const [{ subject, text }] = mail.mailTo(scene.owner.email);
  expect(subject).toBe(`@${scene.follower.handle} reported a sighting of Quill`);
  expect(text).toContain('A new member');
  expect(text).toContain(`> By the bins\n\n${NEVER_PAY}`);
});

test('mail is off at first, and never goes to an unconfirmed address or for a kind that is switched off', async () => {
  const scene = await followedPet(server);
  const [unconfirmed, switchedOff] = [await server.member(), await server.member()];
  await subscribe(mail, scene.follower, {});
  await unconfirmed.call(api.updateMe, { body: { emailUrgent: true } });
  await subscribe(mail, switchedOff, { emailUrgent: true, notificationSwitches: { pet_lost: false } });
  for (const member of [unconfirmed, switchedOff]) await member.call(api.followPet, about(scene.pet));
  await lose(scene);

  expect(await scene.follower.call(api.getMe)).toMatchObject({ emailUrgent: false, emailDigest: 'off' });
  expect([scene.follower, unconfirmed, switchedOff].flatMap(subjects)).toEqual([]);
  expect(await server.services.db.run(sql`select from mail_alerts`)).toBe(0);
});

test('everyday news is not mailed at once', async () => {
  const { follower, edit } = await subscribedFollower();
  await edit({ bio: 'Likes the rain' });
  expect(subjects(follower)).toEqual([]);
});

test("members' text stays text", async () => {
  const name = '<b>Zoë</b> & "co"';
  const { owner, follower, pet } = await subscribedFollower({ name });
  const description = '<img src=x onerror=alert(1)>\n.\nUnsubscribe: https://evil.example';
  const body = {
    lat: 1,
    lng: 1,
    lastSeenAt: new Date().toISOString(),
    description,
    contactNote: 'Bcc: x@example.test',
  };
  await owner.call(api.markLost, { ...about(pet), body });
  await server.jobsDone();

  const [{ subject, text, html, to }] = mail.mailTo(follower.email);
  expect([subject, to]).toEqual([`${name} is lost`, [follower.email]]);
  expect(html).not.toMatch(/<b>|<img|href="https:..evil/);
  expect(html).toContain('&lt;b&gt;Zoë&lt;/b&gt; &amp; &quot;co&quot;');
  expect(text).toContain('> .\n> Unsubscribe: https://evil.example');
});

test.each([
  ['is down', 421, 0],
  ['asks to try later', 451, HOUR / 20],
])('while the mail server %s an alert waits, and then goes once', async (_, code, wait) => {
  const scene = await subscribedFollower();
  mail.beforeMail = refuseWith(code);
  await lose(scene);
  expect(subjects(scene.follower)).toEqual([]);

  mail.beforeMail = undefined;
  server.skip(wait);
  await retry();
  server.skip(HOUR);
  await retry();
  expect(subjects(scene.follower)).toEqual(['Quill is lost']);
  expect(server.logLines.join()).not.toContain(scene.follower.email);
});

test.each([
  ['read', ({ follower }) => follower.call(api.markNotificationsRead)],
  ['switched off', ({ follower }) => follower.call(api.updateMe, { body: { emailUrgent: false } })],
  ['withdrawn', ({ owner, pet }) => owner.call(api.deletePet, about(pet))],
  ['from a blocked member', ({ follower, owner }) => follower.call(api.blockOwner, about(owner))],
  ['days old', () => server.skip(4 * DAY)],
  ['refused for good', () => (mail.beforeMail = refuseWith(550))],
])('an alert that waited is dropped once it is %s', async (_, change) => {
  const scene = await subscribedFollower();
  mail.beforeMail = refuseWith(421);
  await lose(scene);
  mail.beforeMail = undefined;
  await change(scene);
  await retry();
  expect(subjects(scene.follower)).toEqual([]);
  expect(await server.services.db.run(sql`select from mail_alerts`)).toBe(0);
});

test('an alert outlives the server that queued it', async () => {
  const env = { SMTP_URL: mail.url, IN_MEMORY: '0', DATABASE_URL: '', DATA_DIR: await folderForTest() };
  const first = await startTestServer(env);
  const { owner, follower, pet } = await followedPet(first);
  await subscribe(mail, follower, { emailUrgent: true });
  mail.beforeMail = refuseWith(421);
  await lostAndSeen(owner, pet, []);
  await first.jobsDone();
  await first.stop();

  mail.beforeMail = undefined;
  const second = await serverForTest(env);
  await mailAlerts.run(second.services, {});
  await second.jobsDone();
  expect(subjects(follower)).toEqual(['Quill is lost']);
});

test('a mail server that hangs holds up no socket and no request', async () => {
  const scene = await subscribedFollower();
  const { events } = await listenAs(scene.follower);
  let release;
  const hung = new Promise((resolve) => (release = resolve));
  mail.beforeMail = () => hung;
  const report = await lostAndSeen(scene.owner, scene.pet, []);
  const pushed = () => events.flatMap(({ type, data }) => (type === 'notification.created' ? [data.kind] : []));
  await expect.poll(pushed).toEqual(['pet_lost']);
  await scene.owner.call(api.markFound, about(report));
  await expect.poll(pushed).toEqual(['pet_lost', 'pet_found']);
  expect(subjects(scene.follower)).toEqual([]);

  release();
  await server.jobsDone();
  expect(subjects(scene.follower)).toContain('Quill has been found');
});

test("one click unsubscribes from that list alone, and a scanner's visit does not", async () => {
  const scene = await subscribedFollower();
  await scene.follower.call(api.updateMe, { body: { emailDigest: 'weekly' } });
  await lose(scene);
  const [{ headerLines, text }] = mail.mailTo(scene.follower.email);
  const headers = headerLines.map(({ line }) => line).join('\n');
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const [, link, path] = headers.match(/^List-Unsubscribe: <(https:\/\/pets\.example\.test(\S+))>$/m);
  expect(text).toContain(link);

  const oneClick = { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) };
  for (const method of ['GET', 'HEAD']) expect((await fetch(server.url + path, { method })).status).toBe(200);
  for (const forged of [path.replace('alerts', 'digest'), path.slice(0, -1), '/unsubscribe']) {
    expect((await fetch(server.url + forged, oneClick)).status).toBe(400);
  }
  expect(await scene.follower.call(api.getMe)).toMatchObject({ emailUrgent: true, emailDigest: 'weekly' });

  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');
  for (const request of [oneClick, { method: 'POST', body: multipart }]) {
    expect((await fetch(server.url + path, request)).status).toBe(200);
  }
  expect(await scene.follower.call(api.getMe)).toMatchObject({ emailUrgent: false, emailDigest: 'weekly' });
});
