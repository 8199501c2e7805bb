// Confirming an address from inside the account. The link signs nobody in, so it can last longer than a magic link.
import { CONFIRMATION_LINK_HOURS } from '@pet-social/domain';
import { addHours } from 'date-fns/addHours';
import sql from 'sql-template-tag';
import { conflict, HttpError } from '../lib/http/errors';
import type { Services } from '../lib/services';
import { hashToken, newToken } from '../sessions/sessions';
import { CONFIRMATION_LINKS } from './limits';
import { mailLink } from './link-mail';

export async function sendConfirmationLink(services: Services, accountId: string): Promise<void> {
  const { db, clock, mailer, publicUrl, rateLimiter } = services;
  const account = await db.first<{ email: string }>(sql`
    select email from accounts where id = ${accountId} and email_proven_at is null`);
  if (!account) throw conflict('already_confirmed', 'Your email address is already confirmed.');
  await rateLimiter.spendOn(CONFIRMATION_LINKS, account.email, async () => {
    const token = newToken();
    await db.run(sql`
      insert into confirmation_links (token_hash, account_id, expires_at)
      values (${hashToken(token)}, ${accountId}, ${addHours(clock(), CONFIRMATION_LINK_HOURS)})`);
    await mailLink(mailer, {
      to: account.email,
      subject: 'Confirm your address for Pet Social Profile',
      purpose: 'Open this link where you are signed in to Pet Social Profile, to confirm that this address is yours:',
      lifetime: `${CONFIRMATION_LINK_HOURS} hours`,
      link: `${publicUrl()}/app/confirm-email#token=${token}`,
    });
  });
}

/** It needs the account's own session, so whoever signed up with a stranger's address gains nothing by their click. */
export function redeemConfirmationLink({ db, clock }: Services, accountId: string, token: string): Promise<void> {
  const now = clock();
  return db.transaction(async (tx) => {
    await tx.run(sql`select from accounts where id = ${accountId} for no key update`);
    const redeemed = await tx.run(sql`
      delete from confirmation_links
      where token_hash = ${hashToken(token)} and account_id = ${accountId} and expires_at > ${now}`);
    if (!redeemed) {
      const detail = 'This link has expired, was already used, or is for another account. Ask for a new one.';
      throw new HttpError(400, 'link_spent', detail);
    }
    await tx.run(sql`update accounts set email_proven_at = coalesce(email_proven_at, ${now}) where id = ${accountId}`);
  });
}
