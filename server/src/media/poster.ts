import { fileTypeFromFile } from 'file-type';
import { HttpError, invalid } from '../lib/http/errors';
import { isPhotoType } from './formats';
import { openPhoto } from './open-photo';
import { writePreviews } from './previews';
import { loadSharp } from './sharp';

/** A 96-pixel WebP of a play sign. The server decodes no video, so a clip that comes with no poster gets this. */
const PLAIN_POSTER = Buffer.from(
  'UklGRpQAAABXRUJQVlA4IIgAAABQBgCdASpgAGAAPrVaqE6nJSQiJGgA4BaJaQAD4tEl6EVgWuD7xKIq1Nxal0nj3oZNYTZ4F0pABVRdAAD+8U2vOx7g/TvZ2nDlOyJzMb4tXantJAL2RC2jQt20ThRZylfKHXJjjG8LZLlNKgpzOlsYLOOHnvuJ5+45HeRijfmh0pUWgHIAAAAA',
  'base64',
);

const badPoster = (): HttpError => invalid('poster', "The video's poster is not a picture that can be opened.");

/** Writes a video's previews into `folder`, and returns its blur. */
export async function writePoster(path: string | undefined, folder: string): Promise<string> {
  if (!path) return writePreviews((await loadSharp())(PLAIN_POSTER), folder);
  if (!isPhotoType(await fileTypeFromFile(path))) throw badPoster();
  try {
    const { photo } = await openPhoto(path, { keepsFrames: false });
    return await writePreviews(photo, folder);
  } catch (error) {
    const isStorageFailure = error instanceof HttpError && error.status >= 500;
    throw isStorageFailure ? error : badPoster();
  }
}
