import { counted, type PetProfile } from '@pet-social/domain';
import { Button, Card, ProgressBar, Tag, Text } from '@pet-social/kit';
import { useIsFocused } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { percentTone } from '@/components/pets/small-bar';
import { useGuide } from '@/data/completeness';
import { Checklist } from './checklist';
import { CoverUploadNotice } from './cover-upload-notice';
import { RollingPercent } from './rolling-percent';
import { SpokenPercent } from './spoken-percent';
import { openStep, stepIcon, stepLabel } from './steps';

/** A save lands while its editor still covers the bar. Holding the old value until then lets the owner see it move. */
function useSeenPercent(percent: number): number {
  const [seen, setSeen] = useState(percent);
  if (useIsFocused() && seen !== percent) setSeen(percent);
  return seen;
}

/** The percent for everyone. Its owner also gets the checklist, and the guided run while there is something to ask. */
export function CompletenessCard({ pet }: { pet: PetProfile }): ReactElement {
  const percent = useSeenPercent(pet.completeness);
  const { rows, steps, waiting, coverUpload } = useGuide(pet);
  const [next] = steps;
  const guiding = next !== undefined;
  const hasChecklist = rows.some(({ earned }) => !earned);
  const tone = percentTone(percent);
  const bar = <ProgressBar percent={percent} label="Profile completeness" tone={tone} />;

  return (
    <View className="overflow-hidden rounded-card bg-card">
      <Card tint={tone} className={hasChecklist ? 'rounded-b-none' : undefined}>
        <View className="flex-row flex-wrap items-center gap-x-4">
          <RollingPercent percent={percent} tone={tone} variant={guiding ? 'hero' : 'heading'} />
          <View className="max-w-full grow gap-1.5">
            <Text variant="label" role="heading" aria-level={2}>
              Completeness
            </Text>
            {!guiding && bar}
            {waiting ? (
              <Tag label="Waiting to be sent" tone="caution" icon="time-outline" className="self-start" />
            ) : (
              guiding && <Text>{counted(steps.length, 'step')} to go</Text>
            )}
          </View>
        </View>
        {guiding && bar}
        <SpokenPercent percent={percent} />
        {coverUpload && <CoverUploadNotice upload={coverUpload} />}
        {next && <Button icon={stepIcon(next.part)} label={stepLabel(next)} onPress={() => openStep(pet.id, next)} />}
      </Card>
      {hasChecklist && <Checklist pet={pet} rows={rows} />}
    </View>
  );
}
