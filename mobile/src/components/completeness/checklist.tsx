import type { ChecklistRow, CompletenessPart } from '@pet-social/domain';
import { Icon, Pressable, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { openStep } from './steps';

/** By pet. The list is mounted anew with each section of the profile, so it cannot hold this itself. */
const useCollapsed = create<Record<string, boolean>>(() => ({}));

const NOTES: Partial<Record<CompletenessPart, string>> = { health: 'A private entry counts, and stays private.' };

function Row({ petId, row }: { petId: string; row: ChecklistRow }): ReactElement {
  const { part, title, points, earned, shortfall } = row;
  const note = NOTES[part];
  const status = earned ? `${points}% earned` : `${shortfall}, ${points}% to earn`;
  return (
    <Pressable
      role="button"
      aria-label={[`${title}: ${status}`, note].filter(Boolean).join('. ')}
      onPress={() => openStep(petId, part)}
      className="min-h-11 flex-row items-center gap-2.5 border-t border-hairline px-4 py-2 active:bg-pressed"
    >
      <Icon name={earned ? 'checkmark-circle' : 'ellipse-outline'} tone={earned ? 'good' : 'quiet'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text tone={earned ? 'soft' : 'bright'}>{title}</Text>
          {!earned && <Text variant="note">{shortfall}</Text>}
        </View>
        {note !== undefined && <Text variant="note">{note}</Text>}
      </View>
      <Text variant="note" tone={earned ? 'good' : 'action'} className="min-w-10 text-right font-semibold">
        {earned ? `${points}%` : `+${points}%`}
      </Text>
    </Pressable>
  );
}

export function Checklist({ petId, rows }: { petId: string; rows: ChecklistRow[] }): ReactElement {
  const collapsed = useCollapsed((pets) => pets[petId] ?? false);
  const missingFirst = [...rows].sort((one, other) => Number(one.earned) - Number(other.earned));
  return (
    <View role="group" aria-label="Checklist" className="rounded-b-card border border-t-0 border-hairline">
      <Pressable
        role="button"
        aria-expanded={!collapsed}
        onPress={() => useCollapsed.setState({ [petId]: !collapsed })}
        className="min-h-11 flex-row items-center gap-2 px-4 py-2 active:bg-pressed"
      >
        <Text variant="label">Checklist</Text>
        <Text variant="note" tone="quiet" className="flex-1 text-right">
          Only you see this
        </Text>
        <Icon name={collapsed ? 'chevron-down' : 'chevron-up'} size={18} tone="quiet" />
      </Pressable>
      {!collapsed && missingFirst.map((row) => <Row key={row.part} petId={petId} row={row} />)}
    </View>
  );
}
