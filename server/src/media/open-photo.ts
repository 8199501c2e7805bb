import { withCommas } from '@pet-social/domain';
import type { FormatEnum, Metadata, Sharp } from 'sharp';
import { invalid } from '../lib/http/errors';
import { throwAsDamaged } from './errors';
import { decodeHeic } from './heic';
import { loadSharp } from './sharp';

/** All the frames of an animation count together. */
const MAX_PIXELS = 64_000_000;
const MAX_SIDE = 20_000;

interface OpenPhoto {
  photo: Sharp;
  format: keyof FormatEnum;
}

function pixelsError({ width, height, pageHeight = height }: Metadata): string | undefined {
  const maxFrames = Math.floor(MAX_PIXELS / (width * pageHeight));
  if (maxFrames < 1 || Math.max(width, pageHeight) > MAX_SIDE) {
    const limits = `${MAX_PIXELS / 1_000_000} megapixels, and ${withCommas(MAX_SIDE)} pixels a side`;
    return `This picture is too large to open. It can be at most ${limits}.`;
  }
  const frames = height / pageHeight;
  if (frames <= maxFrames) return undefined;
  return (
    `This animation has too many frames: ${withCommas(frames)}, where one of ${width} × ${pageHeight} pixels ` +
    `can have ${withCommas(maxFrames)}. Shorten it, or add it as a video.`
  );
}

/** Checks a picture's size from its header, and opens it upright. */
export async function openPhoto(path: string, { keepsFrames }: { keepsFrames: boolean }): Promise<OpenPhoto> {
  const sharp = await loadSharp();
  const open = (animated: boolean): Sharp =>
    sharp(path, { animated, autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, compression } = await open(false).metadata().catch(throwAsDamaged);
  // The further pictures in a HEIF file are a burst or a depth map, not frames.
  const photo = open(keepsFrames && format !== 'heif');
  const error = pixelsError(await photo.metadata().catch(throwAsDamaged));
  if (error) throw invalid('file', error, 'too_many_pixels');

  return { format, photo: compression === 'hevc' ? await decodeHeic(path).catch(throwAsDamaged) : photo };
}
