import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

export const STACK_OPTIONS: ComponentProps<typeof Stack> = {
  // From iOS 26 a drag anywhere would go back, and take the drag from the photo viewer, the cropper and the tree.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
};
