import type { ReactElement } from 'react';
import { PickerChoices } from '@/components/media/picker-choices';
import { uploadCover } from '@/data/uploads';
import { StepFrame, type StepProps } from './step-frame';

/** The run goes on as soon as a photo is picked, and the bar rises when it has uploaded. */
export function CoverStep(step: StepProps): ReactElement {
  const { pet, onDone } = step;
  return (
    <StepFrame {...step}>
      <PickerChoices onPicked={(photo) => uploadCover(pet, photo)} onDone={onDone} />
    </StepFrame>
  );
}
