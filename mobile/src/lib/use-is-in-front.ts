import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const isAppInFront = (): boolean => focusManager.isFocused();

/** Whether the member can see this screen: it is the app's front one, and the app is not in the background. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(focusManager.subscribe, isAppInFront) && isFocused;
}
