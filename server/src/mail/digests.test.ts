import { api } from '@pet-social/domain';
import { afterAll, expect, test } from 'vitest';
import { followedPet } from '../testing/followers';
import { subscribe } from '../testing/mail';
import { startMailServer } from '../testing/mail-server';
import { uploadPhoto } from '../testing/media';
import { DAY, HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { about, lostAndSeen } from '../testing/trust';
import { mailDigests, MAX_DIGEST_ITEMS } from './digests';

const mail = await startMailServer();
afterAll(mail.stop);
const server = serverForSuite({ SMTP_URL: mail.url });

async function reader(emailDigest = 'daily') {
  const scene = await followedPet(server);
  await subscribe(mail, scene.follower, { emailDigest });
  return scene;
}

/** The member's digests so far, after this much more time. */
async function digestsAfter(milliseconds, { email }) {
  await server.jobsDone();
  server.skip(milliseconds);
  await mailDigests.run(server.services, {});
  await server.jobsDone();
  return mail.mailTo(email);
}

test('a daily digest has the unread news with its picture, once, and no news is no mail', async () => {
  const { owner, follower, pet, edit } = await reader();
  await uploadPhoto(owner, pet.id);
  expect(await digestsAfter(23 * HOUR, follower)).toEqual([]);

  const [digest] = await digestsAfter(HOUR, follower);
  const [news] = (await follower.call(api.listNotifications)).items;
  expect(digest.subject).toBe(`Today: ${news.text}`);
  expect(digest.text).toContain(`${server.url}/app/pet/${pet.id}`);
  expect(digest.attachments).toHaveLength(1);
  expect(await digestsAfter(DAY, follower)).toHaveLength(1);

  await edit({ tricks: ['Rolls over'] });
  const [, next] = await digestsAfter(DAY, follower);
  expect(next.text).toContain('Rolls over');
  expect(next.text).not.toContain(news.text);
});

test('a weekly digest waits a week, and saving other settings does not put it off', async () => {
  const { follower, edit } = await reader('weekly');
  await edit({ bio: 'Likes the rain' });
  expect(await digestsAfter(6 * DAY, follower)).toEqual([]);
  await follower.call(api.updateMe, { body: { bio: 'Aunt', emailDigest: 'weekly' } });
  expect(await digestsAfter(DAY, follower)).toMatchObject([{ subject: expect.stringMatching(/^This week: Quill/) }]);
});

test.each([
  ['read', ({ follower }) => follower.call(api.markNotificationsRead)],
  ['muted', ({ follower, params }) => follower.call(api.followPet, { params, body: { muted: true } })],
  ['unfollowed', ({ follower, params }) => follower.call(api.unfollowPet, { params })],
  [
    'switched off',
    ({ follower }) => follower.call(api.updateMe, { body: { notificationSwitches: { pet_updated: false } } }),
  ],
  ['withdrawn', ({ edit }) => edit({ tricks: [] })],
])('news that was %s is in no digest and no background check', async (_, change) => {
  const scene = await reader();
  await scene.edit({ tricks: ['Rolls over'] });
  expect((await scene.follower.call(api.listPendingNews)).items).toHaveLength(1);
  await change(scene);
  expect((await scene.follower.call(api.listPendingNews)).items).toEqual([]);
  expect(await digestsAfter(DAY, scene.follower)).toEqual([]);
});

test('a lost pet leads, the rest is counted, and a pet that was found is not also shown as lost', async () => {
  const { owner, follower, pet } = await reader();
  const report = await lostAndSeen(owner, pet, []);
  await server.jobsDone();
  for (let index = 0; index < MAX_DIGEST_ITEMS + 1; index++) {
    const other = await owner.addPet({ name: `Moss ${index}` });
    await follower.call(api.followPet, about(other));
    await owner.call(api.updatePet, { ...about(other), body: { bio: 'Naps' } });
  }
  const [{ subject, text }] = await digestsAfter(DAY, follower);
  expect(subject).toBe('Today: Quill is lost');
  expect(text).toContain('See 2 more updates');

  await owner.call(api.markFound, about(report));
  await server.jobsDone();
  const kinds = (await follower.call(api.listPendingNews)).items.map(({ kind }) => kind);
  expect(kinds).toEqual(['pet_found', ...Array(MAX_DIGEST_ITEMS + 1).fill('pet_updated')]);
});

test('days with the server off end in one digest, also when two servers look at once', async () => {
  const { follower, edit } = await reader();
  await edit({ bio: 'Likes the rain' });
  server.skip(5 * DAY);
  await Promise.all([1, 2].map(() => mailDigests.run(server.services, {})));
  await edit({ tricks: ['Rolls over'] });
  expect(await digestsAfter(HOUR, follower)).toHaveLength(1);
  expect(await digestsAfter(DAY, follower)).toHaveLength(2);
});
