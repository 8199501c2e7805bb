import { IconButton, type IconName } from '@pet-social/kit';
import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { CropMove, CropWindow, PhotoSize } from '@/lib/crop-window';
import { ImageView } from '@/lib/device/image-view';

const STEP = 0.1;
const ZOOM_STEP = 1.25;

/** For a mouse, a keyboard or a screen reader, which cannot drag and pinch. */
const BUTTONS: [IconName, string, CropMove][] = [
  ['remove', 'Zoom out', { zoom: 1 / ZOOM_STEP }],
  ['add', 'Zoom in', { zoom: ZOOM_STEP }],
  ['arrow-back', 'Move photo left', { right: -STEP }],
  ['arrow-up', 'Move photo up', { down: -STEP }],
  ['arrow-down', 'Move photo down', { down: STEP }],
  ['arrow-forward', 'Move photo right', { right: STEP }],
];

interface Grip {
  x: number;
  y: number;
  /** Between two fingers. It is 0 for one. */
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

interface SquareCropperProps {
  photo: PhotoSize & { uri: string };
  window: CropWindow;
  onMove: (move: CropMove) => void;
}

function CropSquare({ photo, window, size, onMove }: SquareCropperProps & { size: number }): ReactElement {
  const lastGrip = useRef<Grip>(null);
  const scale = size / window.side;

  function follow(event: GestureResponderEvent): void {
    const [before, grip] = [lastGrip.current, gripOf(event)];
    lastGrip.current = grip;
    if (!before) return;
    const zoom = before.spread && grip.spread ? grip.spread / before.spread : 1;
    onMove({ right: (grip.x - before.x) / size, down: (grip.y - before.y) / size, zoom });
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Your photo, as it will be cropped"
      className="absolute overflow-hidden rounded-card web:cursor-move web:touch-none web:select-none"
      // The server puts transparent parts on white.
      style={{ width: size, height: size, backgroundColor: 'white' }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      // A finger that lands or lifts moves the middle of the grip, which must not move the photo.
      onResponderStart={(event) => (lastGrip.current = gripOf(event))}
      onResponderEnd={() => (lastGrip.current = null)}
      onResponderMove={follow}
    >
      <View aria-hidden pointerEvents="none" className="absolute inset-0">
        <View
          style={{
            width: photo.width * scale,
            height: photo.height * scale,
            transform: [{ translateX: -window.left * scale }, { translateY: -window.top * scale }],
          }}
        >
          <ImageView uri={photo.uri} zoomable />
        </View>
        {/* A ring whose hole is the circle that others will see. */}
        <View className="absolute rounded-full border-page/70" style={{ inset: -size / 2, borderWidth: size / 2 }} />
      </View>
    </View>
  );
}

/** Takes the room that is left, so that an error or large text shrinks the photo and covers nothing. */
export function SquareCropper(props: SquareCropperProps): ReactElement {
  const [size, setSize] = useState(0);
  return (
    <View className="w-full max-w-sm shrink items-center gap-3">
      <View
        className="aspect-square w-full shrink items-center"
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.floor(Math.min(layout.width, layout.height)))}
      >
        <CropSquare {...props} size={size} />
      </View>
      <View className="flex-row">
        {BUTTONS.map(([icon, label, move]) => (
          <IconButton key={label} icon={icon} label={label} onPress={() => props.onMove(move)} />
        ))}
      </View>
    </View>
  );
}
