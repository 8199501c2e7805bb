import type { Media } from '@pet-social/domain';
import { fileTypeFromFile } from 'file-type';
import { dirname } from 'node:path';
import { invalid } from '../lib/http/errors';
import { cleanPhoto } from './clean-photo';
import { isPhotoType, isVideoType, unsupportedFile } from './formats';
import { writePoster } from './poster';

export type MediaPurpose = Media['purpose'] | 'avatar';

export interface ReceivedFiles {
  path: string;
  posterPath?: string;
}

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

/** Identifies a file from its bytes, and writes its clean copy and its previews beside it. */
export async function cleanFile({ path, posterPath }: ReceivedFiles, purpose: MediaPurpose): Promise<CleanFile> {
  const type = await fileTypeFromFile(path);
  const target = { path: `${path}.clean`, folder: dirname(path) };
  if (isPhotoType(type)) return cleanPhoto(path, target, purpose);
  if (!isVideoType(type)) throw unsupportedFile();
  if (purpose !== 'gallery') throw invalid('file', 'Choose a photo. A video can go only in a gallery.', 'photo_needed');
  // Loaded on first use, to keep an idle server small.
  const { cleanVideo } = await import('./clean-video');
  const video = await cleanVideo(path, target.path);
  return { ...target, ...video, kind: 'video', blur: await writePoster(posterPath, target.folder) };
}
