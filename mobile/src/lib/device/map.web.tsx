import type { ReactNode } from 'react';
import type { MapViewProps } from './map-view';

// Mapbox's web renderer is a proprietary package, so a browser gets the coordinate list.
export function DeviceMap({ fallback }: MapViewProps): ReactNode {
  return fallback;
}
