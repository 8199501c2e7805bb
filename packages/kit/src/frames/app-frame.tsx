import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmHost } from '../overlays/confirm';
import { ToastHost } from '../overlays/toast';

/** Wraps the whole app once, so that no screen has to think about the notch or the keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View role="main" className="flex-1" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {children}
        <ToastHost />
        <ConfirmHost />
      </View>
    </KeyboardAvoidingView>
  );
}
