import type { PetProfile } from '@pet-social/domain';
import { IconButton, Pressable } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/picture';
import { Monogram } from '@/components/pets/monogram';

/** Without a photo it is a low strip, which leaves the first screen to the bar. */
export function PetCover({ pet }: { pet: PetProfile }): ReactElement {
  const { id, name, cover } = pet;
  return (
    <View>
      {cover ? (
        <Pressable
          role="link"
          aria-label={`Cover photo of ${name}`}
          onPress={() => router.push(`/pet/${id}/media/${cover.id}`)}
          className="active:opacity-80"
        >
          <Picture picture={cover} size="full" className="aspect-[4/3] max-h-96 w-full rounded-card" />
        </Pressable>
      ) : (
        <Monogram trail pet={pet} fontSize={40} className="h-24 rounded-card" />
      )}
      {pet.ownerOnly && (
        <IconButton
          icon="camera-outline"
          label={cover ? 'Change the cover' : 'Choose a cover'}
          className="absolute bottom-2 right-2 bg-page/80"
          onPress={() => router.push(`/pet/${id}/cover`)}
        />
      )}
    </View>
  );
}
