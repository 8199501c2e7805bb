// A browser's stack takes a covered screen out of the layout. Its list then measures every row as empty, loses its
// place and jumps about on the way back. Under a transparent screen it stays laid out, so here it is only made unseen.
import { useIsFocused, type Stack } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

function UnseenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1' : 'invisible flex-1'}>{children}</View>;
}

export const STACK_OPTIONS: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <UnseenWhenCovered>{children}</UnseenWhenCovered>,
};
