import { useState, type ReactElement, type ReactNode } from 'react';
import { PanResponder, View } from 'react-native';

const START_POINTS = 10;
const SWIPE_POINTS = 50;

interface SwipeAreaProps {
  onSwipe: (towards: 'left' | 'right') => void;
  /** The height of a strip along the bottom whose drags belong to the content, such as a video's time line. */
  reservedHeight?: number;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, reservedHeight = 0, children }: SwipeAreaProps): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: ({ nativeEvent }, { dx, dy }) =>
      Math.abs(dx) > Math.max(START_POINTS, Math.abs(dy)) && nativeEvent.locationY - dy < height - reservedHeight,
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx }) => Math.abs(dx) > SWIPE_POINTS && onSwipe(dx > 0 ? 'right' : 'left'),
  });
  return (
    <View
      className="flex-1 web:touch-pan-y web:touch-pinch-zoom web:select-none"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      {...panHandlers}
    >
      {children}
    </View>
  );
}
