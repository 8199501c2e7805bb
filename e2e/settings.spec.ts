import { api } from '@pet-social/domain';
import { TEST_PASSWORD } from '../server/src/testing/members';
import { expect, expectAccessible, shown, test } from './support';
import { expectTabs, logIn } from './support/entry';
import { storedText } from './support/storage';

test('a password is changed only with the current one, and works at the next log-in', async ({ server, openAs }) => {
  const member = await server.member();
  const page = await openAs(member, '/settings');
  await expectAccessible(page);
  await page.getByRole('button', { name: /Change password/ }).click();
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('a hedge full of beetles');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByLabel('Current password')).toHaveAttribute('aria-invalid', 'true');

  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('button', { name: 'Log out' }).click();
  await logIn(page, member.email, 'a hedge full of beetles');
  await expectTabs(page);
  expect(await member.callForError(api.getMe)).toMatchObject({ status: 401 });
});

test('a visitor reads the rules and the privacy notice before signing up', async ({ page, server }) => {
  await page.goto('/app');
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('moss@example.test');
  for (const [link, words] of [
    ['Community rules', 'Be kind'],
    ['Privacy notice', 'For how long'],
  ] as const) {
    await page.getByRole('link', { name: link }).click();
    await expect(shown(page, words)).toBeVisible();
    await expect(shown(page, 'operator@example.test')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('moss@example.test');

  const { settings } = server.services;
  settings.PRIVACY_URL = `${server.url}/our-notice`;
  await page.goto('/app/privacy');
  await expect(shown(page, settings.PRIVACY_URL))
    .toBeVisible()
    .finally(() => delete settings.PRIVACY_URL);
  await expect(shown(page, 'For how long')).toBeHidden();
});

test('deleting an account asks first, then hides it and empties the device', async ({ server, openAs }) => {
  const [member, neighbour] = await Promise.all([server.member(), server.member()]);
  const params = { id: (await member.addPet()).id };
  const page = await openAs(member, '/settings/delete');
  await expect(shown(page, /Your pets, with their photos/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await neighbour.call(api.getPet, { params });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('button', { name: 'Log in' })).toBeVisible();
  expect(await neighbour.callForError(api.getPet, { params })).toMatchObject({ status: 404 });
  await expect.poll(() => storedText(page)).toBe('[]');
});

test('home area, radius and location sharing are checked, saved and shown again', async ({ server, openAs }) => {
  const member = await server.member({ homeLat: 51.5, homeLng: -0.12 });
  const page = await openAs(member, '/settings');
  const radius = page.getByLabel('Alert radius');
  await page.getByRole('button', { name: /Home area/ }).click();
  await expect(radius).toHaveValue('10');
  await page.getByRole('textbox', { name: 'Home area' }).fill('51.5, 0.3');
  await page.getByRole('switch', { name: 'Share my location' }).click();
  await radius.fill('51');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('from 1 to 50');
  await expectAccessible(page);

  await radius.fill('25');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /Home area/ }).click();
  await expect(radius).toHaveValue('25');
  await expect
    .poll(() => member.call(api.getMe))
    .toMatchObject({ homeLat: 51.5, homeLng: 0.3, alertRadiusKm: 25, sharesLocation: false });
});

test('typed text is not lost without a question', async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/settings');
  await page.getByRole('button', { name: /Home area/ }).click();
  await page.getByLabel('Alert radius').fill('25');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Alert radius')).toHaveValue('25');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL('/app/settings/area');
  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page).toHaveURL('/app/settings');
});
