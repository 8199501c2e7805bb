import type { PetSummary } from '@pet-social/domain';
import { Pressable, Tag, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SmallBar } from './small-bar';
import { Picture } from '@/components/media/picture';
import { speciesAndBreed } from './pet-words';

export function PetTile({ pet }: { pet: PetSummary }): ReactElement {
  const lost = pet.status === 'lost';
  const kind = speciesAndBreed(pet);
  return (
    <Pressable
      role="link"
      aria-label={`${pet.name}, ${kind}${lost ? ', lost' : ''}, profile ${pet.completeness}% complete`}
      onPress={() => router.push(`/pet/${pet.id}`)}
      className="overflow-hidden rounded-card border border-hairline bg-card active:opacity-80"
    >
      <Picture picture={pet.cover} className="aspect-square" />
      {lost && (
        <View className="absolute left-2 top-2 rounded-full bg-page">
          <Tag label="Lost" tone="alarm" icon="alert-circle" />
        </View>
      )}
      <View className="p-3 pt-2.5">
        <Text variant="strong" numberOfLines={1}>
          {pet.name}
        </Text>
        <Text variant="note" numberOfLines={1} className="mb-1.5">
          {kind}
        </Text>
        <SmallBar pet={pet} />
      </View>
    </Pressable>
  );
}
