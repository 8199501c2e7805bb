import { ownerHandle, recordId, type OwnerProfile, type Page, type PetSummary } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import { found, notFound } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';
import { petSummaryColumns } from '../columns/pet';
import { knownVouches } from './known-vouches';
import { ownerSummaryColumns } from '../columns/owner';

/** Picks `owners o` by id or by handle. No handle can look like an id. */
export function isOwner(idOrHandle: string): Sql {
  const handle = ownerHandle.safeParse(idOrHandle).data;
  if (handle) return sql`o.handle = ${handle}`;
  const id = recordId.safeParse(idOrHandle).data;
  if (id) return sql`o.id = ${id}`;
  throw notFound('owner');
}

export async function visibleOwnerId(db: Db, viewer: Viewer, idOrHandle: string): Promise<string> {
  const owner = await db.first<{ id: string }>(sql`
    select o.id from owners o where ${isOwner(idOrHandle)} and ${seesOwner(viewer, 'o')}`);
  return found(owner, 'owner').id;
}

/** The counts are stored, so this costs the same however many pets and vouches the owner has. */
export async function readOwner(db: Db, viewer: Viewer, idOrHandle: string): Promise<OwnerProfile> {
  const since = sql`iso(o.vouched_since) as vouched, iso(o.trusted_since) as trusted, iso(o.helper_since) as helper`;
  const yourVouch = nested(
    sql`v.how_known as "howKnown", iso(v.created_at) as "createdAt"`,
    sql`from vouches v where v.voucher_id = ${viewer.id} and v.owner_id = o.id`,
  );
  const owner = await db.first<OwnerProfile>(sql`
    select ${ownerSummaryColumns(viewer, 'o')}, o.bio, iso(o.created_at) as "createdAt", o.pet_count as "petCount",
           o.vouch_count as "vouchCount", o.new_account_vouch_count as "newAccountVouchCount",
           o.helped_pet_count as "helpedPetCount", o.helped_owner_count as "helpedOwnerCount",
           ${nested(since)} as "badgesSince", ${yourVouch} as "yourVouch", o.id = ${viewer.id} as "isYou",
           (select count(*) from (${knownVouches(viewer, sql`o.id`)}) known) as "knownVoucherCount"
    from owners o where ${isOwner(idOrHandle)} and ${seesOwner(viewer, 'o')}`);
  return found(owner, 'owner');
}

export async function listOwnerPets(
  db: Db,
  viewer: Viewer,
  idOrHandle: string,
  cursor?: string,
): Promise<Page<PetSummary>> {
  const ownerId = await visibleOwnerId(db, viewer, idOrHandle);
  return readPage(
    db,
    newestFirst('p.created_at', 'p.id'),
    cursor,
    (page) => sql`
      select ${petSummaryColumns(viewer)}, ${page.position}
      from pets p join owners o on o.id = p.owner_id
      where p.owner_id = ${ownerId} and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}

/** A member's own handle is available to them. */
export function checkHandle(db: Db, accountId: string, handle: string): Promise<{ available: boolean }> {
  return db.one(sql`
    select not exists (select from owners where handle = ${handle} and account_id is distinct from ${accountId})
      as available`);
}
