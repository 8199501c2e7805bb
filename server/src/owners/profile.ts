import { badgeName, type OwnerProfile, type Page, type PetSummary } from '@pet-social/domain';
import DataLoader from 'dataloader';
import sql from 'sql-template-tag';
import { petSummaryColumns } from '../columns/pet';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import { found } from '../lib/http/errors';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';
import { holderOf, parseOwnerKey, visibleOwnerId, type OwnerKey } from './find';
import { joinKnownVouchers, standingColumns } from './standing';

type ProfileRequest = OwnerKey & { viewerId: string };

/** A suspended voucher can take a badge away for a while, and its date is kept for its return. */
function withDatesOfHeldBadges(owner: OwnerProfile): OwnerProfile {
  owner.badgesSince = Object.fromEntries(
    badgeName.options.map((badge) => [badge, owner.badges.includes(badge) ? owner.badgesSince[badge] : null]),
  ) as OwnerProfile['badgesSince'];
  return owner;
}

/** The counts are stored, so a profile costs the same however many pets and vouches its owner has. */
async function readProfiles(
  db: Db,
  now: Date,
  requests: readonly ProfileRequest[],
): Promise<(OwnerProfile | undefined)[]> {
  const viewer = { id: sql`asked.viewer_id`, now };
  const profile = nested(
    sql`
      ${standingColumns(viewer)}, o.bio, o.pet_count as "petCount", o.established as "isEstablished",
      o.new_account_vouch_count as "newAccountVouchCount", o.how_known_counts as "howKnownCounts",
      o.helped_pet_count as "helpedPetCount", o.helped_owner_count as "helpedOwnerCount",
      o.badges_since as "badgesSince", o.id = asked.viewer_id as "isYou",
      (select email_proven_at from accounts where id = o.account_id) is not null as "addressConfirmed"`,
    sql`
      from owners o ${joinKnownVouchers(viewer)}
      where o.id = coalesce(asked.id, ${holderOf(sql`asked.handle`, now)}) and ${seesOwner(viewer, 'o')}`,
  );
  const rows = await db.all<{ profile: OwnerProfile | null }>(sql`
    select ${profile} as profile
    from unnest(${requests.map(({ viewerId }) => viewerId)}::uuid[], ${requests.map(({ id }) => id)}::uuid[],
                ${requests.map(({ handle }) => handle)}::text[]) with ordinality asked (viewer_id, id, handle, place)
    order by place`);
  return rows.map(({ profile }) => (profile ? withDatesOfHeldBadges(profile) : undefined));
}

export async function readOwner(db: Db, viewer: Viewer, idOrHandle: string): Promise<OwnerProfile> {
  const [owner] = await readProfiles(db, viewer.now, [{ viewerId: viewer.id, ...parseOwnerKey(idOrHandle) }]);
  return found(owner, 'owner');
}

/** Like `readOwner`, but requests that arrive together share one query. Nothing is cached. */
export function createOwnerReader({
  db,
  clock,
}: Services): (viewer: Viewer, idOrHandle: string) => Promise<OwnerProfile> {
  const loader = new DataLoader((requests: readonly ProfileRequest[]) => readProfiles(db, clock(), requests), {
    cache: false,
    maxBatchSize: 100,
  });
  return async (viewer, idOrHandle) =>
    found(await loader.load({ viewerId: viewer.id, ...parseOwnerKey(idOrHandle) }), 'owner');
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
