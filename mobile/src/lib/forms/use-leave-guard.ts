import { askToDiscard } from '@pet-social/kit';
import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Asks before a screen with unsaved changes closes, unless `isSaving` says that a save is closing it. */
export function useLeaveGuard(hasChanges: boolean, isSaving?: () => boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaving?.() || (await askToDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);
}
