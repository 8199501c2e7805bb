import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launch, moveApp, openLink, quit, runBackgroundTasks, tap, tapNotification } from './app';
import { newMember, signedInMember } from './members';
import { storedFiles } from './phone/files';
import { openSockets } from './phone/network';
import { phone } from './phone/state';

const [SUCCESS, FAILED] = [1, 2];
const LOST = { lat: -54.8, lng: -68.3, lastSeenAt: '2024-05-17T10:00:00Z', description: 'Shy', contactNote: 'Ring' };

const listed = () => phone.notifications.map(({ content }) => content.body);

async function switchTo(on) {
  const phoneSwitch = await screen.findByLabelText('Notify me on this phone');
  fireEvent(phoneSwitch, 'valueChange', on);
}

const untilPending = (member, count) =>
  waitFor(async () => expect((await member.call('listPendingNews')).items).toHaveLength(count));

/** A member who follows a friend's Quill, and has said yes in Settings. */
async function subscriber() {
  const [member, friend] = await Promise.all([signedInMember(), newMember()]);
  const params = { id: friend.pet.id };
  await member.call('followPet', { params });
  await launch('petsocial://settings/notifications');
  await switchTo(true);
  await waitFor(() => expect(phone.tasks.size).toBe(1));
  return { member, friend, params };
}

it('offers notifications at the first follow only, and asks the system only after a yes', async () => {
  const [, friend, other] = await Promise.all([signedInMember(), newMember(), newMember()]);
  await launch(`petsocial://pet/${friend.pet.id}`);
  await tap('Follow');
  await screen.findByText(/every 15 minutes at best/);
  await tap('Not now');

  await launch(`petsocial://pet/${other.pet.id}`);
  await tap('Follow');
  await waitFor(async () =>
    expect(await other.call('getPet', { params: other.pet })).toMatchObject({ followerCount: 1 }),
  );
  expect(screen.queryByText(/every 15 minutes at best/)).toBeNull();
  expect([phone.prompts, phone.tasks.size]).toEqual([[], 0]);

  phone.allows.notifications = false;
  openLink('petsocial://settings/notifications');
  await switchTo(true);
  await screen.findByText(/doesn’t allow notifications/);
  expect([phone.prompts, phone.tasks.size]).toEqual([['notifications'], 0]);
});

it('announces news once while closed and locked, takes down what was read, and opens on a tap', async () => {
  const { member, friend, params } = await subscriber();
  expect([...phone.tasks.values()]).toEqual([{ minimumInterval: 15 }]);
  await quit();
  await friend.call('updatePet', { params, body: { bio: 'Found a slug.' } });
  await friend.call('markLost', { params, body: LOST });
  await untilPending(member, 2);

  phone.serverIsReachable = false;
  expect(await runBackgroundTasks()).toEqual([FAILED]);
  phone.serverIsReachable = true;
  expect([await runBackgroundTasks(), await runBackgroundTasks()]).toEqual([[SUCCESS], [SUCCESS]]);
  expect(listed()).toEqual(['Quill has a new bio', 'Quill is lost']);
  const [update, lost] = phone.notifications;
  if (Platform.OS === 'android') {
    const [everyday, urgent] = [update, lost].map(({ trigger }) => phone.channels.get(trigger.channelId));
    expect(urgent).toBeGreaterThan(everyday);
  }

  await member.call('markNotificationsRead', { body: { ids: [update.identifier] } });
  await runBackgroundTasks();
  expect(listed()).toEqual(['Quill is lost']);
  // News that joins a notification makes it unread again, with no second push.
  await friend.call('updatePet', { params, body: { tricks: ['Rolls over'] } });
  await untilPending(member, 2);
  await runBackgroundTasks();
  expect(listed()).toEqual(['Quill is lost']);

  phone.launchTap = { notification: { request: lost } };
  await launch();
  await screen.findByText('Shy');
  await untilPending(member, 1);
});

it('never repeats what the socket showed, or announces what was read elsewhere', async () => {
  const { member, friend, params } = await subscriber();
  await waitFor(() => expect(openSockets()).toBe(1));
  await friend.call('updatePet', { params, body: { bio: 'Found a slug.' } });
  await screen.findByText('Quill has a new bio');
  moveApp('background');
  const report = await friend.call('markLost', { params, body: LOST });
  await waitFor(() => expect(listed()).toEqual(['Quill is lost']));
  phone.notifications = [];
  await runBackgroundTasks();
  expect(listed()).toEqual([]);

  await friend.call('markFound', { params: report, body: {} });
  await waitFor(async () => expect((await member.call('listPendingNews')).items[0].kind).toBe('pet_found'));
  await member.call('markNotificationsRead');
  await runBackgroundTasks();
  expect(listed()).toEqual([]);
});

it('stops checking when it is switched off, and after a log-out, which clears the list', async () => {
  const { friend, params } = await subscriber();
  await switchTo(false);
  await waitFor(() => expect(phone.tasks.size).toBe(0));
  await switchTo(true);
  await waitFor(() => expect([phone.tasks.size, openSockets()]).toEqual([1, 1]));
  moveApp('background');
  await friend.call('markLost', { params, body: LOST });
  await waitFor(() => expect(listed()).toHaveLength(1));
  moveApp('active');
  tapNotification(phone.notifications[0]);
  await screen.findByText('Shy');

  openLink('petsocial://settings');
  await tap('Log out');
  await waitFor(() => expect([listed(), phone.keychain.has('session')]).toEqual([[], false]));
  await runBackgroundTasks();
  expect(phone.tasks.size).toBe(0);
});

it('says so when the system never wakes the app', async () => {
  await signedInMember();
  phone.allowsBackgroundWork = false;
  await launch('petsocial://settings/notifications');
  await switchTo(true);
  await screen.findByText(/you’ll hear nothing once it’s closed/);
});

it('hands the data download to the share sheet, and erases it with the account', async () => {
  await signedInMember();
  await launch('petsocial://settings/delete');
  await tap('Download my data');
  await waitFor(() => expect(phone.sharedFiles).toEqual([expect.stringMatching(/pet-social-profile-data\.zip$/)]));
  await tap('Delete my account');
  await tap('Delete everything');
  await waitFor(() => expect(storedFiles()).toEqual([]));
});
