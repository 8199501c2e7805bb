import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';

/**
 * A JSON list of the accepted links from the viewer's own pet to pets that they cannot see. A blocked or suspended
 * owner's pet still fills its place, such as a parent's, so its link must be there to remove.
 */
export function hiddenRelatives(viewer: Viewer, petId: string): Sql {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'linkId', l.id,
      'relation', case when l.relation = 'sibling_of' then 'sibling' when l.to_pet_id = own.id then 'parent' else 'offspring' end
    ) order by l.created_at, l.id), '[]')
    from pets own
    join family_links l on (l.from_pet_id = own.id or l.to_pet_id = own.id) and l.state = 'accepted'
    join pets p on p.id = case own.id when l.from_pet_id then l.to_pet_id else l.from_pet_id end
    join owners o on o.id = p.owner_id and o.deletion_requested_at is null and not ${seesOwner(viewer, 'o')}
    where own.id = ${petId} and own.owner_id = ${viewer.id})`;
}
