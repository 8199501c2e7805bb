import { api } from '@pet-social/domain';
import type { Locator } from '@playwright/test';
import { uploadPhoto } from '../server/src/testing/media';
import { expect, expectAccessible, test } from './support';
import { enlargeText, expectReadable } from './support/large-text';
import { button, field } from './support/pets';

/** Two taps on one spot. The second waits until `changed` says that something else is under the finger. */
async function doubleTap(control: Locator, changed: () => Promise<unknown>): Promise<void> {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  // The page's clock stands still, so that a busy machine cannot stretch the gap between the taps.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(200);
  await changed();
  await page.mouse.click(x + width / 2 + 5, y + height / 2 - 5);
  await page.clock.resume();
}

test('a double tap deletes no pet, drops one follow and accepts one request', async ({ server, openAs }) => {
  const [owner, other] = await Promise.all([server.member(), server.member()]);
  const own = await owner.addPet({ name: 'Quill' });
  for (const name of ['Bramble', 'Clover']) {
    const params = { id: (await other.addPet({ name })).id };
    await owner.call(api.followPet, { params, body: {} });
    await other.call(api.addLink, { params, body: { petId: own.id, relation: 'sibling' } });
  }
  const page = await openAs(owner, `/pet/${own.id}/edit`);
  await page.clock.install();

  await doubleTap(button(page, 'Delete this pet'), () => expect(button(page, 'Delete for good')).toBeVisible());
  await button(page, 'Cancel').click();

  await page.goto('/app/following');
  const unfollow = button(page, /^Unfollow/);
  await doubleTap(unfollow.first(), () => expect(unfollow).toHaveCount(1));
  await expect.poll(async () => (await owner.call(api.listFollowing)).items).toHaveLength(1);
  await expect(unfollow).toHaveCount(1);

  await page.goto('/app/alerts');
  const accept = button(page, /^Accept/);
  await doubleTap(accept.first(), () => expect(accept).toHaveCount(1));
  await expect.poll(async () => (await owner.call(api.listLinkRequests)).items).toHaveLength(1);
  await expect(accept).toHaveCount(1);
  expect(await owner.call(api.getPet, { params: { id: own.id } })).toMatchObject({ name: 'Quill' });
});

test('a sheet asks before it loses typed text, and leaves the banner in reach', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet();
  const photo = await uploadPhoto(owner, pet.id);
  const page = await openAs(owner, `/pet/${pet.id}/media/${photo.id}`);
  const opener = button(page, /caption/i);

  await opener.click();
  await expect(field(page, 'Caption')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  await opener.click();
  await field(page, 'Caption').fill('Asleep in a boot');
  await expect(opener).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Caption')).toHaveValue('Asleep in a boot');

  await (await server.member()).call(api.giveVouch, { params: { id: owner.id }, body: {} });
  await page.getByRole('alert').getByRole('link').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await expect(field(page, 'Caption')).toHaveValue('Asleep in a boot');

  await enlargeText(page);
  await expectReadable(page);
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});
