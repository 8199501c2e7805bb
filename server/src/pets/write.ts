import { profileChanges, type NewPet, type PetPatch, type PetProfile } from '@pet-social/domain';
import { secondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { idTaken, invalid } from '../lib/http/errors';
import type { RateLimit } from '../lib/rate-limits';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { requireListedSpecies } from '../species/catalog';
import { queueFileSweep } from '../files/sweep';
import { readPet } from './read';
import { savePet } from './save';
import { lockOwnPet } from './stored-pet';

export const NEW_PETS: RateLimit = {
  name: 'new-pets',
  allowed: 100,
  perSeconds: secondsInDay,
  message: 'You have added a lot of pets today.',
};

export function createPet(
  outer: Services,
  viewer: Viewer,
  { id = randomUUID(), ...fields }: NewPet,
): Promise<PetProfile> {
  requireListedSpecies(fields.speciesKey);
  return inTransaction(outer, async (services) => {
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

/** Refuses an id that is not a photo in this pet's gallery, naming the field that held it. */
export async function requireGalleryPhoto(db: Db, petId: string, mediaId: string, field: string): Promise<void> {
  const photos = await db.run(sql`
    select from media where id = ${mediaId} and pet_id = ${petId} and purpose = 'gallery' and kind = 'photo'`);
  if (!photos) throw invalid(field, "Choose a photo from this pet's gallery.");
}

export function updatePet(services: Services, viewer: Viewer, petId: string, patch: PetPatch): Promise<PetProfile> {
  return savePet(services, viewer, petId, async ({ db }, pet) => {
    requireListedSpecies(patch.speciesKey);
    if (patch.coverMediaId) await requireGalleryPhoto(db, petId, patch.coverMediaId, 'coverMediaId');
    // A species typed as free text must not keep the key of the one before it.
    const renamesSpecies = patch.speciesName !== undefined && patch.speciesName !== pet.speciesName;
    const fields = renamesSpecies ? { speciesKey: null, ...patch } : patch;
    return { fields, changes: profileChanges(pet, { ...pet, ...fields }) };
  });
}

/** The app celebrates from queued edits too, so the percent may have moved on by the time this arrives. */
export function celebratePet(outer: Services, viewer: Viewer, petId: string): Promise<void> {
  return inTransaction(outer, async ({ db }) => {
    await lockOwnPet(db, viewer, petId);
    await db.run(sql`update pets set celebrated = true where id = ${petId}`);
  });
}

export function deletePet(outer: Services, viewer: Viewer, petId: string): Promise<void> {
  return inTransaction(outer, async (services) => {
    // Jobs lock a delivery or a report and then its pet. Taking them in that order too avoids a deadlock.
    const ownPet = sql`(select id from pets where id = ${petId} and owner_id = ${viewer.id})`;
    await services.db.run(sql`select from deliveries where pet_id = ${ownPet} order by changed_at for update`);
    await services.db.run(sql`select from lost_reports where pet_id = ${ownPet} for update`);
    await lockOwnPet(services.db, viewer, petId);
    await services.db.run(sql`delete from pets where id = ${petId}`);
    await queueFileSweep(services);
  });
}
