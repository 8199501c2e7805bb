import { HttpError } from '../lib/http/errors';

/** Node's own errors name a system call, which tells a failing disk from a bad file. */
export function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return error instanceof Error && 'syscall' in error;
}

/** Rethrows a failure of the disk or the media store as a response that says what to do. */
export function storageFailed(cause: unknown): never {
  const isFull = isSystemError(cause) && (cause.code === 'ENOSPC' || cause.code === 'EDQUOT');
  const error = isFull
    ? new HttpError(507, 'storage_full', 'The server has no room for this file, so it was not saved. Try again later.')
    : new HttpError(503, 'storage_unavailable', 'The server cannot reach its photos and videos. Try again later.');
  throw Object.assign(error, { cause });
}
