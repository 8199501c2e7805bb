import { api } from '@pet-social/domain';
import { followedPet } from '../server/src/testing/followers';
import { expect, expectAccessible, shown, test } from './support';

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
