import { ALERT_RADIUS_KM, type GeoPoint } from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Viewer } from '../lib/viewer';
import { seesOwner } from '../visibility/visibility';

/** Whether two columns lie in `box`, a row of `boxes_around`. An index on the pair serves this. */
export function inBox(lat: Sql, lng: Sql): Sql {
  return sql`${lat} between box.south and box.north and ${lng} between box.west and box.east`;
}

/** The ids of the other members whose home area or last location is within their own radius of the pin. */
export function membersInRange(petOwner: Viewer, pin: GeoPoint): Sql {
  function by(place: 'home' | 'last'): Sql {
    const [lat, lng] = [raw(`o.${place}_lat`), raw(`o.${place}_lng`)];
    return sql`
      select o.id
      from boxes_around(${pin.lat}, ${pin.lng}, ${ALERT_RADIUS_KM.max}) box join owners o on ${inBox(lat, lng)}
      where o.id <> ${petOwner.id} and ${seesOwner(petOwner, 'o')}
        and great_circle_km(${pin.lat}, ${pin.lng}, ${lat}, ${lng}) <= o.alert_radius_km`;
  }
  return sql`${by('home')} union ${by('last')}`;
}
