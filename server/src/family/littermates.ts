import { FAMILY_LIMITS, litterValues, type NewLink, type NewLittermate, type PetProfile } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { readPet } from '../pets/read';
import { lockOwnPet, type StoredPet } from '../pets/stored-pet';
import { createPet } from '../pets/write';
import { joinVisibleOwner } from '../visibility/visibility';
import { addLink } from './links';

/** More than any litter of kittens or puppies. In a larger brood, a new one is linked to the newest of the others. */
const MAX_LITTERMATES = 24;

/** The pet's parents, with any that its owner has asked for, and the owner's other pets from the same birth. */
function litterRelatives(tx: Db, viewer: Viewer, pet: StoredPet): Promise<NewLink[]> {
  return tx.all(sql`
    (select p.id as "petId", 'parent' as relation
     from family_links l join pets p on p.id = l.from_pet_id ${joinVisibleOwner(viewer)}
     where l.to_pet_id = ${pet.id} and l.relation = 'parent_of'
       and (l.state = 'accepted' or l.state = 'pending' and l.requested_by = ${viewer.id})
     order by l.state = 'pending', l.created_at limit ${FAMILY_LIMITS.parents})
    union all
    (select p.id, 'sibling'
     from family_links l join pets p on p.id in (l.from_pet_id, l.to_pet_id) and p.id <> ${pet.id}
     where ${pet.id} in (l.from_pet_id, l.to_pet_id) and l.relation = 'sibling_of' and l.state = 'accepted'
       and p.owner_id = ${viewer.id} and p.birth_date is not distinct from ${pet.birthDate}
     order by p.created_at desc limit ${MAX_LITTERMATES})`);
}

/** Adds a pet from the same litter as `petId`, with its family links, or nothing at all. */
export function addLittermate(
  outer: Services,
  viewer: Viewer,
  petId: string,
  { id = randomUUID(), ...fields }: NewLittermate,
): Promise<PetProfile> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    const pet = await lockOwnPet(tx, viewer, petId);
    const isRepeat = await tx.run(sql`select from pets where id = ${id} and owner_id = ${viewer.id}`);
    if (isRepeat) return readPet(tx, viewer, id);

    const littermate = await createPet(services, viewer, { id, ...litterValues(pet), ...fields });
    for (const link of [...(await litterRelatives(tx, viewer, pet)), { petId, relation: 'sibling' } as const]) {
      await addLink(services, viewer, id, link);
    }
    return littermate;
  });
}
