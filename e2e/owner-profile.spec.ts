import { api } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { makePhoto } from '../server/src/testing/media';
import { about } from '../server/src/testing/trust';
import { expect, expectAccessible, shown, test } from './support';
import { logIn, setUpOwner, signUp } from './support/entry';
import { button } from './support/pets';

const freshHandle = () => `h${randomUUID().slice(-12)}`;

async function choosePhoto(page: Page, buffer: Buffer, mimeType = 'image/png') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await choosing).setFiles({ name: 'me', mimeType, buffer });
}

test('a shared link opens the profile, after sign-in if need be', async ({ server, openAs, page }) => {
  const owner = await server.member({ displayName: 'Moss Fern', bio: 'Keeps hedgehogs.' });
  await Promise.all([owner.addPet({ name: 'Quill' }), owner.addPet({ name: 'Bramble' })]);
  const own = await openAs(owner, `/owner/${owner.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(own, 'Share profile').click();
  await expect(shown(own, 'Link copied')).toBeVisible();
  const link = await own.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${server.url}/app/owner/${owner.handle}`);

  await page.goto(link);
  await logIn(page, (await server.member()).email);
  await expect(page.getByRole('heading', { name: 'Moss Fern' })).toBeVisible();
  await expect(shown(page, 'Keeps hedgehogs.')).toBeVisible();
  await expect(page.getByRole('group', { name: '2 Pets' })).toBeVisible();
  await expect(page.getByRole('link', { name: /Quill|Bramble/ })).toHaveCount(2);
  await expectAccessible(page);
});

test('the link survives sign-up and Owner Setup, and a newcomer looks new', async ({ server, page }) => {
  const owner = await server.member();
  await page.goto(`/app/owner/${owner.handle}`);
  await signUp(page, `${randomUUID()}@example.test`);
  await setUpOwner(page, 'Newcomer', freshHandle());
  await expect(shown(page, 'No badges yet. Everyone starts here.')).toBeVisible();
  await expect(shown(page, 'No pets yet')).toBeVisible();
  await expectAccessible(page);
});

test('a handle is suggested from the name, and a taken or staff one is explained', async ({ server, page }) => {
  const word = freshHandle();
  await server.member({ handle: `zoe_${word}` });
  await page.goto('/app');
  await signUp(page, `${randomUUID()}@example.test`);
  const [name, handle] = ['Display name', 'Handle'].map((label) => page.getByRole('textbox', { name: label }));
  await name.fill(`Zoë ${word}`);
  await expect(handle).toHaveValue(`zoe_${word}`);
  await button(page, `Use @zoe_${word}2`).click();
  await expect(shown(page, `@zoe_${word}2 is available.`)).toBeVisible();

  await handle.fill('Moderator');
  await name.fill('Zoë');
  await expect(shown(page, 'could pass for the people who run this server')).toBeVisible();
  await expect(handle).toHaveValue('Moderator');
});

