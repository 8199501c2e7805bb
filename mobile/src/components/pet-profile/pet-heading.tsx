import { formatAge, formatLifeYears, type PetProfile } from '@pet-social/domain';
import { Icon, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FollowButton } from '@/components/follows/follow-button';
import { speciesAndBreed } from '@/components/pets/pet-words';

const SEXES = { male: 'Male', female: 'Female', unknown: null };

export function PetHeading({ pet }: { pet: PetProfile }): ReactElement {
  const details = [SEXES[pet.sex], !pet.diedOn && formatAge(pet, new Date())].filter(Boolean).join(' · ');
  return (
    <View className="gap-3">
      <View className="max-w-full gap-0.5">
        {pet.diedOn !== null && (
          <View className="flex-row items-center gap-1.5 pb-1">
            <Icon name="leaf-outline" size={16} />
            <Text variant="label" className="shrink">
              In memory of
            </Text>
          </View>
        )}
        <Text variant="heading" role="heading" aria-level={1}>
          {pet.name}
        </Text>
        {pet.diedOn !== null && <Text variant="subhead">{formatLifeYears(pet, pet.diedOn)}</Text>}
        <Text tone="soft">{speciesAndBreed(pet)}</Text>
        {details !== '' && <Text variant="note">{details}</Text>}
      </View>
      <FollowButton pet={pet} />
    </View>
  );
}
