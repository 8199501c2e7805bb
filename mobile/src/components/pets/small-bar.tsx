import type { PetSummary } from '@pet-social/domain';
import { Icon, ProgressBar, Text, type Accent } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export const percentTone = (percent: number): Accent => (percent === 100 ? 'good' : 'action');

/** The bar and its percent on one line, for a tile or a row. A pet that has died is not measured. */
export function SmallBar({ pet }: { pet: Pick<PetSummary, 'id' | 'name' | 'completeness' | 'diedOn'> }): ReactElement {
  if (pet.diedOn) {
    return (
      <View className="flex-row items-center gap-1.5">
        <Icon name="leaf-outline" size={14} />
        <Text variant="note" className="shrink">
          In memory
        </Text>
      </View>
    );
  }
  const tone = percentTone(pet.completeness);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {/* The key keeps a recycled list cell from gliding out of another pet's percent. */}
        <ProgressBar key={pet.id} percent={pet.completeness} label={`${pet.name}’s profile`} tone={tone} height={8} />
      </View>
      <Text variant="note" tone={tone} className="min-w-9 text-right font-semibold">
        {pet.completeness}%
      </Text>
    </View>
  );
}
