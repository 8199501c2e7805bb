import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../parts/button';
import { Text } from '../parts/text';
import { useReducedMotion } from '../use-reduced-motion';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ open, title, onClose, children }: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  // Mounted only while open, so that the newest sheet is always the one on top.
  if (!open) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} animationType={animation} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-black/60">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="grow web:outline-none"
          style={{ minHeight: insets.top + 24 }}
        />
        <View
          className="w-full max-w-column shrink self-center rounded-t-sheet border border-b-0 border-hairline bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 py-2 pl-gutter pr-2">
            <Text variant="subhead" role="heading" aria-level={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-gutter pb-gutter">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
