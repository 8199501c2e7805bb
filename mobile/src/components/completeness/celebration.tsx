import { isolate, type PetProfile } from '@pet-social/domain';
import { Button, Sheet, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Portrait } from './portrait';
import { useCelebration } from './use-celebration';

/** Marks the first time that a pet reaches 100% outside the guided run, which has its own ending. */
export function Celebration({ pet }: { pet: PetProfile }): ReactElement {
  const [closed, setClosed] = useState(false);
  const close = (): void => setClosed(true);
  return (
    <Sheet open={useCelebration(pet) && !closed} title="Profile complete" onClose={close}>
      <Portrait pet={pet} confetti />
      <View className="gap-1">
        <Text variant="heading" className="text-center">
          {isolate(pet.name)} is at 100%
        </Text>
        <Text tone="soft" className="text-center">
          Everything is filled in, so the checklist is put away. You can still edit anything, any time.
        </Text>
      </View>
      <Button label="Done" onPress={close} />
    </Sheet>
  );
}
