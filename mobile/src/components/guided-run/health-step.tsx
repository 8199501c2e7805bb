import { HEALTH_LIMITS, healthEntryFields, healthIdeas, type HealthIdea } from '@pet-social/domain';
import { Chip, ChipRow, Field, Segments } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDate, FormText } from '@/components/common/form-parts';
import { ENTRY_TYPE_OPTIONS, ENTRY_TYPES } from '@/components/health/entry-types';
import { useAnimalKind } from '@/components/pets/use-animal-kind';
import { createHealthEntry } from '@/data/health';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';
import { today } from '@/lib/timeline';
import { FormStep, type StepProps } from './step-frame';

const schema = healthEntryFields.pick({ type: true, title: true, date: true });

/** The three things that an entry needs. It is private, and can be given more in the Health section. */
export function HealthStep(step: StepProps): ReactElement {
  const { pet, onDone } = step;
  const [id] = useState(newId);
  const ideas = healthIdeas(useAnimalKind(pet));
  const form = useValidatedForm({
    schema,
    defaultValues: { type: 'vet_visit', title: '', date: today() },
    async save(fields) {
      await createHealthEntry.submit({ params: { id: pet.id }, body: { id, ...fields } });
      onDone();
    },
  });
  const type = useController({ control: form.control, name: 'type' }).field;

  function choose(idea: HealthIdea): void {
    form.setValue('title', idea.title, { shouldDirty: true, shouldValidate: true });
    type.onChange(idea.type);
  }

  return (
    <FormStep {...step} form={form}>
      <FormText form={form} name="title" label="Title" max={HEALTH_LIMITS.title} />
      <ChipRow>
        {ideas.map((idea) => (
          <Chip key={idea.title} icon={ENTRY_TYPES[idea.type].icon} label={idea.title} onPress={() => choose(idea)} />
        ))}
      </ChipRow>
      <FormDate form={form} name="date" label="Date" />
      <Field label="Type">
        <Segments role="radio" label="Type" options={ENTRY_TYPE_OPTIONS} value={type.value} onChange={type.onChange} />
      </Field>
    </FormStep>
  );
}
