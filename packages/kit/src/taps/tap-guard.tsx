// A tap often puts another control under the finger: a question opens, or the next row moves up. So for a moment
// the spot that was tapped takes no second tap. Everywhere else stays live.
import { useEffect, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far a second tap strays from the first. The middle of a neighbouring control is at least 44 away. */
const RADIUS = 24;

const useLastTap = create<{ x: number; y: number } | null>(() => null);

/** Records a press, and returns false for the second half of a double tap. */
export function acceptTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no point.
  if (!x || !y) return true;
  const last = useLastTap.getState();
  if (last && Math.abs(x - last.x) <= RADIUS && Math.abs(y - last.y) <= RADIUS) return false;
  useLastTap.setState({ x, y }, true);
  return true;
}

/** Covers the tapped spot, so that switches and fields are guarded too and nothing there looks pressed. */
export function TapGuard(): ReactElement | null {
  const tap = useLastTap();

  // Counted from the render, which on a slow phone comes well after the tap.
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => useLastTap.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      className="absolute web:cursor-pointer web:touch-manipulation web:select-none"
      style={{ left: tap.x - RADIUS, top: tap.y - RADIUS, width: 2 * RADIUS, height: 2 * RADIUS }}
    />
  );
}
