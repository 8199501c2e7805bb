import { AVATAR_SIDE } from '@pet-social/domain';
import { writeFile } from 'node:fs/promises';
import type { FormatEnum, GifOptions, JpegOptions } from 'sharp';
import { storageFailed } from '../files/errors';
import type { CleanFile, CleanPaths, MediaPurpose } from './clean-file';
import { throwAsDamaged } from './errors';
import { openPhoto } from './open-photo';
import { writePreviews } from './previews';
import { BACKDROP, loadSharp, within } from './sharp';

const PHOTO_SIZE = within(4096);
const AVATAR_SIZE = { width: AVATAR_SIDE, height: AVATAR_SIDE, fit: 'cover' } as const;
const ENCODING: Partial<Record<keyof FormatEnum, GifOptions | JpegOptions>> = {
  // At its default, choosing a long GIF's colours takes about a second for each megabyte.
  gif: { effort: 1 },
  // Optimising holds the whole picture in memory, which takes four times as much for a file that is 8% smaller.
  jpeg: { optimiseCoding: false },
};

/** Encoding the pixels afresh leaves every kind of metadata behind. */
export async function cleanPhoto(source: string, target: CleanPaths, purpose: MediaPurpose): Promise<CleanFile> {
  const sharp = await loadSharp();
  const isAvatar = purpose === 'avatar';
  const { photo, format } = await openPhoto(source, { keepsFrames: !isAvatar });
  // No browser but Safari shows HEIC, and AVIF takes many seconds to encode.
  const storedFormat = isAvatar || format === 'heif' ? 'jpeg' : format;
  const bytes = await photo
    .flatten(BACKDROP)
    .resize(isAvatar ? AVATAR_SIZE : PHOTO_SIZE)
    .toFormat(storedFormat, ENCODING[storedFormat])
    .toBuffer()
    .catch(throwAsDamaged);
  await writeFile(target.path, bytes).catch(storageFailed);
  const blur = await writePreviews(sharp(bytes), target.folder);
  return { ...target, kind: 'photo', contentType: `image/${storedFormat}`, durationSec: null, blur };
}
