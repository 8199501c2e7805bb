// Distance and direction between two points, as numbers and in words.
import type { GeoPoint } from '../common/fields';
import { withCommas } from '../common/text';

/** The same as the database's `earth_radius_km()`. */
const EARTH_RADIUS_KM = 6371.0088;
const DIRECTIONS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
/** Closer than a phone can place itself, so a direction would mean nothing. */
const SAME_PLACE_KM = 0.025;

const { sin, cos } = Math;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Along the great circle. */
export function distanceKm(from: GeoPoint, to: GeoPoint): number {
  const haversine =
    sin(radians(to.lat - from.lat) / 2) ** 2 +
    cos(radians(from.lat)) * cos(radians(to.lat)) * sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The way in which to set off, such as "north-west". */
export function compassDirection(from: GeoPoint, to: GeoPoint): string {
  const [fromLat, toLat, turn] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  const bearing = Math.atan2(sin(turn) * cos(toLat), cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(turn));
  return DIRECTIONS.at(Math.round(bearing / (Math.PI / 4))) as string;
}

/** "500 m", "2.4 km" or "530 km". */
export function formatDistance(km: number): string {
  const metres = Math.max(10, Math.round(km * 100) * 10);
  if (metres < 1000) return `${metres} m`;
  return `${km < 10 ? Number(km.toFixed(1)) : withCommas(Math.round(km))} km`;
}

/** "500 m north-west of where it was last seen", where `origin` is the words for `from`. */
export function describeOffset(from: GeoPoint, to: GeoPoint, origin: string): string {
  const km = distanceKm(from, to);
  if (km < SAME_PLACE_KM) return `Very close to ${origin}`;
  return `${formatDistance(km)} ${compassDirection(from, to)} of ${origin}`;
}
