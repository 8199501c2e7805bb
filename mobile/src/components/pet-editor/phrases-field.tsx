import { characterCount, normalizeForSearch, PET_LIMITS } from '@pet-social/domain';
import { Chip, ChipRow, Field, IconButton, TextField } from '@pet-social/kit';
import { useRef, type ReactElement } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { PetForm } from './pet-form';
import { useIdeas } from './use-ideas';

const NOUNS = { habits: 'Habit', tricks: 'Trick' };
const MAX_IDEAS = 4;

interface PhrasesFieldProps {
  form: PetForm;
  name: keyof typeof NOUNS;
  autoFocus?: boolean;
}

/** A line for each habit or trick, and a blank one to type the next in, so that nothing typed waits for an Add button. */
export function PhrasesField({ form, name, autoFocus }: PhrasesFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value: phrases = [], onChange, ref: setFocusTarget } = field;
  const inputs = useRef<(TextInput | null)[]>([]);
  const errors = fieldState.error as (FieldError & Record<number, FieldError | undefined>) | undefined;
  const noun = NOUNS[name];
  const hasRoom = phrases.length < PET_LIMITS.phrases;
  const lines = hasRoom ? [...phrases, ''] : phrases;
  const taken = phrases.map(normalizeForSearch);
  const ideas = useIdeas(form)[name].filter((idea) => hasRoom && !taken.includes(normalizeForSearch(idea)));
  const firstRefused = lines.findIndex((_, index) => errors?.[index]);

  function write(index: number, text: string): void {
    const written = lines.map((line, at) => (at === index ? text : line));
    while (written.at(-1) === '') written.pop();
    onChange(written);
  }

  return (
    <Field
      label={`${noun}s`}
      hideLabel
      hint={`Up to ${PET_LIMITS.phrases} ${name}.`}
      error={errors?.message}
      counter={{ used: taken.filter(Boolean).length, max: PET_LIMITS.phrases }}
    >
      {lines.map((line, index) => (
        <TextField
          key={index}
          ref={(input) => {
            inputs.current[index] = input;
            if (index === firstRefused) setFocusTarget(input);
          }}
          label={`${noun} ${index + 1}`}
          hideLabel
          placeholder={`Add ${index === 0 ? 'a' : 'another'} ${noun.toLowerCase()}`}
          value={line}
          error={errors?.[index]?.message}
          counter={line === '' ? undefined : { used: characterCount(line), max: PET_LIMITS.phrase }}
          autoFocus={autoFocus && index === phrases.length && !fieldState.isDirty}
          enterKeyHint="next"
          onChangeText={(text) => write(index, text)}
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          trailing={
            index < phrases.length && (
              <IconButton
                icon="close"
                tone="quiet"
                label={`Remove ${noun.toLowerCase()} ${index + 1}`}
                onPress={() => onChange(phrases.filter((_, at) => at !== index))}
              />
            )
          }
        />
      ))}
      <ChipRow>
        {ideas.slice(0, MAX_IDEAS).map((idea) => (
          <Chip
            key={idea}
            icon="add"
            label={idea}
            aria-label={`Add “${idea}”`}
            onPress={() => onChange([...phrases, idea])}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
