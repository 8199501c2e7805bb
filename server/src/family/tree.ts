import { FAMILY_LIMITS, type Family, type TreeLink } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { notFound } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { petSummaryColumns } from '../columns/pet';
import { IS_PARENTAGE, IS_SIBLING_LINK, LINK_COLUMNS } from './columns';
import { hiddenRelatives } from './hidden-relatives';

const { generations, petsInTree } = FAMILY_LIMITS;

/** The `with` queries that end in `kin`: the pet and its relatives, each once. No line runs through a hidden pet. */
function kinOf(viewer: Viewer, petId: string): Sql {
  const isVisible = (id: Sql): Sql => sql`(select true from pets p ${joinVisibleOwner(viewer)} where p.id = ${id})`;
  return sql`
    line (id, generation) as (
      select ${petId}::uuid, 0 where ${isVisible(sql`${petId}`)}
      union
      select next.* from line, lateral (
        select l.from_pet_id, generation - 1 from family_links l
        where generation <= 0 and l.to_pet_id = line.id and ${IS_PARENTAGE}
        union all
        select l.to_pet_id, generation + 1 from family_links l
        where generation >= 0 and l.from_pet_id = line.id and ${IS_PARENTAGE}) next (id, generation)
      where abs(line.generation) < ${generations} and ${isVisible(sql`next.id`)}),
    siblings (id) as (
      select l.to_pet_id from family_links l
      where l.from_pet_id = any (array(select id from line where generation = -1)) and ${IS_PARENTAGE}
      union select l.to_pet_id from family_links l where l.from_pet_id = ${petId} and ${IS_SIBLING_LINK}
      union select l.from_pet_id from family_links l where l.to_pet_id = ${petId} and ${IS_SIBLING_LINK}),
    kin as (
      select distinct on (id) id, generation, remoteness from (
        select id, generation, abs(generation) * 2 as remoteness from line
        union all
        select id, 0, 3 from siblings where ${isVisible(sql`siblings.id`)}) everyone
      order by id, remoteness)`;
}

/** A sibling link to each pet that shares a parent with this one, unless their owners have made one. */
function derivedSiblingLinks(petId: string, links: TreeLink[]): TreeLink[] {
  const parentages = links.filter(({ relation }) => relation === 'parent_of');
  const parentIds = parentages.filter(({ toPetId }) => toPetId === petId).map(({ fromPetId }) => fromPetId);
  const linkedIds = links
    .filter(({ relation, fromPetId, toPetId }) => relation === 'sibling_of' && [fromPetId, toPetId].includes(petId))
    .flatMap(({ fromPetId, toPetId }) => [fromPetId, toPetId]);
  const siblingIds = parentages
    .filter(({ fromPetId, toPetId }) => parentIds.includes(fromPetId) && toPetId !== petId)
    .map(({ toPetId }) => toPetId);
  return [...new Set(siblingIds)]
    .filter((id) => !linkedIds.includes(id))
    .map((toPetId) => ({
      id: null,
      fromPetId: petId,
      toPetId,
      relation: 'sibling_of',
      state: 'accepted',
      derived: true,
    }));
}

export async function readFamily(db: Db, viewer: Viewer, petId: string): Promise<Family> {
  const { pets, links, ...rest } = await db.one<Family>(sql`
    with recursive ${kinOf(viewer, petId)},
    shown as (select * from kin order by remoteness, id limit ${petsInTree})
    select
      (select coalesce(json_agg(pet order by remoteness, generation, name, id), '[]') from (
        select summary.*, generation, remoteness from shown, lateral (
          select ${petSummaryColumns(viewer)} from pets p join owners o on o.id = p.owner_id
          where p.id = shown.id limit 1) summary) pet) as pets,
      (select coalesce(json_agg(link), '[]') from (
        select ${LINK_COLUMNS}, false as derived from family_links l
        where l.to_pet_id = any (array(select id from shown)) and l.state = 'accepted'
          and l.from_pet_id in (select id from shown)
        order by l.created_at, l.id) link) as links,
      ${hiddenRelatives(viewer, petId)} as "hiddenRelatives",
      (select count(*) > ${petsInTree} from kin) as truncated`);
  if (pets[0]?.id !== petId) throw notFound('pet');
  return { pets, links: [...links, ...derivedSiblingLinks(petId, links)], ...rest };
}
