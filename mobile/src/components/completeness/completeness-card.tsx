import { checklistOf, completenessFacts, nextStepOf, type PetProfile } from '@pet-social/domain';
import { Button, Card, Icon, ProgressBar, Tag, Text } from '@pet-social/kit';
import { useIsFocused } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { create } from 'zustand';
import { usePetIsWaiting } from '@/hooks/pets';
import { Checklist } from './checklist';
import { RollingPercent } from './rolling-percent';
import { percentTone } from './small-bar';
import { SpokenPercent } from './spoken-percent';
import { openStep, stepIcon, stepLabel } from './steps';

/** By pet. The card is mounted anew with each section of the profile, so it cannot hold this itself. */
const useFolded = create<Record<string, boolean>>(() => ({}));

/** A save lands while its editor still covers the bar. Holding the old value until then lets the owner see it move. */
function useSeenPercent(percent: number): number {
  const [seen, setSeen] = useState(percent);
  if (useIsFocused() && seen !== percent) setSeen(percent);
  return seen;
}

/** The percent for everyone. An owner with something left to add also gets the next step and the checklist. */
export function CompletenessCard({ pet }: { pet: PetProfile }): ReactElement {
  const percent = useSeenPercent(pet.completeness);
  const waiting = usePetIsWaiting(pet.id);
  const folded = useFolded((pets) => pets[pet.id] ?? false);
  const facts = completenessFacts(pet);
  const next = facts && nextStepOf(facts);
  const missing = facts ? checklistOf(facts).filter(({ earned }) => !earned).length : 0;
  const tone = percentTone(percent);

  return (
    <View className="overflow-hidden rounded-card bg-card">
      <Card tint={tone} className={next ? 'rounded-b-none' : undefined}>
        <View className="flex-row flex-wrap items-center gap-x-4">
          <RollingPercent percent={percent} tone={tone} />
          <View className="min-w-36 flex-1 items-start gap-1">
            <Text variant="label" role="heading" aria-level={2}>
              Profile completeness
            </Text>
            {facts && waiting ? (
              <Tag label="Waiting to sync" tone="caution" icon="time-outline" />
            ) : (
              next && <Text variant="note">{missing === 1 ? 'One step to go' : `${missing} steps to go`}</Text>
            )}
          </View>
        </View>
        <ProgressBar percent={percent} label="Profile completeness" tone={tone} />
        <SpokenPercent percent={percent} />
        {next && (
          <Button icon={stepIcon(next.part)} label={stepLabel(next)} onPress={() => openStep(pet.id, next.part)} />
        )}
      </Card>
      {next && (
        <View className="rounded-b-card border border-t-0 border-hairline">
          <Pressable
            role="button"
            aria-expanded={!folded}
            onPress={() => useFolded.setState({ [pet.id]: !folded })}
            className="min-h-11 flex-row items-center gap-2 px-4 py-2 active:bg-pressed"
          >
            <Text variant="label">Checklist</Text>
            <Text variant="note" tone="quiet" className="flex-1 text-right">
              Only you see this
            </Text>
            <Icon name={folded ? 'chevron-down' : 'chevron-up'} size={18} tone="quiet" />
          </Pressable>
          {!folded && <Checklist petId={pet.id} facts={facts} />}
        </View>
      )}
    </View>
  );
}
