import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import type { Size } from './tree-layout';

const SCALE = { min: 0.25, max: 2 };

interface Canvas extends Size {
  /** The point that starts in the middle of the view. */
  x: number;
  y: number;
  /** The zoom at the start. */
  scale: number;
}

interface PanZoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  zoomBy: (factor: number) => void;
  recentre: () => void;
  /** A browser ends a drag with a click on whatever was under the pointer. */
  wasJustDragged: () => boolean;
}

type Camera = Record<'x' | 'y' | 'scale', number>;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Some part of the canvas always stays under the middle of the view. */
function moved({ x, y, scale }: Camera, canvas: Canvas, dx: number, dy: number): Camera {
  'worklet';
  return {
    scale,
    x: clamp(x + dx, (canvas.x - canvas.width) * scale, canvas.x * scale),
    y: clamp(y + dy, (canvas.y - canvas.height) * scale, canvas.y * scale),
  };
}

/** Keeps still what lies at the focus, which is measured from the middle of the view. */
function zoomed(camera: Camera, factor: number, focusX: number, focusY: number): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, SCALE.min, SCALE.max);
  const growth = scale / camera.scale;
  return { scale, x: focusX + (camera.x - focusX) * growth, y: focusY + (camera.y - focusY) * growth };
}

export function usePanZoom(canvas: Canvas, { width, height }: Size): PanZoom {
  const atRest: Camera = { x: 0, y: 0, scale: canvas.scale };
  const camera = useSharedValue(atRest);
  const dragged = useSharedValue(false);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => dragged.set(false))
    .onStart(() => dragged.set(true))
    .onChange(({ changeX, changeY }) => camera.set(moved(camera.get(), canvas, changeX, changeY)));
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    camera.set(moved(zoomed(camera.get(), scaleChange, focalX - width / 2, focalY - height / 2), canvas, 0, 0));
  });
  const style = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    style,
    zoomBy: (factor) => camera.set(withTiming(zoomed(camera.get(), factor, 0, 0))),
    recentre: () => camera.set(withTiming(atRest)),
    wasJustDragged: () => dragged.get(),
  };
}
