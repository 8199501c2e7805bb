import { milestoneIdeas, normalizeForSearch, type PetProfile } from '@pet-social/domain';
import { Chip, ChipRow } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useAnimalKind } from '@/components/pets/use-animal-kind';
import { useAchievements } from '@/data/achievements';

interface SuggestionsProps {
  pet: PetProfile;
  max?: number;
  onChoose: (title: string) => void;
}

/** Milestones that fit the animal and that it has not reached. A pet that has died gets none. */
export function Suggestions({ pet, max, onChoose }: SuggestionsProps): ReactElement | null {
  const reached = useAchievements(pet.id).items.map(({ title }) => normalizeForSearch(title));
  const ideas = milestoneIdeas(useAnimalKind(pet)).filter((title) => !reached.includes(normalizeForSearch(title)));
  if (pet.diedOn) return null;
  return (
    <ChipRow>
      {ideas.slice(0, max).map((title) => (
        <Chip key={title} icon="add" label={title} onPress={() => onChoose(title)} />
      ))}
    </ChipRow>
  );
}
