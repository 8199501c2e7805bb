import type { PetMention } from '@pet-social/domain';
import { Pressable, Text, useLargeText } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PetAvatar } from '@/components/pets/pet-avatar';

interface PetBylineProps {
  pet: PetMention;
  note?: string;
  /** Sits at the far end. */
  children?: ReactNode;
}

/** A pet's face, name and species, which open its profile. A long species gives way to the `note` after it. */
export function PetByline({ pet, note, children }: PetBylineProps): ReactElement {
  const largeText = useLargeText();
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/pet/${pet.id}`)}
      className="flex-row items-center gap-3 py-3 pl-4 pr-3 active:bg-pressed"
    >
      {!largeText && <PetAvatar pet={pet} size={44} />}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {pet.name}
        </Text>
        {largeText ? (
          <Text variant="note" numberOfLines={2}>
            {note ?? pet.speciesName}
          </Text>
        ) : (
          <View className="flex-row items-center gap-1">
            <Text variant="note" numberOfLines={1} className="shrink">
              {pet.speciesName}
            </Text>
            {note !== undefined && (
              <Text variant="note" className="shrink-0">
                · {note}
              </Text>
            )}
          </View>
        )}
      </View>
      {children}
    </Pressable>
  );
}
