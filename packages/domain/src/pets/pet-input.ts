import type * as z from 'zod';
import { recordId } from '../common/fields';
import { patchBase } from '../common/merge';
import { petInputs, type DatePrecision, type PetValues } from './pet-fields';

/** What the editor holds. A cover is chosen from the gallery, so a new pet cannot have one. */
export const petFields = petInputs.omit({ coverMediaId: true });

export const newPet = petFields.extend({ id: recordId.optional() });
export type NewPet = z.infer<typeof newPet>;

export const petPatch = petInputs.partial().extend(patchBase);
export type PetPatch = z.infer<typeof petPatch>;

/** A pet after a patch. A new species or birth date does not keep the key or the precision of the old one. */
export function withPetPatch<Pet extends PetValues>(pet: Pet, patch: Partial<PetValues>): Pet {
  const after = { ...pet, ...patch };
  const keptKey = after.speciesName === pet.speciesName ? pet.speciesKey : null;
  const keptPrecision = after.birthDate === pet.birthDate ? pet.birthDatePrecision : null;
  return {
    ...after,
    speciesKey: patch.speciesKey === undefined ? keptKey : patch.speciesKey,
    birthDatePrecision: after.birthDate === null ? null : (patch.birthDatePrecision ?? keptPrecision ?? 'day'),
  };
}

const KNOWN_LENGTH: Record<DatePrecision, number> = { year: 4, month: 7, day: 10 };

export const DIED_BEFORE_BIRTH = 'The date of death cannot be before the birth date.';

/** Goes by the part of the birth date that is known. */
export function diedBeforeBirth(pet: Partial<Pick<PetValues, 'birthDate' | 'birthDatePrecision' | 'diedOn'>>): boolean {
  if (!pet.birthDate || !pet.diedOn) return false;
  return pet.diedOn < pet.birthDate.slice(0, KNOWN_LENGTH[pet.birthDatePrecision ?? 'day']);
}

/** What littermates have in common, besides their parents. */
export function litterValues({
  speciesName,
  speciesKey,
  breed,
  birthDate,
  birthDatePrecision,
}: PetValues): Pick<PetValues, 'speciesName' | 'speciesKey' | 'breed' | 'birthDate' | 'birthDatePrecision'> {
  return { speciesName, speciesKey, breed, birthDate, birthDatePrecision };
}

export const newLittermate = newPet.pick({ id: true, name: true, sex: true });
export type NewLittermate = z.infer<typeof newLittermate>;
