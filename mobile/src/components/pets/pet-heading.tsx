import type { PetProfile } from '@pet-social/domain';
import { Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ageInWords, speciesAndBreed } from './pet-words';

const SEXES = { male: 'Male', female: 'Female', unknown: null };

export function PetHeading({ pet }: { pet: PetProfile }): ReactElement {
  const details = [SEXES[pet.sex], pet.birthDate && ageInWords(pet.birthDate, new Date())].filter(Boolean).join(' · ');
  return (
    <View className="gap-0.5">
      <Text variant="heading">{pet.name}</Text>
      <Text tone="soft">{speciesAndBreed(pet)}</Text>
      {details !== '' && <Text variant="note">{details}</Text>}
    </View>
  );
}
