import { api } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { followedPet } from '../server/src/testing/followers';
import { uploadPhoto } from '../server/src/testing/media';
import { HOUR } from '../server/src/testing/server';
import { expect, expectAccessible, shown, test } from './support';

const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
const cards = (page: Page) => page.getByRole('article');
const savedOnDevice = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function comeBackHome(page: Page) {
  await tab(page, 'Me').click();
  await tab(page, 'Home').click();
}

test('an empty Home leads to Explore', async ({ server, openAs }) => {
  const page = await openAs(await server.member());
  await expect(shown(page, 'Follow pets to see updates')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Explore pets' }).click();
  await expect(page).toHaveURL(/\/explore/);
});

test('a card says what happened, shows the photos, and opens the section that changed', async ({ server, openAs }) => {
  const { owner, follower, pet, params, edit } = await followedPet(server);
  server.skip(7 * HOUR);
  for (let count = 0; count < 3; count++) await uploadPhoto(owner, pet.id);
  await edit({ tricks: ['Roll up'] });
  const page = await openAs(follower);
  const sentence = page.getByRole('link', { name: 'Quill has 3 new photos and learned Roll up' });
  await expect(sentence.locator('img')).toHaveCount(3);
  await expectAccessible(page);

  await sentence.click();
  await expect(page.getByRole('tab', { name: 'Gallery', selected: true })).toBeInViewport();
  await owner.call(api.createAchievement, { params, body: { title: 'First bath', date: '2024-05-01' } });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: 'Milestone First bath', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Milestones', selected: true })).toBeInViewport();
});

test('a card is marked as updated since you looked, also after a restart, until you have seen it', async ({
  server,
  openAs,
}) => {
  const { follower, edit } = await followedPet(server);
  const page = await openAs(follower);
  const mark = shown(page, 'Updated since you looked');
  await expect(cards(page)).toContainText('Quill is new here');
  await expect(mark).toBeHidden();
  await expect.poll(() => savedOnDevice(page)).toContain('seenCards');

  await page.goto('about:blank');
  await edit({ tricks: ['Roll up'] });
  await page.goto('/app');
  await expect(cards(page)).toContainText('Quill is new here and learned Roll up');
  await expect(mark).toBeVisible();
  await expectAccessible(page);

  await comeBackHome(page);
  await expect(cards(page)).toBeVisible();
  await expect(mark).toBeHidden();
});

test('news waits behind a button and moves nothing, and older pages load', async ({ server, openAs }) => {
  const [owner, follower] = await Promise.all([server.member(), server.member()]);
  const ids = [];
  for (let number = 1; number <= 25; number++) {
    const { id } = await owner.addPet({ name: `Pet ${number}` });
    await follower.call(api.followPet, { params: { id } });
    ids.push(id);
  }
  const page = await openAs(follower);
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, 'Pet 1 is new here')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const reading = shown(page, 'Pet 2 is new here');
  const place = await reading.boundingBox();

  await owner.call(api.updatePet, { params: { id: ids[2]! }, body: { bio: 'Naps a lot.' } });
  const button = page.getByRole('button', { name: 'New updates' });
  await expect(button).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);
  await expectAccessible(page);

  await button.click();
  await expect(cards(page).filter({ hasText: 'Pet 3 is new here and has a new bio' })).toBeInViewport();
  await expect(shown(page, 'Updated since you looked')).toBeInViewport();
  await expect(button).toBeHidden();
});

test('more news than fits a page still moves nothing', async ({ server, openAs }) => {
  const { owner, follower } = await followedPet(server);
  const page = await openAs(follower);
  await expect(cards(page)).toHaveText([/Quill is new here/]);
  for (let number = 1; number <= 25; number++) {
    const { id } = await owner.addPet({ name: `Pet ${number}` });
    await follower.call(api.followPet, { params: { id } });
  }
  const secondPage = page.waitForResponse(/feed\?cursor=/);
  await owner.call(api.giveVouch, { params: { id: follower.id } });
  await secondPage;
  await expect(page.getByRole('button', { name: 'New updates' })).toBeVisible();
  await expect(cards(page)).toHaveText([/Quill is new here/]);
});

test('a combined change sends no push, yet an open Home finds it', async ({ server, openAs }) => {
  const { follower, edit } = await followedPet(server);
  await edit({ bio: 'Naps a lot.' });
  const page = await openAs(follower);
  await page.clock.install();
  const connected = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await Promise.all([connected, page.reload()]);
  await expect(cards(page)).toBeVisible();
  await expectAccessible(page);

  await edit({ tricks: ['Roll up'] });
  await page.clock.fastForward('01:00');
  await page.getByRole('button', { name: 'New updates' }).click();
  await expect(cards(page)).toContainText('learned Roll up');
});

test('withdrawn content leaves cards, notifications, the count and the saved cache', async ({ server, openAs }) => {
  const { owner, follower, pet, params } = await followedPet(server);
  const body = { type: 'vet_visit', date: '2024-05-01', title: 'Treated for mites', isPublic: true };
  const entry = await owner.call(api.createHealthEntry, { params, body });
  const photo = await uploadPhoto(owner, pet.id);
  await server.jobsDone();
  const page = await openAs(follower);
  await expect(cards(page)).toContainText('Treated for mites');
  await expect(tab(page, 'Alerts, 1 unread')).toBeVisible();
  await expect.poll(() => savedOnDevice(page)).toContain('Treated for mites');

  await owner.call(api.updateHealthEntry, { params: { id: entry.id }, body: { isPublic: false } });
  await owner.call(api.deleteMedia, { params: { id: photo.id } });
  await tab(page, 'Alerts').click();
  await expect(shown(page, 'No notifications yet')).toBeVisible();
  await expect(tab(page, 'Alerts')).toHaveAccessibleName('Alerts');
  await tab(page, 'Home').click();
  await expect(cards(page).getByRole('link', { name: 'Quill is new here', exact: true })).toBeVisible();
  await expect.poll(() => savedOnDevice(page)).not.toMatch(new RegExp(`mites|${photo.id}`));
});
