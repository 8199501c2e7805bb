// Signed tokens, for addresses that must work without a session.
import { createHmac, timingSafeEqual } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Db } from './database/db';

export interface Signer {
  /** No part may hold a full stop. */
  sign(...parts: string[]): string;
  /** The parts that were signed, or none if the token is not ours. */
  verify(token: string): string[];
}

/** A token that was signed for one purpose is worthless for any other. */
export async function createSigner(db: Db, purpose: string): Promise<Signer> {
  const { key } = await db.one<{ key: Buffer }>(sql`select key from signing_key`);
  const sign = (...parts: string[]): string =>
    [
      ...parts,
      createHmac('sha256', key)
        .update([purpose, ...parts].join('.'))
        .digest('base64url'),
    ].join('.');
  return {
    sign,
    verify(token) {
      const parts = token.split('.').slice(0, -1);
      const [given, expected] = [Buffer.from(token), Buffer.from(sign(...parts))];
      return given.length === expected.length && timingSafeEqual(given, expected) ? parts : [];
    },
  };
}
