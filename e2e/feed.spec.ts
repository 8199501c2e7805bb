import { api, type FeedCard } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { followedPet } from '../server/src/testing/followers';
import { uploadPhoto } from '../server/src/testing/media';
import { expect, expectAccessible, shown, test } from './support';
import { cards, link, tab } from './support/news';
import { storedText } from './support/storage';

const newMarks = (page: Page) => shown(page, /^New$/);

/** Waits until the device has stored that this card was on screen. */
async function expectSeen(page: Page, { id, updatedAt }: FeedCard) {
  await expect.poll(() => storedText(page)).toContain(`"${id}":"${updatedAt}"`);
}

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

test('a card is new until it has been on screen, and then Home says that you are caught up', async ({
  server,
  openAs,
}) => {
  const [owner, follower] = await Promise.all([server.member(), server.member()]);
  for (const name of ['Fern', 'Moss', 'Quill']) await uploadPhoto(owner, (await owner.addPet({ name })).id);
  await follower.call(api.followAllPets, { params: { id: owner.id } });
  const [quill, moss, fern] = (await follower.call(api.listFeed)).items;
  const page = await openAs(follower, '/', { viewport: { width: 390, height: 700 } });
  const cardOf = (name: string) => cards(page).filter({ hasText: name });
  const caughtUp = shown(page, 'You’re all caught up');
  await expectSeen(page, quill!);
  await expect(cardOf('Moss')).toBeAttached();

  await comeBackHome(page);
  await expect(cardOf('Quill').getByText('New', { exact: true })).toBeHidden();
  await expect(cardOf('Moss').getByText('New', { exact: true })).toBeAttached();
  await expect(caughtUp).not.toBeInViewport();

  for (const card of [moss!, fern!]) {
    await cardOf(card.pet.name).evaluate((element) => element.scrollIntoView());
    await expectSeen(page, card);
  }
  await page.reload();
  await expect(caughtUp).toBeInViewport();
  await expect(newMarks(page)).toHaveCount(0);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(shown(page, 'Can’t check for updates')).toBeVisible();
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
  const topCard = async () => (await follower.call(api.listFeed)).items[0]!;
  await expectSeen(page, await topCard());

  await page.goto('about:blank');
  await edit({ tricks: ['Roll up'] });
  await page.goto('/app');
  await expect(cards(page)).toContainText('Learned Roll up');
  await expect(mark).toBeVisible();
  await expectSeen(page, await topCard());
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
  const [pill, list] = await Promise.all([
    button.boundingBox(),
    page.locator('[tabindex="0"]:has(article)').boundingBox(),
  ]);
  expect(pill!.y + pill!.height).toBeLessThanOrEqual(list!.y);
  await expectAccessible(page);

  await button.click();
  await expect(link(cards(page), 'Pet 3 has a new bio')).toBeInViewport();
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
  await expect(cards(page)).toContainText('Learned Roll up');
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
  await expect.poll(() => storedText(page)).toContain('Treated for mites');

  await owner.call(api.updateHealthEntry, { params: { id: entry.id }, body: { isPublic: false } });
  await owner.call(api.deleteMedia, { params: { id: photo.id } });
  await tab(page, 'Alerts').click();
  await expect(shown(page, 'No notifications yet')).toBeVisible();
  await expect(tab(page, 'Alerts')).toHaveAccessibleName('Alerts');
  await tab(page, 'Home').click();
  await expect(cards(page).getByRole('link', { name: 'Quill is new here', exact: true })).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`mites|${photo.id}`));
});
