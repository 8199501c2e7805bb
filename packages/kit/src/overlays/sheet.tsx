import { useIsFocused, useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useReducer, type ReactElement } from 'react';
import { askToDiscard } from './question';
import type { SheetContent } from './sheet-panel';
import { SheetPortal } from './sheet-stack';
import { UnsavedTextContext } from './unsaved-text';

function OpenSheet({ onClose, children, ...sheet }: SheetContent): ReactElement {
  const navigation = useNavigation();
  const [unsavedFields, addToCount] = useReducer((count: number, change: number) => count + change, 0);

  usePreventRemove(unsavedFields > 0, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });

  async function dismiss(): Promise<void> {
    if (unsavedFields === 0 || (await askToDiscard())) onClose();
  }

  return (
    <SheetPortal {...sheet} onClose={dismiss} hidden={!useIsFocused()}>
      <UnsavedTextContext value={addToCount}>{children}</UnsavedTextContext>
    </SheetPortal>
  );
}

/**
 * Asks before the member dismisses it with text typed in a `TextField`, and steps aside while another screen is in
 * front of its own. Its children are drawn by `AppFrame`, so they get no context from the screen.
 */
export function Sheet({ open, ...sheet }: SheetContent & { open: boolean }): ReactElement | null {
  return open ? <OpenSheet {...sheet} /> : null;
}
