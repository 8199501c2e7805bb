import { api } from '@pet-social/domain';
import { expect, expectAccessible, shown, test } from './support';
import { chooseFiles, photoFile } from './support/files';

test('a suggested milestone is added with a photo, edited and deleted', async ({ server, openAs }) => {
  const owner = await server.member();
  const { id } = await owner.addPet();
  const stored = async () => (await owner.call(api.listAchievements, { params: { id } })).items;
  // West of Greenwich, a day read as UTC would show as the day before.
  const page = await openAs(owner, `/pet/${id}?section=milestones`, { timezoneId: 'America/Los_Angeles' });
  const bar = page.getByRole('progressbar', { name: 'Profile completeness' });

  await page.getByRole('button', { name: 'First bath' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('First bath');
  await page.getByLabel('Date', { exact: true }).fill('2024-03-01');
  await chooseFiles(page, 'Add photo', await photoFile());
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('link', { name: 'Photo of First bath' })).toBeVisible();
  await expect(shown(page, 'Mar 1, 2024')).toBeVisible();
  await expect(page.getByRole('button', { name: 'First bath', exact: true })).toBeHidden();
  await expect(bar).toHaveAttribute('aria-valuenow', '40');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Edit First bath' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(shown(page, 'Title is required.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Swam a length');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(stored).toMatchObject([{ title: 'Swam a length', date: '2024-03-01', media: {} }]);

  await page.getByRole('button', { name: 'Edit Swam a length' }).click();
  await page.getByRole('button', { name: 'Delete milestone' }).click();
  await expect(shown(page, /by 10%, from 40% to 30%/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(shown(page, 'No milestones yet')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});
