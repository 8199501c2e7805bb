import { counted, type PetProfile } from '@pet-social/domain';
import { Button, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { follow, unfollow } from '@/data/follows';
import { MuteButton } from './mute-button';

/** A full-width row: Follow, the mute bell and the follower count. The pet's owner gets the count alone. */
export function FollowButton({ pet }: { pet: PetProfile }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {!pet.ownerOnly && (
        <Button
          label={pet.following ? 'Following' : 'Follow'}
          variant={pet.following ? 'outlined' : 'filled'}
          icon={pet.following ? 'checkmark' : 'heart-outline'}
          className="grow"
          onPress={() => (pet.following ? unfollow(pet) : follow(pet))}
        />
      )}
      {pet.following && <MuteButton pet={pet} />}
      <Text tone="soft" aria-live="polite">
        {counted(pet.followerCount, 'follower')}
      </Text>
    </View>
  );
}
