import { FAMILY_LIMITS, type FamilyLink, type LinkEnds } from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { conflict, type HttpError } from '../lib/http/errors';
import { IS_PARENTAGE, IS_SIBLING_LINK } from './columns';

/** A deleted member's pets count for nothing. Blocked and suspended ones still do, because they can come back. */
function counts(petId: Sql): Sql {
  return sql`(select o.deletion_requested_at is null from pets p join owners o on o.id = p.owner_id where p.id = ${petId})`;
}

/** The ids of a pet's parents, or of its offspring. */
function nextInLine(direction: 'up' | 'down', petId: Sql): Sql {
  const [near, far] =
    direction === 'up' ? [raw('l.to_pet_id'), raw('l.from_pet_id')] : [raw('l.from_pet_id'), raw('l.to_pet_id')];
  return sql`select ${far} from family_links l where ${near} = ${petId} and ${IS_PARENTAGE} and ${counts(far)}`;
}

/** The ids of a pet and of all its ancestors, or of all its descendants. */
function lineOf(direction: 'up' | 'down', petId: string): Sql {
  return sql`
    with recursive line (id) as (
      select ${petId}::uuid
      union
      select unnest(array(${nextInLine(direction, sql`line.id`)})) from line)
    select id from line`;
}

/**
 * Makes links take turns until the transaction ends. Two links with no pet in common can close one loop between
 * them, so locking their owners is not enough. Call it after locking them.
 */
export async function lockFamilies(tx: Db): Promise<void> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtext('family_links'))`);
}

export async function requireNoDuplicate(tx: Db, viewerId: string, ends: LinkEnds): Promise<void> {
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

const siblingInLine = (): HttpError =>
  conflict('sibling_in_line', 'Two pets cannot be siblings if one descends from the other.');

async function requirePossibleParent(tx: Db, { fromPetId, toPetId }: LinkEnds): Promise<void> {
  const child = await tx.first<{ name: string; parentCount: number; isAncestor: boolean; joinsSiblings: boolean }>(sql`
    with above as (${lineOf('up', fromPetId)}), below as (${lineOf('down', toPetId)})
    select child.name, cardinality(array(${nextInLine('up', sql`child.id`)})) as "parentCount",
           child.id in (table above) as "isAncestor",
           exists (select from above join family_links l on above.id in (l.from_pet_id, l.to_pet_id) and ${IS_SIBLING_LINK}
                   where l.from_pet_id in (table below) or l.to_pet_id in (table below)) as "joinsSiblings"
    from pets child where child.id = ${toPetId}`);
  if (!child) return;
  if (child.isAncestor) throw conflict('ancestor_loop', `That would make ${child.name} their own ancestor.`);
  if (child.parentCount >= FAMILY_LIMITS.parents) {
    throw conflict('too_many_parents', `${child.name} already has two parents, and a pet cannot have more.`);
  }
  if (child.joinsSiblings) throw siblingInLine();
}

async function requirePossibleSibling(tx: Db, { fromPetId, toPetId }: LinkEnds): Promise<void> {
  const inOneLine = sql`select where ${fromPetId} in (${lineOf('up', toPetId)}) or ${toPetId} in (${lineOf('up', fromPetId)})`;
  if (await tx.run(inOneLine)) throw siblingInLine();
}

/** Refuses a third parent, and a link that would make a pet the ancestor of itself or of its sibling. */
export function requirePossibleLink(tx: Db, ends: LinkEnds): Promise<void> {
  return ends.relation === 'parent_of' ? requirePossibleParent(tx, ends) : requirePossibleSibling(tx, ends);
}
