// Turns what the system's picker hands over into a file that is fit to upload.
import { lengthError, MEDIA_LIMITS, PREVIEWS, sizeError, type Media } from '@pet-social/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { newId } from '../new-id';
import { deviceFiles } from './files';
import { makePoster } from './poster';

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
/** Resizing would lose their frames and turn their transparent parts black, so the server does it. */
const SENT_AS_THEY_ARE = ['image/gif', 'image/webp', 'image/avif'];
const HEIC_TYPES = ['image/heic', 'image/heif'];
/** The first frame is often dark or blurred. */
const POSTER_AT_SECONDS = 0.5;
const POSTER_QUALITY = 0.7;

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

/** It is 0 if the device cannot tell, which leaves it for the server to judge. */
function secondsOf({ duration }: ImagePickerAsset): number {
  return Number.isFinite(duration) ? Number(duration) / DURATION_UNITS_PER_SECOND : 0;
}

async function limitError(asset: ImagePickerAsset): Promise<string | undefined> {
  return lengthError(secondsOf(asset)) ?? sizeError(asset.fileSize ?? (await deviceFiles.size(asset.uri)));
}

/** Rejects if the device cannot decode the video, which then gets the server's plain poster. */
async function posterOf(asset: ImagePickerAsset): Promise<string | undefined> {
  const atSeconds = Math.min(POSTER_AT_SECONDS, secondsOf(asset) / 2);
  const uri = await makePoster(asset.uri, { atSeconds, side: PREVIEWS.thumbnail.side, quality: POSTER_QUALITY });
  return (await deviceFiles.size(uri)) <= MEDIA_LIMITS.posterBytes ? uri : undefined;
}

/** Resolves to the file, or to the reason why it cannot be used. */
export async function prepareFile(asset: ImagePickerAsset, kinds: Media['kind'][]): Promise<PickedFile | string> {
  const file: PickedFile = { id: newId(), kind: kindOf(asset), uri: asset.uri, fileName: asset.fileName ?? undefined };
  if (!kinds.includes(file.kind)) return `Choose a ${kinds.join(' or ')} here.`;
  if (file.kind === 'video')
    return (await limitError(asset)) ?? { ...file, posterUri: await posterOf(asset).catch(() => undefined) };
  if (SENT_AS_THEY_ARE.includes(asset.mimeType ?? '')) return (await limitError(asset)) ?? file;
  try {
    return { ...file, uri: await resize(asset) };
  } catch {
    // Most browsers cannot open HEIC, but the server can.
    if (HEIC_TYPES.includes(asset.mimeType ?? '')) return (await limitError(asset)) ?? file;
    return `This isn’t a ${kinds.join(' or ')} that can be opened. Try another.`;
  }
}
