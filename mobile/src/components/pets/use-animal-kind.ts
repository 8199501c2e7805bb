import { animalKindOf, type AnimalKind } from '@pet-social/domain';
import { useSpeciesMatches } from '@/data/species';

/** The kind of animal that ideas should fit. Free text such as "puppy" goes by its best match. */
export function useAnimalKind(pet: { speciesKey?: number | null; speciesName: string }): AnimalKind {
  const [bestMatch] = useSpeciesMatches(pet.speciesName);
  return animalKindOf(pet.speciesKey ?? (pet.speciesName === '' ? null : bestMatch?.key));
}
