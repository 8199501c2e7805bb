import { isolate, PART_WORDING, type ChecklistRow, type PetProfile } from '@pet-social/domain';
import { askToDiscard, Button, Notice, Tag, Text, useLargeText } from '@pet-social/kit';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { stepIcon } from '@/components/completeness/steps';
import { AudienceNote } from '@/components/follows/audience-note';
import { skipPart } from '@/data/pets';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';
import { RunHeading } from './run-heading';
import { RunPage } from './run-page';

export interface StepProps {
  pet: PetProfile;
  row: ChecklistRow;
  /** Goes on to the next question. */
  onDone: () => void;
}

interface StepFrameProps extends StepProps {
  /** Goes beside Skip. */
  saveButton?: ReactNode;
  refusal?: string;
  /** Skipping would drop something that was entered. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** A question, why it is worth answering, and Skip. */
export function StepFrame(props: StepFrameProps): ReactElement {
  const { pet, row, onDone, saveButton, refusal, hasChanges, children } = props;
  const { part, title, points } = row;
  const { question, why } = PART_WORDING[part];
  const largeText = useLargeText();

  async function skip(): Promise<void> {
    if (hasChanges && !(await askToDiscard())) return;
    void skipPart.queue({ params: { id: pet.id, part } });
    onDone();
  }

  const footer = (
    <>
      {refusal !== undefined && <Notice tone="alarm" message={refusal} />}
      <View className="flex-row gap-3">
        {part !== 'basics' && <Button variant="outlined" label="Skip" className="grow" onPress={skip} />}
        {saveButton}
      </View>
    </>
  );
  return (
    <RunPage footer={footer}>
      <View className="items-start gap-2">
        {!largeText && <Tag tone="action" icon={stepIcon(part)} label={`${title} · +${points}%`} />}
        <RunHeading text={question(isolate(pet.name))} />
        <Text variant={largeText ? 'note' : 'prose'} tone="soft">
          {why}
        </Text>
      </View>
      {children}
      {pet.followerCount > 0 && <AudienceNote pet={pet} silent={part === 'health'} />}
    </RunPage>
  );
}

/** A step that is answered in a form. */
export function FormStep<Typed extends FieldValues, Checked extends FieldValues>(
  props: StepProps & { form: ValidatedForm<Typed, Checked>; children: ReactNode },
): ReactElement {
  const { form, ...step } = props;
  const { isDirty } = useFormState({ control: form.control });
  const saveButton = <Button label="Save" busy={form.busy} className="grow-[4]" onPress={form.submit} />;
  return <StepFrame {...step} saveButton={saveButton} refusal={form.refusal} hasChanges={isDirty} />;
}
