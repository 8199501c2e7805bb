import { cleanText, petValues, type CompletenessFacts, type petFields, type PetProfile } from '@pet-social/domain';
import type * as z from 'zod';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';

export type TypedPet = z.input<typeof petFields>;
export type ParsedPet = z.output<typeof petFields>;
export type PetForm = ValidatedForm<TypedPet, ParsedPet>;

export function typedFields(pet: PetProfile): Required<TypedPet> {
  const { coverMediaId: _chosenElsewhere, ...values } = petValues.parse(pet);
  return { ...values, breed: values.breed ?? '' };
}

const filled = (phrases: string[] = []): string[] => phrases.filter((phrase) => cleanText(phrase) !== '');

/** What the pet's facts would be if the form were saved as it stands. */
export function draftFacts(pet: PetProfile, typed: Partial<TypedPet>): CompletenessFacts {
  return {
    achievementCount: 0,
    healthEntryCount: 0,
    ...pet.ownerOnly,
    coverMediaId: pet.coverMediaId,
    name: cleanText(typed.name ?? ''),
    speciesName: cleanText(typed.speciesName ?? ''),
    bio: cleanText(typed.bio ?? ''),
    traits: typed.traits ?? [],
    habits: filled(typed.habits),
    tricks: filled(typed.tricks),
  };
}
