import { checklistRow, type CompletenessPart, type PetProfile } from '@pet-social/domain';
import { Tag } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { draftFacts, type PetForm } from './pet-form';

/** What one part of the form has earned so far, or exactly what it lacks. */
export function PartTag({ form, pet, part }: { form: PetForm; pet: PetProfile; part: CompletenessPart }): ReactElement {
  const { earned, points, shortfall } = useWatch({
    control: form.control,
    compute: (typed) => checklistRow(draftFacts(pet, typed), part),
  });
  if (earned) return <Tag tone="good" icon="checkmark" label={`${points}% earned`} />;
  return <Tag tone="action" label={`${shortfall} · +${points}%`} className="shrink" />;
}
