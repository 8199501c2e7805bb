import type { PetSummary } from '@pet-social/domain';

export function speciesAndBreed({ speciesName, breed }: Pick<PetSummary, 'speciesName' | 'breed'>): string {
  return breed ? `${speciesName} · ${breed}` : speciesName;
}
