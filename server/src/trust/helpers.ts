// The Helper badge, which any sighting of a found pet earns, and thanks, which only the pet's owner can give.
import type { Page, Thanks } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { ownerSummaryColumns } from '../columns/owner';
import { nested, type Db } from '../lib/database/db';
import { lockMembers } from '../lib/database/locks';
import { newestFirst, readPage } from '../lib/database/paging';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { visibleOwnerId } from '../owners/find';
import { seesOwner } from '../visibility/visibility';
import { grantBadge } from './badges';

/**
 * Gives Helper, for good, to all who reported a sighting. Call it in the transaction that marks the report found.
 * A sighting that is hidden from the pet's owner earns nothing, since they had no chance to dismiss it.
 */
export async function awardHelpers(services: Services, reportId: string, now: Date): Promise<void> {
  const { db: tx } = services;
  const reporters = sql`select reporter_id from sightings where report_id = ${reportId}`;
  await lockMembers(tx, reporters);
  const helpers = await tx.all<{ id: string }>(sql`
    with added as (
      insert into helped_pets (helper_id, pet_owner_id, pet_id)
      select helper.id, p.owner_id, p.id from owners helper, lost_reports r join pets p on p.id = r.pet_id
      where r.id = ${reportId} and helper.id = any (array(${reporters}))
        and ${seesOwner({ id: sql`p.owner_id`, now }, 'helper')}
      on conflict do nothing returning helper_id, pet_owner_id)
    update owners o set
      helped_pet_count = o.helped_pet_count + 1,
      helped_owner_count = o.helped_owner_count + (not exists (
        select from helped_pets earlier
        where earlier.helper_id = o.id and earlier.pet_owner_id = added.pet_owner_id))::integer
    from added where o.id = added.helper_id
    returning o.id`);
  for (const { id } of helpers) await grantBadge(services, id, 'helper', now);
}

/** Ids of members who earned nothing for this pet are passed over: a sighting can be taken back at any moment. */
export async function thankHelpers(db: Db, owner: Viewer, petId: string, helperIds: string[]): Promise<void> {
  await db.run(sql`
    update helped_pets set thanked_at = ${owner.now}
    where helper_id = any (${helperIds}) and pet_owner_id = ${owner.id} and pet_id = ${petId} and thanked_at is null`);
}

export async function listThanks(db: Db, viewer: Viewer, idOrHandle: string, cursor?: string): Promise<Page<Thanks>> {
  const helperId = await visibleOwnerId(db, viewer, idOrHandle);
  return readPage(
    db,
    newestFirst('h.thanked_at', 'h.id'),
    cursor,
    (page) => sql`
      select h.id, ${nested(ownerSummaryColumns(viewer, 'o'))} as "from", iso(h.thanked_at) as "createdAt",
             (select name from pets where id = h.pet_id and owner_id = o.id) as "petName", ${page.position}
      from helped_pets h join owners o on o.id = h.pet_owner_id and ${seesOwner(viewer, 'o')}
      where h.helper_id = ${helperId} and h.thanked_at is not null and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}
