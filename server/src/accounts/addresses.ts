// A domain such as müller.example can also be spelled xn--mller-kva.example. Both are one mailbox, and so one account.
import { domainToASCII, domainToUnicode } from 'node:url';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';

function respell(email: string, convert: (domain: string) => string): string {
  const [mailbox, domain = ''] = email.split('@');
  return `${mailbox}@${convert(domain) || domain}`;
}

/** The spelling that a new account is stored under, and that limits count by. */
export const normalizeEmail = (email: string): string => respell(email, domainToUnicode);

/**
 * The address of the account that `typed` leads to, or the one that a new account would get. Release 1.0.0 let each
 * spelling have an account of its own, so the exact spelling wins.
 */
export async function resolveEmail(db: Db, typed: string): Promise<string> {
  const normalized = normalizeEmail(typed);
  const account = await db.first<{ email: string }>(sql`
    select email from accounts where email in (${typed}, ${normalized}, ${respell(typed, domainToASCII)})
    order by email = ${typed} desc, created_at limit 1`);
  return account?.email ?? normalized;
}
