import type { HealthEntry } from '@pet-social/domain';
import { Card, IconButton, IconDisc, Tag, Text, useLargeText } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SlotPhoto } from '@/components/media/slot-photo';
import { useSlotUpload } from '@/data/uploads';
import { formatDay } from '@/lib/format-date';
import { ENTRY_TYPES } from './entry-types';

function BeforeAndAfter({ entry }: { entry: HealthEntry }): ReactElement | null {
  const sides = [
    { name: 'Before', stored: entry.beforeMedia, upload: useSlotUpload(entry.id, 'beforeMediaId') },
    { name: 'After', stored: entry.afterMedia, upload: useSlotUpload(entry.id, 'afterMediaId') },
  ].filter(({ stored, upload }) => stored ?? upload);
  if (sides.length === 0) return null;
  return (
    <View className="-mx-1.5 flex-row">
      {sides.map(({ name, ...photo }) => (
        <View key={name} className="w-1/2 gap-1.5 px-1.5">
          <Text variant="label">{name}</Text>
          <SlotPhoto petId={entry.petId} label={`${name} photo of ${entry.title}`} {...photo} />
        </View>
      ))}
    </View>
  );
}

const DUE_TAGS = {
  due: { label: 'Due soon', icon: 'time-outline', tone: 'caution' },
  overdue: { label: 'Overdue', icon: 'alert-circle-outline', tone: 'alarm' },
} as const;

interface EntryCardProps {
  entry: HealthEntry;
  due?: keyof typeof DUE_TAGS;
  /** Given only to the owner, who is also told who can see the entry. */
  onEdit?: () => void;
}

export function EntryCard({ entry, due, onEdit }: EntryCardProps): ReactElement {
  const { type, date, title, notes, clinic, vaccine, nextDueDate, isPublic } = entry;
  const largeText = useLargeText();
  const facts = Object.entries({
    Clinic: clinic,
    Vaccine: vaccine === title ? null : vaccine,
    'Next due': nextDueDate && formatDay(nextDueDate),
  });
  const audience = isPublic ? (
    <Tag label="Public" icon="earth-outline" tone="action" />
  ) : (
    <Tag label="Private" icon="lock-closed-outline" />
  );
  return (
    <Card label={formatDay(date)} badge={onEdit && audience}>
      <View className="flex-row items-center gap-3">
        {!largeText && <IconDisc name={ENTRY_TYPES[type].icon} />}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="note">{ENTRY_TYPES[type].label}</Text>
        </View>
        {onEdit && (
          <IconButton icon="create-outline" tone="soft" label={`Edit ${title}`} className="-mr-2" onPress={onEdit} />
        )}
      </View>
      {notes !== null && <Text tone="soft">{notes}</Text>}
      {facts.map(
        ([name, value]) =>
          value !== null && (
            <View key={name} className="flex-row gap-3">
              <Text variant="note" className="min-w-16">
                {name}
              </Text>
              <Text variant="note" tone="bright" className="flex-1">
                {value}
              </Text>
            </View>
          ),
      )}
      {due && <Tag {...DUE_TAGS[due]} className="self-start" />}
      <BeforeAndAfter entry={entry} />
    </Card>
  );
}
