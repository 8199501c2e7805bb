import { lengthComplaint } from '@pet-social/domain';
import type { Input, StreamTargetChunk } from 'mediabunny';
import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { invalid, Refusal } from '../lib/http/refusal';
import type { CleanFile, CleanPaths } from './clean-file';
import { VIDEO_POSTER } from './poster';
import { damagedFile, isSystemError, storageFailed, unsupportedFile } from './refusals';

const BUFFER_BYTES = 2 ** 20;
/** How far a header's length may lie beyond the last frame before the file counts as cut off. */
const MOST_MISSING_SECONDS = 0.5;

async function readVideo<Result>(path: string, use: (input: Input) => Promise<Result>): Promise<Result> {
  // Loaded on first use, to keep an idle server small.
  const { Input, FilePathSource, MP4, QTFF, WEBM } = await import('mediabunny');
  // A read ahead that fails with nobody waiting fails again when its bytes are needed.
  const source = new FilePathSource(path, { maxCacheSize: BUFFER_BYTES, handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  return use(input).finally(() => input.dispose());
}

/** Unlike the library's own file target, this notices when a full disk takes only part of a write. */
function writingTo(file: FileHandle): WritableStream<StreamTargetChunk> {
  return new WritableStream({
    async write({ data, position }) {
      for (let done = 0; done < data.length;)
        done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
    },
  });
}

/** Copies the picture and the sound, undecoded, into a new container. Tags and data tracks stay behind. */
async function remux(input: Input, file: FileHandle): Promise<string> {
  const bunny = await import('mediabunny');
  const container = await input.getFormat();
  const OutputFormat =
    container === bunny.WEBM
      ? bunny.WebMOutputFormat
      : container === bunny.QTFF
        ? bunny.MovOutputFormat
        : bunny.Mp4OutputFormat;
  const target = new bunny.StreamTarget(writingTo(file), { chunked: true, chunkSize: BUFFER_BYTES });
  const output = new bunny.Output({ format: new OutputFormat(), target });
  const conversion = await bunny.Conversion.init({
    input,
    output,
    tracks: 'primary',
    tags: {},
    trim: { start: 0 },
    copy: { mode: 'forced', shiftTolerance: Infinity },
    showWarnings: false,
  });
  if (conversion.discardedTracks.length > 0) throw unsupportedFile();
  await conversion.execute();
  return output.format.mimeType;
}

async function copyClip(input: Input, target: CleanPaths): Promise<CleanFile> {
  if (!(await input.getPrimaryVideoTrack())) throw damagedFile();
  // Counted from the frames, because a header can say anything.
  const seconds = await input.computeDuration();
  const complaint = lengthComplaint(seconds);
  if (complaint) throw invalid('file', complaint, 'video_too_long');

  const file = await open(target.path, 'w');
  const contentType = await remux(input, file).finally(() => file.close());
  const promised = Math.max(seconds, (await input.getDurationFromMetadata()) ?? 0);
  const copied = await readVideo(target.path, (copy) => copy.computeDuration());
  if (copied === 0 || promised - copied > MOST_MISSING_SECONDS) throw damagedFile();

  await writeFile(target.thumbnailPath, VIDEO_POSTER);
  return { ...target, kind: 'video', contentType, durationSec: Math.round(seconds) };
}

export function cleanVideo(source: string, target: CleanPaths): Promise<CleanFile> {
  return readVideo(source, (input) => copyClip(input, target)).catch((error: unknown) => {
    if (isSystemError(error)) storageFailed(error);
    throw error instanceof Refusal ? error : damagedFile();
  });
}
