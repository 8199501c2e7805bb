import { PET_LIMITS } from '@pet-social/domain';
import { Field, Segments } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDate, FormText } from '@/components/common/form-parts';
import type { PetForm } from './pet-form';
import { SpeciesField } from './species-field';

const SEXES = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unknown', label: 'Unknown' },
] as const;

export function BasicsFields({ form, autoFocus }: { form: PetForm; autoFocus: boolean }): ReactElement {
  const sex = useController({ control: form.control, name: 'sex' }).field;
  return (
    <>
      <FormText
        form={form}
        name="name"
        label="Name"
        max={PET_LIMITS.name}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('speciesName')}
      />
      <SpeciesField form={form} />
      <FormText form={form} name="breed" label="Breed" hint="Optional." max={PET_LIMITS.breed} />
      <Field label="Sex">
        <Segments role="radio" label="Sex" options={SEXES} value={sex.value ?? 'unknown'} onChange={sex.onChange} />
      </Field>
      <FormDate form={form} name="birthDate" label="Birth date" hint="Optional." latest={new Date()} optional />
    </>
  );
}
