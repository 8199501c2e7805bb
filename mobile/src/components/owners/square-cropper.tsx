import { IconButton, type IconName } from '@pet-social/kit';
import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { CropMove, CropWindow, PhotoSize } from '@/lib/crop-window';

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
  /** The length of a side on screen. */
  size: number;
  onMove: (move: CropMove) => void;
}

export function SquareCropper({ photo, window, size, onMove }: SquareCropperProps): ReactElement {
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
    <View className="items-center gap-3">
      <View
        accessible
        role="img"
        aria-label="Your photo, as it will be cropped"
        className="overflow-hidden rounded-card bg-raised web:cursor-move web:touch-none web:select-none"
        style={{ width: size, height: size }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        // A finger that lands or lifts moves the middle of the grip, which must not move the photo.
        onResponderStart={(event) => (lastGrip.current = gripOf(event))}
        onResponderEnd={() => (lastGrip.current = null)}
        onResponderMove={follow}
      >
        <View aria-hidden pointerEvents="none" className="absolute inset-0">
          <Image
            source={{ uri: photo.uri }}
            autoplay={false}
            allowDownscaling={false}
            style={{
              width: photo.width * scale,
              height: photo.height * scale,
              transform: [{ translateX: -window.left * scale }, { translateY: -window.top * scale }],
            }}
          />
          {/* A ring whose hole is the circle that others will see. */}
          <View className="absolute rounded-full border-page/70" style={{ inset: -size / 2, borderWidth: size / 2 }} />
        </View>
      </View>
      <View className="flex-row">
        {BUTTONS.map(([icon, label, move]) => (
          <IconButton key={label} icon={icon} label={label} onPress={() => onMove(move)} />
        ))}
      </View>
    </View>
  );
}
