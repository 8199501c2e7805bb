import type { SignedIn } from '@pet-social/domain';
import DataLoader from 'dataloader';
import { hash, randomBytes } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { HttpError } from '../lib/http/errors';
import type { FindSession, Session } from '../lib/http/session';
import type { Services } from '../lib/services';

export const UNUSED_DAYS = 90;
const UNUSED = raw(`interval '${UNUSED_DAYS} days'`);

export const newToken = (): string => randomBytes(32).toString('base64url');
export const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

export async function openSession(
  { db, clock, settings }: Services,
  accountId: string,
  byMagicLink = false,
): Promise<SignedIn> {
  if (await db.run(sql`select from owners where account_id = ${accountId} and suspended_at is not null`)) {
    const contact = settings.OPERATOR_CONTACT ?? 'the people who run this server';
    throw new HttpError(403, 'suspended', `This account is suspended. To appeal, contact ${contact}.`);
  }
  const token = newToken();
  const now = clock();
  await db.run(sql`
    insert into sessions (token_hash, account_id, by_magic_link, created_at, last_used_at)
    values (${hashToken(token)}, ${accountId}, ${byMagicLink}, ${now}, ${now})`);
  return { token, authUserId: accountId };
}

/** Ends an account's sessions and their sockets: all of them, `only` one, or all `except` one. */
export async function endSessions(
  { db, events }: Services,
  accountId: string,
  { only, except }: { only?: Session; except?: Session } = {},
): Promise<void> {
  await db.run(sql`
    delete from sessions
    where account_id = ${accountId}
      and token_hash = coalesce(${only?.tokenHash ?? null}, token_hash)
      and token_hash is distinct from ${except?.tokenHash ?? null}`);
  await events.publish(db, [{ type: 'sessionsEnded', accountId }]);
}

/** Requests that arrive together share one query. Nothing is cached, so an ended session is refused at once. */
export function createSessionFinder({ db, clock }: Services): FindSession {
  async function findAll(tokens: readonly string[]): Promise<(Session | undefined)[]> {
    const now = clock();
    const hashes = tokens.map(hashToken);
    // Marking every use would make each read a write, so a session is marked once an hour.
    const rows = await db.all<Omit<Session, 'tokenHash'> & { place: number; unmarked: boolean }>(sql`
      select asked.place, s.account_id as "accountId", o.id as "ownerId", unused >= interval '1 hour' as unmarked
      from unnest(${hashes}::bytea[]) with ordinality asked (token_hash, place)
      join sessions s using (token_hash) left join owners o on o.account_id = s.account_id,
      lateral (select ${now.toISOString()}::timestamptz - s.last_used_at as unused) since
      where unused < ${UNUSED} and o.hidden is not true`);
    const unmarked = rows.filter((row) => row.unmarked).map(({ place }) => hashes[place - 1]);
    if (unmarked.length > 0) {
      await db.run(sql`
        update sessions set last_used_at = ${now} where token_hash in (
          select token_hash from sessions where token_hash = any (${unmarked}) for update skip locked)`);
    }
    const byPlace = new Map(rows.map((row) => [row.place, row]));
    return hashes.map((tokenHash, index) => {
      const row = byPlace.get(index + 1);
      return row && { tokenHash, accountId: row.accountId, ownerId: row.ownerId };
    });
  }

  const loader = new DataLoader(findAll, { cache: false, maxBatchSize: 500, batchScheduleFn: setImmediate });
  return (token) => loader.load(token);
}
