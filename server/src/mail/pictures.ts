// Pictures travel inside a mail, as JPEG. A media address lasts only a day, may not be reachable from a mail
// provider, and would show the server when a mail was opened.
import { buffer } from 'node:stream/consumers';
import sql from 'sql-template-tag';
import { previewKey } from '../files/keys';
import type { Services } from '../lib/services';
import { SMALL_PICTURE } from './letter-html';

const SIZES = {
  large: { width: 720, height: 540 },
  small: { width: SMALL_PICTURE * 2, height: SMALL_PICTURE * 2 },
};

export type PictureSize = keyof typeof SIZES;

export interface Attachment {
  cid: string;
  filename: string;
  content: Buffer;
}

async function attach({ db, media }: Services, mediaId: string, size: PictureSize): Promise<Attachment> {
  const { default: sharp } = await import('sharp');
  const { key, hasPreviews } = await db.one<{ key: string; hasPreviews: boolean }>(sql`
    select storage_key as key, blur is not null as "hasPreviews" from media where id = ${mediaId}`);
  const preview = await media.read(previewKey(key, size === 'small' && hasPreviews ? size : 'thumbnail'));
  const content = await sharp(await buffer(preview))
    .resize(SIZES[size])
    .jpeg({ quality: 72 })
    .toBuffer();
  return { cid: `${mediaId}.${size}@picture`, filename: 'photo.jpg', content };
}

/** Makes each picture once for a batch of mails. A mail goes without one that cannot be read. */
export function createPictureCache(
  services: Services,
): (mediaId: string, size: PictureSize) => Promise<Attachment | void> {
  const made = new Map<string, Promise<Attachment | void>>();
  return (mediaId, size) => {
    const picture =
      made.get(mediaId + size) ??
      attach(services, mediaId, size).catch((err) => services.log.warn({ err }, 'A picture was left out of a mail'));
    made.set(mediaId + size, picture);
    return picture;
  };
}
