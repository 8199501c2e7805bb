import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import type { PosterOptions } from './media-types';

/** Resolves to the address of a JPEG of one frame. Rejects if the device cannot decode the video. */
export async function makePoster(uri: string, { atSeconds, side, quality }: PosterOptions): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([atSeconds], { maxWidth: side, maxHeight: side });
    if (!frame) throw new Error('The video has no picture');
    const context = ImageManipulator.manipulate(frame);
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    for (const held of [frame, context, image]) held.release();
    return saved.uri;
  } finally {
    player.release();
  }
}