test('the grid pages to the last of many pets', async ({ server, openAs }) => {
  const owner = await server.member();
  await owner.addPet({ name: 'Eldest' });
  await Promise.all(Array.from({ length: 24 }, () => owner.addPet()));
  const page = await openAs(await server.member(), `/owner/${owner.handle}`);
  await expect(page.getByRole('group', { name: '25 Pets' })).toBeVisible();
  await page.mouse.move(page.viewportSize()!.width / 2, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('link', { name: /Eldest/ })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a taken handle is explained while typing and on saving, and a free one is kept', async ({ server, openAs }) => {
  const [owner, holder] = await Promise.all([server.member(), server.member()]);
  const page = await openAs(owner, `/owner/${owner.handle}`);
  await button(page, 'Edit profile').click();
  const field = page.getByRole('textbox', { name: 'Handle' });
  const taken = shown(page, 'That handle is taken. Try another.');
  await field.fill(`@${holder.handle.toUpperCase()}`);
  await expect(taken).toBeVisible();
  await expectAccessible(page);

  const contested = freshHandle();
  await field.fill(contested);
  await expect(shown(page, `@${contested} is available.`)).toBeVisible();
  await holder.call(api.updateMe, { body: { handle: contested } });
  await button(page, 'Save').click();
  await expect(taken).toBeVisible();

  const handle = freshHandle();
  await field.fill(handle);
  await page.getByRole('textbox', { name: 'Bio' }).fill('Fosters ferrets.');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
  await expect(shown(page, `@${handle}`)).toBeVisible();
  await expect(shown(page, 'Fosters ferrets.')).toBeVisible();
  expect((await holder.call(api.getOwner, { params: { id: handle } })).id).toBe(owner.id);
});

test('"See what others see" reads the same as a stranger\'s screen', async ({ server, openAs }) => {
  const owner = await server.member({ bio: 'Keeps hedgehogs.', homeLat: 48.137, homeLng: 11.576 });
  await owner.addPet();
  const [own, other] = await Promise.all(
    [owner, await server.member()].map((each) => openAs(each, `/owner/${owner.id}`)),
  );
  await button(own, 'See what others see').click();
  await expect(button(own, 'Vouch')).toBeDisabled();
  await expectAccessible(own);

  const profileText = async (page: Page) => {
    await expect(page.getByRole('link', { name: /Quill/ })).toBeVisible();
    return (await page.locator('body').innerText()).split('Test member')[1];
  };
  expect(await profileText(own)).toBe(await profileText(other));

  await own.getByRole('link', { name: /Quill/ }).click();
  await expect(shown(own, 'You left the preview.')).toBeVisible();
  await own.goBack();
  await button(own, 'Done').click();
  await expect(button(own, 'Edit profile')).toBeVisible();
});

test('an avatar is cropped where the owner puts it, and can be removed', async ({ server, openAs }) => {
  const owner = await server.member();
  const redThenBlue = await sharp(await makePhoto({ width: 400, height: 400, colour: 'red' }))
    .extend({ right: 800, background: 'blue' })
    .png()
    .toBuffer();
  const page = await openAs(owner, '/settings/profile');
  await button(page, /^Add a photo/).click();
  await choosePhoto(page, redThenBlue);
  await expect(page.getByRole('dialog')).toBeHidden();

  const cropper = page.getByRole('img', { name: 'Your photo, as it will be cropped' });
  await button(page, 'Zoom in').click();
  for (let drag = 0; drag < 2; drag++) {
    await cropper.dragTo(cropper, { sourcePosition: { x: 20, y: 150 }, targetPosition: { x: 300, y: 150 } });
  }
  await expectAccessible(page);
  await button(page, 'Save photo').click();
  await expect(button(page, /^Change photo/)).toBeVisible();

  const { avatarUrl } = await owner.call(api.getOwner, about(owner));
  const avatar = sharp(await (await fetch(server.url + avatarUrl)).arrayBuffer());
  const { width, height } = await avatar.metadata();
  const [red, , blue] = (await avatar.stats()).channels.map(({ mean }) => Math.round(mean / 255));
  expect({ width, red, blue }).toEqual({ width: height, red: 1, blue: 0 });

  await button(page, /^Change photo/).click();
  await button(page, 'Remove photo').click();
  await button(page, 'Remove').click();
  await expect.poll(async () => (await owner.call(api.getMe)).avatarUrl).toBeNull();
});

test('an oversize avatar is refused with its size and the limit', async ({ server, openAs }) => {
  const owner = await server.member();
  const page = await openAs(owner, '/settings/profile');
  await button(page, /^Add a photo/).click();
  // Other photos are shrunk on the device first. A GIF is not.
  await choosePhoto(page, Buffer.concat([await makePhoto({ format: 'gif' })], 12_000_000), 'image/gif');
  await expect(shown(page, 'This file is 12 MB. It can be at most 10 MB.')).toBeVisible();
  expect((await owner.call(api.getMe)).avatarUrl).toBeNull();
});
