import { hash, verify } from '@node-rs/argon2';
import type { SignedIn } from '@pet-social/domain';
import { subMinutes } from 'date-fns/subMinutes';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { conflict, invalid, HttpError, signedOut } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Session } from '../lib/http/session';
import { endSessions, openSession } from '../sessions/sessions';
import { resolveEmail } from './addresses';

/** How long a magic link stands in for the current password. */
const JUST_PROVEN_MINUTES = 15;

interface Credentials {
  email: string;
  password: string;
}

interface PasswordChange {
  password: string;
  currentPassword?: string;
}

async function hashNewPassword(password: string): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw invalid('password', 'That password is too common. Choose one that is harder to guess.', 'weak_password');
  }
  return hash(password);
}

export async function signUp(outer: Services, { email, password }: Credentials): Promise<SignedIn> {
  const passwordHash = await hashNewPassword(password);
  return inTransaction(outer, async (services) => {
    const account = await services.db.first<{ id: string }>(sql`
      insert into accounts (email, password_hash, created_at)
      values (${await resolveEmail(services.db, email)}, ${passwordHash}, ${services.clock()})
      on conflict do nothing returning id`);
    if (!account) throw conflict('email_taken', 'That email already has an account. Log in instead.', 'email');
    return openSession(services, account.id);
  });
}

const noMatch = (): HttpError => new HttpError(401, 'wrong_credentials', 'That email and password do not match.');

export async function logIn(outer: Services, { email, password }: Credentials): Promise<SignedIn> {
  const account = await outer.db.first<{ id: string; passwordHash: string | null }>(sql`
    select id, password_hash as "passwordHash" from accounts where email = ${await resolveEmail(outer.db, email)}`);
  if (!account?.passwordHash || !(await verify(account.passwordHash, password))) throw noMatch();
  return inTransaction(outer, async (services) => {
    // The password may have been changed or revoked while it was being checked.
    const stillValid = await services.db.run(sql`
      select from accounts where id = ${account.id} and password_hash = ${account.passwordHash} for share`);
    if (!stillValid) throw noMatch();
    return openSession(services, account.id);
  });
}

async function requireCurrentPassword(
  { db, clock }: Services,
  session: Session,
  { password, currentPassword: typed }: PasswordChange,
): Promise<void> {
  const guard = await db.first<{ passwordHash: string }>(sql`
    select a.password_hash as "passwordHash" from sessions s join accounts a on a.id = s.account_id
    where s.token_hash = ${session.tokenHash} and a.password_hash is not null
      and not (s.by_magic_link and s.created_at > ${subMinutes(clock(), JUST_PROVEN_MINUTES)})`);
  if (!guard || (typed && (await verify(guard.passwordHash, typed)))) return;
  // A change that is sent again after a lost reply finds the new password in place.
  if (typed && (await verify(guard.passwordHash, password))) return;
  const problem = typed ? 'That is not your current password.' : 'Enter your current password.';
  throw invalid('currentPassword', `${problem} If you forgot it, sign in with a magic link.`, 'wrong_password');
}

export async function spendUnusedLinks(tx: Db, accountId: string): Promise<void> {
  await tx.run(sql`delete from confirmation_links where account_id = ${accountId}`);
  await tx.run(sql`delete from magic_links where email = (select email from accounts where id = ${accountId})`);
}

export async function setPassword(outer: Services, session: Session, change: PasswordChange): Promise<void> {
  await requireCurrentPassword(outer, session, change);
  const passwordHash = await hashNewPassword(change.password);
  await inTransaction(outer, async (services) => {
    await services.db.run(sql`update accounts set password_hash = ${passwordHash} where id = ${session.accountId}`);
    // The update waited for whatever else was changing the account, which may have ended this session.
    if (!(await services.db.run(sql`select from sessions where token_hash = ${session.tokenHash}`))) throw signedOut();
    await endSessions(services, session.accountId, { except: session });
    await spendUnusedLinks(services.db, session.accountId);
  });
}
