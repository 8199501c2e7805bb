import { ACHIEVEMENT_SUGGESTIONS, foldText, type Achievement } from '@pet-social/domain';
import { Chip, ChipRow } from '@pet-social/kit';
import type { ReactElement } from 'react';

interface SuggestionsProps {
  /** These are not suggested again. */
  earned: Achievement[];
  onChoose: (title: string) => void;
}

export function Suggestions({ earned, onChoose }: SuggestionsProps): ReactElement {
  const titles = earned.map(({ title }) => foldText(title));
  return (
    <ChipRow>
      {ACHIEVEMENT_SUGGESTIONS.filter((title) => !titles.includes(foldText(title))).map((title) => (
        <Chip key={title} icon="add" label={title} onPress={() => onChoose(title)} />
      ))}
    </ChipRow>
  );
}
