import { withCommas } from '@pet-social/domain';
import { writeFile } from 'node:fs/promises';
import type { ResizeOptions } from 'sharp';
import { invalid } from '../lib/http/errors';
import type { CleanFile, CleanPaths, MediaPurpose } from './clean-file';
import { storageFailed } from '../files/errors';
import { damagedFile } from './errors';
import { writePreviews } from './previews';
import { loadSharp } from './sharp';

/** All the frames of an animation count together. */
const MAX_PIXELS = 64_000_000;
const LONGEST_SIDE = 20_000;

const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});
const square = (side: number): ResizeOptions => ({ width: side, height: side, fit: 'cover' });
const PHOTO_SIZES = { full: within(4096) };
const AVATAR_SIZES = { full: square(512) };

function refuseAsDamaged(): never {
  throw damagedFile();
}

/** Encoding the pixels afresh leaves every kind of metadata behind. */
export async function cleanPhoto(source: string, target: CleanPaths, purpose: MediaPurpose): Promise<CleanFile> {
  const sharp = await loadSharp();
  const animated = purpose !== 'avatar';
  const photo = sharp(source, { animated, autoOrient: true, failOn: 'error', limitInputPixels: false });

  const { width, height, pageHeight = height, format } = await photo.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_PIXELS || Math.max(width, pageHeight) > LONGEST_SIDE) {
    const limits = `${MAX_PIXELS / 1_000_000} megapixels, and ${withCommas(LONGEST_SIDE)} pixels a side`;
    throw invalid('file', `This picture is too large to open. It can be at most ${limits}.`, 'too_many_pixels');
  }

  const sizes = purpose === 'avatar' ? AVATAR_SIZES : PHOTO_SIZES;
  // AVIF takes many seconds to encode, and WebP can hold all that it can.
  const storedFormat = format === 'heif' ? 'webp' : format;
  const full = await photo.resize(sizes.full).toFormat(storedFormat).toBuffer().catch(refuseAsDamaged);
  await writeFile(target.path, full).catch(storageFailed);
  const blur = await writePreviews(sharp(full), target.folder);
  return { ...target, kind: 'photo', contentType: `image/${storedFormat}`, durationSec: null, blur };
}
