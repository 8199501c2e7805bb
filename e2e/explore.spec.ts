import { uploadPhoto } from '../server/src/testing/media';
import { expect, expectAccessible, shown, test } from './support';

test('acceptance 10: search by owner', async ({ server, openAs }) => {
  const owner = await server.member({ handle: 'mossfern', displayName: 'Moss Fern' });
  await owner.addPet({ name: 'Quill' });
  await owner.addPet({ name: 'Bramble' });
  const page = await openAs(await server.member(), '/explore');

  await page.getByRole('tab', { name: 'Owner' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('mo');
  const row = page.getByRole('button', { name: /^@mossfern\./ });
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await expect(page.getByRole('group', { name: '2 pets' })).toBeVisible();
});

test('pets are found by name and by breed, and the last results stay offline', async ({ server, openAs }) => {
  const owner = await server.member();
  await owner.addPet({ name: 'Zéphyrine', breed: 'Xoloitzcuintle' });
  await uploadPhoto(owner, (await owner.addPet({ name: 'Xolotl' })).id);
  const page = await openAs(await server.member(), '/explore');
  const search = page.getByRole('textbox', { name: 'Search' });
  const [zephyrine, xolotl] = [/^Zéphyrine/, /^Xolotl/].map((name) => page.getByRole('link', { name }));

  await expect(xolotl).toBeVisible();
  await expectAccessible(page);
  await search.fill('qqq');
  await expect(shown(page, 'No matches')).toBeVisible();
  await search.fill('XOLO');
  await expect(xolotl).toBeVisible();
  await expect(zephyrine).toBeHidden();
  await page.getByRole('tab', { name: 'Breed' }).click();
  await expect(zephyrine).toBeVisible();
  await expect(xolotl).toBeHidden();

  await page.context().setOffline(true);
  await expect(shown(page, /Showing the last results/)).toBeVisible();
  await page.getByRole('tab', { name: 'Owner' }).click();
  await expect(zephyrine).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'Breed' }).click();
  await zephyrine.click();
  await expect(page).toHaveURL(/\/pet\//);
});

test('Back from a result finds the list where it was, and nothing moves', async ({ server, openAs }) => {
  const owner = await server.member();
  for (let count = 10; count < 34; count++) await owner.addPet({ name: `Sunny ${count}`, breed: 'Golden Retriever' });
  const page = await openAs(await server.member(), '/explore');
  await page.getByRole('tab', { name: 'Breed' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('retriever');
  await expect(page.getByRole('link').first()).toHaveAccessibleName(/^Sunny 10/);
  const result = page.getByRole('link', { name: /^Sunny 27/ });
  await page.getByRole('link').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(result).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await result.hover();
  const place = await result.boundingBox();

  // Playwright's own click may scroll the list first.
  await page.mouse.click(place.x + 40, place.y + 40);
  await expect(page.getByRole('heading', { name: 'Sunny 27' })).toBeVisible();
  await expect(page.getByPlaceholder('By breed')).toBeHidden();
  await page.evaluate(() => {
    window.shift = 0;
    const add = (list) => list.getEntries().forEach(({ value }) => (window.shift += value));
    new PerformanceObserver(add).observe({ type: 'layout-shift' });
  });
  await Promise.all([page.waitForResponse('**/search?*'), page.goBack()]);
  await expect(result).toBeVisible();
  expect(await result.boundingBox()).toEqual(place);
  expect(await page.evaluate(() => window.shift)).toBeLessThan(0.1);
});

test('a slow search shows that it is loading, and none of the last search’s pets', async ({ server, openAs }) => {
  const owner = await server.member();
  await Promise.all(['Mr. Biscuit', 'O’Malley'].map((name) => owner.addPet({ name })));
  const page = await openAs(owner, '/explore?q=mr+bis');
  const [biscuit, malley] = [/^Mr\. Biscuit/, /^O’Malley/].map((name) => page.getByRole('link', { name }));
  await expect(biscuit).toBeVisible();

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/search?*', (route) => released.then(() => route.continue()));
  await page.getByRole('textbox', { name: 'Search' }).fill('omal');
  await expect(page.getByLabel('Loading').first()).toBeVisible();
  await expect(biscuit).toBeHidden();
  release();
  await expect(malley).toBeVisible();
});
