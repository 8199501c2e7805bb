import type { GeoPoint } from '@pet-social/domain';
import type { ReactNode } from 'react';

export interface Pin extends GeoPoint {
  id: string;
  label: string;
  tone: 'alarm' | 'action';
  onPress?: () => void;
}

export interface MapViewProps {
  pins: Pin[];
  /** Lets the member tap the map or drag a pin. */
  onPlace?: (point: GeoPoint) => void;
  /** Shown where no map can be drawn. */
  fallback: ReactNode;
}
