import type { GeoPoint } from '@pet-social/domain';

/** Corners as [longitude, latitude]. East may pass 180, for pins on both sides of that meridian. */
interface MapFrame {
  sw: [number, number];
  ne: [number, number];
}

/** About 400 m, so that a lone pin shows its streets. */
const MARGIN_DEGREES = 0.004;
/** Where Mapbox's flat map ends. */
const FURTHEST_LATITUDE = 85;

export const wrapLongitude = (lng: number): number => lng - 360 * Math.round(lng / 360);

export function frameAround([first, ...others]: GeoPoint[]): MapFrame | undefined {
  if (!first) return undefined;
  const points = [first, ...others];
  const lats = points.map(({ lat }) => Math.max(-FURTHEST_LATITUDE, Math.min(FURTHEST_LATITUDE, lat)));
  const lngs = points.map(({ lng }) => first.lng + wrapLongitude(lng - first.lng));
  return {
    sw: [Math.min(...lngs) - MARGIN_DEGREES, Math.min(...lats) - MARGIN_DEGREES],
    ne: [Math.max(...lngs) + MARGIN_DEGREES, Math.max(...lats) + MARGIN_DEGREES],
  };
}
