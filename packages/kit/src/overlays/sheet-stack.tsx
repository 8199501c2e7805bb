// Sheets are drawn in the app's own tree, over the screens. React Native's `Modal` would cover the banners, and on
// iOS one that closes while it presents something, such as the photo picker, leaves the app deaf to touches.
import { useDeferredValue, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';
import { SheetPanel, type SheetContent } from './sheet-panel';

interface StackedSheet extends SheetContent {
  /** Out of sight but still mounted, so that it keeps what was typed. */
  hidden?: boolean;
}

/** In the order in which they opened. */
const useSheets = create<Record<string, StackedSheet>>(() => ({}));

const useTopSheetId = (): string | undefined =>
  useSheets((sheets) => Object.keys(sheets).findLast((id) => !sheets[id]?.hidden));

export const useSheetIsOpen = (): boolean => useTopSheetId() !== undefined;

/** Keeps a sheet on the stack while it is mounted. */
export function SheetPortal(sheet: StackedSheet): null {
  const id = useId();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => useSheets.setState(({ [id]: _closed, ...others }) => others, true);
  }, [id]);
  useLayoutEffect(() => useSheets.setState({ [id]: sheet }), [id, sheet]);
  return null;
}

/** Draws the newest sheet over `children`, which no finger, keyboard or screen reader can then reach. */
export function SheetStack({ children }: { children: ReactNode }): ReactElement {
  const sheets = useSheets();
  const topId = useTopSheetId();
  const covered = topId !== undefined;
  // Making a whole screen inert is slow, so it waits for the dialog.
  const inert = useDeferredValue(covered) && covered;
  return (
    <View className="flex-1 overflow-hidden">
      {/* `inert` is the web's attribute, which React Native's types lack. */}
      <View collapsable={false} aria-hidden={covered} {...{ inert }} className="flex-1">
        {children}
      </View>
      {Object.entries(sheets).map(([id, { title, onClose, footer, children: content }]) => (
        <SheetPanel key={id} visible={id === topId} title={title} onClose={onClose} footer={footer}>
          {content}
        </SheetPanel>
      ))}
    </View>
  );
}
