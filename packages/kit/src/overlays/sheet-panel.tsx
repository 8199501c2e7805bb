import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { ScrollArea } from '../frames/scroll-area';
import { useBottomInset } from '../frames/use-bottom-inset';
import { IconButton } from '../parts/button';
import { Text } from '../parts/text';
import { Pressable } from '../taps/pressable';
import { useIsFirstFrame } from '../use-is-first-frame';
import { useReducedMotion } from '../use-reduced-motion';
import { useDialog } from './use-dialog';

const SLIDE = { from: 48, ms: 160 };

export interface SheetContent {
  title: string;
  onClose: () => void;
  /** Stays in view under content of any length. */
  footer?: ReactNode;
  children: ReactNode;
}

type SheetPanelProps = SheetContent & { visible: boolean };

function Dialog({ visible, title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const bottom = useBottomInset();
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : SLIDE.from));
  const dialog = useRef<View>(null);
  const heading = useRef<View>(null);
  useDialog({ dialog, heading, visible, onClose });

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const easing = Easing.out(Easing.cubic);
    Animated.timing(translateY, { toValue: 0, duration: SLIDE.ms, easing, useNativeDriver }).start();
  }, [translateY]);

  return (
    <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
      <View
        ref={dialog}
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        className="w-full max-w-column shrink self-center overflow-hidden rounded-t-sheet border border-b-0 border-hairline bg-card web:outline-none"
        style={{ paddingBottom: bottom }}
      >
        {/* The title scrolls with the rest, so that no length of it can push anything out of view. */}
        <ScrollArea className="gap-4 px-gutter pb-gutter">
          <View ref={heading} accessible role="heading" aria-level={2} className="pr-10 pt-[18px]">
            <Text variant="subhead">{title}</Text>
          </View>
          {children}
        </ScrollArea>
        {Boolean(footer) && <View className="border-t border-hairline px-gutter py-3">{footer}</View>}
        <IconButton
          icon="close"
          label="Close"
          tone="soft"
          className="absolute right-2 top-2 bg-card"
          onPress={onClose}
        />
      </View>
    </Animated.View>
  );
}

/** The screen dims in the frame after the tap, and the dialog slides in once it is drawn. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const isFirstFrame = useIsFirstFrame();
  return (
    <View className="absolute inset-0 justify-end bg-black/60" style={{ display: props.visible ? 'flex' : 'none' }}>
      <Pressable accessible={false} tabIndex={-1} onPress={props.onClose} className="min-h-4 grow web:outline-none" />
      {!isFirstFrame && <Dialog {...props} />}
    </View>
  );
}
