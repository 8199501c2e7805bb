// Finding an owner by what an address holds: an id, a handle or a former handle.
import { ownerHandle, recordId } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { found, notFound } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';

type OwnerKey = { id: string; handle?: undefined } | { id?: undefined; handle: string };

/** No handle can look like an id. */
export function parseOwnerKey(idOrHandle: string): OwnerKey {
  if (idOrHandle.includes('-')) return { id: found(recordId.safeParse(idOrHandle).data, 'owner') };
  const handle = ownerHandle.safeParse(idOrHandle).data;
  if (!handle) throw notFound('owner');
  return { handle };
}

/** The id of whoever has this handle, or gave it up within the last year. */
export function holderOf(handle: Sql | string, now: Date): Sql {
  return sql`coalesce(
    (select id from owners where handle = ${handle}),
    (select owner_id from former_handles where handle = ${handle} and expires_at > ${now}))`;
}

/** Picks `owners o` by id or by handle. */
export function isOwner(idOrHandle: string, now: Date): Sql {
  const { id, handle } = parseOwnerKey(idOrHandle);
  return sql`o.id = ${id ?? holderOf(handle, now)}`;
}

export async function visibleOwnerId(db: Db, viewer: Viewer, idOrHandle: string): Promise<string> {
  const owner = await db.first<{ id: string }>(sql`
    select o.id from owners o where ${isOwner(idOrHandle, viewer.now)} and ${seesOwner(viewer, 'o')}`);
  return found(owner, 'owner').id;
}
