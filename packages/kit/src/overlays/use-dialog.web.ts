import { useEffect, useEffectEvent, useState } from 'react';
import type { DialogOptions } from './dialog-options';

/** Moves the keyboard's focus into the dialog and back out, and closes it on Escape. */
export function useDialog({ dialog, visible, onClose }: DialogOptions): void {
  const close = useEffectEvent(onClose);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  useEffect(() => {
    if (!visible) return;
    const element = dialog.current as HTMLElement | null;
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true });
    // On release, because react-native-web's fields keep key presses to themselves.
    const closeOnEscape = ({ key }: KeyboardEvent): void => void (key === 'Escape' && close());
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [dialog, visible]);
}
