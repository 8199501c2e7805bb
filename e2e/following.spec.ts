import { api } from '@pet-social/domain';
import { followedPet } from '../server/src/testing/followers';
import { expect, expectAccessible, shown, test } from './support';
import { button } from './support/pets';

test('Follow answers at once with the count, offline too, and fills Home', async ({ server, openAs }) => {
  const { pet, params } = await followedPet(server);
  const member = await server.member();
  const page = await openAs(member, `/pet/${pet.id}`);
  await expect(shown(page, '1 follower')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Following' })).toBeVisible();
  await expect(shown(page, '2 followers')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => member.call(api.getPet, { params })).toMatchObject({ following: true });
  await expect(shown(page, '2 followers')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('article')).toContainText('Quill is new here');
});

test('the Following list mutes, unfollows and undoes', async ({ server, openAs }) => {
  const { follower, params } = await followedPet(server);
  const stored = () => follower.call(api.getPet, { params });
  const page = await openAs(follower);
  await page.getByRole('button', { name: 'Pets you follow' }).click();
  await page.getByRole('button', { name: 'Mute Quill' }).click();
  await expect(page.getByRole('button', { name: 'Unmute Quill' })).toBeVisible();
  await expect.poll(stored).toMatchObject({ muted: true });
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Unfollow Quill' }).click();
  await expect(shown(page, 'You don’t follow any pets')).toBeVisible();
  await expect.poll(stored).toMatchObject({ following: false });
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(stored).toMatchObject({ following: true, muted: true });

  await page.getByRole('button', { name: 'Unfollow Quill' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(shown(page, 'Follow pets to see updates')).toBeVisible();
});

test('an empty Following leads back to the tabs, and stacks no second set', async ({ server, openAs }) => {
  const page = await openAs(await server.member());
  await button(page, 'Pets you follow').click();
  await expect(shown(page, 'You don’t follow any pets')).toBeVisible();
  await button(page, 'Explore pets').click();
  await expect(page).toHaveURL(/\/explore/);
  await expect(page.locator('[role=tablist][aria-label=Main]')).toHaveCount(1);
});

test('a follower is promised no alert that is switched off, and is not told to follow', async ({ server, openAs }) => {
  const { follower, pet } = await followedPet(server);
  await follower.call(api.updateMe, { body: { notificationSwitches: { pet_updated: false } } });
  const page = await openAs(follower, `/pet/${pet.id}`);
  await expect(shown(page, /^No photos/)).toBeAttached();
  await expect(shown(page, 'Follow Quill')).toHaveCount(0);

  await button(page, 'Mute Quill').click();
  await expect(shown(page, 'you’ll still be alerted if Quill is lost')).toBeVisible();
  await button(page, 'Unmute Quill').click();
  await expect(shown(page, 'alerts for pets you follow are switched off')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/app/settings/notifications');
});

test('Follow all waits offline, then follows every pet', async ({ server, openAs }) => {
  const { owner, follower } = await followedPet(server);
  await owner.addPet({ name: 'Moss' });
  const page = await openAs(follower, `/owner/${owner.handle}`);
  await expect(shown(page, 'Moss')).toBeAttached();
  await page.context().setOffline(true);
  await button(page, 'Follow all').click();
  await expect(shown(page, 'Follow all is waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Following all')).toBeVisible();
  expect((await follower.call(api.listFollowing)).items).toHaveLength(2);
});

test('Share gives a link that opens the pet', async ({ server, openAs }) => {
  const { owner, pet } = await followedPet(server);
  const page = await openAs(owner, `/pet/${pet.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Share Quill').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/app/pet/${pet.id}`);
});
