import { badgeName, type OwnerProfile, type Page, type PetSummary } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { petSummaryColumns } from '../columns/pet';
import { batchQuery } from '../lib/database/batch';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import { found } from '../lib/http/errors';
import type { Services } from '../lib/services';
import type { Audience, Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';
import { holderOf, isOwner, parseOwnerKey, visibleOwnerId } from './find';
import { joinKnownVouchers, standingColumns } from './standing';

interface ProfileRow {
  profile: OwnerProfile;
}

/** A suspended voucher can take a badge away for a while, and its date is kept for its return. */
function withDatesOfHeldBadges(owner: OwnerProfile): OwnerProfile {
  owner.badgesSince = Object.fromEntries(
    badgeName.options.map((badge) => [badge, (owner.badges.includes(badge) && owner.badgesSince[badge]) || null]),
  ) as OwnerProfile['badgesSince'];
  return owner;
}

/** The counts are stored, so a profile costs the same however many pets and vouches its owner has. */
function selectProfile(viewer: Audience, isWanted: Sql): Sql {
  const profile = nested(sql`
    ${standingColumns(viewer)}, o.bio, o.pet_count as "petCount", o.established as "isEstablished",
    o.new_account_vouch_count as "newAccountVouchCount", o.how_known_counts as "howKnownCounts",
    o.helped_pet_count as "helpedPetCount", o.helped_owner_count as "helpedOwnerCount",
    o.badges_since as "badgesSince", o.id = ${viewer.id} as "isYou",
    (select email_proven_at from accounts where id = o.account_id) is not null as "addressConfirmed"`);
  return sql`
    select ${profile} as profile from owners o ${joinKnownVouchers(viewer)}
    where ${isWanted} and ${seesOwner(viewer, 'o')} limit 1`;
}

const toProfile = ([row]: ProfileRow[]): OwnerProfile => withDatesOfHeldBadges(found(row, 'owner').profile);

export async function readOwner(db: Db, viewer: Viewer, idOrHandle: string): Promise<OwnerProfile> {
  return toProfile(await db.all(selectProfile(viewer, isOwner(idOrHandle, viewer.now))));
}

/** Like `readOwner`, but in batches. */
export function createOwnerReader({
  db,
  clock,
}: Services): (viewer: Viewer, idOrHandle: string) => Promise<OwnerProfile> {
  const types = { viewerId: 'uuid', id: 'uuid', handle: 'text' } as const;
  const read = batchQuery<ProfileRow, keyof typeof types>(db, types, ({ viewerId, id, handle }) => {
    const now = clock();
    return selectProfile({ id: viewerId, now }, sql`o.id = coalesce(${id}, ${holderOf(handle, now)})`);
  });
  return async (viewer, idOrHandle) => {
    const { id = null, handle = null } = parseOwnerKey(idOrHandle);
    return toProfile(await read({ viewerId: viewer.id, id, handle }));
  };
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
