import { api } from '@pet-social/domain';
import { writeFile } from 'node:fs/promises';
import { makeClip, uploadPhoto } from '../server/src/testing/media';
import { expect, expectAccessible, shown, test } from './support';
import { chooseFiles, clipFile, loadedWidth, photoFile } from './support/files';

const ADD = 'Add photos or videos';

async function openOwnPet(server, openAs, prepare?) {
  const owner = await server.member();
  const { id } = await owner.addPet();
  await prepare?.(owner, id);
  const page = await openAs(owner, `/pet/${id}`);
  const gallery = async () => (await owner.call(api.listGallery, { params: { id } })).items;
  return { owner, id, page, gallery, bar: page.getByRole('progressbar', { name: 'Profile completeness' }) };
}

test('acceptance 2: video length limit', async ({ server, openAs }) => {
  const { page, gallery } = await openOwnPet(server, openAs);
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));

  await chooseFiles(page, ADD, await clipFile(75));
  await expect(shown(page, 'This video is 75 seconds long. A video can be at most 60 seconds.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(shown(page, 'No photos yet')).toBeVisible();
  expect(posts).toEqual([]);
  expect(await gallery()).toEqual([]);
});

test('a video over 100 MB is refused with its size', async ({ server, openAs }, testInfo) => {
  const { page, gallery } = await openOwnPet(server, openAs);
  const path = testInfo.outputPath('large.webm');
  await writeFile(path, await makeClip({ bytes: 100_950_000 }));
  await chooseFiles(page, ADD, path);
  await expect(shown(page, 'This file is 101 MB. It can be at most 100 MB.')).toBeVisible();
  expect(await gallery()).toEqual([]);
});

test('acceptance 3: failed upload retry', async ({ server, openAs }) => {
  const { page, gallery, bar } = await openOwnPet(server, openAs);
  // The first attempt is held on the wire, so that the network goes while it is under way.
  await page.route('**/pets/*/media', (route) => route.request().method() === 'POST' || route.continue());
  await chooseFiles(page, ADD, await photoFile());
  await expect(page.getByRole('progressbar', { name: 'Uploading a photo' })).toBeVisible();
  await page.context().setOffline(true);

  const tile = page.getByRole('group', { name: 'Failed photo' });
  await expect(tile).toBeVisible();
  await expect(bar).toHaveAttribute('aria-valuenow', '15');
  await expectAccessible(page);
  expect(await gallery()).toEqual([]);

  await page.route('**/pets/*/media', (route) => route.continue());
  await page.context().setOffline(false);
  await tile.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Photo 1, cover' })).toBeVisible();
  await expect(tile).toBeHidden();
  await expect(bar).toHaveAttribute('aria-valuenow', '30');
  expect(await gallery()).toMatchObject([{ kind: 'photo', uploadState: 'uploaded' }]);
});

test('several files go up at once, photos are resized, and a clip plays', async ({ server, openAs }) => {
  const { page } = await openOwnPet(server, openAs);
  await chooseFiles(page, ADD, [await photoFile({ width: 4000, height: 3000 }), await clipFile(3)]);
  await expect(page.getByRole('button', { name: 'Photo 2, cover' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Video 1, 3 seconds' }).click();
  const video = page.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0);

  await page.getByRole('button', { name: 'Older' }).click();
  await expect.poll(() => loadedWidth(page.getByRole('img', { name: 'Photo', exact: true }))).toBe(2048);
  await expectAccessible(page);
});

test('a mixed pick names what was added, and what the device and the server refused', async ({ server, openAs }) => {
  const { page, gallery } = await openOwnPet(server, openAs);
  const text = (name, mimeType) => ({ name, mimeType, buffer: Buffer.from('just words') });
  await chooseFiles(page, ADD, [await photoFile(), text('vet.pdf', 'application/pdf'), text('notes.mp4', 'video/mp4')]);
  for (const outcome of ['photo.jpg: Added.', 'vet.pdf: This isn’t a photo or video', 'notes.mp4: Choose a JPEG'])
    await expect(page.getByRole('dialog').getByText(outcome)).toBeVisible();
  expect(await gallery()).toHaveLength(1);

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('group', { name: 'Failed video' })).toBeHidden();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(shown(page, /notes.mp4/)).toBeHidden();
});

test('a photo is captioned, then deleted after a warning about the percent', async ({ server, openAs }) => {
  const { page, gallery, bar } = await openOwnPet(server, openAs, uploadPhoto);
  await page.getByRole('button', { name: 'Photo 1' }).click();
  await page.getByRole('button', { name: 'Edit caption' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Asleep in a slipper');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(gallery).toMatchObject([{ caption: 'Asleep in a slipper' }]);
  await expect(page.getByRole('img', { name: 'Asleep in a slipper' })).toBeVisible();

  await page.getByRole('button', { name: 'Delete photo' }).click();
  await expect(shown(page, /by 15%, from 30% to 15%/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(bar).toHaveAttribute('aria-valuenow', '15');
  await expect.poll(gallery).toEqual([]);
});

test('the cover is chosen from the gallery, or newly uploaded', async ({ server, openAs }) => {
  const { owner, id, page, gallery } = await openOwnPet(server, openAs, async (member, petId) => {
    await uploadPhoto(member, petId);
    await uploadPhoto(member, petId);
  });
  const coverId = async () => (await owner.call(api.getPet, { params: { id } })).coverMediaId;
  const [newest] = await gallery();

  await page.goto(`/app/pet/${id}/cover`);
  await expect(page.getByRole('button', { name: 'Photo 2, cover' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Photo 1' }).click();
  await expect.poll(coverId).toBe(newest.id);

  await page.goto(`/app/pet/${id}/cover`);
  await chooseFiles(page, 'Add a new photo', await photoFile());
  await expect.poll(coverId).not.toBe(newest.id);
  expect(await coverId()).toBe((await gallery())[0].id);
});

test('a long gallery loads page by page, and a visitor cannot change it', async ({ server, openAs }) => {
  const owner = await server.member();
  const { id } = await owner.addPet();
  await uploadPhoto(owner, id, { caption: 'The very first' });
  await Promise.all(Array.from({ length: 44 }, () => uploadPhoto(owner, id)));
  const page = await openAs(await server.member(), `/pet/${id}`);

  const first = page.getByRole('button', { name: 'Photo 45, The very first' });
  await expect(async () => {
    await page
      .getByRole('button', { name: /^Photo \d/ })
      .last()
      .hover();
    await page.mouse.wheel(0, 1000);
    await expect(first).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(page.getByRole('button', { name: ADD })).toBeHidden();
  await first.click();
  await expect(page.getByRole('button', { name: 'Report this photo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete photo' })).toBeHidden();
});

test('a new photo renumbers the others', async ({ server, openAs }) => {
  const { owner, id, page } = await openOwnPet(server, openAs, async (member, petId) => {
    await uploadPhoto(member, petId);
    await uploadPhoto(member, petId);
  });
  await expect(page.getByRole('button', { name: /^Photo 2/ })).toBeVisible();
  await uploadPhoto(owner, id);
  await expect(page.getByRole('button', { name: /^Photo \d/ })).toHaveCount(3);
  for (const name of [/^Photo 1/, /^Photo 2/, /^Photo 3/])
    await expect(page.getByRole('button', { name })).toHaveCount(1);
});
