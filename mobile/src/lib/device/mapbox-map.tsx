import { formatCoordinates, type GeoPoint } from '@pet-social/domain';
import { palette } from '@pet-social/kit';
import Mapbox, { Camera, MapView, PointAnnotation } from '@rnmapbox/maps';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { frameAround, wrapLongitude } from './map-frame';
import type { MapViewProps } from './map-view';

// On Android, switching telemetry off needs the token to be there first.
void Mapbox.setAccessToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? null).then(() => Mapbox.setTelemetryEnabled(false));

const PADDING = { paddingTop: 24, paddingRight: 24, paddingBottom: 24, paddingLeft: 24 };

export default function MapboxMap({ pins, onPlace, fallback }: MapViewProps): ReactNode {
  const [loading, setLoading] = useState<'started' | 'done' | 'failed'>('started');
  // The camera follows the pins, but not while the member places one by hand: the map would jump under their finger.
  const [placed, setPlaced] = useState<GeoPoint>();
  const isPlacedHere = pins.some(({ lat, lng }) => lat === placed?.lat && lng === placed.lng);

  function place({ geometry }: { geometry: { coordinates: number[] } }): void {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const point = { lat, lng: wrapLongitude(lng) };
    setPlaced(point);
    onPlace?.(point);
  }

  if (loading === 'failed') return fallback;
  return (
    <View className="h-56 overflow-hidden rounded-inset">
      <MapView
        accessibilityLabel={['Map', ...pins.map((pin) => `${pin.label}: ${formatCoordinates(pin)}`)].join('. ')}
        style={{ flex: 1 }}
        styleURL={Mapbox.StyleURL.Dark}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        requestDisallowInterceptTouchEvent
        onPress={onPlace && place}
        onDidFinishLoadingMap={() => setLoading('done')}
        // Once the map is up, one missing tile is no reason to take it away.
        onMapLoadingError={() => setLoading((before) => (before === 'done' ? before : 'failed'))}
      >
        <Camera bounds={isPlacedHere ? undefined : frameAround(pins)} padding={PADDING} animationDuration={0} />
        {pins.map(({ id, lat, lng, label, tone, onPress }) => (
          <PointAnnotation
            key={id}
            id={id}
            title={label}
            coordinate={[lng, lat]}
            draggable={onPlace !== undefined}
            onDragEnd={place}
            onSelected={onPress}
          >
            <View collapsable={false} className="h-11 w-11 items-center justify-center">
              <View
                className="h-6 w-6 rounded-full border-4 border-bright"
                style={{ backgroundColor: palette[tone] }}
              />
            </View>
          </PointAnnotation>
        ))}
      </MapView>
    </View>
  );
}
