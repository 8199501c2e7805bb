import { formatCoordinates } from '@pet-social/domain';
import { Icon, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeviceMap } from '@/lib/device/map';
import type { MapViewProps, Pin } from '@/lib/device/map-view';

interface PinMapProps extends Omit<MapViewProps, 'fallback'> {
  /** Drawn on the map, but left out of the list, because the screen lists them elsewhere. */
  morePins?: Pin[];
}

function CoordinateList({ pins }: { pins: Pin[] }): ReactElement {
  return (
    <View role="list" aria-label="Coordinates" className="gap-2 rounded-inset bg-raised p-3">
      {pins.map((pin) => (
        <View key={pin.id} role="listitem" className="flex-row items-center gap-3">
          <Icon name="location" tone={pin.tone} />
          <View className="flex-1">
            <Text variant="note" numberOfLines={1}>
              {pin.label}
            </Text>
            <Text selectable>{formatCoordinates(pin)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** Pins on a map or, where none can be drawn, as a list of coordinates. */
export function PinMap({ pins, morePins = [], onPlace }: PinMapProps): ReactElement {
  const list = pins.length > 0 && <CoordinateList pins={pins} />;
  return <DeviceMap pins={[...pins, ...morePins]} onPlace={onPlace} fallback={list} />;
}
