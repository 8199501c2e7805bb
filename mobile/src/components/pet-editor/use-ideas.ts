import { animalKindOf, ideasFor, type ProfileIdeas } from '@pet-social/domain';
import { useWatch } from 'react-hook-form';
import { useSpeciesMatches } from '@/data/species';
import type { PetForm } from './pet-form';

/** Ideas for the kind of animal in the form. Free text such as "puppy" goes by its best match. */
export function useIdeas({ control }: PetForm): ProfileIdeas {
  const [key, name] = useWatch({ control, name: ['speciesKey', 'speciesName'] });
  const [bestMatch] = useSpeciesMatches(name);
  return ideasFor(animalKindOf(key ?? (name === '' ? null : bestMatch?.key)));
}
