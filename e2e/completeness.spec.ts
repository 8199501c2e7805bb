import { api } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { uploadPhoto } from '../server/src/testing/media';
import { enlargeText, expectReadable } from './support/large-text';
import { expect, expectAccessible, shown, test } from './support';
import { button, completePet, expectPercent, field, nextStep, pickPhoto, save } from './support/pets';

async function takeStep(page: Page, name: string) {
  await expect(nextStep(page)).toHaveAccessibleName(name);
  await nextStep(page).click();
}

/** Through the editor, from the profile and back to it. */
async function addTrick(page: Page) {
  await button(page, 'Edit').click();
  await field(page, 'Trick 1').fill('Rolls up');
  await save(page);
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

test('an earned row opens what earned it, and every drop is told first', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await completePet(owner);
  const params = { id: pet.id };
  await owner.call(api.updatePet, { params, body: { tricks: [] } });
  const page = await openAs(owner, `/pet/${pet.id}`);
  await expect(button(page, /^Checklist/)).toHaveAttribute('aria-expanded', 'false');
  await button(page, /^Checklist/).click();

  await button(page, 'Health entry: 10% earned').click();
  await expect(field(page, 'Title')).toHaveValue('Check-up');
  await button(page, 'Delete health entry').click();
  await confirmDrop(page, 90, 80, 'Delete');

  await button(page, 'Milestone: 10% earned').click();
  await expect(field(page, 'Title')).toHaveValue('First bath');
  await button(page, 'Delete milestone').click();
  await confirmDrop(page, 80, 70, 'Delete');

  await page.getByRole('link', { name: 'Cover photo of Quill' }).click();
  await button(page, 'Delete photo').click();
  await confirmDrop(page, 70, 55, 'Delete');

  await button(page, 'Edit').click();
  await field(page, 'Bio').clear();
  await page.getByRole('checkbox', { name: 'Shy' }).click();
  await button(page, 'Remove habit 1').click();
  await expect(shown(page, 'Down 40% from 55% if you save')).toBeVisible();
  await button(page, 'Save').click();
  await confirmDrop(page, 55, 15, 'Save anyway');
  await expect(button(page, 'Traits: 2 of 3 traits · +15%')).toBeVisible();
  expect(await owner.call(api.getPet, { params: { id: pet.id } })).toMatchObject({ completeness: 15 });
});

test('a health entry saved from Add says so, with its points', async ({ server, openAs }) => {
  const owner = await server.member();
  await owner.addPet();
  const page = await openAs(owner, '/me');
  await expect(page.getByRole('group', { name: 'Quill' })).toBeVisible();
  await button(page, 'Add').click();
  await button(page, /^Health entry/).click();
  await field(page, 'Title').fill('Check-up');
  await save(page);
  await expect(shown(page, 'Health entry saved for Quill. The profile is up 10%, at 25%.')).toBeVisible();
});

test('a new cover that fails to upload says so, and a milestone’s photo is not deleted unawares', async ({
  server,
  openAs,
}) => {
  const owner = await server.member();
  const params = { id: (await owner.addPet()).id };
  const { id: mediaId } = await uploadPhoto(owner, params.id);
  await owner.call(api.createAchievement, { params, body: { title: 'First bath', date: '2024-05-01', mediaId } });
  const page = await openAs(owner, `/pet/${params.id}`);
  await page.route('**/pets/*/media', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await button(page, 'Change the cover').click();
  await button(page, 'Add a new photo').click();
  await pickPhoto(page);
  await expect(shown(page, 'The cover hasn’t changed, because the upload failed.')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();

  await page.getByRole('link', { name: 'Cover photo of Quill' }).click();
  await button(page, 'Delete photo').click();
  await expect(shown(page, 'The milestone “First bath” uses it')).toBeVisible();
});

test('100% that is reached offline and discarded is still celebrated later', async ({ server, openAs }) => {
  const owner = await server.member();
  const params = { id: (await completePet(owner)).id };
  await owner.call(api.updatePet, { params, body: { tricks: [] } });
  const page = await openAs(owner, `/pet/${params.id}`);
  await expectPercent(page, 90);
  await page.context().setOffline(true);
  await addTrick(page);
  await expectPercent(page, 100);
  await expect(shown(page, 'Waiting to be sent')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Review').click();
  await button(page, 'Discard').click();
  await button(page, 'Discard change').click();
  await button(page, 'Back').click();
  await expectPercent(page, 90);
  await page.context().setOffline(false);
  await addTrick(page);
  await expect(shown(page, 'Quill is at 100%')).toBeVisible();
});

test('a long unbroken name or habit stays on the screen', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet({ name: 'W'.repeat(40), habits: ['M'.repeat(80)] });
  const page = await openAs(owner, `/pet/${pet.id}`);
  await enlargeText(page);
  await expectPercent(page, 25);
  await expectReadable(page);
  await nextStep(page).click();
  await expect(button(page, 'Skip')).toBeVisible();
  await expectReadable(page);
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
  await addTrick(second);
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
