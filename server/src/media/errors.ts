import { invalid, HttpError } from '../lib/http/errors';

export function damagedFile(): HttpError {
  return invalid('file', 'This file is damaged or was cut off. Choose it again, or try another.', 'damaged_file');
}

export function unsupportedFile(): HttpError {
  const detail = 'Choose a JPEG, PNG, WebP, GIF or AVIF photo, or an MP4, MOV or WebM video.';
  return invalid('file', detail, 'unsupported_file');
}

export function unknownCodec(): HttpError {
  const detail = 'This video is encoded in a way that the app cannot play. Convert it to H.264, HEVC, VP9 or AV1.';
  return invalid('file', detail, 'unsupported_file');
}

/** Node's own errors name a system call, which tells a failing disk from a bad file. */
export function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return error instanceof Error && 'syscall' in error;
}

/** Rethrows a failure of the disk or the media store as an answer that says what to do. */
export function storageFailed(cause: unknown): never {
  const isFull = isSystemError(cause) && (cause.code === 'ENOSPC' || cause.code === 'EDQUOT');
  const refusal = isFull
    ? new HttpError(507, 'storage_full', 'The server has no room for this file, so it was not saved. Try again later.')
    : new HttpError(503, 'storage_unavailable', 'The server cannot reach its photos and videos. Try again later.');
  throw Object.assign(refusal, { cause });
}
