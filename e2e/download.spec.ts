import { EXPORT_FILE_NAME } from '@pet-social/domain';
import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { uploadPhoto } from '../server/src/testing/media';
import { expect, expectAccessible, test } from './support';

test('Download my data saves a ZIP, from Settings and beside Delete account', async ({ server, openAs }) => {
  const member = await server.member();
  await uploadPhoto(member, (await member.addPet()).id);
  for (const row of [/Download my data/, /Delete account/]) {
    const page = await openAs(member, '/settings');
    await page.getByRole('button', { name: row }).click();
    const button = page.getByRole('button', { name: 'Download my data', exact: true });
    await expect(button).toBeVisible();
    await expectAccessible(page);
    const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
    expect(download.suggestedFilename()).toBe(EXPORT_FILE_NAME);
    const files = unzipSync(await readFile(await download.path()));
    expect(JSON.parse(strFromU8(files['pets.json']))).toMatchObject([{ name: 'Quill' }]);
    expect(Object.keys(files).filter((name) => name.endsWith('.jpg'))).toHaveLength(1);
  }
});
