import type { CompletenessPart, PetProfile } from '@pet-social/domain';
import { ScreenFrame, useIsCramped } from '@pet-social/kit';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { PercentStrip } from '@/components/completeness/percent-strip';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { CoverStep } from './cover-step';
import { HealthStep } from './health-step';
import { MilestoneStep } from './milestone-step';
import { BasicsStep, BioStep, HabitsStep, TraitsStep, TricksStep } from './profile-steps';
import { RunEnd } from './run-end';
import type { StepProps } from './step-frame';
import { useRun, type Run } from './use-run';

const STEPS: Record<CompletenessPart, ComponentType<StepProps>> = {
  basics: BasicsStep,
  cover: CoverStep,
  traits: TraitsStep,
  bio: BioStep,
  habits: HabitsStep,
  tricks: TricksStep,
  achievements: MilestoneStep,
  health: HealthStep,
};

/** What became of the last answer. */
function progressNote({ previous, waiting, coverUpload }: Run): string {
  if (coverUpload && coverUpload.state !== 'pending') return 'The photo hasn’t uploaded';
  if (previous?.skipped) return `${previous.title} skipped`;
  if (waiting) return 'Waiting to be sent';
  if (previous?.earned) return `${previous.title} saved, +${previous.points}%`;
  return coverUpload ? 'The photo counts once it has uploaded' : 'Each answer is saved as you go';
}

/** One question a screen for each part that the pet lacks, under a bar that stays and rises. */
export function GuidedRun({ pet, startAt }: { pet: PetProfile; startAt?: string }): ReactElement {
  const run = useRun(pet, startAt);
  const isCramped = useIsCramped();
  const { asked } = run;
  const Step = asked && STEPS[asked.part];
  return (
    <ScreenFrame
      back
      title={pet.name}
      caption={asked && run.position}
      actions={
        asked && (
          <View className="pr-2">
            <PetAvatar pet={pet} />
          </View>
        )
      }
      header={!isCramped && <PercentStrip percent={pet.completeness} note={progressNote(run)} />}
    >
      {Step ? <Step key={asked.part} pet={pet} row={asked} onDone={run.moveOn} /> : <RunEnd pet={pet} run={run} />}
    </ScreenFrame>
  );
}
