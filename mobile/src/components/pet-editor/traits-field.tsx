import { COMPLETENESS_PARTS, PET_LIMITS, TRAIT_KEYS, traitName } from '@pet-social/domain';
import { Button, Chip, ChipRow, Field } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { PetForm } from './pet-form';

interface TraitsFieldProps {
  form: PetForm;
  /** Shown first, with the other traits behind a button. */
  likely?: readonly string[];
}

export function TraitsField({ form, likely }: TraitsFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'traits' });
  const picked = field.value ?? [];
  const [pickedAtFirst] = useState(picked);
  const [showsAll, setShowsAll] = useState(!likely);
  const offered = new Set([...(likely ? [...pickedAtFirst, ...likely] : []), ...(showsAll ? TRAIT_KEYS : picked)]);
  const full = picked.length >= PET_LIMITS.traits;
  return (
    <Field
      label="Traits"
      hideLabel
      hint={
        full
          ? 'That is the most a pet can have. Unpick one to pick another.'
          : `Pick ${COMPLETENESS_PARTS.traits.needs}, or up to ${PET_LIMITS.traits}.`
      }
      error={fieldState.error?.message}
      counter={{ used: picked.length, max: PET_LIMITS.traits }}
    >
      <ChipRow>
        {[...offered].map((trait) => {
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
        {!showsAll && (
          <Button variant="plain" compact label={`All ${TRAIT_KEYS.length} traits`} onPress={() => setShowsAll(true)} />
        )}
      </ChipRow>
    </Field>
  );
}
