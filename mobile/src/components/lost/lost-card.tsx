import { formatCoordinates, type NearbyReport } from '@pet-social/domain';
import { Icon, Pressable, Text, useLargeText } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/picture';
import { speciesAndBreed } from '@/components/pets/pet-words';
import { useMe } from '@/data/me';
import { offsetFromOwnPlace } from '@/data/own-places';
import { formatDateTime } from '@/lib/format-date';

interface LostCardProps {
  report: NearbyReport;
  isOwn: boolean;
  /** For a list that stands in for a map. */
  withCoordinates?: boolean;
}

export function LostCard({ report, isOwn, withCoordinates }: LostCardProps): ReactElement {
  const { id, pet, lastSeenAt } = report;
  // A member who has shared no place is listed only their own pets and those that they follow.
  const where = offsetFromOwnPlace(useMe().data, report) ?? 'A pet you follow';
  const largeText = useLargeText();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/lost/${id}`)}
      className="flex-row items-center gap-3 rounded-inset bg-alarm/tint p-3 active:opacity-70"
    >
      {!largeText && <Picture picture={pet.cover} size="small" className="h-16 w-16 rounded-control" />}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {pet.name}
        </Text>
        <Text variant="note" numberOfLines={1}>
          {speciesAndBreed(pet)}
        </Text>
        <Text variant="note">Last seen {formatDateTime(lastSeenAt)}</Text>
        {withCoordinates && <Text variant="note">{formatCoordinates(report)}</Text>}
        <Text variant="note" tone="alarm" className="font-semibold">
          {isOwn ? 'Your pet' : where}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
