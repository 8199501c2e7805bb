import { api, MAGIC_LINK_MINUTES } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { startMailServer, type MailServer } from '../server/src/testing/mail-server';
import { startTestServer, type TestServer } from '../server/src/testing/server';
import { expect, expectAccessible, shown, test } from './support';
import { expectTabs, logIn, setUpOwner } from './support/entry';

test.describe.configure({ mode: 'default' });

let mail: MailServer;
let mailing: TestServer;

test.beforeAll(async () => {
  mail = await startMailServer();
  mailing = await startTestServer({ SMTP_URL: mail.url });
});

test.afterAll(async () => {
  await mailing.stop();
  await mail.stop();
});

async function askForLink(page: Page, server: TestServer, email: string) {
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Get a magic link instead' }).click();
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

  await openLink(page, 'fern@example.test');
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

test('an expired link says so, and leads to a new one', async ({ page }) => {
  await mailing.visitor.call(api.sendMagicLink, { body: { email: 'late@example.test' } });
  mailing.skip((MAGIC_LINK_MINUTES + 1) * 60_000);
  await openLink(page, 'late@example.test');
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
