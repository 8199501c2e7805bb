import type { PetSummary } from '@pet-social/domain';
import { Pressable, Tag, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Monogram } from './monogram';
import { SmallBar } from './small-bar';
import { Picture } from '@/components/media/picture';
import { speciesAndBreed } from './pet-words';

export function PetTile({ pet }: { pet: PetSummary }): ReactElement {
  const lost = pet.status === 'lost';
  const kind = speciesAndBreed(pet);
  const standing = pet.diedOn ? 'in memory' : `profile ${pet.completeness}% complete`;
  return (
    <Pressable
      role="link"
      aria-label={`${pet.name}, ${kind}${lost ? ', lost' : ''}, ${standing}`}
      onPress={() => router.push(`/pet/${pet.id}`)}
      className="overflow-hidden rounded-card border border-hairline bg-card active:opacity-80"
    >
      {pet.cover ? (
        <Picture picture={pet.cover} size="tile" className="aspect-square" />
      ) : (
        <Monogram trail pet={pet} fontSize={48} className="aspect-square" />
      )}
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
