import { api, notificationKind } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { followedPet } from '../server/src/testing/followers';
import { uploadPhoto } from '../server/src/testing/media';
import { DAY } from '../server/src/testing/server';
import { expect, expectAccessible, shown, test } from './support';
import { banner, link, LOST, tapSocket } from './support/news';
import { button } from './support/pets';

const alertsTab = (page: Page) => page.getByRole('tab', { name: 'Alerts' });
const row = (page: Page, text: string) => page.getByRole('link', { name: new RegExp(`${text}.* · \\d+:\\d+`) });

test('Acceptance check 5: Follow notification', async ({ server, openAs }) => {
  const [a, b] = await Promise.all([server.member(), server.member()]);
  const pet = await a.addPet({ name: 'Quill' });
  const follower = await openAs(b, `/pet/${pet.id}`);
  await follower.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect.poll(() => b.call(api.getPet, { params: { id: pet.id } })).toMatchObject({ following: true });
  await follower.getByRole('button', { name: 'Back' }).click();
  await alertsTab(follower).click();
  const { heard } = await tapSocket(follower);

  const owner = await openAs(a, `/pet/${pet.id}`);
  async function editBio(bio: string) {
    await owner.getByRole('button', { name: 'Edit', exact: true }).click();
    await owner.getByRole('textbox', { name: 'Bio' }).fill(bio);
    await expect(shown(owner, '1 follower will see this')).toBeVisible();
    await owner.getByRole('button', { name: /^Save/ }).click();
    await expect.poll(() => b.call(api.getPet, { params: { id: pet.id } })).toMatchObject({ bio });
    await server.jobsDone();
  }

  await editBio('Naps in socks.');
  await expect(banner(follower)).toContainText('Quill has a new bio');
  await expect(alertsTab(follower)).toHaveAccessibleName('Alerts, 1 unread');
  await expectAccessible(follower);

  await editBio('Naps in slippers.');
  // This event comes after any push for the second edit would have.
  await b.call(api.markNotificationsRead);
  await expect.poll(() => heard).toEqual(['ready', 'notification.created', 'notification.read']);
  await expect(row(follower, 'Quill')).toHaveCount(1);
  await follower.getByRole('tab', { name: 'Home' }).click();
  await expect(follower.getByRole('article')).toContainText('Naps in slippers.');
});

test('a banner opens what changed and marks it read', async ({ server, openAs }) => {
  const { owner, follower, pet, params } = await followedPet(server);
  const page = await openAs(follower, '/settings');
  await tapSocket(page);
  await owner.call(api.createAchievement, { params, body: { title: 'First bath', date: '2024-05-01' } });

  await banner(page).click();
  await expect(page).toHaveURL(`/app/pet/${pet.id}?section=milestones`);
  await expect(banner(page)).toBeHidden();
  await expect.poll(() => follower.call(api.listNotifications)).toMatchObject({ unreadCount: 0 });
});

