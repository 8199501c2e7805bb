import { Skeleton } from '@pet-social/kit';
import { lazy, Suspense, type ReactNode } from 'react';
import { NativeModules } from 'react-native';
import type { MapViewProps } from './map-view';

const MapboxMap = lazy(() => import('./mapbox-map'));

export function DeviceMap(props: MapViewProps): ReactNode {
  // Mapbox can crash Android without a token, and throws on import without its native code, as in Expo Go.
  if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN || !NativeModules.RNMBXModule) return props.fallback;
  return (
    <Suspense fallback={<Skeleton className="h-56" />}>
      <MapboxMap {...props} />
    </Suspense>
  );
}
