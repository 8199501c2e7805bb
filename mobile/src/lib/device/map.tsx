import { Skeleton } from '@pet-social/kit';
import { lazy, Suspense, type ReactNode } from 'react';
import type { MapViewProps } from './map-view';

// Mapbox throws on import without its native code, and can crash Android without a token.
const MapboxMap = lazy(() =>
  import('./mapbox-map').catch((error: unknown) => {
    console.warn('Mapbox did not load, so places are listed by their coordinates.', error);
    return { default: ({ fallback }: MapViewProps): ReactNode => fallback };
  }),
);

export function DeviceMap(props: MapViewProps): ReactNode {
  if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN) return props.fallback;
  return (
    <Suspense fallback={<Skeleton className="h-56" />}>
      <MapboxMap {...props} />
    </Suspense>
  );
}
