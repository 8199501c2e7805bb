import type { PetProfile } from '@pet-social/domain';
import { Button, Sheet, Text, useReducedMotion } from '@pet-social/kit';
import { useIsFocused } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { celebratePet } from '@/data/pets';
import { Confetti } from './confetti';

const isDue = (pet: PetProfile): boolean => pet.completeness === 100 && pet.ownerOnly?.celebrated === false;

/** Marks the first time that one of these pets reaches 100%. The server remembers it for the owner's other devices. */
export function Celebration({ pets }: { pets: PetProfile[] }): ReactElement | null {
  const [pet, setPet] = useState<PetProfile>();
  const quiet = useReducedMotion();
  const due = pets.find(isDue);
  if (useIsFocused() && due && !pet) setPet(due);

  useEffect(() => {
    if (pet) void celebratePet.queue({ params: { id: pet.id } });
  }, [pet]);

  if (!pet) return null;
  const close = (): void => setPet(undefined);
  return (
    <Sheet open title="Profile complete" onClose={close}>
      <View className="items-center overflow-hidden py-8">
        {!quiet && <Confetti key={pet.id} />}
        <View className="rounded-full border-4 border-good bg-card p-1">
          <PetAvatar pet={pet} size={132} />
        </View>
      </View>
      <View className="gap-1">
        <Text variant="heading" className="text-center">
          {pet.name} is at 100%
        </Text>
        <Text tone="soft" className="text-center">
          Everything is filled in, so the checklist is put away. You can still edit anything, any time.
        </Text>
      </View>
      <Button label="Done" onPress={close} />
    </Sheet>
  );
}
