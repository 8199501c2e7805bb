import Ionicons from '@expo/vector-icons/Ionicons';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, type Accent, type Tone } from '../tokens';
import { TINTS } from '../tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the words beside it carry the meaning. Its box holds the space while the font loads. */
export function Icon({ name, size = 20, tone = 'soft' }: IconProps): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={palette[tone]} />
    </View>
  );
}

export function IconDisc({ name, size = 40, tone = 'action' }: IconProps & { tone?: Accent }): ReactElement {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', TINTS[tone])}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
