import { formatMegabytes } from '@pet-social/domain';
import type { FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { invalid, HttpError } from '../lib/http/errors';
import { isSystemError, storageFailed } from '../files/errors';
import { damagedFile } from './errors';

const FORM_LIMITS = { parts: 10, fieldSize: 32_000 };
/** More than the text fields and part headers of a form can take. */
const MAX_FORM_BYTES = 500_000;

interface ReceivedForm {
  path: string;
  fields: Record<string, unknown>;
}

const notOneFile = (): HttpError => invalid('file', 'Send one photo or video as the "file" part of a multipart form.');

function tooLarge(limit: number): HttpError {
  const detail = `This file is too large. It can be at most ${formatMegabytes(limit)}.`;
  return new HttpError(413, 'too_large', detail, { errors: { file: detail } });
}

async function readParts(request: FastifyRequest, folder: string, maxBytes: number): Promise<ReceivedForm> {
  const fields: ReceivedForm['fields'] = {};
  let path: string | undefined;
  for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    if (path || part.fieldname !== 'file') throw notOneFile();
    path = join(folder, 'received');
    // An oversize file would otherwise just end early, and look whole.
    if (part.file.truncated) throw tooLarge(maxBytes);
    part.file.once('limit', () => part.file.destroy(tooLarge(maxBytes)));
    await pipeline(part.file, createWriteStream(path));
  }
  if (!path) throw notOneFile();
  return { path, fields };
}

/** Streams a form's file into `folder`. */
export async function receiveForm(request: FastifyRequest, folder: string, maxBytes: number): Promise<ReceivedForm> {
  if (!request.isMultipart()) throw notOneFile();
  if (Number(request.headers['content-length']) > maxBytes + MAX_FORM_BYTES) throw tooLarge(maxBytes);
  // A sender who has already left would never be heard to leave.
  if (request.raw.destroyed) throw damagedFile();
  return readParts(request, folder, maxBytes).catch((error: unknown) => {
    // The rest is read and dropped, because many clients hear no answer until they have sent it all.
    request.raw.unpipe().resume();
    if (isSystemError(error)) storageFailed(error);
    throw error instanceof HttpError ? error : damagedFile();
  });
}
