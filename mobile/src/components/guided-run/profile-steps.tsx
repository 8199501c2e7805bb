// The steps that fill in the pet's own fields, with the editor's inputs.
import { checklistRow, COMPLETENESS_PARTS, isNewborn, isolate, petFields, traitIdeas } from '@pet-social/domain';
import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { BasicsFields } from '@/components/pet-editor/basics-fields';
import { BioField } from '@/components/pet-editor/bio-field';
import { draftFacts, petChanges, typedFields, type PetForm } from '@/components/pet-editor/pet-form';
import { PhrasesField } from '@/components/pet-editor/phrases-field';
import { TraitsField } from '@/components/pet-editor/traits-field';
import { useAnimalKind } from '@/components/pets/use-animal-kind';
import { updatePet } from '@/data/pets';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { FormStep, type StepProps } from './step-frame';

/** The editor's form, which here also says what an answer lacks, so that Save always raises the bar. */
function useStepForm({ pet, row: { part }, onDone }: StepProps): PetForm {
  return useValidatedForm({
    schema: petFields.superRefine((fields, context) => {
      const { earned, step, shortfall } = checklistRow(draftFacts(pet, fields), part);
      const message = part === 'bio' ? `${step}: ${shortfall}.` : `${step}, or skip this step.`;
      if (!earned) context.addIssue({ code: 'custom', path: [part], message });
    }),
    defaultValues: typedFields(pet),
    live: true,
    async save(fields, changes) {
      const body = petChanges(changes, fields);
      if (body) await updatePet.submit({ params: { id: pet.id }, body });
      onDone();
    },
  });
}

export function BasicsStep(step: StepProps): ReactElement {
  const form = useStepForm(step);
  return (
    <FormStep {...step} form={form}>
      <BasicsFields form={form} autoFocus />
    </FormStep>
  );
}

export function TraitsStep(step: StepProps): ReactElement {
  const form = useStepForm(step);
  const likely = traitIdeas(useAnimalKind(step.pet));
  return (
    <FormStep {...step} form={form}>
      <TraitsField form={form} likely={likely} />
    </FormStep>
  );
}

export function BioStep(step: StepProps): ReactElement {
  const form = useStepForm(step);
  return (
    <FormStep {...step} form={form}>
      <BioField form={form} autoFocus hint={`At least ${COMPLETENESS_PARTS.bio.needs} characters.`} />
    </FormStep>
  );
}

export function HabitsStep(step: StepProps): ReactElement {
  const form = useStepForm(step);
  return (
    <FormStep {...step} form={form}>
      <PhrasesField form={form} name="habits" />
    </FormStep>
  );
}

export function TricksStep(step: StepProps): ReactElement {
  const form = useStepForm(step);
  return (
    <FormStep {...step} form={form}>
      {isNewborn(step.pet, new Date()) && (
        <Notice
          message={`${isolate(step.pet.name)} is very young for tricks. Skip this, and take it up later from the checklist.`}
        />
      )}
      <PhrasesField form={form} name="tricks" />
    </FormStep>
  );
}
