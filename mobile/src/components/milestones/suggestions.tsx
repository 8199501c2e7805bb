import { ACHIEVEMENT_SUGGESTIONS, normalizeForSearch, type Achievement } from '@pet-social/domain';
import { Chip, ChipRow } from '@pet-social/kit';
import type { ReactElement } from 'react';

interface SuggestionsProps {
  /** These are not suggested again. */
  earned: Achievement[];
  most?: number;
  onChoose: (title: string) => void;
}

export function Suggestions({ earned, most, onChoose }: SuggestionsProps): ReactElement {
  const titles = earned.map(({ title }) => normalizeForSearch(title));
  const fresh = ACHIEVEMENT_SUGGESTIONS.filter((title) => !titles.includes(normalizeForSearch(title)));
  return (
    <ChipRow>
      {fresh.slice(0, most).map((title) => (
        <Chip key={title} icon="add" label={title} onPress={() => onChoose(title)} />
      ))}
    </ChipRow>
  );
}
