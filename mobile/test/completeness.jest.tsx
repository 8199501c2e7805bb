import { screen, waitFor } from '@testing-library/react-native';
import { changeNetwork, launch, tap, type } from './app';
import { signedInMember } from './members';
import { cacheFile } from './phone/files';
import { phone } from './phone/state';

it('keeps the answers of a run that was begun offline across a restart, and resumes it', async () => {
  const { call, pet } = await signedInMember();
  const profile = `petsocial://pet/${pet.id}`;
  await launch(profile);
  await tap('Add a cover photo, +15%');
  changeNetwork({ type: 'none', isConnected: false });

  const assets = [{ type: 'image', uri: cacheFile('ImagePicker', 'jpg'), mimeType: 'image/jpeg' }];
  phone.picker.mockResolvedValueOnce(assets);
  await tap('Take a photo');
  for (const trait of ['Curious', 'Shy', 'Bold']) await tap(trait, 'checkbox');
  await tap('Save');
  await screen.findByText('What is Quill’s story?');
  await type('Bio', 'Runs all night and gets nowhere.');
  await tap('Save');
  await screen.findByText('What does Quill always do?');
  await tap('Skip');
  await screen.findByText('Habit skipped');

  Object.assign(phone.network, { type: 'wifi', isConnected: true });
  await launch(profile);
  await waitFor(async () =>
    expect(await call('getPet', { params: { id: pet.id } })).toMatchObject({
      completeness: 60,
      ownerOnly: { skippedParts: ['habits'] },
    }),
  );
  await tap('Add a trick, +10%');
  await screen.findByText('What has Quill learned?');
});
