import { tidyText, type CompletenessFacts, type petFields, type PetProfile } from '@pet-social/domain';
import type * as z from 'zod';
import type { CheckedForm } from '@/lib/forms/use-checked-form';

export type TypedPet = z.input<typeof petFields>;
export type CheckedPet = z.output<typeof petFields>;
export type PetForm = CheckedForm<TypedPet, CheckedPet>;

export function typedFields(pet: PetProfile): Required<TypedPet> {
  const { name, speciesName, speciesKey, breed, sex, birthDate, bio, traits, habits, tricks } = pet;
  return { name, speciesName, speciesKey, breed: breed ?? '', sex, birthDate, bio, traits, habits, tricks };
}

const filled = (phrases: string[] = []): string[] => phrases.filter((phrase) => tidyText(phrase) !== '');

/** What the pet's facts would be if the form were saved as it stands. */
export function draftFacts(pet: PetProfile, typed: Partial<TypedPet>): CompletenessFacts {
  return {
    achievementCount: 0,
    healthEntryCount: 0,
    ...pet.ownerOnly,
    coverMediaId: pet.coverMediaId,
    name: tidyText(typed.name ?? ''),
    speciesName: tidyText(typed.speciesName ?? ''),
    bio: tidyText(typed.bio ?? ''),
    traits: typed.traits ?? [],
    habits: filled(typed.habits),
    tricks: filled(typed.tricks),
  };
}
