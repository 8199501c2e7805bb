import type { Multipart } from '@fastify/multipart';
import { formatMegabytes, MEDIA_LIMITS } from '@pet-social/domain';
import type { FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { invalid, HttpError } from '../lib/http/errors';
import { isSystemError, storageFailed } from '../files/errors';
import type { ReceivedFiles } from './clean-file';
import { damagedFile } from './errors';

const FORM_LIMITS = { parts: 10, fieldSize: 2 * MEDIA_LIMITS.posterBytes };
/** More than a poster, the text fields and the part headers of a form can take. */
const MAX_FORM_BYTES = 1_000_000;
/** An upload that brings less than this in one interval has stalled. The slowest honest link is 100 times faster. */
export const MIN_PROGRESS = { bytes: 3000, intervalMs: 30_000 };

interface ReceivedForm extends ReceivedFiles {
  fields: Record<string, unknown>;
}

const notOneFile = (): HttpError => invalid('file', 'Send one photo or video as the "file" part of a multipart form.');

function tooLarge(part: string, limit: number): HttpError {
  const detail = `This ${part} is too large. It can be at most ${formatMegabytes(limit)}.`;
  return new HttpError(413, 'too_large', detail, { errors: { [part]: detail } });
}

/** A phone's uploader sends only one file with a request, so a poster may also come as a text field, in base64. */
function contentsOf(part: Multipart): Readable {
  return part.type === 'file' ? part.file : Readable.from(Buffer.from(String(part.value), 'base64'));
}

async function savePart(part: Multipart, path: string, limit: number): Promise<string> {
  const error = tooLarge(part.fieldname, limit);
  const contents = contentsOf(part);
  // An oversize file would otherwise just end early, and look whole.
  if (part.type === 'file' && part.file.truncated) throw error;
  contents.once('limit', () => contents.destroy(error));
  const saved = createWriteStream(path);
  await pipeline(contents, saved);
  if (saved.bytesWritten > limit) throw error;
  return path;
}

async function readParts(request: FastifyRequest, folder: string, maxBytes: number): Promise<ReceivedForm> {
  const fields: ReceivedForm['fields'] = {};
  let path: string | undefined;
  let posterPath: string | undefined;
  for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
    if (part.fieldname === 'poster' && !posterPath)
      posterPath = await savePart(part, join(folder, 'received-poster'), MEDIA_LIMITS.posterBytes);
    else if (part.type === 'field') fields[part.fieldname] = part.value;
    else if (part.fieldname === 'file' && !path) path = await savePart(part, join(folder, 'received-file'), maxBytes);
    else throw notOneFile();
  }
  if (!path) throw notOneFile();
  return { path, posterPath, fields };
}

/** Hangs up on a sender who has gone quiet. A slow one may take as long as they need. */
function dropWhenStalled({ socket }: FastifyRequest): NodeJS.Timeout {
  let bytesBefore = socket.bytesRead;
  return setInterval(() => {
    if (socket.bytesRead - bytesBefore < MIN_PROGRESS.bytes) socket.destroy();
    bytesBefore = socket.bytesRead;
  }, MIN_PROGRESS.intervalMs);
}

/** Streams a form's files into `folder`. */
export async function receiveForm(request: FastifyRequest, folder: string, maxBytes: number): Promise<ReceivedForm> {
  if (!request.isMultipart()) throw notOneFile();
  if (Number(request.headers['content-length']) > maxBytes + MAX_FORM_BYTES) throw tooLarge('file', maxBytes);
  // A sender who has already left would never be heard to leave.
  if (request.raw.destroyed) throw damagedFile();
  const stallCheck = dropWhenStalled(request);
  try {
    return await readParts(request, folder, maxBytes);
  } catch (error) {
    // The rest is read and dropped, because many clients read no response until they have sent it all.
    request.raw.unpipe().resume();
    if (isSystemError(error)) storageFailed(error);
    throw error instanceof HttpError ? error : damagedFile();
  } finally {
    clearInterval(stallCheck);
  }
}
