import { api } from '@pet-social/domain';
import type { Page, Route } from '@playwright/test';
import { uploadPhoto } from '../server/src/testing/media';
import { expect, expectAccessible, shown, test } from './support';
import { button, completePet, expectPercent, field, pickPhoto, save } from './support/pets';

const nextStep = (page: Page) => button(page, /, \+\d+%$/);

async function takeStep(page: Page, name: string) {
  await expect(nextStep(page)).toHaveAccessibleName(name);
  await nextStep(page).click();
}

async function confirmDrop(page: Page, from: number, to: number, answer: string) {
  await expect(shown(page, `by ${from - to}%, from ${from}% to ${to}%`)).toBeVisible();
  await button(page, answer).click();
  await expectPercent(page, to);
}

test('Acceptance check 1, completeness updates: 15% with a name and species, 30% with a cover photo', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.member(), '/me');
  await button(page, 'Add a pet').click();
  await field(page, 'Name').fill('Quill');
  await field(page, 'Species').fill('Hedgehog');
  await save(page);
  await expect(page.getByRole('heading', { name: 'Quill' })).toBeVisible();
  await expectPercent(page, 15);
  await expect(shown(page, /^15%$/).first()).toBeVisible();
  await expectAccessible(page);

  await takeStep(page, 'Add a cover photo, +15%');
  await pickPhoto(page);
  await expectPercent(page, 30);
  await expect(shown(page, /^30%$/)).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Profile 30 percent complete' })).toBeAttached();
});

test('the next-step button alone leads from 15% to 100%, and every drop back is told first', async ({
  server,
  openAs,
}) => {
  const owner = await server.member();
  const pet = await owner.addPet({ name: 'Waffles', speciesName: 'Dog', speciesKey: 1001 });
  const page = await openAs(owner, `/pet/${pet.id}`);

  await takeStep(page, 'Add a cover photo, +15%');
  await pickPhoto(page);
  await expectPercent(page, 30);

  await takeStep(page, 'Pick 3 traits, +15%');
  await expect(page.getByRole('checkbox', { name: 'Adventurous' })).toBeInViewport();
  for (const name of ['Bold', 'Calm', 'Clever']) await page.getByRole('checkbox', { name }).click();
  await save(page);

  await takeStep(page, 'Write a short bio, +15%');
  await expect(field(page, 'Bio')).toBeFocused();
  await page.keyboard.type('Trades socks for biscuits.');
  await save(page);

  await takeStep(page, 'Add a habit, +10%');
  await expect(field(page, 'Habit 1')).toBeFocused();
  await page.keyboard.type('Snores loudly');
  await save(page);

  await takeStep(page, 'Add a trick, +10%');
  await button(page, 'Add “Gives a paw”').click();
  await save(page);

  await takeStep(page, 'Add a milestone, +10%');
  await field(page, 'Title').fill('First bath');
  await save(page);
  await expectPercent(page, 90);

  await takeStep(page, 'Add a health entry, +10%');
  await field(page, 'Title').fill('Booster');
  await save(page);
  await expect(shown(page, 'Waffles is at 100%')).toBeVisible();
  await expect(page.getByTestId('confetti')).toBeAttached();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expectPercent(page, 100);
  await expect(nextStep(page).or(page.getByRole('group', { name: 'Checklist' }))).toHaveCount(0);

  await page.getByRole('tab', { name: 'Health' }).click();
  await button(page, 'Edit Booster').click();
  await button(page, 'Delete health entry').click();
  await confirmDrop(page, 100, 90, 'Delete');

  await page.getByRole('tab', { name: 'Milestones' }).click();
  await button(page, 'Edit First bath').click();
  await button(page, 'Delete milestone').click();
  await confirmDrop(page, 90, 80, 'Delete');

  await page.getByRole('link', { name: 'Cover photo of Waffles' }).click();
  await button(page, 'Delete photo').click();
  await confirmDrop(page, 80, 65, 'Delete');

  await button(page, 'Edit').click();
  await field(page, 'Bio').clear();
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await button(page, 'Remove habit 1').click();
  await button(page, 'Remove trick 1').click();
  await expect(shown(page, 'Down 50% from 65% if you save')).toBeVisible();
  await button(page, 'Save').click();
  await confirmDrop(page, 65, 15, 'Save anyway');
  await expect(button(page, 'Traits: 2 of 3 traits, 15% to earn')).toBeVisible();
  expect(await owner.call(api.getPet, { params: { id: pet.id } })).toMatchObject({ completeness: 15 });
});

