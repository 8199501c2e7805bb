import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pickFiles } from './picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 120_000_000;
  },
}));

const GALLERY = { from: 'library', kinds: ['photo', 'video'], several: true };
const clip = (fields) => ({ type: 'video', uri: 'file:///clip.mov', duration: 5000, fileSize: 1000, ...fields });

function pick(...assets) {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return pickFiles(GALLERY);
}

function decodesAs(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///resized.jpg' }));
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

beforeEach(() => jest.clearAllMocks());

it('reads a phone’s lengths as milliseconds, and keeps the files that fit', async () => {
  const { files, complaints } = await pick(
    clip({ duration: 75_000, fileName: 'walk.mov' }),
    clip({ duration: 60_400 }),
  );
  expect(complaints).toEqual(['walk.mov: This video is 75 seconds long. A video can be at most 60 seconds.']);
  expect(files).toMatchObject([{ kind: 'video', uri: 'file:///clip.mov' }]);
});

it('measures a video whose size the picker does not give', async () => {
  expect(await pick(clip({ fileSize: null }))).toEqual({
    files: [],
    complaints: ['This file is 120 MB. It can be at most 100 MB.'],
  });
});

it('shrinks an iPhone’s HEIC by its long side and saves it as a JPEG', async () => {
  const { resize, saveAsync } = decodesAs(3024, 4032);
  const { files } = await pick({ type: 'image', uri: 'file:///photo.heic', mimeType: 'image/heic' });
  expect(resize).toHaveBeenCalledWith({ height: 2048 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(files).toMatchObject([{ kind: 'photo', uri: 'file:///resized.jpg' }]);
});

it('never enlarges a photo, and leaves a GIF whole', async () => {
  const { resize } = decodesAs(800, 600);
  const { files } = await pick(
    { type: 'image', uri: 'file:///small.jpg', mimeType: 'image/jpeg' },
    { type: 'image', uri: 'file:///wave.gif', mimeType: 'image/gif', fileSize: 1000 },
  );
  expect(resize).not.toHaveBeenCalled();
  expect(files.map(({ uri }) => uri)).toEqual(['file:///resized.jpg', 'file:///wave.gif']);
});

it('says so when a photo cannot be opened', async () => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Bad file')) });
  expect((await pick({ type: 'image', uri: 'file:///bad.jpg' })).complaints).toEqual([
    'This photo can’t be opened. Try another.',
  ]);
});
