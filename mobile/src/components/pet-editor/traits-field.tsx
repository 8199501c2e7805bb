import { PET_LIMITS, TRAIT_KEYS, traitName } from '@pet-social/domain';
import { Chip, ChipRow, Field } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { PetForm } from './pet-form';

export function TraitsField({ form }: { form: PetForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'traits' });
  const picked = field.value ?? [];
  const full = picked.length >= PET_LIMITS.traits;
  return (
    <Field
      label="Traits"
      hideLabel
      hint={full ? 'That is the most a pet can have. Unpick one to pick another.' : `Pick up to ${PET_LIMITS.traits}.`}
      error={fieldState.error?.message}
      counter={{ used: picked.length, max: PET_LIMITS.traits }}
    >
      <ChipRow>
        {TRAIT_KEYS.map((trait) => {
          const selected = picked.includes(trait);
          return (
            <Chip
              key={trait}
              label={traitName(trait)}
              // The tick takes this icon's place, so picking one never moves the others.
              icon="add"
              selected={selected}
              disabled={full && !selected}
              onPress={() => field.onChange(selected ? picked.filter((each) => each !== trait) : [...picked, trait])}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}
