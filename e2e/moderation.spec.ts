import { api } from '@pet-social/domain';
import { notificationTexts } from '../server/src/testing/followers';
import { uploadPhoto } from '../server/src/testing/media';
import { about, crowd, moderator } from '../server/src/testing/trust';
import { expect, expectAccessible, shown, test } from './support';
import { button } from './support/pets';

test('a moderator hears of a report, sees the photo and removes it', async ({ server, openAs }) => {
  const [owner, reporter] = await crowd(server, 2);
  const mod = await moderator(server);
  const pet = await owner.addPet();
  const photo = await uploadPhoto(owner, pet.id, { caption: 'Rude words' });
  const body = { subject: 'media', subjectId: photo.id, reason: 'unsuitable', note: 'Not for children.' } as const;
  await reporter.call(api.reportAbuse, { body });

  const page = await openAs(mod, '/alerts');
  await page.getByRole('link', { name: /A member flagged a photo or video/ }).click();
  const card = page.getByRole('group', { name: `Report of a photo or video by @${owner.handle}` });
  await expect(card).toContainText(/Rude words.*Not for children/);
  await expect(card.getByRole('img', { name: 'The reported photo' }).locator('img').last()).toHaveJSProperty(
    'complete',
    true,
  );
  await expectAccessible(page);
  await card.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(card).toBeHidden();

  expect(await owner.readAll(api.listGallery, about(pet))).toEqual([]);
  expect(await notificationTexts(owner)).toEqual([expect.stringContaining('A moderator removed a photo')]);
  const theirs = await openAs(reporter, '/settings/moderation');
  await expect(shown(theirs, 'For moderators only')).toBeVisible();
});

test('after a block, each side can still report the other', async ({ server, openAs }) => {
  const [blocker, blocked] = await crowd(server, 2);
  const mod = await moderator(server);
  await blocker.call(api.blockOwner, about(blocked));

  const page = await openAs(blocker, '/settings/blocked');
  await button(page, `Report @${blocked.handle}`).click();
  const theirs = await openAs(blocked, `/owner/${blocker.handle}`);
  await button(theirs, 'Report a member').click();
  await theirs.getByRole('textbox', { name: 'Their handle' }).fill(` @${blocker.handle.toUpperCase()}`);
  for (const each of [page, theirs]) {
    await each.getByRole('radio', { name: 'Harassment' }).click();
    await button(each, 'Send report').click();
    await expect(shown(each, 'Report sent.')).toBeVisible();
  }
  const reported = (await mod.readAll(api.listOpenReports)).map(({ owner }) => owner.id);
  expect(reported).toEqual(expect.arrayContaining([blocker.id, blocked.id]));
});
