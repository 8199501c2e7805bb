import * as z from 'zod';
import { characterCount, isBlank, visibleText } from '../common/text';
import type { PetProfile } from './pet';

export interface CompletenessFacts {
  name: string;
  speciesName: string;
  coverMediaId: string | null;
  bio: string;
  traits: readonly string[];
  habits: readonly string[];
  tricks: readonly string[];
  achievementCount: number;
  healthEntryCount: number;
}

interface PartRule {
  points: number;
  needs: number;
  has: (pet: CompletenessFacts) => number;
}

const countFilled = (texts: readonly string[]): number => texts.filter((text) => !isBlank(text)).length;

/** A part earns all its points once the pet has as many as it needs, and none before. */
export const COMPLETENESS_PARTS = {
  basics: { points: 15, needs: 2, has: (pet) => countFilled([pet.name, pet.speciesName]) },
  cover: { points: 15, needs: 1, has: (pet) => Number(pet.coverMediaId !== null) },
  bio: { points: 15, needs: 20, has: (pet) => characterCount(visibleText(pet.bio)) },
  traits: { points: 15, needs: 3, has: (pet) => pet.traits.length },
  habits: { points: 10, needs: 1, has: (pet) => countFilled(pet.habits) },
  tricks: { points: 10, needs: 1, has: (pet) => countFilled(pet.tricks) },
  achievements: { points: 10, needs: 1, has: (pet) => pet.achievementCount },
  health: { points: 10, needs: 1, has: (pet) => pet.healthEntryCount },
} satisfies Record<string, PartRule>;

export type CompletenessPart = keyof typeof COMPLETENESS_PARTS;
export const completenessPart = z.enum(
  Object.keys(COMPLETENESS_PARTS) as CompletenessPart[],
  'That is not a part of the completeness bar.',
);

export function completenessOf(pet: CompletenessFacts): number {
  return Object.values(COMPLETENESS_PARTS).reduce(
    (percent, { points, needs, has }) => (has(pet) >= needs ? percent + points : percent),
    0,
  );
}

/** Only a pet's owner is sent the counts, so for anyone else there are no facts, only the percent. */
export function completenessFacts(pet: PetProfile): (PetProfile & NonNullable<PetProfile['ownerOnly']>) | null {
  return pet.ownerOnly && { ...pet, ...pet.ownerOnly };
}
