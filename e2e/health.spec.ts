import { api } from '@pet-social/domain';
import { expect, expectAccessible, shown, test } from './support';
import { chooseFiles, loadedWidth, photoFile } from './support/files';

async function openHealth(server, openAs, entries = []) {
  const owner = await server.member();
  const { id } = await owner.addPet();
  for (const body of entries) await owner.call(api.createHealthEntry, { params: { id }, body });
  const path = `/pet/${id}?section=health`;
  const page = await openAs(owner, path);
  const stored = async () => (await owner.call(api.listHealthEntries, { params: { id } })).items;
  return { page, path, stored, bar: page.getByRole('progressbar', { name: 'Profile completeness' }) };
}

test('acceptance 4: private health entry', async ({ server, openAs }) => {
  const { page, path, stored } = await openHealth(server, openAs);
  await page.getByRole('button', { name: 'Add a health entry' }).last().click();
  await expect(shown(page, /That percent is all that others can see/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Public' })).not.toBeChecked();
  await page.getByRole('radio', { name: 'Vaccination' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Yearly booster');
  await page.getByRole('textbox', { name: 'Notes' }).fill('A little sleepy afterwards.');
  await page.getByRole('textbox', { name: 'Clinic name' }).fill('Riverside Vets');
  await page.getByRole('textbox', { name: 'Vaccine name' }).fill('Rabies');
  await page.getByLabel('Next due date', { exact: true }).fill('2099-03-01');
  await chooseFiles(page, 'Add before photo', await photoFile());
  await chooseFiles(page, 'Add after photo', await photoFile({ colour: 'olive' }));
  await expect(page.getByRole('button', { name: 'Remove after photo' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  const [before, after] = ['Before', 'After'].map((side) => page.getByRole('link', { name: `${side} photo of` }));
  await after.scrollIntoViewIfNeeded();
  await expect.poll(() => loadedWidth(after)).toBeGreaterThan(0);
  expect((await before.boundingBox()).y).toBe((await after.boundingBox()).y);
  await expect.poll(stored).toMatchObject([
    {
      type: 'vaccination',
      vaccine: 'Rabies',
      nextDueDate: '2099-03-01',
      isPublic: false,
      afterMedia: { kind: 'photo' },
    },
  ]);
  await expectAccessible(page);

  const other = await openAs(await server.member(), path);
  await expect(shown(other, 'No public health entries')).toBeVisible();
  await expect(other.getByText('Yearly booster')).toHaveCount(0);

  await page.getByRole('button', { name: 'Edit Yearly booster' }).click();
  await page.getByRole('switch', { name: 'Public' }).click();
  await page.getByRole('button', { name: 'Remove before photo' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(stored).toMatchObject([{ isPublic: true, beforeMedia: null, clinic: 'Riverside Vets' }]);
  await other.reload();
  await expect(shown(other, 'Yearly booster')).toBeVisible();
  await expect.poll(() => loadedWidth(other.getByRole('link', { name: 'After photo of' }))).toBeGreaterThan(0);
});

test('the timeline is in date order, and filters by type', async ({ server, openAs }) => {
  const { page } = await openHealth(server, openAs, [
    { type: 'vet_visit', date: '2024-05-01', title: 'Check-up' },
    {
      type: 'milestone',
      date: '2025-01-01',
      title: 'Reached a healthy weight after a very long winter of mealworms',
      isPublic: true,
    },
    { type: 'vaccination', date: '2023-02-01', title: 'First jab' },
  ]);
  await page.getByRole('checkbox', { name: 'Vaccination' }).evaluate((chip) => chip.scrollIntoView());
  await expect(page.getByRole('heading', { name: /20\d\d/ })).toHaveText(['Jan 1, 2025', 'May 1, 2024', 'Feb 1, 2023']);
  await page.getByRole('checkbox', { name: 'Vaccination' }).click();
  await expect(page.getByRole('heading', { name: /20\d\d/ })).toHaveText(['Feb 1, 2023']);
});

test('an entry and its photo made offline move the bar, and are sent on reconnect', async ({ server, openAs }) => {
  const { page, stored, bar } = await openHealth(server, openAs);
  await expect(shown(page, 'No health entries yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add a health entry' }).last().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Sore paw');
  await chooseFiles(page, 'Add before photo', await photoFile());
  await expect(page.getByRole('button', { name: 'Remove before photo' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(bar).toHaveAttribute('aria-valuenow', '25');
  await expect(page.getByRole('progressbar', { name: 'Uploading a photo' })).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(stored).toMatchObject([{ title: 'Sore paw', beforeMedia: { purpose: 'health' } }]);

  await page.getByRole('button', { name: 'Edit Sore paw' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Typed, then deleted');
  await page.getByRole('button', { name: 'Delete health entry' }).click();
  await expect(shown(page, /by 10%, from 25% to 15%/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(bar).toHaveAttribute('aria-valuenow', '15');
  await expect.poll(stored).toEqual([]);
});
