import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, shown, test } from './support';
import { expectTabs, logIn, setUpOwner, signUp } from './support/entry';
import { storedText } from './support/storage';

test('a visitor signs up, sets up a profile and stays signed in', async ({ page, server }) => {
  const handle = `u${randomUUID().slice(-8)}`;
  const neighbour = await server.member();
  await page.goto('/');
  await signUp(page, `${handle}@example.test`);
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await page.reload();

  await setUpOwner(page, 'Moss Fern', neighbour.handle);
  await expect(page.getByLabel('Handle')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await setUpOwner(page, 'Moss Fern', `@${handle.toUpperCase()}`);
  await expectTabs(page);

  await page.reload();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(shown(page, `@${handle}`)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /New pet/ })).toBeVisible();
  await expectAccessible(page);
});

test('a wrong or weak password is refused on the form', async ({ page, server }) => {
  const member = await server.member();
  await page.goto('/app');
  await logIn(page, member.email, 'not my password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(member.email);
  await expectAccessible(page);

  await signUp(page, 'new@example.test', 'short');
  await expect(page.getByRole('alert')).toContainText('at least 8 characters');
  await signUp(page, 'new@example.test', 'password');
  await expect(page.getByRole('alert')).toContainText(/common/i);
});

test('a link that a visitor opened is followed after log-in', async ({ page, server }) => {
  const member = await server.member();
  await page.goto('/app/settings/rules');
  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(() => storedText(page)).toContain('/settings/rules');
  await page.reload();
  await logIn(page, member.email);
  await expect(page.getByRole('heading', { name: 'Community rules' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectTabs(page);
});

test('an ended session returns to sign-in', async ({ server, openAs }) => {
  const member = await server.member();
  const page = await openAs(member, '/settings');
  await expect(shown(page, member.email)).toBeVisible();
  await member.call(api.logOut);
  await expect(page.getByRole('button', { name: 'Log in' })).toBeVisible();
});

test('an unknown address offers a way home', async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/no/such/screen');
  await page.getByRole('button', { name: 'Go home' }).click();
  await expectTabs(page);
});
