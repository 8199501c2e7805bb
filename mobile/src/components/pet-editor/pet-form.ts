import { petValues, type CompletenessFacts, type petFields, type PetPatch, type PetProfile } from '@pet-social/domain';
import type * as z from 'zod';
import { patchFrom, type FormChanges } from '@/lib/forms/changed-fields';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';

export type TypedPet = z.input<typeof petFields>;
export type ParsedPet = z.output<typeof petFields>;
export type PetForm = ValidatedForm<TypedPet, ParsedPet>;

export function typedFields(pet: PetProfile): Required<TypedPet> {
  const { coverMediaId: _chosenElsewhere, ...values } = petValues.parse(pet);
  return { ...values, breed: values.breed ?? '' };
}

/** What a save sends. A new birth date or species takes its precision or key along, which the server would reset. */
export function petChanges(changes: FormChanges, fields: ParsedPet): PetPatch | undefined {
  return patchFrom(changes, fields, [
    ['birthDate', 'birthDatePrecision'],
    ['speciesName', 'speciesKey'],
  ]);
}

/** What the pet's facts would be if the form were saved as it stands. */
export function draftFacts(pet: PetProfile, typed: Partial<TypedPet>): CompletenessFacts {
  return {
    achievementCount: 0,
    healthEntryCount: 0,
    ...pet.ownerOnly,
    coverMediaId: pet.coverMediaId,
    name: typed.name ?? '',
    speciesName: typed.speciesName ?? '',
    bio: typed.bio ?? '',
    traits: typed.traits ?? [],
    habits: typed.habits ?? [],
    tricks: typed.tricks ?? [],
  };
}
