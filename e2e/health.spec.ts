import { api } from '@pet-social/domain';
import { addDays, format } from 'date-fns';
import sql from 'sql-template-tag';
import { expect, expectAccessible, shown, test } from './support';
import { chooseFiles, loadedWidth, photoFile } from './support/files';
import { button, field } from './support/pets';

const inDays = (days: number) => format(addDays(new Date(), days), 'yyyy-MM-dd');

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
  await expect(page.getByRole('switch', { name: 'Make this entry public' })).not.toBeChecked();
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
  await page.getByRole('switch', { name: 'Make this entry public' }).click();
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

test('the owner sees what is due, and a new vaccination settles it', async ({ server, openAs }) => {
  const jab = { type: 'vaccination', date: '2020-02-01', isPublic: true };
  const { page, path, stored } = await openHealth(server, openAs, [
    { ...jab, title: 'First jab', vaccine: 'Rabies', nextDueDate: inDays(-3) },
    { ...jab, type: 'vet_visit', title: 'Teeth', nextDueDate: inDays(10) },
  ]);
  await expect(shown(page, 'Overdue')).toHaveCount(1);
  await expect(shown(page, 'Due soon')).toHaveCount(1);
  const other = await openAs(await server.member(), path);
  await expect(shown(other, 'First jab')).toBeVisible();
  await expect(shown(other, /Overdue|Due soon/)).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Vet visit' }).click();
  await button(page, 'Add a health entry').last().click();
  await page.getByRole('radio', { name: 'Vaccination' }).click();
  await expect(page.getByRole('textbox').first()).toHaveAccessibleName('Vaccine name');
  await page.getByLabel('Next due date', { exact: true }).fill(inDays(-1));
  await button(page, 'Save').click();
  await expect(shown(page, 'Name the vaccine, or give a title.')).toBeVisible();
  await expect(shown(page, 'The next due date cannot be before')).toBeVisible();
  await field(page, 'Vaccine name').fill('rabies');
  await page.getByLabel('Next due date', { exact: true }).fill(inDays(365));
  await button(page, 'Save').click();

  await expect(button(page, 'Edit rabies')).toBeVisible();
  await expect(button(page, 'Edit First jab')).toBeVisible();
  await expect(shown(page, 'Overdue')).toHaveCount(0);
  await expect.poll(async () => (await stored())[0]).toMatchObject({ title: 'rabies', vaccine: 'rabies' });
});

test('an old entry that is due before its own date can still be edited', async ({ server, openAs }) => {
  const { page, stored } = await openHealth(server, openAs, [
    { type: 'vaccination', date: '2024-05-01', title: 'Jab' },
  ]);
  const [{ id }] = await stored();
  await server.services.db.run(sql`update health_entries set next_due_date = '2023-05-01' where id = ${id}`);
  await page.reload();
  await expect(shown(page, 'May 1, 2023')).toBeVisible();
  await button(page, 'Edit Jab').click();
  await field(page, 'Notes').fill('No side effects');
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject([{ notes: 'No side effects', nextDueDate: '2023-05-01' }]);
});
