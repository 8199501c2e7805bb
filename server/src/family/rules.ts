import { FAMILY_LIMITS, type FamilyLink, type LinkEnds } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { conflict } from '../lib/http/errors';
import { IS_PARENTAGE } from './columns';

/** A deleted member's pets count for nothing. Blocked and suspended ones still do, because they can come back. */
function parentsOf(petId: Sql): Sql {
  return sql`
    select l.from_pet_id from family_links l
    where l.to_pet_id = ${petId} and ${IS_PARENTAGE}
      and (select o.deletion_requested_at is null from pets p join owners o on o.id = p.owner_id
           where p.id = l.from_pet_id)`;
}

/**
 * Makes links take turns until the transaction ends. Two links with no pet in common can close one loop between
 * them, so locking their own pets would not be enough.
 */
export async function lockFamilies(tx: Db): Promise<void> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtext('family_links'))`);
}

export async function refuseDuplicate(tx: Db, viewerId: string, ends: LinkEnds): Promise<void> {
  const { fromPetId, toPetId, relation } = ends;
  const twin = await tx.first<Pick<FamilyLink, 'state' | 'requestedBy'>>(sql`
    select state, requested_by as "requestedBy" from family_links
    where relation = ${relation} and state <> 'declined'
      and ((from_pet_id = ${fromPetId} and to_pet_id = ${toPetId})
        or (from_pet_id = ${toPetId} and to_pet_id = ${fromPetId} and relation = 'sibling_of'))`);
  if (!twin) return;
  if (twin.state === 'accepted') throw conflict('duplicate_link', 'These two pets are already linked in this way.');
  throw conflict(
    'duplicate_link',
    twin.requestedBy === viewerId
      ? 'You have already asked for this link. It is waiting for the other owner.'
      : 'The other owner has already asked for this link. You can accept it in Alerts.',
  );
}

/** Refuses a third parent, and a link that would make a pet its own ancestor. */
export async function refuseImpossibleParent(tx: Db, { fromPetId, toPetId, relation }: LinkEnds): Promise<void> {
  if (relation !== 'parent_of') return;
  const child = await tx.first<{ name: string; parentCount: number; isAncestor: boolean }>(sql`
    with recursive ancestors (id) as (
      select ${fromPetId}::uuid
      union
      select unnest(array(${parentsOf(sql`ancestors.id`)})) from ancestors)
    select child.name, cardinality(array(${parentsOf(sql`child.id`)})) as "parentCount",
           exists (select from ancestors where id = child.id) as "isAncestor"
    from pets child where child.id = ${toPetId}`);
  if (child?.isAncestor) throw conflict('ancestor_loop', `That would make ${child.name} their own ancestor.`);
  if (child && child.parentCount >= FAMILY_LIMITS.parents) {
    throw conflict('too_many_parents', `${child.name} already has two parents, and a pet cannot have more.`);
  }
}
