// Turns what the system's picker hands over into a file that is fit to upload.
import { lengthError, sizeError, type Media } from '@pet-social/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { newId } from '../new-id';
import { deviceFiles } from './files';

/** Its id will be its media id. */
export interface PickedFile {
  id: string;
  kind: Media['kind'];
  uri: string;
  /** What the member's library calls it. */
  fileName?: string;
  /** A frame of a video, as a JPEG file. */
  posterUri?: string;
}

const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.85;
/** The picker gives a length in seconds in a browser, and in milliseconds on a phone. */
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

export const kindOf = ({ type }: ImagePickerAsset): Media['kind'] => (type === 'video' ? 'video' : 'photo');

/** Also turns any format that the device can open, HEIC included, into one that the server takes. */
async function resize({ uri, mimeType }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once upright, because the picker's own figures can be those of a photo on its side.
  const upright = await context.renderAsync();
  const { width, height } = upright;
  const isLarge = Math.max(width, height) > LONGEST_SIDE;
  const side = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  const image = isLarge ? await context.resize(side).renderAsync() : upright;
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  // Decoded photos are large, and a whole batch would not fit in memory.
  for (const held of new Set([context, upright, image])) held.release();
  return saved.uri;
}

/** A length that the device cannot tell is left for the server to judge. */
async function limitError({ duration, fileSize, uri }: ImagePickerAsset): Promise<string | undefined> {
  const seconds = Number.isFinite(duration) ? Number(duration) / DURATION_UNITS_PER_SECOND : 0;
  return lengthError(seconds) ?? sizeError(fileSize ?? (await deviceFiles.size(uri)));
}

/** Resolves to the file, or to the reason why it cannot be used. */
export async function prepareFile(asset: ImagePickerAsset, kinds: Media['kind'][]): Promise<PickedFile | string> {
  const file: PickedFile = { id: newId(), kind: kindOf(asset), uri: asset.uri };
  if (!kinds.includes(file.kind)) return `Choose a ${kinds.join(' or ')} here.`;
  // A GIF goes as it is, because resizing would keep only its first frame.
  if (file.kind === 'video' || asset.mimeType === 'image/gif') return (await limitError(asset)) ?? file;
  return resize(asset).then(
    (uri) => ({ ...file, uri }),
    () => 'This photo can’t be opened. Try another.',
  );
}
