import { screen, waitFor } from '@testing-library/react-native';
import { launch, moveApp, native, openLink, tap, type } from './app';
import { newMember, signedInMember } from './members';
import { phone } from './phone/state';

it('asks for the location only after a tap, and saves it again on each return to the app', async () => {
  const [member, friend] = await Promise.all([signedInMember(), newMember()]);
  const lastSeenAt = new Date().toISOString();
  await friend.call('markLost', { params: { id: friend.pet.id }, body: { lat: -33.86, lng: 151.21, lastSeenAt } });
  await launch('petsocial://alerts');
  await screen.findByRole('button', { name: 'Use my location' });
  expect([phone.prompts, phone.locationReads]).toEqual([[], []]);

  phone.allows.location = false;
  await tap('Use my location');
  await tap('Settings');
  expect(native().Linking.openSettings).toHaveBeenCalled();
  moveApp('background');
  phone.allows.location = true;
  moveApp('active');
  await screen.findByText(/km of your last location/);

  moveApp('background');
  phone.position = { latitude: -33.86, longitude: 151.21 };
  moveApp('active');
  await waitFor(async () => expect((await member.call('listLostReports')).items).not.toEqual([]));
  expect(phone.locationReads.at(-1)).toMatchObject({ mayShowUserSettingsDialog: false });

  await member.call('updateMe', { body: { sharesLocation: false } });
  phone.storage.clear();
  phone.locationReads.length = 0;
  await launch('petsocial://alerts');
  await screen.findByRole('button', { name: 'Set a home area' });
  expect([phone.prompts, phone.locationReads]).toEqual([['location'], []]);
});

it('takes a typed pin when the location is refused, and the phone’s own once it is allowed', async () => {
  const member = await signedInMember();
  const home = async () => member.call('getMe').then(({ homeLat, homeLng }) => [homeLat, homeLng]);
  phone.allows.location = false;
  await launch('petsocial://settings/area');
  await tap('Use my location');
  await screen.findByRole('button', { name: 'Settings' });
  await type('Home area', '48,5 2,25');
  await tap('Save');
  await waitFor(async () => expect(await home()).toEqual([48.5, 2.25]));

  phone.allows.location = true;
  await screen.findByLabelText('Main');
  openLink('petsocial://settings/area');
  await tap('Use my location');
  await screen.findByText('51.5° N, 0.12° W');
});
