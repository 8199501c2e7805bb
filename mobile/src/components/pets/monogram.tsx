import { monogramOf, type PetMention } from '@pet-social/domain';
import { Icon, palette, Text, type Accent } from '@pet-social/kit';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Red is kept for loss. */
const TONES: Accent[] = ['action', 'leaf', 'clay', 'good', 'caution', 'soft'];
const PAW_PRINTS = [0, 1, 2];

interface MonogramProps {
  pet: Pick<PetMention, 'id' | 'name'>;
  fontSize: number;
  /** Adds a trail of paw prints, for a box that has room for one. */
  trail?: boolean;
  /** Gives the box its size and corners. */
  className: string;
}

/** Stands in for a pet's photo. The letters come from its name and the colour from its id, so littermates differ. */
export function Monogram({ pet, fontSize, trail, className }: MonogramProps): ReactElement {
  const seed = parseInt(pet.id.slice(-4), 16) || 0;
  const tone = TONES[seed % TONES.length] ?? 'action';
  return (
    <View aria-hidden className={clsx('items-center justify-center overflow-hidden bg-card', className)}>
      <View className="absolute inset-0 opacity-20" style={{ backgroundColor: palette[tone] }} />
      {trail &&
        PAW_PRINTS.map((step) => (
          <View
            key={step}
            className="absolute opacity-25"
            style={{ left: 10 + step * 22, bottom: 8 + step * 8 + (step % 2) * 14, transform: [{ rotate: '60deg' }] }}
          >
            <Icon name="paw" size={16} tone={tone} />
          </View>
        ))}
      <Text variant="heading" tone={tone} allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {monogramOf(pet.name)}
      </Text>
    </View>
  );
}
