import { petFields, profileChanges, type PetProfile } from '@pet-social/domain';
import { useKeyboardIsOpen } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AudienceNote } from '@/components/follows/audience-note';
import type { PetForm } from './pet-form';

/** Whether followers will hear of the edit. It gives its room to the field while the keyboard is up. */
export function EditAudience({ form, pet }: { form: PetForm; pet: PetProfile }): ReactElement | null {
  const typing = useKeyboardIsOpen();
  const { isDirty } = useFormState({ control: form.control });
  const silent = useWatch({
    control: form.control,
    compute(typed) {
      const { data } = petFields.safeParse(typed);
      return data !== undefined && profileChanges(pet, { ...pet, ...data }).length === 0;
    },
  });
  return typing ? null : <AudienceNote pet={pet} silent={isDirty && silent} />;
}