test('offline, the bar moves with waiting edits, and agrees with the server afterwards', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet();
  const stored = async () => (await owner.call(api.getPet, { params: { id: pet.id } })).completeness;
  const page = await openAs(owner, `/pet/${pet.id}`);
  await takeStep(page, 'Add a cover photo, +15%');
  await pickPhoto(page, () => page.context().setOffline(true));
  await expect(shown(page, 'The cover photo hasn’t counted, because its upload failed.')).toBeVisible();
  await expectPercent(page, 15);

  await button(page, /^Bio:/).click();
  await field(page, 'Bio').fill('Runs all night and gets nowhere.');
  await save(page);
  await button(page, /^Health entry:.*stays private/).click();
  await field(page, 'Title').fill('Check-up');
  await save(page);
  await expectPercent(page, 40);
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
  await expectAccessible(page);
  expect(await stored()).toBe(15);

  await page.context().setOffline(false);
  await expect(shown(page, 'Waiting to sync')).toBeHidden();
  await expectPercent(page, 40);
  expect(await stored()).toBe(40);

  const held: Route[] = [];
  await page.route('**/media', (route) => void held.push(route), { times: 1 });
  await button(page, 'Try again').click();
  await expect(shown(page, 'The cover photo counts once it has uploaded.')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expectPercent(page, 55);
  expect(await stored()).toBe(55);
});

test('100% is celebrated once on all devices, and without confetti under reduced motion', async ({
  server,
  openAs,
}) => {
  const owner = await server.member();
  const pet = await completePet(owner);
  const params = { id: pet.id };
  const first = await openAs(owner, `/pet/${pet.id}`, { reducedMotion: 'reduce' });
  await expect(shown(first, 'Quill is at 100%')).toBeVisible();
  await expect(first.getByTestId('confetti')).toHaveCount(0);
  await expect.poll(async () => (await owner.call(api.getPet, { params })).ownerOnly?.celebrated).toBe(true);

  await owner.call(api.updatePet, { params, body: { tricks: [] } });
  const second = await openAs(owner, `/pet/${pet.id}`);
  await takeStep(second, 'Add a trick, +10%');
  await field(second, 'Trick 1').fill('Rolls up');
  await save(second);
  await expectPercent(second, 100);
  await expect(second.getByRole('dialog')).toHaveCount(0);
});

test('another member sees the percent on the tile and the profile, and no checklist', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet({ name: 'Pesto', habits: ['Sits'] });
  await uploadPhoto(owner, pet.id);
  const page = await openAs(await server.member(), `/owner/${owner.handle}`);
  await page.getByRole('link', { name: 'Pesto, Hedgehog, profile 40% complete' }).click();
  await expectPercent(page, 40);
  await expect(button(page, 'Follow')).toBeVisible();
  await expect(
    nextStep(page)
      .or(button(page, 'Edit'))
      .or(shown(page, /Checklist|steps to go/)),
  ).toHaveCount(0);
  await expectAccessible(page);

  await page.goto(`/app/pet/${pet.id}/edit`);
  await expect(shown(page, 'Not your pet')).toBeVisible();
});

test('Me lists 14 pets least complete first, and their next steps work from there, offline too', async ({
  server,
  openAs,
}) => {
  const owner = await server.member();
  const newest = await owner.addPet({ name: 'Zebedee' });
  await uploadPhoto(owner, newest.id);
  for (let count = 1; count < 14; count++)
    await owner.addPet({ name: `Hen ${count}`, bio: 'x'.repeat(20), habits: ['Digs'] });
  const page = await openAs(owner, '/me');
  const step = button(page, 'Pick 3 traits, +15%, for Zebedee');
  await expect(step).toBeInViewport();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await step.click();
  for (const name of ['Bold', 'Calm', 'Clever']) await page.getByRole('checkbox', { name }).click();
  await save(page);
  await expect(button(page, 'Add a cover photo, +15%, for Hen 1')).toBeInViewport();
  const moved = page.getByRole('group', { name: 'Zebedee' });
  await expect(async () => {
    await page
      .getByRole('group', { name: /^Hen/ })
      .first()
      .evaluate((row) => row.closest('[tabindex="0"]')?.scrollBy(0, 400));
    await expect(moved).toContainText(/Waiting.*45%.*Write a short bio/, { timeout: 500 });
  }).toPass();
});

test('switching sections leaves the segments where they were', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet();
  const page = await openAs(owner, `/pet/${pet.id}`);
  const segments = page.getByRole('tablist', { name: 'Sections' });
  await segments.scrollIntoViewIfNeeded();
  for (const name of ['Milestones', 'Health', 'Family', 'Gallery']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name, selected: true })).toBeInViewport();
  }
});
