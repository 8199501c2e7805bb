import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { changeNetwork, launch, native, openLink, systemEvent, tap } from './app';
import { signedInMember } from './members';
import { cacheFile, savedPictures, sentFields, storedFiles } from './phone/files';
import { phone } from './phone/state';

const isAndroid = Platform.OS === 'android';
const photo = () => ({ type: 'image', uri: cacheFile('ImagePicker', 'heic'), mimeType: 'image/heic' });
const clip = (fields) => ({
  type: 'video',
  uri: cacheFile('ImagePicker', 'mp4'),
  duration: 9000,
  fileSize: 9,
  ...fields,
});
const gallery = async ({ call, pet }) => (await call('listGallery', { params: { id: pet.id } })).items;

async function openPicker() {
  await tap('Add');
  await tap(/Photo or video/);
}

it('explains each pick that fails, adds the rest, and leaves no original behind', async () => {
  const member = await signedInMember();
  await launch('petsocial://me');
  await screen.findByText('Quill');
  await openPicker();
  expect(screen.UNSAFE_queryByType(native().Modal)).toBeNull();

  phone.allows.camera = false;
  await tap('Take a photo');
  await screen.findByText('Camera access is off');
  await tap('Open settings');
  expect(native().Linking.openSettings).toHaveBeenCalled();
  expect(phone.picker).not.toHaveBeenCalled();

  phone.picker.mockRejectedValueOnce(new Error('PHPhotosErrorDomain error 3164'));
  await tap('Choose from library');
  await screen.findByText(/couldn’t be opened. If it is kept in the cloud/);
  expect(screen.queryByText(/PHPhotos/)).toBeNull();

  phone.picker.mockResolvedValueOnce([clip({ duration: 75_000, fileName: 'walk.mp4' }), photo()]);
  await tap('Choose from library');
  await screen.findByText('walk.mp4: This video is 75 seconds long. A video can be at most 60 seconds.');
  await waitFor(async () => expect(await gallery(member)).toMatchObject([{ kind: 'photo' }]));
  expect(savedPictures.at(-1)).toEqual({ width: 1536, height: 2048, format: 'jpeg' });
  expect(storedFiles().filter((path) => path.includes('ImagePicker'))).toEqual([]);

  phone.allows.camera = true;
  await tap(/Record a video/);
  const { VideoExportPreset, UIImagePickerControllerQualityType } = require('expo-image-picker');
  await waitFor(() => expect(phone.picker).toHaveBeenCalledTimes(3));
  expect(phone.picker.mock.lastCall[0]).toMatchObject({
    mediaTypes: ['videos'],
    videoMaxDuration: isAndroid ? 30 : 60,
    videoQuality: UIImagePickerControllerQualityType.VGA640x480,
    videoExportPreset: VideoExportPreset.H264_1280x720,
    shouldDownloadFromNetwork: true,
  });
});

it('sends a frame of a video as its poster', async () => {
  const member = await signedInMember();
  await launch('petsocial://me');
  await screen.findByText('Quill');
  phone.picker.mockResolvedValueOnce([clip()]);
  await openPicker();
  await tap('Choose from library');
  await waitFor(async () => expect(await gallery(member)).toHaveLength(1));
  // Every picture here is a PNG, whose base64 starts like this.
  expect(sentFields.at(-1)).toMatchObject({ poster: expect.stringMatching(/^iVBOR/) });
});

it('sends a photo picked offline after a restart, and erases every file on log-out', async () => {
  const member = await signedInMember();
  await launch('petsocial://me');
  await screen.findByText('Quill');
  changeNetwork({ type: 'none', isConnected: false });
  phone.picker.mockResolvedValueOnce([photo()]);
  await openPicker();
  await tap('Take a photo');
  await waitFor(() => expect(storedFiles()).toContainEqual(expect.stringMatching(/^document\//)));
  await screen.findByRole('tab', { name: 'Gallery' });
  expect(await gallery(member)).toEqual([]);

  Object.assign(phone.network, { type: 'cellular', isConnected: true });
  await launch(`petsocial://pet/${member.pet.id}?section=gallery`);
  await tap(/^Retry/);
  await waitFor(async () => expect(await gallery(member)).toHaveLength(1));
  await waitFor(() => expect(storedFiles()).not.toContainEqual(expect.stringMatching(/^document\//)));

  cacheFile('ImagePicker', 'mov');
  openLink('petsocial://settings');
  await tap('Log out');
  await screen.findByRole('button', { name: 'Log in' });
  await waitFor(() => expect(storedFiles()).toEqual([]));
  expect(phone.keychain.size).toBe(0);
});

if (isAndroid) {
  it('offers a photo that was taken while Android had closed the app, and publishes nothing unasked', async () => {
    const member = await signedInMember();
    phone.pendingAssets = [photo()];
    await launch('petsocial://me');
    await screen.findByText('What you picked is still here');
    systemEvent('hardwareBackPress');
    await screen.findByText('Quill');
    expect(await gallery(member)).toEqual([]);

    await openPicker();
    await tap('Use what you picked before');
    await waitFor(async () => expect(await gallery(member)).toHaveLength(1));
  });
}
