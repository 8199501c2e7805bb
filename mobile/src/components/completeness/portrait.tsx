import type { PetProfile } from '@pet-social/domain';
import { useReducedMotion } from '@pet-social/kit';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { Confetti } from './confetti';

/** The pet in a ring, which is green at 100%. */
export function Portrait({ pet, confetti }: { pet: PetProfile; confetti: boolean }): ReactElement {
  const quiet = useReducedMotion();
  return (
    <View className="items-center self-stretch overflow-hidden py-5">
      {confetti && !quiet && <Confetti />}
      <View
        className={clsx(
          'rounded-full border-4 bg-card p-1',
          pet.completeness === 100 ? 'border-good' : 'border-hairline',
        )}
      >
        <PetAvatar pet={pet} size={120} />
      </View>
    </View>
  );
}
