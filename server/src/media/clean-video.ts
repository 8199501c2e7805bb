import { lengthError } from '@pet-social/domain';
import { open } from 'node:fs/promises';
import { invalid, HttpError } from '../lib/http/errors';
import type { CleanFile, CleanPaths } from './clean-file';
import { VIDEO_POSTER } from './poster';
import { isSystemError, storageFailed } from '../files/errors';
import { damagedFile } from './errors';
import { writePreviews } from './previews';
import { loadSharp } from './sharp';
import { readVideo, remux } from './remux';

/** How far a header's length may lie beyond the last frame before the file counts as cut off. */
const MAX_MISSING_SECONDS = 0.5;

export function cleanVideo(source: string, target: CleanPaths): Promise<CleanFile> {
  return readVideo<CleanFile>(source, async (input) => {
    // Counted from the frames, because a header can say anything.
    const seconds = await input.computeDuration();
    const complaint = lengthError(seconds);
    if (complaint) throw invalid('file', complaint, 'video_too_long');

    const file = await open(target.path, 'w');
    const contentType = await remux(input, file).finally(() => file.close());
    const promised = Math.max(seconds, (await input.getDurationFromMetadata()) ?? 0);
    const copied = await readVideo(target.path, (copy) => copy.computeDuration());
    if (copied === 0 || promised - copied > MAX_MISSING_SECONDS) throw damagedFile();

    const blur = await writePreviews((await loadSharp())(VIDEO_POSTER), target.folder);
    return { ...target, kind: 'video', contentType, durationSec: Math.round(seconds), blur };
  }).catch((error: unknown) => {
    if (isSystemError(error)) storageFailed(error);
    throw error instanceof HttpError ? error : damagedFile();
  });
}
