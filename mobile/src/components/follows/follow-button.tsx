import { counted, type PetProfile } from '@pet-social/domain';
import { Button, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { follow, unfollow } from '@/data/follows';
import { MuteButton } from './mute-button';
import { SharePetButton } from './share-pet-button';

const ROW = 'w-full flex-row flex-wrap items-center gap-2';

function OwnerRow({ pet }: { pet: PetProfile }): ReactElement {
  return (
    <View className={ROW}>
      <Button
        variant="outlined"
        compact
        icon="people-outline"
        label={counted(pet.followerCount, 'follower')}
        className="grow"
        onPress={() => router.push(`/pet/${pet.id}/followers`)}
      />
      <Button
        variant="outlined"
        compact
        icon="heart-outline"
        label="Updates"
        className="grow"
        onPress={() => router.push(`/pet/${pet.id}/updates`)}
      />
      <SharePetButton pet={pet} />
    </View>
  );
}

/** A full-width row: Follow, the mute bell, the count and Share. The owner gets the pet's followers and updates. */
export function FollowButton({ pet }: { pet: PetProfile }): ReactElement {
  if (pet.ownerOnly) return <OwnerRow pet={pet} />;
  return (
    <View className="w-full gap-1">
      <View className={ROW}>
        <Button
          label={pet.following ? 'Following' : 'Follow'}
          variant={pet.following ? 'outlined' : 'filled'}
          icon={pet.following ? 'checkmark' : 'add'}
          className="grow"
          onPress={() => (pet.following ? unfollow(pet) : follow(pet))}
        />
        <View className="flex-row">
          {pet.following && <MuteButton pet={pet} />}
          <SharePetButton pet={pet} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone="soft" aria-live="polite">
          {counted(pet.followerCount, 'follower')}
        </Text>
        <Button
          variant="plain"
          compact
          label="See updates"
          className="-mx-3"
          onPress={() => router.push(`/pet/${pet.id}/updates`)}
        />
      </View>
    </View>
  );
}
