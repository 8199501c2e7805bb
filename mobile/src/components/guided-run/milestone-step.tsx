import { ACHIEVEMENT_TITLE_LIMIT, achievementFields } from '@pet-social/domain';
import { useState, type ReactElement } from 'react';
import { FormDate, FormText } from '@/components/common/form-parts';
import { Suggestions } from '@/components/milestones/suggestions';
import { createAchievement } from '@/data/achievements';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';
import { today } from '@/lib/timeline';
import { FormStep, type StepProps } from './step-frame';

const schema = achievementFields.pick({ title: true, date: true });

export function MilestoneStep(step: StepProps): ReactElement {
  const { pet, onDone } = step;
  const [id] = useState(newId);
  const form = useValidatedForm({
    schema,
    defaultValues: { title: '', date: today() },
    async save(fields) {
      await createAchievement.submit({ params: { id: pet.id }, body: { id, ...fields } });
      onDone();
    },
  });
  return (
    <FormStep {...step} form={form}>
      <FormText form={form} name="title" label="Title" max={ACHIEVEMENT_TITLE_LIMIT} />
      <Suggestions
        pet={pet}
        onChoose={(title) => form.setValue('title', title, { shouldDirty: true, shouldValidate: true })}
      />
      <FormDate form={form} name="date" label="Date" latest={new Date()} />
    </FormStep>
  );
}
