import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launch, native, tap } from './app';
import { newMember, signedInMember } from './members';
import { openSockets } from './phone/network';

it('sends a heart from Home, opens a banner at the pet, and shares it', async () => {
  const [owner, follower] = await Promise.all([newMember(), signedInMember()]);
  const params = { id: owner.pet.id };
  await follower.call('followPet', { params, body: {} });
  await launch();
  await tap('Send a heart to Quill');
  await waitFor(async () => expect((await owner.call('listPetUpdates', { params })).items[0].heartCount).toBe(1));

  await waitFor(() => expect(openSockets()).toBe(1));
  await owner.call('updatePet', { params, body: { tricks: ['Roll up'] } });
  await tap(/Quill learned Roll up/, 'link');
  await screen.findByText('Roll up');

  const share = jest.spyOn(native().Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share Quill');
  const link = `${process.env.EXPO_PUBLIC_SERVER_URL}/app/pet/${owner.pet.id}`;
  expect(share.mock.lastCall[0]).toEqual(Platform.select({ ios: { url: link }, android: { message: link } }));
});