test('a banner leaves Back in reach, and on the pet’s own profile stacks no second copy', async ({
  server,
  openAs,
}) => {
  const { follower, edit } = await followedPet(server, { bio: 'Naps. '.repeat(150) });
  const page = await openAs(follower);
  await tapSocket(page);
  await link(page, 'Quill is new here').click();
  await expect(button(page, 'Following')).toBeVisible();
  await edit({ tricks: ['Roll up'] });

  await expect(banner(page)).toBeVisible();
  const [back, shownAt] = await Promise.all([button(page, 'Back').boundingBox(), banner(page).boundingBox()]);
  expect(shownAt!.y).toBeGreaterThanOrEqual(back!.y + back!.height);
  await banner(page).click();
  await expect(shown(page, /^Roll up$/)).toBeInViewport();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('a read entry is unread again when news joins it, leads with that, and opens the rest', async ({
  server,
  openAs,
}) => {
  const { owner, follower, pet, edit } = await followedPet(server);
  const photo = await uploadPhoto(owner, pet.id);
  await server.jobsDone();
  await follower.call(api.markNotificationsRead);
  await edit({ tricks: ['Roll up'] });
  const page = await openAs(follower, '/alerts');
  await expect(row(page, 'Unread. Quill learned Roll up')).toBeVisible();

  await button(page, '1 more update').click();
  await expectAccessible(page);
  await link(page, 'Quill has a new photo').click();
  await expect(page).toHaveURL(`/app/pet/${pet.id}/media/${photo.id}`);
  await expect.poll(() => follower.call(api.listNotifications)).toMatchObject({ unreadCount: 0 });
});

test('marking one or all read shows on the other device', async ({ server, openAs }) => {
  const { owner, follower, edit } = await followedPet(server);
  await edit({ bio: 'Naps a lot.' });
  await owner.call(api.giveVouch, { params: { id: follower.id } });
  const [phone, tablet] = [await openAs(follower, '/alerts'), await openAs(follower, '/alerts')];
  await expect(alertsTab(tablet)).toHaveAccessibleName('Alerts, 2 unread');

  await phone.getByRole('button', { name: 'Mark read: Quill has a new bio' }).click();
  await expect(alertsTab(tablet)).toHaveAccessibleName('Alerts, 1 unread');
  await tablet.getByRole('button', { name: 'Mark all read' }).click();
  await expect(alertsTab(phone)).toHaveAccessibleName('Alerts');
  await expect(row(phone, 'Unread')).toHaveCount(0);
});

test('what came while the socket was down is listed once after it reconnects', async ({ server, openAs }) => {
  const { owner, follower, edit } = await followedPet(server);
  const page = await openAs(follower, '/alerts');
  const line = await tapSocket(page);
  await owner.call(api.giveVouch, { params: { id: follower.id } });
  await expect(row(page, 'vouched for you')).toBeVisible();

  line.cut = true;
  await line.socket?.close();
  await edit({ bio: 'Naps a lot.' });
  line.cut = false;

  await expect(row(page, 'Quill has a new bio')).toBeVisible();
  await expect(row(page, 'Unread')).toHaveCount(2);
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts, 2 unread');
});

test('the kinds are listed by day, and each opens its subject', async ({ server, openAs }) => {
  const { owner, follower: me, pet, params, edit } = await followedPet(server);
  const place = { lat: LOST.lat, lng: LOST.lng };
  const mine = await me.addPet({ name: 'Moss' });
  await me.call(api.updateMe, { body: { homeLat: place.lat, homeLng: place.lng } });
  await edit({ bio: 'Naps a lot.' });
  await owner.call(api.giveVouch, { params: { id: me.id } });
  await owner.call(api.addLink, { params, body: { petId: mine.id, relation: 'sibling' } });
  await owner.call(api.followPet, { params: { id: mine.id } });
  await owner.call(api.giveHeart, { params: { id: (await owner.call(api.listFeed)).items[0]!.id } });
  const theirs = await owner.call(api.markLost, { params, body: LOST });
  const ours = await me.call(api.markLost, { params: { id: mine.id }, body: LOST });
  await server.jobsDone();
  await me.call(api.reportSighting, { params: { id: theirs.id }, body: { ...place, note: 'By the gate' } });
  const sighting = await owner.call(api.reportSighting, {
    params: { id: ours.id },
    body: { ...place, note: 'In the shed' },
  });
  await owner.call(api.markFound, { params: { id: theirs.id } });
  await server.jobsDone();

  const page = await openAs(me, '/alerts');
  await page.clock.setFixedTime(+server.services.clock() + DAY);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts, 9 unread');
  await expectAccessible(page);
  const destinations = {
    'You earned the Helper badge': `/owner/${me.id}`,
    'Thank you for your sighting': `/lost/${theirs.id}`,
    'reported a sighting of Moss': `/lost/${ours.id}?sighting=${sighting.id}`,
    'Quill was lost near you': `/lost/${theirs.id}`,
    'asked to add a relative': `/pet/${mine.id}?section=family`,
    'vouched for you': `/owner/${me.id}/vouches`,
    'started following Moss': `/pet/${mine.id}/followers`,
    'sent Moss a heart': `/pet/${mine.id}/updates`,
    'has a new bio': `/pet/${pet.id}?show=bio`,
  };
  for (const [text, path] of Object.entries(destinations)) {
    await row(page, text).click();
    await expect(page).toHaveURL(`/app${path}`);
    await page.goBack();
  }
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts');
});

test('a kind that is switched off is listed with no banner and no dot', async ({ server, openAs }) => {
  const { follower, edit } = await followedPet(server);
  const page = await openAs(follower, '/settings/notifications');
  await expect(page.getByRole('switch')).toHaveCount(notificationKind.options.length);
  await expect(shown(page, 'only email can reach you')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Pets you follow' }).uncheck();
  await expect.poll(() => follower.call(api.getMe)).toMatchObject({ notificationSwitches: { pet_updated: false } });

  await edit({ bio: 'Naps a lot.' });
  await page.goto('/app/alerts');
  await expect(row(page, 'Quill has a new bio')).not.toHaveAccessibleName(/Unread/);
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts');
});
