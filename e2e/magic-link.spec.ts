import { api, MAGIC_LINK_MINUTES } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { subscribe } from '../server/src/testing/mail';
import { startMailServer } from '../server/src/testing/mail-server';
import { startTestServer, type TestServer } from '../server/src/testing/server';
import { expect, expectAccessible, shown, test } from './support';
import { expectTabs, logIn, setUpOwner } from './support/entry';
import { mailingServer } from './support/mailing';

test.describe.configure({ mode: 'default' });

const { mail, mailing } = mailingServer();

async function askForLink(page: Page, server: TestServer, email: string, path = '') {
  await page.goto(server.url + path);
  await sendLink(page, 'Get a magic link instead', email);
}

async function sendLink(page: Page, way: string, email: string) {
  await page.getByRole('button', { name: way }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send link' }).click();
}

async function openLink(page: Page, email: string) {
  await page.goto(mail.linkFor(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a mailed link signs a newcomer in after a tap, and only once', async ({ page }) => {
  await askForLink(page, mailing, 'fern@example.test');
  await expect(shown(page, 'Check your email')).toBeVisible();
  await page.goto(mail.linkFor('fern@example.test'));
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
  await page.reload();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await setUpOwner(page, 'Fern', 'fern');
  await expectTabs(page);
  expect(page.url()).not.toContain('token');

  await page.goto(mail.linkFor('fern@example.test'));
  await expect(page.getByRole('alert')).toContainText('already used');
});

test('the first link says that the old password is gone, and offers a new one', async ({ page }) => {
  const { email } = await mailing.member();
  await mailing.visitor.call(api.sendMagicLink, { body: { email } });
  await openLink(page, email);
  await expect(shown(page, 'Your old password no longer works')).toBeVisible();
  await page.getByLabel('New password').fill('a hedge full of beetles');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expectTabs(page);

  await page.goto(`${mailing.url}/app/settings`);
  await page.getByRole('button', { name: 'Log out' }).click();
  await logIn(page, email, 'a hedge full of beetles');
  await expectTabs(page);
});

test('Forgot your password ends at New password every time, also after a link that expired', async ({ page }) => {
  const member = await mailing.member();
  await subscribe(mail, member, {});
  await mailing.visitor.call(api.sendMagicLink, { body: { email: member.email, resetsPassword: true } });
  mailing.skip((MAGIC_LINK_MINUTES + 1) * 60_000);
  await page.goto(mail.linkFor(member.email));

  for (const way of ['Ask for a new link', 'Forgot your password?']) {
    const password = `chosen after ${way}`;
    await sendLink(page, way, member.email);
    await expect(shown(page, 'Check your email')).toBeVisible();
    await openLink(page, member.email);
    await page.getByLabel('New password').fill(password);
    await page.getByRole('button', { name: 'Save password' }).click();
    await expectTabs(page);
    await mailing.visitor.call(api.logIn, { body: { email: member.email, password } });
    await page.goto(`${mailing.url}/app/settings`);
    await page.getByRole('button', { name: 'Log out' }).click();
  }
});

test('a shared link is where a newcomer lands, query included, though the mail opens in another browser', async ({
  page,
  browser,
}) => {
  const { handle } = await mailing.member();
  await askForLink(page, mailing, 'invited@example.test', `/app/owner/${handle}?vouch=1`);
  await expect(shown(page, 'Check your email')).toBeVisible();

  const elsewhere = await browser.newPage();
  await openLink(elsewhere, 'invited@example.test');
  await expect(elsewhere.getByLabel('Display name')).toBeVisible();
  await elsewhere.reload();
  await setUpOwner(elsewhere, 'Ivy', 'invited');
  await expect(elsewhere).toHaveURL(new RegExp(`/owner/${handle}`));
  await expect(elsewhere.getByRole('dialog', { name: /Vouch for/ })).toBeVisible();
  await elsewhere.close();
});

test("another account's link asks before it switches, and then ends the first session", async ({ openAs }) => {
  const [current, other] = [await mailing.member(), await mailing.member()];
  await subscribe(mail, other, {});
  await mailing.visitor.call(api.sendMagicLink, { body: { email: other.email } });
  const page = await openAs(current);
  await page.goto(mail.linkFor(other.email));
  await expect(shown(page, new RegExp(`signed in as ${current.email}.*${other.email}`))).toBeVisible();
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await expectTabs(page);
  await current.call(api.getMe);

  await page.goto(mail.linkFor(other.email));
  await page.getByRole('button', { name: 'Switch account' }).click();
  await expectTabs(page);
  await page.goto('/app/settings');
  await expect(shown(page, other.email)).toBeVisible();
  expect((await current.callForError(api.getMe)).status).toBe(401);
});

test('an expired link says so, and leads to a new one', async ({ page }) => {
  await mailing.visitor.call(api.sendMagicLink, { body: { email: 'late@example.test' } });
  mailing.skip((MAGIC_LINK_MINUTES + 1) * 60_000);
  await page.goto(mail.linkFor('late@example.test'));
  await expect(page.getByRole('alert')).toContainText('expired');
  await page.getByRole('button', { name: 'Ask for a new link' }).click();
  await expect(page.getByRole('button', { name: 'Send link' })).toBeVisible();
});

test('a server without mail says that it sends none', async ({ page, server }) => {
  await askForLink(page, server, 'fern@example.test');
  await expect(shown(page, 'This server sends no email')).toBeVisible();
});

test('a mail server that is down gets a clear message', async ({ page }) => {
  const down = await startMailServer();
  const server = await startTestServer({ SMTP_URL: down.url, LOG_LEVEL: 'silent' });
  await down.stop();
  try {
    await askForLink(page, server, 'fern@example.test');
    await expect(page.getByRole('alert')).toContainText(/mail/);
  } finally {
    await server.stop();
  }
});
