// A browser's stack takes a covered screen out of the layout. Its list then measures every row as empty, loses its
// place and jumps about on the way back. Under a transparent screen it stays laid out, so here it is only made unseen.
import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

export const STACK_OPTIONS: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
};
