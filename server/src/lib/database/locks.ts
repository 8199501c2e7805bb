// The one lock that writes take. A member's lock covers their profile, their pets and all that hangs on those pets, so
// the rows below can be written in any order. See "Locks" in docs/architecture.md.
import pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { signedOut } from '../http/errors';
import type { Viewer } from '../viewer';
import type { Db } from './db';
import { RestartTransaction } from './retries';

/** Member ids, or a query that selects them. */
type Members = string[] | Sql;

const heldLocks = new WeakMap<Db, Set<string>>();

/** `petIds` is one id, or a query that selects some. */
export const ownersOfPets = (petIds: string | Sql): Sql => sql`select owner_id from pets where id in (${petIds})`;

export function ownersOfReports(reportIds: string | Sql): Sql {
  return ownersOfPets(sql`select pet_id from lost_reports where id in (${reportIds})`);
}

function selectMembers(members: Members): Sql {
  return sql`select id from owners where id = any (${Array.isArray(members) ? members : sql`array(${members})`})`;
}

function remember(tx: Db, lockedIds: string[]): void {
  heldLocks.set(tx, new Set(lockedIds));
  // Outside a transaction this runs at once, as a lock ends with its statement.
  tx.afterCommit(() => heldLocks.delete(tx));
}

/**
 * Locks members until the transaction ends. Only its first call waits, and in the order of their ids, so two
 * transactions never wait for each other. If a later call finds a member busy, the transaction starts again and locks
 * them all first.
 */
export async function lockMembers(tx: Db, members: Members): Promise<void> {
  const held = heldLocks.get(tx);
  if (!held) {
    const locked = await tx.all<{ id: string }>(sql`${selectMembers(members)} order by id for no key update`);
    return remember(
      tx,
      locked.map(({ id }) => id),
    );
  }
  if (Array.isArray(members) && members.every((id) => held.has(id))) return;

  const { wanted, locked } = await tx.one<{ wanted: string[]; locked: string[] }>(sql`
    select array(${selectMembers(members)}) as wanted,
           array(${selectMembers(members)} for no key update skip locked) as locked`);
  for (const id of wanted) held.add(id);
  if (locked.length < wanted.length) throw new RestartTransaction((again) => lockMembers(again, [...held]));
}

/**
 * A member's id for a `where` clause, which locks them in the same round trip. That statement sees rows as they were
 * before it waited, so it must lock what it selects.
 */
export async function lockingId(tx: Db, id: string): Promise<Sql> {
  if (heldLocks.has(tx)) return lockMembers(tx, [id]).then(() => sql`${id}`);
  remember(tx, [id]);
  return sql`(select id from owners where id = ${id} for no key update)`;
}

/**
 * For a batch of a fan-out, which takes no other lock on members. It keeps writes out but not other fan-outs, so a
 * lost-pet alert never waits for the same owner's updates.
 */
export async function holdOffWrites(tx: Db, members: Members): Promise<void> {
  await tx.run(sql`${selectMembers(members)} for share`);
}

/** Locks the viewer and `others`. The viewer may have been suspended or deleted since their session was checked. */
export async function lockViewer(tx: Db, { id }: Viewer, others: Members = []): Promise<void> {
  await lockMembers(tx, Array.isArray(others) ? [id, ...others] : sql`select ${id}::uuid union all (${others})`);
  if (!(await tx.run(sql`select from owners where id = ${id} and not hidden`))) throw signedOut();
}

/**
 * For background work that cannot name every member whose rows it touches. From here on the transaction fails rather
 * than wait long enough for a deadlock, and should be run again later.
 */
export async function stopWaitingForLocks(tx: Db): Promise<void> {
  await tx.run(sql`set local lock_timeout = '100ms'`);
}

export const isLockTimeout = (error: unknown): boolean => error instanceof pg.DatabaseError && error.code === '55P03';
