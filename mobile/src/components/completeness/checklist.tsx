import { checklistOf, type ChecklistRow, type CompletenessFacts } from '@pet-social/domain';
import { Icon, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { openStep } from './steps';

function Row({ petId, row, note }: { petId: string; row: ChecklistRow; note?: string }): ReactElement {
  const { part, title, points, earned, shortfall } = row;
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

export function Checklist({ petId, facts }: { petId: string; facts: CompletenessFacts }): ReactElement {
  return (
    <View role="group" aria-label="Checklist">
      {checklistOf(facts).map((row) => (
        <Row
          key={row.part}
          petId={petId}
          row={row}
          note={row.part === 'health' ? 'A private entry counts, and stays private.' : undefined}
        />
      ))}
    </View>
  );
}
