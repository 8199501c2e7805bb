// The two kinds of mail, and the signed token that ends one of them for one member without a session.
import type { Db } from '../lib/database/db';
import { createSigner, type Signer } from '../lib/signatures';
import type { MailPreferences } from './preferences';

export const MAIL_LISTS = {
  alerts: { name: 'emails about lost and found pets', off: { emailUrgent: false } },
  digest: { name: 'the summary of unread news', off: { emailDigest: 'off' } },
} satisfies Record<string, { name: string; off: MailPreferences }>;

export type MailList = keyof typeof MAIL_LISTS;

export interface Subscription {
  ownerId: string;
  list: MailList;
}

export const unsubscribeSigner = (db: Db): Promise<Signer> => createSigner(db, 'unsubscribe');

/** It never expires, since the link in an old mail must still work, and all that it can do is stop mail. */
export const unsubscribeToken = (signer: Signer, { ownerId, list }: Subscription): string => signer.sign(list, ownerId);

export async function findSubscription(db: Db, token: string): Promise<Subscription | undefined> {
  const [list, ownerId] = (await unsubscribeSigner(db)).verify(token);
  return ownerId ? { ownerId, list: list as MailList } : undefined;
}
