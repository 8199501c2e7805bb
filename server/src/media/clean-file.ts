import type { Media } from '@pet-social/domain';
import { fileTypeFromFile } from 'file-type';
import { dirname } from 'node:path';
import { invalid } from '../lib/http/errors';
import { cleanPhoto } from './clean-photo';
import { unsupportedFile } from './errors';

const PHOTO_TYPES = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
const VIDEO_TYPES = ['mp4', 'm4v', '3gp', 'mov', 'webm'];

export type MediaPurpose = Media['purpose'] | 'avatar';

export interface CleanPaths {
  path: string;
  /** Holds the previews. */
  folder: string;
}

/** An upload as it will be stored: checked, upright, and without a location. */
export interface CleanFile extends CleanPaths {
  kind: Media['kind'];
  contentType: string;
  durationSec: number | null;
  blur: string;
}

/** Tells what a file is from its bytes, and writes its clean copy and its thumbnail beside it. */
export async function cleanFile(source: string, purpose: MediaPurpose): Promise<CleanFile> {
  const { ext = '' } = (await fileTypeFromFile(source)) ?? {};
  const target = { path: `${source}.clean`, folder: dirname(source) };
  if (PHOTO_TYPES.includes(ext)) return cleanPhoto(source, target, purpose);
  if (!VIDEO_TYPES.includes(ext)) throw unsupportedFile();
  if (purpose !== 'gallery') throw invalid('file', 'Choose a photo. A video can go only in a gallery.', 'photo_needed');
  // Loaded on first use, to keep an idle server small.
  const { cleanVideo } = await import('./clean-video');
  return cleanVideo(source, target);
}
