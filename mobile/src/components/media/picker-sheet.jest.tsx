import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { PickerSheet } from './picker-sheet';

jest.mock('expo-image-picker');

function openSheet() {
  const handlers = { onPicked: jest.fn(), onClose: jest.fn() };
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
      <PickerSheet forGallery title="Add" {...handlers} />
    </QueryClientProvider>,
  );
  return handlers;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['Take a photo', ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync, 'Camera access is off'],
  [
    'Choose from library',
    ImagePicker.requestMediaLibraryPermissionsAsync,
    ImagePicker.launchImageLibraryAsync,
    'Photo access is off',
  ],
])('offers the settings when “%s” is denied', async (row, ask, launch, prompt) => {
  ask.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { onClose } = openSheet();
  fireEvent.press(screen.getByText(row));
  await screen.findByText(prompt);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(launch).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

it('records at most 60 seconds, hands the clip over and closes', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ type: 'video', uri: 'file:///clip.mov', duration: 9000, fileSize: 1000 }],
  });
  const { onPicked, onClose } = openSheet();
  fireEvent.press(screen.getByText('Record a video'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());

  expect(ImagePicker.launchCameraAsync.mock.calls[0][0]).toMatchObject({
    mediaTypes: ['videos'],
    videoMaxDuration: 60,
  });
  expect(onPicked.mock.calls).toMatchObject([[{ kind: 'video', uri: 'file:///clip.mov' }]]);
});
