import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { spawnServer } from '../server/src/testing/process';
import { expect, shown, test } from './support';
import { expectTabs, setUpOwner, signUp } from './support/entry';
import { addPetInApp, editBioInApp, expectPercent, pickPhoto } from './support/pets';

const BIO = 'Snuffles through the hedge every night at ten.';

async function joinAs(page: Page, url: string, displayName: string, handle: string) {
  await page.goto(url);
  await signUp(page, `${handle}@example.test`);
  await setUpOwner(page, displayName, handle);
  await expectTabs(page);
}

async function addPhoto(page: Page) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /Photo or video/ }).click();
  await pickPhoto(page);
}

test('two members sign up, add, follow, hear and vouch, and it all survives a restart', async ({
  page: owner,
  browser,
}) => {
  test.slow();
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'pet-social-'));
  let server = await spawnServer({ DATA_DIR });
  const follower = await browser.newPage();
  try {
    await test.step('the owner adds a pet and a photo', async () => {
      await joinAs(owner, server.url, 'Moss Fern', 'mossfern');
      await addPetInApp(owner, 'Quill', 'Hedgehog');
      await expectPercent(owner, 15);
      await owner.getByRole('button', { name: 'Back' }).click();
      await addPhoto(owner);
      await expectPercent(owner, 30);
    });

    await test.step('another member finds the pet and follows it', async () => {
      await joinAs(follower, server.url, 'Wren', 'wren');
      await follower.getByRole('tab', { name: 'Explore' }).click();
      await follower.getByRole('link', { name: /Quill/ }).click();
      const followed = follower.waitForResponse(/\/follow$/);
      await follower.getByRole('button', { name: /^Follow\b/ }).click();
      await followed;
      await follower.getByRole('button', { name: 'Back' }).click();
      await follower.getByRole('tab', { name: 'Home' }).click();
    });

    await test.step('a new bio reaches the follower live, once', async () => {
      await editBioInApp(owner, BIO);
      await follower.getByRole('tab', { name: 'Alerts, 1 unread' }).click();
      await expect(follower.getByRole('link', { name: /Quill.*bio/ })).toHaveCount(1);
      await follower.getByRole('tab', { name: 'Home' }).click();
      await expect(shown(follower, BIO)).toBeVisible();
    });

    await test.step('the follower vouches for the owner', async () => {
      await follower.getByRole('link', { name: /Quill/ }).first().click();
      await follower.getByRole('button', { name: /@mossfern/ }).click();
      await follower.getByRole('button', { name: 'Vouch', exact: true }).click();
      await follower.getByRole('button', { name: 'Vouch publicly' }).click();
      await expect(shown(owner, /vouched for you/)).toBeVisible();
    });

    await test.step('data and sessions are there after a restart', async () => {
      await server.stop();
      server = await spawnServer({ DATA_DIR, PORT: new URL(server.url).port });
      for (const page of [owner, follower]) {
        // Only the session stays on the device, so what shows next has come from the server.
        await page.addInitScript(() => indexedDB.deleteDatabase('pet-social-profile'));
        await page.reload();
      }
      await expectPercent(owner, 45);
      await expect(owner.locator('img[src*="/media/"]').first()).not.toHaveJSProperty('naturalWidth', 0);
      await expect(follower.getByRole('button', { name: 'You vouch for them' })).toBeVisible();
      await follower.goto(server.url);
      await expect(shown(follower, BIO)).toBeVisible();
    });
  } finally {
    await follower.close();
    await server.stop();
    await rm(DATA_DIR, { recursive: true });
  }
});
