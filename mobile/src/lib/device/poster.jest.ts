import { createVideoPlayer } from 'expo-video';
import { prepareFile } from './prepare-file';

jest.mock('./files', () => ({ deviceFiles: { size: async () => 50_000 } }));
jest.mock('expo-image-manipulator', () => {
  const release = () => {};
  const manipulate = ({ name }) => ({
    release,
    renderAsync: async () => ({ release, saveAsync: async ({ format }) => ({ uri: `file:///${name}.${format}` }) }),
  });
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const CLIP = { type: 'video', uri: 'file:///clip.mov', duration: 4000, fileName: 'clip.mov' };

function playerWith(generateThumbnailsAsync) {
  const player = { replaceAsync: jest.fn(), release: jest.fn(), generateThumbnailsAsync };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

it('gives a picked video a poster from one of its frames', async () => {
  const player = playerWith(async ([seconds], { maxWidth }) => [{ name: `${seconds}s-${maxWidth}px`, release() {} }]);
  expect(await prepareFile(CLIP, ['video'])).toMatchObject({ uri: CLIP.uri, posterUri: 'file:///0.5s-720px.jpeg' });
  expect(player.replaceAsync).toHaveBeenCalledWith(CLIP.uri);
  expect(player.release).toHaveBeenCalled();
});

it('takes a video that the phone cannot decode without one', async () => {
  const player = playerWith(() => Promise.reject(new Error('No decoder')));
  expect(await prepareFile(CLIP, ['video'])).toMatchObject({ uri: CLIP.uri, posterUri: undefined });
  expect(player.release).toHaveBeenCalled();
});
