import type { MediaPass, PreviewSize } from '@pet-social/domain';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import sql from 'sql-template-tag';
import { found, HttpError } from '../lib/http/errors';
import type { ByteRange } from '../lib/media-store/store';
import type { Services } from '../lib/services';
import type { MediaPurpose } from './clean-file';
import { previewKey } from '../files/keys';
import { passOpensMedia, readPass } from './pass';
import { moderatesMedia } from '../visibility/visibility';
import { seesMedia } from './read';
import { storageFailed } from '../files/errors';

interface StoredFile {
  key: string;
  purpose: MediaPurpose;
  contentType: string;
  size: number;
  hasPreviews: boolean;
}

interface FileRequest {
  params: { id: string };
  query: MediaPass;
  reply: FastifyReply;
}

/** A forged, expired or no longer allowed address gets the same 404. */
async function findFile({ db, clock }: Services, { params, query }: FileRequest): Promise<StoredFile> {
  const pass = readPass(query);
  const viewer = { id: pass.viewer, now: clock() };
  const file = await db.first<StoredFile>(sql`
    select m.storage_key as key, m.purpose, m.content_type as "contentType", m.size_bytes as size,
           m.blur is not null as "hasPreviews"
    from media m join owners viewer on viewer.id = ${viewer.id} and not viewer.hidden
    where m.id = ${params.id} and ${passOpensMedia(pass, viewer.now)}
      and ((${seesMedia(viewer)}) or ${moderatesMedia(viewer)})`);
  return found(file, 'photo or video');
}

/** One range of bytes, or nothing if the whole file should be sent. */
function requestedRange(reply: FastifyReply, size: number): ByteRange | undefined {
  const header = reply.request.headers.range;
  const ranges = header?.startsWith('bytes=') ? parseRange(size, header, { combine: true }) : undefined;
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new HttpError(416, 'invalid_range', 'That range lies outside the file.');
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

function describe(reply: FastifyReply, { purpose }: StoredFile, contentType: string): FastifyReply {
  return reply.type(contentType).headers({
    'x-content-type-options': 'nosniff',
    // A health photo can turn private at any moment.
    'cache-control': purpose === 'health' ? 'no-store' : 'private, max-age=86400, immutable',
  });
}

export async function sendFile(services: Services, request: FileRequest): Promise<void> {
  const { reply } = request;
  const file = await findFile(services, request);
  const range = requestedRange(reply, file.size);
  const bytes = await services.media.read(file.key, range).catch(storageFailed);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.size}`);
  await describe(reply, file, file.contentType)
    .headers({ 'accept-ranges': 'bytes', 'content-length': range ? range.end - range.start + 1 : file.size })
    .send(bytes);
}

export async function sendPreview(services: Services, request: FileRequest, size: PreviewSize): Promise<void> {
  const file = await findFile(services, request);
  const bytes = await services.media
    .read(previewKey(file.key, file.hasPreviews ? size : 'thumbnail'))
    .catch(storageFailed);
  await describe(request.reply, file, 'image/webp').send(bytes);
}
