import type { ReactElement } from 'react';
import { Pressable as NativePressable, type PressableProps as NativePressableProps } from 'react-native';
import { acceptTap } from './tap-guard';

export interface PressableProps extends NativePressableProps {
  /** For a control that stays where it is and is meant to be tapped in a row, such as Zoom in. */
  repeatable?: boolean;
}

/** React Native's `Pressable`, on which a double tap counts once. Every control is built on it. */
export function Pressable({ repeatable, onPress, ...props }: PressableProps): ReactElement {
  return (
    <NativePressable
      onPress={(event) => {
        if (repeatable || acceptTap(event)) onPress?.(event);
      }}
      {...props}
    />
  );
}
