import type { SignedIn } from '@pet-social/domain';
import DataLoader from 'dataloader';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';
import { hash, randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { Refusal } from '../lib/http/refusal';
import type { Services } from '../lib/services';

export const UNUSED_DAYS = 90;

export interface Session {
  tokenHash: Buffer;
  accountId: string;
  /** Null until Owner Setup. */
  ownerId: string | null;
  lastUsedAt: Date;
}

export type FindSession = (token: string) => Promise<Session | undefined>;

export const newToken = (): string => randomBytes(32).toString('base64url');
export const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

export async function openSession(
  { db, clock, settings }: Services,
  accountId: string,
  byMagicLink = false,
): Promise<SignedIn> {
  if (await db.run(sql`select from owners where account_id = ${accountId} and suspended_at is not null`)) {
    const contact = settings.OPERATOR_CONTACT ?? 'the people who run this server';
    throw new Refusal(403, 'suspended', `This account is suspended. To appeal, contact ${contact}.`);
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
    const rows = await db.all<Session & { place: number }>(sql`
      select asked.place, s.token_hash as "tokenHash", s.account_id as "accountId", s.last_used_at as "lastUsedAt",
             o.id as "ownerId"
      from unnest(${tokens.map(hashToken)}::bytea[]) with ordinality asked (token_hash, place)
      join sessions s on s.token_hash = asked.token_hash and s.last_used_at > ${subDays(now, UNUSED_DAYS)}
      left join owners o on o.account_id = s.account_id
      where o.hidden is not true`);
    // Marking every use would make each read a write.
    const unmarked = rows.filter(({ lastUsedAt }) => differenceInHours(now, lastUsedAt) >= 1);
    if (unmarked.length > 0) {
      const hashes = unmarked.map(({ tokenHash }) => tokenHash);
      await db.run(sql`
        update sessions set last_used_at = ${now} where token_hash in (
          select token_hash from sessions where token_hash = any (${hashes}) for update skip locked)`);
    }
    const byPlace = new Map(rows.map((row) => [row.place, row]));
    return tokens.map((_, index) => byPlace.get(index + 1));
  }

  const loader = new DataLoader(findAll, { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 500 });
  return (token) => loader.load(token);
}
