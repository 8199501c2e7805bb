import { PET_LIMITS } from '@pet-social/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormText } from '@/components/common/form-parts';
import { BirthField } from './birth-field';
import type { PetForm } from './pet-form';
import { SexField } from './sex-field';
import { SpeciesField } from './species-field';

/** All that a pet needs. */
export function BasicsFields({ form, autoFocus }: { form: PetForm; autoFocus: boolean }): ReactElement {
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
    </>
  );
}

/** The facts that earn no points. */
export function DetailsFields({ form }: { form: PetForm }): ReactElement {
  const sex = useController({ control: form.control, name: 'sex' }).field;
  return (
    <>
      <FormText form={form} name="breed" label="Breed" hint="Optional." max={PET_LIMITS.breed} />
      <SexField value={sex.value} onChange={sex.onChange} />
      <BirthField form={form} />
    </>
  );
}
