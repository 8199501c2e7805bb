import { askToDiscard } from '@pet-social/kit';
import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { guardBrowserExits } from '../device/browser-exits';

/** Asks before a screen with unsaved changes closes, unless `isSaving` says that a save is closing it. */
export function useLeaveGuard(hasChanges: boolean, isSaving?: () => boolean): void {
  const navigation = useNavigation();
  const hasAgreed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (hasAgreed.current || isSaving?.() || (await askToDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges) return;
    return guardBrowserExits(navigation.isFocused, async () => (hasAgreed.current = await askToDiscard()));
  }, [hasChanges, navigation]);
}
