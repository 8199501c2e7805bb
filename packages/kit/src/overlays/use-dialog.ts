import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';
import type { DialogOptions } from './dialog-options';

/** Moves a screen reader to the dialog's heading, and closes it on Android's Back. */
export function useDialog({ heading, visible, onClose }: DialogOptions): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!visible) return;
    if (heading.current) AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    // The newest listener is asked first, so this comes before the router's.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, [heading, visible]);
}
