import { AVATAR_SIDE } from '@pet-social/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { CropWindow, PhotoSize } from '../crop-window';

export async function measurePhoto(uri: string): Promise<PhotoSize> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const { width, height } = image;
  for (const held of [context, image]) held.release();
  return { width, height };
}

/** Resolves to the address of a new file, which has none of the original's metadata. */
export async function cropPhoto(uri: string, { left, top, side }: CropWindow): Promise<string> {
  // Rounded down, because a crop that passes the edge by one pixel is refused.
  const length = Math.floor(side);
  const square = { originX: Math.floor(left), originY: Math.floor(top), width: length, height: length };
  const context = ImageManipulator.manipulate(uri)
    .crop(square)
    .resize({ width: Math.min(length, AVATAR_SIDE) });
  const image = await context.renderAsync();
  // In a JPEG, transparent parts would turn black.
  const saved = await image.saveAsync({ format: SaveFormat.PNG });
  for (const held of [context, image]) held.release();
  return saved.uri;
}
