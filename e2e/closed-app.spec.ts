import { api } from '@pet-social/domain';
import { followedPet } from '../server/src/testing/followers';
import { lostAndSeen } from '../server/src/testing/trust';
import { expect, expectAccessible, shown, test } from './support';
import { logIn } from './support/entry';
import { mailingServer } from './support/mailing';

test.describe('by mail', () => {
  const { mail, mailing } = mailingServer();

  test('the first follow offers mail, which a confirmed address gets until it unsubscribes', async ({
    openAs,
    page: inbox,
  }) => {
    const [owner, aunt] = [await mailing.member(), await mailing.member()];
    const pet = await owner.addPet();
    const page = await openAs(aunt, `/pet/${pet.id}`);
    await page.getByRole('button', { name: 'Follow', exact: true }).click();
    await page.getByRole('switch', { name: 'Email me about lost pets' }).check();
    await page.getByRole('radio', { name: 'Weekly' }).click();
    await page.getByRole('button', { name: 'Send me a link' }).click();
    await expect(shown(page, 'Check your email')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Done' }).click();

    // The mail opens in a browser where she is not signed in.
    await inbox.goto(mail.linkFor(aunt.email));
    await inbox.getByRole('button', { name: 'Log in here' }).click();
    await logIn(inbox, aunt.email);
    await inbox.getByRole('button', { name: 'Confirm my address' }).click();
    await inbox.getByRole('button', { name: 'Choose what to get by email' }).click();
    await expect(inbox.getByRole('radio', { name: 'Weekly' })).toBeChecked();
    await expect(shown(inbox, /^Confirmed$/)).toBeVisible();
    await expectAccessible(inbox);

    await lostAndSeen(owner, pet, []);
    await expect.poll(() => mail.mailTo(aunt.email).at(-1)?.subject).toBe('Quill is lost');
    await inbox.goto('about:blank');
    await inbox.setContent(String(mail.mailTo(aunt.email).at(-1)?.html));
    await expectAccessible(inbox);
    await inbox.getByRole('link', { name: 'Unsubscribe' }).click();
    await inbox.getByRole('button', { name: 'Unsubscribe' }).click();
    await inbox.getByRole('link', { name: 'Open email settings' }).click();
    await expect(inbox.getByRole('switch', { name: 'Email me about lost pets' })).not.toBeChecked();
    expect(await aunt.call(api.getMe)).toMatchObject({ emailUrgent: false, emailDigest: 'weekly' });
  });
});

test('the title has the unread count on any screen, until it is read or the member logs out', async ({
  server,
  openAs,
}) => {
  const { owner, follower, pet, edit } = await followedPet(server);
  await edit({ bio: 'Naps a lot.' });
  const page = await openAs(follower, '/settings');
  await expect(page).toHaveTitle('(1) Pet Social Profile');
  await follower.call(api.markNotificationsRead);
  await expect(page).toHaveTitle('Pet Social Profile');
  await lostAndSeen(owner, pet, []);
  await expect(page).toHaveTitle('(1) Pet Social Profile');
  await page.getByRole('button', { name: 'Log out' }).click();
  await expect(page).toHaveTitle('Pet Social Profile');
});

test('the web build has what a browser needs to install it', async ({ page }) => {
  await page.goto('/app/');
  const { url, errors, data = '' } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ display: 'standalone', icons: [{ sizes: '192x192' }, { sizes: '512x512' }] });
  for (const { src } of manifest.icons) {
    expect((await page.request.get(new URL(src, url).href)).headers()['content-type']).toBe('image/png');
  }
});
