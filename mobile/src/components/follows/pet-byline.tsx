import type { PetMention } from '@pet-social/domain';
import { Icon, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { PetAvatar } from '@/components/pets/pet-avatar';

/** A pet's face, name and breed, which open its profile. A long breed gives way to the `note` after it. */
export function PetByline({ pet, note }: { pet: PetMention; note?: string }): ReactElement {
  const lost = pet.status === 'lost';
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/pet/${pet.id}`)}
      className="flex-row items-center gap-3 py-3 pl-4 pr-2 active:bg-pressed"
    >
      <PetAvatar pet={pet} size={44} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {pet.name}
        </Text>
        <View className="flex-row items-center gap-1">
          {lost && <Icon name="warning" size={14} tone="alarm" />}
          <Text variant="note" tone={lost ? 'alarm' : 'soft'} numberOfLines={1} className="shrink">
            {lost ? 'Lost' : (pet.breed ?? pet.speciesName)}
          </Text>
          {note !== undefined && (
            <Text variant="note" className="shrink-0">
              · {note}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
}
