import {
  CHANGE_KINDS,
  completenessOf,
  takesAnythingAway,
  type PetChange,
  type PetProfile,
  type PetValues,
} from '@pet-social/domain';
import sql, { join } from 'sql-template-tag';
import { changeTimes, logChanges } from '../change-log/change-log';
import { amendLog, reviseFields, reviseParts } from '../change-log/revise';
import { addDelivery, deliverChange, HAS_DELIVERY_JOB, needsDelivery } from '../delivery/delivery';
import type { Db } from '../lib/database/db';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { petProfileColumns } from '../columns/pet';
import { fieldAssignments } from '../columns/pet-fields';
import { breedWords, nameWords } from '../columns/search-words';
import { nextCoverId } from './cover';
import { lockOwnPet, type StoredPet } from './stored-pet';

export interface PetEdit {
  /** What other members can now see that they could not before. Deletions and private entries add nothing. */
  changes: PetChange[];
  /** New values for the pet's own fields. An edit that writes the pet's parts leaves this out. */
  fields?: Partial<PetValues>;
  /** The photo, milestone or health entry that was edited or deleted, so that earlier news of it is revised. */
  alteredId?: string;
}

const partOf = (change: PetChange): string | [] => change.mediaId ?? change.achievementId ?? change.healthEntryId ?? [];

/** Reads the pet again after its parts were written. A pet with gallery photos always has a cover. */
async function afterPartsChanged(tx: Db, viewer: Viewer, petId: string): Promise<StoredPet> {
  const pet = await lockOwnPet(tx, viewer, petId);
  if (pet.coverMediaId || pet.photoCount === 0) return pet;
  return { ...pet, coverMediaId: await nextCoverId(tx, petId) };
}

/**
 * The one way to write a pet or its parts. In one transaction it checks ownership, runs `edit`,
 * recomputes completeness, logs the changes, queues their delivery, and withdraws those that are no longer visible.
 */
export function savePet(
  outer: Services,
  viewer: Viewer,
  petId: string,
  edit: (services: Services, pet: StoredPet) => Promise<PetEdit>,
): Promise<PetProfile> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    const before = await lockOwnPet(tx, viewer, petId);
    const { changes: edited, fields, alteredId } = await edit(services, before);
    const pet = fields ? { ...before, ...fields } : await afterPartsChanged(tx, viewer, petId);

    const changes = await amendLog(tx, petId, edited, viewer.now);
    const times = changes.length > 0 ? changeTimes(pet, viewer.now) : undefined;
    const notifies = times && changes.some(({ kind }) => !CHANGE_KINDS[kind].cardOnly);
    const delivery = notifies && needsDelivery(pet, times.changedAt) ? [addDelivery(petId, times.changedAt)] : [];
    const { hasJob, ...saved } = await tx.one<PetProfile & { hasJob: boolean }>(sql`
      ${times ? sql`with ${join([logChanges(pet, times, changes), ...delivery])}` : sql``}
      update pets p set
        ${fieldAssignments(pet)},
        name_words = ${nameWords(pet)}, breed_words = ${breedWords(pet)}, completeness = ${completenessOf(pet)},
        updated_at = ${times?.changedAt ?? pet.updatedAt}, card_opened_at = ${times?.cardOpenedAt ?? pet.cardOpenedAt}
      from owners o where p.id = ${petId} and o.id = p.owner_id
      returning ${petProfileColumns(viewer)}, ${HAS_DELIVERY_JOB} as "hasJob"`);
    if (delivery.length > 0 && !hasJob) await services.jobs.enqueue(tx, deliverChange, { petId });
    if (!fields) await reviseParts(tx, petId, alteredId ? [alteredId] : changes.flatMap(partOf));
    else if (takesAnythingAway(before, pet)) await reviseFields(tx, pet);
    return saved;
  });
}
