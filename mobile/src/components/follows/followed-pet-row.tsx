import type { FollowedPet } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { unfollow } from '@/data/follows';
import { MuteButton } from './mute-button';
import { PetByline } from './pet-byline';

export function FollowedPetRow({ pet }: { pet: FollowedPet }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end overflow-hidden rounded-card border border-hairline bg-card pr-1">
      <View className="min-w-44 flex-1">
        <PetByline pet={pet} note={pet.status === 'lost' ? 'Lost' : undefined} />
      </View>
      <View className="flex-row items-center">
        <MuteButton pet={pet} />
        <Button
          variant="plain"
          compact
          label="Unfollow"
          aria-label={`Unfollow ${pet.name}`}
          onPress={() => unfollow(pet)}
        />
      </View>
    </View>
  );
}
