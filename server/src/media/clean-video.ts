import { lengthError } from '@pet-social/domain';
import { FilePathSource, Input, Logging, LogLevel, MP4, QTFF, WEBM } from 'mediabunny';
import { open } from 'node:fs/promises';
import { isSystemError, storageFailed } from '../files/errors';
import { invalid, HttpError } from '../lib/http/errors';
import { damagedFile } from './errors';
import { keepTrack } from './kept-track';
import { remux } from './remux';

/** How far a header's length may lie beyond the last frame before the file counts as cut off. */
const MAX_MISSING_SECONDS = 0.5;
const CACHE_BYTES = 2 ** 20;

interface CleanVideo {
  contentType: string;
  durationSec: number;
}

async function copyVideo(input: Input, sourcePath: string, targetPath: string): Promise<CleanVideo> {
  const [videoTrack, audioTrack] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  if (!videoTrack) throw damagedFile();
  const video = await keepTrack(videoTrack, sourcePath);
  const audio = audioTrack ? await keepTrack(audioTrack, sourcePath) : undefined;
  const seconds = Math.max(video.seconds, audio?.seconds ?? 0);
  const error = lengthError(seconds);
  if (error) throw invalid('file', error, 'video_too_long');

  const file = await open(targetPath, 'w');
  const { contentType, copiedSeconds } = await remux(video, audio, file).finally(() => file.close());
  const trimmedTo = Math.max(video.span.end, audio?.span.end ?? 0);
  const promised = Math.max(seconds, Math.min(trimmedTo, (await input.getDurationFromMetadata()) ?? 0));
  if (copiedSeconds === 0 || promised - copiedSeconds > MAX_MISSING_SECONDS) throw damagedFile();
  return { contentType, durationSec: Math.round(seconds) };
}

/** Writes the played part of a video, and nothing else that its file holds, to `targetPath`. */
export async function cleanVideo(sourcePath: string, targetPath: string): Promise<CleanVideo> {
  // Its warnings are about a member's file, and the member gets an error of ours.
  Logging.level = LogLevel.Silent;
  // A read ahead that fails with nobody waiting fails again when its bytes are needed.
  const source = new FilePathSource(sourcePath, { maxCacheSize: CACHE_BYTES, handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  try {
    return await copyVideo(input, sourcePath, targetPath);
  } catch (error) {
    if (isSystemError(error)) storageFailed(error);
    throw error instanceof HttpError ? error : damagedFile();
  } finally {
    input.dispose();
  }
}
