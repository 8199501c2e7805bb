import {
  createContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { revealOffset } from './reveal-offset';

/** A ref, because a field that starts with the focus gets it before its view is attached. */
type FieldRef = RefObject<View | null>;

/** Takes the field that has the keyboard's focus, or null when it loses it. */
export const FocusedFieldContext = createContext<((field: FieldRef | null) => void) | null>(null);

export interface ScrollAreaHandle {
  /** Scrolls to this offset, or as near to it as keeps the focused field in view. */
  scrollTo: (top: number) => void;
}

interface ScrollAreaProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Styles the content. */
  className: string;
  ref?: Ref<ScrollAreaHandle>;
  children: ReactNode;
}

/** Keeps the focused field in view, with its label and error, when the keyboard takes part of the screen. */
export function ScrollArea({ className, refreshControl, ref, children }: ScrollAreaProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<FieldRef>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function revealField(): void {
    if (!content.current || viewport.current.height === 0) return;
    field.current?.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = revealOffset({ top, height }, viewport.current);
      if (y !== viewport.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  function setFocusedField(focused: FieldRef | null): void {
    field.current = focused;
    revealField();
  }

  useImperativeHandle(ref, () => ({
    scrollTo(top) {
      scroller.current?.scrollTo({ y: top, animated: false });
      viewport.current.top = top;
      revealField();
    },
  }));

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealField();
      }}
    >
      <View ref={content} collapsable={false} className={className}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
