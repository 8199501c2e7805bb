import { ideasFor, type ProfileIdeas } from '@pet-social/domain';
import { useWatch } from 'react-hook-form';
import { useAnimalKind } from '@/components/pets/use-animal-kind';
import type { PetForm } from './pet-form';

/** Ideas for the kind of animal in the form. */
export function useIdeas({ control }: PetForm): ProfileIdeas {
  const [speciesKey, speciesName] = useWatch({ control, name: ['speciesKey', 'speciesName'] });
  return ideasFor(useAnimalKind({ speciesKey, speciesName }));
}
