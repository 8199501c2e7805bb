import { clsx } from 'clsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QuestionSheet } from '../overlays/question-sheet';
import { SheetStack, useSheetIsOpen } from '../overlays/sheet-stack';
import { ToastHost } from '../overlays/toast';
import { TapGuard } from '../taps/tap-guard';
import { watchReducedMotion } from '../use-reduced-motion';

interface AppFrameProps {
  /** Sits above the screens and their sheets, and pushes them down. */
  banner?: ReactNode;
  /** Floats over the screens and their sheets. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** Wraps the whole app once, so that no screen has to think about the notch, the keyboard or a double tap. */
export function AppFrame({ banner, overlay, children }: AppFrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const dimmed = useSheetIsOpen();
  useEffect(() => watchReducedMotion(), []);
  return (
    // Android draws edge to edge, so it no longer shrinks the window for the keyboard: both systems need the padding.
    <KeyboardAvoidingView behavior="padding" className="flex-1 overflow-hidden bg-page">
      <View
        role="main"
        collapsable={false}
        className={clsx('flex-1', dimmed && 'bg-black/60')}
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {banner}
        <View className="flex-1">
          <SheetStack>{children}</SheetStack>
          {overlay}
        </View>
        <ToastHost />
        <QuestionSheet />
      </View>
      <TapGuard />
    </KeyboardAvoidingView>
  );
}
