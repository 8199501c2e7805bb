import sql from 'sql-template-tag';

/** A `FamilyLink`, from `family_links l`. */
export const LINK_COLUMNS = sql`
  l.id, l.from_pet_id as "fromPetId", l.to_pet_id as "toPetId", l.relation, l.state, l.requested_by as "requestedBy"`;

export const IS_PARENTAGE = sql`l.relation = 'parent_of' and l.state = 'accepted'`;
export const IS_SIBLING_LINK = sql`l.relation = 'sibling_of' and l.state = 'accepted'`;
