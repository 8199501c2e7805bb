import type { MediaPass } from '@pet-social/domain';
import { secondsInDay } from 'date-fns/constants';
import sql, { type Sql } from 'sql-template-tag';
import { SIGNATURE_LENGTH, SIGNING_KEY } from '../columns/picture';

const UUID_BYTES = 16;

export interface Pass {
  viewer: string;
  /** In seconds since 1970. */
  expires: number;
  signature: string;
}

/** Takes apart what `signedAddress` wrote. An address from 1.0.0 has the same three parts, spelled out. */
export function readPass({ pass, viewer = '', expires = 0, signature = '' }: MediaPass): Pass {
  if (!pass) return { viewer, expires, signature: signature.slice(0, SIGNATURE_LENGTH) };
  const viewerAndDay = Buffer.from(pass.slice(0, -SIGNATURE_LENGTH), 'base64url');
  return {
    viewer: viewerAndDay.toString('hex', 0, UUID_BYTES),
    expires: viewerAndDay.readUInt16BE(UUID_BYTES) * secondsInDay,
    signature: pass.slice(-SIGNATURE_LENGTH),
  };
}

/** Whether a pass is in date and was signed for the media `m`. Signatures are compared hashed, to hide timing. */
export function passOpensMedia({ viewer, expires, signature }: Pass, now: Date): Sql {
  const expected = sql`left(media_signature(${SIGNING_KEY}, m.id, ${viewer}, ${expires}), ${SIGNATURE_LENGTH})`;
  return sql`${expires > +now / 1000} and md5(${expected}) = md5(${signature})`;
}
