import { MAGIC_LINK_MINUTES, type LinkPreview, type MagicLinkRequest, type RedeemedLink } from '@pet-social/domain';
import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';
import { HttpError } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import { resolveEmail } from './addresses';
import { mailLink } from './link-mail';
import { endSessions, hashToken, newToken, openSession } from '../sessions/sessions';

const PURPOSES = {
  signIn: { subject: 'Sign in to Pet Social Profile', purpose: 'Open this link to sign in to Pet Social Profile:' },
  reset: {
    subject: 'Choose a new password for Pet Social Profile',
    purpose: 'Open this link to sign in to Pet Social Profile and choose a new password:',
  },
};

const linkSpent = (): HttpError =>
  new HttpError(400, 'link_spent', 'This link has expired or was already used. Ask for a new one.');

export async function sendMagicLink(services: Services, request: MagicLinkRequest): Promise<void> {
  const { db, clock, mailer, publicUrl } = services;
  const { returnTo = null, resetsPassword = false } = request;
  const email = await resolveEmail(db, request.email);
  const token = newToken();
  await db.run(sql`
    insert into magic_links (token_hash, email, return_to, resets_password, expires_at)
    values (${hashToken(token)}, ${email}, ${returnTo}, ${resetsPassword},
            ${addMinutes(clock(), MAGIC_LINK_MINUTES)})`);
  await mailLink(mailer, {
    to: email,
    ...PURPOSES[resetsPassword ? 'reset' : 'signIn'],
    lifetime: `${MAGIC_LINK_MINUTES} minutes`,
    // Browsers send no fragment, so the token reaches no log. The page that it opens can hand it to the phone app.
    link: `${publicUrl()}/app/magic${resetsPassword ? '?reset=1' : ''}#token=${token}`,
  });
}

/** Lets the app ask before a link takes the place of another account. */
export async function previewMagicLink({ db, clock }: Services, token: string): Promise<LinkPreview> {
  const link = await db.first<LinkPreview>(sql`
    select email, a.id as "authUserId" from magic_links left join accounts a using (email)
    where token_hash = ${hashToken(token)} and expires_at > ${clock()}`);
  if (!link) throw linkSpent();
  return link;
}

export function redeemMagicLink(outer: Services, token: string): Promise<RedeemedLink> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    const now = services.clock();
    // The account is locked before its link, as in a password change or a deletion.
    await tx.run(sql`
      select from accounts where email = (select email from magic_links where token_hash = ${hashToken(token)})
      for no key update`);
    const link = await tx.first<{ email: string } & Pick<RedeemedLink, 'returnTo' | 'resetsPassword'>>(sql`
      delete from magic_links where token_hash = ${hashToken(token)} and expires_at > ${now}
      returning email, return_to as "returnTo", resets_password as "resetsPassword"`);
    if (!link) throw linkSpent();

    // The update changes nothing, but locks and returns an account that already exists.
    const account = await tx.one<{ id: string; proven: boolean; hasPassword: boolean }>(sql`
      insert into accounts (email, created_at) values (${link.email}, ${now})
      on conflict (email) do update set created_at = accounts.created_at
      returning id, email_proven_at is not null as proven, password_hash is not null as "hasPassword"`);
    if (!account.proven) {
      // Anyone could have signed up with this address before its owner proved it.
      await tx.run(sql`update accounts set email_proven_at = ${now}, password_hash = null where id = ${account.id}`);
      await endSessions(services, account.id);
    }
    const signedIn = await openSession(services, account.id, true);
    return {
      ...signedIn,
      returnTo: link.returnTo,
      resetsPassword: link.resetsPassword,
      passwordRevoked: !account.proven && account.hasPassword,
    };
  });
}
