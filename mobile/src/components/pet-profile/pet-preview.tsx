import { petMention } from '@pet-social/domain';
import { Skeleton, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { speciesAndBreed } from '@/components/pets/pet-words';
import { useHeld } from '@/data/records/use-held';
import { CoverPicture } from './pet-cover';

/** The top of a profile that has not loaded, from what a list or a card has already said of the pet. */
export function PetPreview({ id, isLoading }: { id: string; isLoading: boolean }): ReactElement | null {
  const pet = useHeld(petMention, id);
  if (!pet) return isLoading ? <Skeleton className="aspect-[4/3] max-h-96" /> : null;
  return (
    <>
      <CoverPicture pet={pet} />
      <View className="gap-0.5">
        <Text variant="heading">{pet.name}</Text>
        <Text tone="soft">{speciesAndBreed(pet)}</Text>
      </View>
    </>
  );
}
