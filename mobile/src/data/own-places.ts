// The places near which a member hears of lost pets.
import { describeOffset, distanceKm, type GeoPoint, type PrivateOwner } from '@pet-social/domain';

interface OwnPlace extends GeoPoint {
  name: string;
}

export function ownPlaces({ homeLat, homeLng, lastLat, lastLng, sharesLocation }: PrivateOwner): OwnPlace[] {
  const place = (name: string, lat: number | null, lng: number | null): OwnPlace[] =>
    lat === null || lng === null ? [] : [{ name, lat, lng }];
  return [
    ...(sharesLocation ? place('your last location', lastLat, lastLng) : []),
    ...place('your home area', homeLat, homeLng),
  ];
}

export function isInRange(me: PrivateOwner, point: GeoPoint): boolean {
  return ownPlaces(me).some((place) => distanceKm(place, point) <= me.alertRadiusKm);
}

/** "5 km north of your home area", from the nearest of the member's places. Undefined if they have none. */
export function offsetFromOwnPlace(me: PrivateOwner | undefined, point: GeoPoint): string | undefined {
  const [nearest] = (me ? ownPlaces(me) : []).sort((one, other) => distanceKm(one, point) - distanceKm(other, point));
  return nearest && describeOffset(nearest, point, nearest.name);
}
