// Pictures travel inside a mail, as JPEG. A media address lasts only a day, may not be reachable from a mail
// provider, and would show the server when a mail was opened.
import { buffer } from 'node:stream/consumers';
import sql from 'sql-template-tag';
import { LruMap } from 'toad-cache';
import { previewKey } from '../files/keys';
import type { Services } from '../lib/services';
import { SMALL_PICTURE } from './letter-html';

const SIZES = {
  large: { width: 600, height: 450 },
  small: { width: SMALL_PICTURE * 2, height: SMALL_PICTURE * 2 },
};

export type PictureSize = keyof typeof SIZES;

export interface Attachment {
  cid: string;
  filename: string;
  content: Buffer;
}

/** Converting is most of what a mail costs, and a popular pet is in many. A stored file never changes. */
const MAX_KEPT = 1000;
const converted = { large: new LruMap<Buffer>(MAX_KEPT), small: new LruMap<Buffer>(MAX_KEPT) };

async function convert({ media }: Services, key: string, size: PictureSize): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(await buffer(await media.read(key)))
    .resize(SIZES[size])
    .jpeg({ quality: 72 })
    .toBuffer();
  converted[size].set(key, jpeg);
  return jpeg;
}

async function attach(services: Services, mediaId: string, size: PictureSize): Promise<Attachment> {
  const { storageKey, hasPreviews } = await services.db.one<{ storageKey: string; hasPreviews: boolean }>(sql`
    select storage_key as "storageKey", blur is not null as "hasPreviews" from media where id = ${mediaId}`);
  const key = previewKey(storageKey, size === 'small' && hasPreviews ? size : 'thumbnail');
  const content = converted[size].get(key) ?? (await convert(services, key, size));
  return { cid: `${mediaId}.${size}@picture`, filename: 'photo.jpg', content };
}

/** Looks each picture up once for a batch of mails. A mail goes without one that cannot be read. */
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
