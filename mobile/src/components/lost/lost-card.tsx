import type { NearbyReport } from '@pet-social/domain';
import { Icon, Pressable, Text, useLargeText } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/picture';
import { speciesAndBreed } from '@/components/pets/pet-words';
import { formatDateTime } from '@/lib/format-date';

/** A member who has shared no place is listed only their own pets and those that they follow. */
function distanceInWords(km: number | null): string {
  if (km === null) return 'A pet you follow';
  if (km < 0.1) return 'Very near';
  return `${Number(km.toFixed(km < 10 ? 1 : 0)).toLocaleString('en')} km away`;
}

export function LostCard({ report, isOwn }: { report: NearbyReport; isOwn: boolean }): ReactElement {
  const { id, pet, distanceKm, lastSeenAt } = report;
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
        <Text variant="note" tone="alarm" className="font-semibold">
          {isOwn ? 'Your pet' : distanceInWords(distanceKm)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
