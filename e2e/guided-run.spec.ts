import { api, birthFromAge, type PetProfile } from '@pet-social/domain';
import type { Locator, Page } from '@playwright/test';
import type { Member } from '../server/src/client/client';
import { jobsDone } from '../server/src/lib/jobs';
import { expect, expectAccessible, shown, test } from './support';
import { enlargeText, expectReadable } from './support/large-text';
import { button, expectPercent, field, nextStep, pickPhoto } from './support/pets';

const MAX_TAPS = 16;
const DOG = { name: 'Waffles', speciesName: 'Dog', speciesKey: 1001 };

const question = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true });
const stored = (owner: Member, { id }: PetProfile) => owner.call(api.getPet, { params: { id } });

/** Counts every press in the page. Choosing a file happens outside it, and is counted as one more. */
async function countTaps(page: Page): Promise<() => number> {
  let taps = 0;
  page.on('filechooser', () => taps++);
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);
  return () => taps;
}

/** From the profile at 15% to the end, by tapping ideas wherever there are some. */
async function answerAll(page: Page, atEachStep: (step: number) => Promise<void>): Promise<void> {
  const save = () => button(page, 'Save').click();
  const pickTraits = async () => {
    for (const name of ['Loyal', 'Goofy', 'Greedy']) await page.getByRole('checkbox', { name }).click();
  };
  const answers: [string, () => Promise<unknown>][] = [
    ['What does Waffles look like?', () => pickPhoto(page)],
    ['What is Waffles like?', () => pickTraits().then(save)],
    ['What is Waffles’s story?', () => page.keyboard.type('Trades socks for biscuits.').then(save)],
    ['What does Waffles always do?', () => button(page, 'Add “Steals socks”').click().then(save)],
    ['What has Waffles learned?', () => button(page, 'Add “Gives a paw”').click().then(save)],
    ['What was a big day for Waffles?', () => button(page, 'First walk').click().then(save)],
    ['What is the latest on Waffles’s health?', () => button(page, 'Booster').click().then(save)],
  ];
  await nextStep(page).click();
  for (const [step, [asked, answer]] of answers.entries()) {
    await expect(question(page, asked)).toBeAttached();
    await atEachStep(step);
    await answer();
  }
}

test('15% to 100% takes at most 16 taps and one notification, and ends with Share and the next pet', async ({
  server,
  openAs,
}) => {
  const [owner, follower] = [await server.member(), await server.member()];
  const pet = await owner.addPet(DOG);
  await owner.addPet({ name: 'Biscuit' });
  await follower.call(api.followPet, { params: { id: pet.id } });
  const page = await openAs(owner, `/pet/${pet.id}`);
  await expectPercent(page, 15);
  const taps = await countTaps(page);

  await answerAll(page, async (step) => {
    await expectPercent(page, [15, 30, 45, 60, 70, 80, 90][step]);
    await expect(shown(page, `Step ${step + 1} of 7`)).toBeVisible();
    if (step === 1 || step === 6) await expectAccessible(page);
  });
  await expect(question(page, 'Waffles is at 100%')).toBeVisible();
  await expect(page.getByTestId('confetti')).toBeAttached();
  expect(taps()).toBeLessThanOrEqual(MAX_TAPS);
  expect(await stored(owner, pet)).toMatchObject({ completeness: 100, tricks: ['Gives a paw'] });
  expect((await owner.call(api.listHealthEntries, { params: { id: pet.id } })).items).toMatchObject([
    { type: 'vaccination', title: 'Booster', isPublic: false },
  ]);
  await jobsDone(server.services.db);
  expect((await follower.call(api.listNotifications)).items).toMatchObject([{ kind: 'pet_updated' }]);

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share Waffles').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(`/app/pet/${pet.id}`);
  await expectAccessible(page);
  await button(page, /^Next: Biscuit/).click();
  await expect(question(page, 'What does Biscuit look like?')).toBeVisible();
  await button(page, 'Back').click();
  await expectPercent(page, 100);
  await expect(page.getByRole('dialog').or(nextStep(page))).toHaveCount(0);
});

test('offline it takes no more taps, and the answers and the photo go by themselves', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet(DOG);
  const page = await openAs(owner, `/pet/${pet.id}`);
  await expectPercent(page, 15);
  const taps = await countTaps(page);
  await page.context().setOffline(true);

  await answerAll(page, (step) => expectPercent(page, [15, 15, 30, 45, 55, 65, 75][step]));
  await expect(question(page, 'Waffles is at 85%')).toBeVisible();
  await expect(shown(page, 'Waiting to be sent')).toBeVisible();
  expect((await stored(owner, pet)).completeness).toBe(15);

  await page.context().setOffline(false);
  await expect(question(page, 'Waffles is at 100%')).toBeVisible();
  await expect(page.getByTestId('confetti')).toBeAttached();
  expect(taps()).toBeLessThanOrEqual(MAX_TAPS);
  expect((await stored(owner, pet)).completeness).toBe(100);
});

test('every step can be read and answered with large text', async ({ server, openAs }) => {
  const owner = await server.member();
  const page = await openAs(owner, `/pet/${(await owner.addPet(DOG)).id}`);
  await enlargeText(page);
  await answerAll(page, (step) => expectReadable(page, `step ${step + 1}`));
  await expect(question(page, 'Waffles is at 100%')).toBeAttached();
  await expectReadable(page, 'the end');
});

test('a run resumes on another device, where a skipped part stays skipped until it is taken up', async ({
  server,
  openAs,
}) => {
  const owner = await server.member();
  const kitten = { name: 'Pip', speciesName: 'Cat', speciesKey: 2001, ...birthFromAge(6, 'weeks', new Date()) };
  const pet = await owner.addPet({ ...kitten, traits: ['shy', 'vocal', 'tidy'], bio: 'Always purring' });
  const first = await openAs(owner, `/pet/${pet.id}`);
  await nextStep(first).click();
  await button(first, 'Skip').click();
  await expect(field(first, 'Bio')).toBeFocused();
  await button(first, 'Save').click();
  await expect(shown(first, 'Finish the bio: 6 more characters.')).toBeVisible();
  await first.keyboard.type(', even asleep.');
  await expect(field(first, 'Bio')).toHaveValue('Always purring, even asleep.');
  await button(first, 'Skip').click();
  await button(first, 'Keep editing').click();
  await button(first, 'Save').click();
  await expect(shown(first, 'Bio saved, +15%')).toBeVisible();

  const second = await openAs(owner, `/pet/${pet.id}`);
  await expect(shown(second, '4 steps to go')).toBeVisible();
  await button(second, 'Add a habit, +10%').click();
  await button(second, 'Skip').click();
  await expect(shown(second, 'Pip is very young for tricks.')).toBeVisible();
  for (const next of ['What was a big day for Pip?', 'What is the latest on Pip’s health?', 'Pip is at 45%']) {
    await button(second, 'Skip').click();
    await expect(question(second, next)).toBeVisible();
  }
  await button(second, 'Done').click();
  await expect(nextStep(second).or(shown(second, /to go/))).toHaveCount(0);

  await button(second, /^Checklist/).click();
  await button(second, 'Take up: Trick').click();
  await expect(nextStep(second)).toHaveAccessibleName('Add a trick, +10%');
  await expect
    .poll(async () => (await stored(owner, pet)).ownerOnly?.skippedParts)
    .toEqual(['cover', 'habits', 'achievements', 'health']);
});
