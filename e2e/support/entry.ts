import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../server/src/testing/members';

async function enterCredentials(page: Page, email: string, password: string, button: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: button }).click();
}

export function logIn(page: Page, email: string, password = TEST_PASSWORD): Promise<void> {
  return enterCredentials(page, email, password, 'Log in');
}

export async function signUp(page: Page, email: string, password = TEST_PASSWORD): Promise<void> {
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await enterCredentials(page, email, password, 'Create account');
}

export async function setUpOwner(page: Page, displayName: string, handle: string): Promise<void> {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export function expectTabs(page: Page): Promise<void> {
  return expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
