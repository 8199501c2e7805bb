import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { changeNetwork, launch, moveApp, native, openLink, systemEvent, tap, type } from './app';
import { newMember, PASSWORD, signedInMember } from './members';
import { deafenSockets, foreignRequests, openSockets } from './phone/network';
import { phone } from './phone/state';

const SERVER = process.env.EXPO_PUBLIC_SERVER_URL;

it('follows a link through sign-in, keeps the token in the keychain only, and shares a profile', async () => {
  const [member, friend] = await Promise.all([newMember(), newMember()]);
  await launch(`petsocial://owner/${friend.handle}`);
  await type('Email', member.email);
  await type('Password', PASSWORD);
  expect(screen.getByText('Email')).toHaveStyle({ fontSize: 13, color: '#a0b4c0' });
  await tap('Log in');
  await screen.findByRole('button', { name: 'Share profile' });

  const { token } = JSON.parse(phone.keychain.get('session'));
  expect([...phone.storage.values()].join()).not.toContain(token);
  // From iOS 26 a drag anywhere goes back unless this is off, and takes the drag from the viewer and the cropper.
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.fullScreenSwipeEnabled).toBe('false');

  const share = jest.spyOn(native().Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share profile');
  const link = `${SERVER}/app/owner/${friend.handle}`;
  expect(share.mock.lastCall[0]).toEqual(Platform.select({ ios: { url: link }, android: { message: link } }));

  // The server calls a link without a token incomplete, so this shows that the fragment came through.
  openLink('petsocial://magic?reset=1#token=not-a-real-token');
  await screen.findByText(/has expired/);
  expect(phone.requests.join()).not.toContain('redeem');
});

it('is online exactly when its own server responds, whatever the system says of the internet', async () => {
  const member = await signedInMember();
  phone.network.isInternetReachable = false;
  await launch(`petsocial://pet/${member.pet.id}/edit`);
  await type('Bio', 'Runs all night and gets nowhere.');
  await waitFor(() => expect(openSockets()).toBe(1));
  expect(screen.queryByText(/reach the server/)).toBeNull();

  const states = [];
  require('@/lib/connection').useConnection.subscribe((state) => states.push(state));
  phone.serverIsReachable = false;
  changeNetwork({ isInternetReachable: true });
  await screen.findByText(/reach the server/);
  await tap('Save');
  for (const type of ['cellular', 'wifi']) changeNetwork({ type });
  changeNetwork({ type: 'none', isConnected: false });
  await screen.findByText(/offline/);

  // iOS sends no event to an app in the background.
  moveApp('background');
  phone.serverIsReachable = true;
  Object.assign(phone.network, { type: 'cellular', isConnected: true });
  moveApp('active');
  await waitFor(async () => {
    expect(await member.call('getPet', { params: { id: member.pet.id } })).toMatchObject({ completeness: 30 });
  });
  expect(states).toEqual(['unreachable', 'offline', 'online']);
  expect(foreignRequests()).toEqual([]);
});

it('catches up on what it missed while it was suspended', async () => {
  const member = await signedInMember();
  await launch(`petsocial://pet/${member.pet.id}`);
  await screen.findByRole('button', { name: 'Edit' });
  await waitFor(() => expect(openSockets()).toBe(1));

  moveApp('background');
  deafenSockets();
  await member.call('updatePet', { params: { id: member.pet.id }, body: { bio: 'Changed on another device.' } });
  moveApp('active');
  await screen.findByText('Changed on another device.');
});

it('hides what is behind a sheet, and asks before Back or a screen reader’s escape loses its text', async () => {
  const [, friend] = await Promise.all([signedInMember(), newMember()]);
  const dismiss = () =>
    Platform.OS === 'android'
      ? systemEvent('hardwareBackPress')
      : screen.getByLabelText(`Report @${friend.handle}`).props.onAccessibilityEscape();
  await launch(`petsocial://owner/${friend.handle}`);
  await tap(`Report @${friend.handle}`);
  await type('Details', 'Sells hedgehogs');
  expect(screen.queryByRole('button', { name: 'Share profile' })).toBeNull();

  dismiss();
  await tap('Keep editing');
  expect(await screen.findByLabelText('Details')).toHaveDisplayValue('Sells hedgehogs');
  dismiss();
  await tap('Discard');
  await screen.findByRole('button', { name: 'Share profile' });
});
