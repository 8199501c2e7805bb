import {
  FORMER_HANDLE_DAYS,
  HANDLE_RESERVED,
  HANDLE_TAKEN,
  numberedHandles,
  passesForStaff,
  type HandleCheck,
} from '@pet-social/domain';
import { addDays } from 'date-fns/addDays';
import { secondsInWeek } from 'date-fns/constants';
import sql from 'sql-template-tag';
import { violates, type Db } from '../lib/database/db';
import { conflict, type HttpError } from '../lib/http/errors';
import type { RateLimit } from '../lib/rate-limits';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { holderOf } from './find';

/** Each change keeps a handle from everyone else for a year. */
const HANDLE_CHANGES: RateLimit = {
  name: 'handle-changes',
  allowed: 5,
  perSeconds: secondsInWeek,
  message: 'You have changed your handle several times this week.',
};

const handleTaken = (): HttpError => conflict('handle_taken', HANDLE_TAKEN, 'handle');

export function explainTakenHandle(error: unknown): never {
  throw violates(error, 'handle_taken') ? handleTaken() : error;
}

/**
 * Call it in the transaction that gave the owner `handle`, after that write: the unique index has then waited for
 * anyone who was giving the handle up, so their claim on it is seen.
 */
export async function claimHandle(
  { db: tx, rateLimiter }: Services,
  owner: Viewer,
  handle: string,
  previous?: string,
): Promise<void> {
  if (handle === previous) return;
  const former = await tx.first<{ ownerId: string; expiresAt: Date }>(sql`
    delete from former_handles where handle = ${handle} returning owner_id as "ownerId", expires_at as "expiresAt"`);
  const holderId = former && former.expiresAt > owner.now ? former.ownerId : undefined;
  if (holderId && holderId !== owner.id) throw handleTaken();
  if (!holderId && passesForStaff(handle)) throw conflict('handle_reserved', HANDLE_RESERVED, 'handle');
  if (!previous) return;

  await rateLimiter.spend(HANDLE_CHANGES, owner.id);
  await tx.run(sql`
    insert into former_handles (handle, owner_id, expires_at)
    values (${previous}, ${owner.id}, ${addDays(owner.now, FORMER_HANDLE_DAYS)})`);
}

/** A member's own handle, and their former ones, are available to them. */
export async function checkHandle(db: Db, accountId: string, now: Date, handle: string): Promise<HandleCheck> {
  const { isHeld, isOwn } = await db.one<{ isHeld: boolean; isOwn: boolean }>(sql`
    select count(*) > 0 as "isHeld", bool_or(account_id = ${accountId}) is true as "isOwn"
    from owners where id = ${holderOf(handle, now)}`);
  const reserved = !isOwn && passesForStaff(handle);
  if (reserved || isOwn || !isHeld) return { available: !reserved, reserved, suggestion: null };

  const free = await db.first<{ candidate: string }>(sql`
    select candidate from unnest(${numberedHandles(handle)}::text[]) with ordinality candidates (candidate, place)
    where ${holderOf(sql`candidate`, now)} is null order by place limit 1`);
  return { available: false, reserved, suggestion: free?.candidate ?? null };
}
