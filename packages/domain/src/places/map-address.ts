import type { GeoPoint } from '../common/fields';

export type MapsApp = 'android' | 'apple' | 'web';

/** The address at which a maps app shows a pin. Only an app on the device is given the label. */
export function mapAddress(app: MapsApp, point: GeoPoint, label = ''): string {
  // Without `toFixed`, a place beside the equator would be written with an exponent.
  const [lat, lng] = [point.lat, point.lng].map((degrees) => degrees.toFixed(6).replace(/\.?0+$/, ''));
  // Android ends the label at its first bracket.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  if (app === 'android') return `geo:${lat},${lng}?q=${lat},${lng}(${name})`;
  if (app === 'apple') return `https://maps.apple.com/?ll=${lat},${lng}&q=${name}`;
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
}
