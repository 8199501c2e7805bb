import type { PetSummary } from '@pet-social/domain';
import { Tag, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { PetAvatar } from '@/components/pets/pet-avatar';

/** A pet's face, name and breed, which open its profile. A long breed gives way to the `note` after it. */
export function PetByline({ pet, note }: { pet: PetSummary; note?: string }): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/pet/${pet.id}`)}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-pressed"
    >
      <PetAvatar pet={pet} size={44} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {pet.name}
        </Text>
        <View className="flex-row gap-1">
          <Text variant="note" numberOfLines={1} className="shrink">
            {pet.breed ?? pet.speciesName}
          </Text>
          {note !== undefined && (
            <Text variant="note" className="shrink-0">
              · {note}
            </Text>
          )}
        </View>
      </View>
      {pet.status === 'lost' && <Tag label="Lost" tone="alarm" icon="warning" />}
    </Pressable>
  );
}
