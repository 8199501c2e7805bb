import {
  BLANK_PET_VALUES,
  DIED_BEFORE_BIRTH,
  diedBeforeBirth,
  petPatch,
  profileChanges,
  withPetPatch,
  type NewPet,
  type PetPatch,
  type PetProfile,
  type PetValues,
} from '@pet-social/domain';
import { secondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { lockMembers, lockViewer, ownersOfPets } from '../lib/database/locks';
import { idTaken, invalid } from '../lib/http/errors';
import { mergeOrReject } from '../lib/http/merge';
import type { RateLimit } from '../lib/rate-limits';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { requireListedSpecies } from '../species/catalog';
import { queueFileSweep } from '../files/sweep';
import { endActiveReport } from './close-report';
import { requireGalleryPhoto } from './cover';
import { readPet } from './read';
import { savePet } from './save';
import { lockOwnPet } from './stored-pet';

export const NEW_PETS: RateLimit = {
  name: 'new-pets',
  allowed: 100,
  perSeconds: secondsInDay,
  message: 'You have added a lot of pets today.',
};

/** The pet's values after a patch, which is refused if they do not fit together. */
function patched(pet: PetValues, patch: Partial<PetValues>): PetValues {
  requireListedSpecies(patch.speciesKey);
  const after = withPetPatch(pet, patch);
  if (diedBeforeBirth(after)) throw invalid(patch.diedOn ? 'diedOn' : 'birthDate', DIED_BEFORE_BIRTH);
  return after;
}

export function createPet(
  outer: Services,
  viewer: Viewer,
  { id = randomUUID(), ...input }: NewPet,
): Promise<PetProfile> {
  const fields = patched(BLANK_PET_VALUES, input);
  return inTransaction(outer, async (services) => {
    await lockViewer(services.db, viewer);
    const created = await services.db.run(sql`
      insert into pets (id, owner_id, name, species_name, created_at, updated_at)
      values (${id}, ${viewer.id}, ${fields.name}, ${fields.speciesName}, ${viewer.now}, ${viewer.now})
      on conflict do nothing`);
    if (created) {
      await services.rateLimiter.spend(NEW_PETS, viewer.id);
      return savePet(services, viewer, id, async () => ({ fields, changes: [{ kind: 'joined' }] }));
    }
    if (!(await services.db.run(sql`select from pets where id = ${id} and owner_id = ${viewer.id}`))) throw idTaken();
    return readPet(services.db, viewer, id);
  });
}

export function updatePet(outer: Services, viewer: Viewer, petId: string, input: PetPatch): Promise<PetProfile> {
  return savePet(outer, viewer, petId, async (services, pet) => {
    const patch = mergeOrReject(petPatch, pet, input);
    const fields = patched(pet, patch);
    if (patch.coverMediaId) await requireGalleryPhoto(services.db, petId, patch.coverMediaId, 'coverMediaId');
    if (fields.diedOn && !pet.diedOn) await endActiveReport(services, viewer, petId);
    return { fields, changes: profileChanges(pet, fields) };
  });
}

export function deletePet(outer: Services, viewer: Viewer, petId: string): Promise<void> {
  return inTransaction(outer, async (services) => {
    await lockOwnPet(services.db, viewer, petId);
    // Its family links go with it, and they are its relatives' too.
    const relatives = sql`
      select from_pet_id from family_links where to_pet_id = ${petId}
      union all select to_pet_id from family_links where from_pet_id = ${petId}`;
    await lockMembers(services.db, ownersOfPets(relatives));
    await endActiveReport(services, viewer, petId);
    await services.db.run(sql`delete from pets where id = ${petId}`);
    await queueFileSweep(services);
  });
}
