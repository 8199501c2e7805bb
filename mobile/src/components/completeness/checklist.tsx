import type { ChecklistRow, PetProfile } from '@pet-social/domain';
import { Button, Icon, Pressable, Text, useLargeText } from '@pet-social/kit';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { skipPart, unskipPart } from '@/data/pets';
import { openStep } from './steps';

/** By pet. The list is mounted anew with each section of the profile, so it cannot hold this itself. */
const useExpanded = create<Record<string, boolean>>(() => ({}));

function statusOf({ part, earned, skipped, shortfall, points }: ChecklistRow): string {
  if (earned) return `${points}% earned`;
  if (skipped) return 'Skipped';
  return `${shortfall} · +${points}%${part === 'health' ? ' · Can be private' : ''}`;
}

function SkipButton({ pet, row: { part, title, skipped } }: { pet: PetProfile; row: ChecklistRow }): ReactElement {
  const label = skipped ? 'Take up' : 'Skip';
  const toggle = (): void => void (skipped ? unskipPart : skipPart).queue({ params: { id: pet.id, part } });
  return (
    <Button variant="plain" compact label={label} aria-label={`${label}: ${title}`} className="mx-1" onPress={toggle} />
  );
}

function Row({ pet, row }: { pet: PetProfile; row: ChecklistRow }): ReactElement {
  const { part, title, earned, skipped } = row;
  const stacked = useLargeText();
  const status = statusOf(row);
  return (
    <View className={clsx('border-t border-hairline', !stacked && 'flex-row items-center')}>
      <Pressable
        role="button"
        aria-label={`${title}: ${status}`}
        onPress={() => openStep(pet.id, row)}
        className={clsx('min-h-11 flex-row items-center gap-2.5 px-4 py-2 active:bg-pressed', !stacked && 'flex-1')}
      >
        <Icon
          name={earned ? 'checkmark-circle' : skipped ? 'remove-circle-outline' : 'ellipse-outline'}
          tone={earned ? 'good' : 'quiet'}
        />
        <View className={clsx('flex-1', earned && 'flex-row flex-wrap items-baseline justify-between gap-x-2')}>
          <Text tone={earned || skipped ? 'soft' : 'bright'}>{title}</Text>
          <Text variant="note" tone={earned ? 'good' : 'soft'}>
            {status}
          </Text>
        </View>
      </Pressable>
      {!earned && part !== 'basics' && <SkipButton pet={pet} row={row} />}
    </View>
  );
}

/** It starts closed, which keeps the profile's sections within easy reach. */
export function Checklist({ pet, rows }: { pet: PetProfile; rows: ChecklistRow[] }): ReactElement {
  const expanded = useExpanded((pets) => pets[pet.id] ?? false);
  const missingFirst = [...rows].sort((one, other) => Number(one.earned) - Number(other.earned));
  return (
    <View role="group" aria-label="Checklist" className="rounded-b-card border border-t-0 border-hairline">
      <Pressable
        role="button"
        aria-expanded={expanded}
        onPress={() => useExpanded.setState({ [pet.id]: !expanded })}
        className="min-h-11 flex-row items-center gap-2 px-4 py-2 active:bg-pressed"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">Checklist</Text>
          <Text variant="note" tone="quiet">
            Only you see this
          </Text>
        </View>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} tone="quiet" />
      </Pressable>
      {expanded && missingFirst.map((row) => <Row key={row.part} pet={pet} row={row} />)}
    </View>
  );
}
