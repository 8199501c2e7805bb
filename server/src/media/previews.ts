import { PREVIEW_SIZES, PREVIEWS, type PreviewSize } from '@pet-social/domain';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { storageFailed } from '../files/errors';
import { BACKDROP, loadSharp, within } from './sharp';

const QUALITY: Record<PreviewSize, number> = { thumbnail: 75, tile: 70, small: 65 };
const BLUR_SIDE = 32;

export const previewPath = (folder: string, size: PreviewSize): string => join(folder, size);

/** Writes every preview of an upright picture into `folder`, and returns its blur. */
export async function writePreviews(picture: Sharp, folder: string): Promise<string> {
  const sharp = await loadSharp();
  // The picture is decoded once, at the largest size that is needed.
  const { data, info } = await picture
    .flatten(BACKDROP)
    .resize(within(PREVIEWS.thumbnail.side))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } });

  for (const size of PREVIEW_SIZES) {
    const side = Math.min(PREVIEWS[size].side, width, height);
    const preview = PREVIEWS[size].square ? pixels().resize(side, side) : pixels();
    const bytes = await preview.webp({ quality: QUALITY[size] }).toBuffer();
    await writeFile(previewPath(folder, size), bytes).catch(storageFailed);
  }

  const tiny = await pixels().resize(within(BLUR_SIDE)).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data)).toString('base64');
}
