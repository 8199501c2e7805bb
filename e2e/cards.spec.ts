import { api } from '@pet-social/domain';
import { followedPet } from '../server/src/testing/followers';
import { uploadPhoto } from '../server/src/testing/media';
import { HOUR } from '../server/src/testing/server';
import { expect, expectAccessible, shown, test } from './support';
import { enlargeText, expectReadable } from './support/large-text';
import { banner, cards, link, LOST, tab, tapSocket } from './support/news';
import { button } from './support/pets';

test('a card leads with one thing, opens the rest, and each tap shows what it names', async ({ server, openAs }) => {
  const { owner, follower, pet, params, edit } = await followedPet(server, { bio: 'Naps. '.repeat(150) });
  server.skip(7 * HOUR);
  const photos = [];
  for (let count = 0; count < 3; count++) photos.unshift(await uploadPhoto(owner, pet.id));
  await owner.call(api.createAchievement, { params, body: { title: 'First bath', date: '2024-05-01' } });
  await edit({ tricks: ['Roll up'], habits: ['Digs'] });
  const page = await openAs(follower);
  const card = cards(page).filter({ hasText: 'First bath' });
  await expect(card).not.toContainText('Roll up');

  await link(card, 'Photo of Quill, 2 of 3').click();
  await expect(page).toHaveURL(`/app/pet/${pet.id}/media/${photos[1]!.id}`);
  await button(page, 'Back').click();

  await card.getByRole('button', { name: '2 more updates' }).click();
  await expectAccessible(page);
  await link(card, 'Quill learned Roll up').click();
  await expect(shown(page, /^Roll up$/)).toBeInViewport();
  await button(page, 'Back').click();

  await link(card, 'Quill reached the milestone “First bath”').click();
  await expect(page.getByRole('tab', { name: 'Milestones', selected: true })).toBeInViewport();
  await button(page, 'Back').click();
  await enlargeText(page);
  await expectReadable(page);
});

test('a heart is given offline, and the owner sees who follows and who gave it', async ({ server, openAs }) => {
  const { owner, follower, pet, params } = await followedPet(server);
  const heartCount = async () => (await owner.call(api.listPetUpdates, { params })).items[0]!.heartCount;
  const page = await openAs(follower);
  await expect(cards(page)).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'You’re offline')).toBeVisible();
  await button(page, 'Send a heart to Quill').dblclick();
  await expect(button(page, 'Take your heart back. 1 heart')).toBeVisible();
  await expect(shown(page, '1 change waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(heartCount).toBe(1);

  const owners = await openAs(owner, '/alerts');
  const member = owners.getByRole('button', { name: new RegExp(`^@${follower.handle}\\.`) });
  await link(owners, `@${follower.handle} sent Quill a heart`).click();
  await expect(cards(owners)).toContainText('Quill is new here');
  await expectAccessible(owners);
  await link(owners, '1 heart').click();
  await expect(member).toBeVisible();

  await owners.goto(`/app/pet/${pet.id}`);
  await button(owners, '1 follower').click();
  await expect(member).toBeVisible();
  await expectAccessible(owners);

  await button(page, /^Take your heart back/).click();
  await expect.poll(heartCount).toBe(0);
});

test('a follower far away, who has read and muted the pet, hears that it is lost and found', async ({
  server,
  openAs,
}) => {
  const { owner, follower, params, edit } = await followedPet(server);
  await edit({ bio: 'Naps a lot.' });
  await follower.call(api.markNotificationsRead);
  await follower.call(api.followPet, { params, body: { muted: true } });
  const page = await openAs(follower);
  await tapSocket(page);
  const lostNow = page.getByRole('heading', { name: 'Lost right now' });

  const report = await owner.call(api.markLost, { params, body: LOST });
  await expect(banner(page)).toContainText('Quill is lost');
  await expect(tab(page, 'Alerts')).toHaveAccessibleName('Alerts, 1 unread');
  await button(page, 'Dismiss').click();
  await expect(lostNow).toBeInViewport();
  await expectAccessible(page);
  await button(page, /A pet you follow/).click();
  await expect(page).toHaveURL(`/app/lost/${report.id}`);
  await button(page, 'Back').click();

  await owner.call(api.markFound, { params: { id: report.id } });
  await expect(banner(page)).toContainText('Quill has been found');
  await expect(lostNow).toBeHidden();
  await expect(cards(page)).not.toContainText('Quill is lost');
});
