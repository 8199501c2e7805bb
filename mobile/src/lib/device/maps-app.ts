// Hands a place to the device's own maps app. This app loads nothing from it.
import { mapAddress, type GeoPoint, type MapsApp } from '@pet-social/domain';
import { showToast } from '@pet-social/kit';
import { Linking, Platform } from 'react-native';

function ownMapsApp(): MapsApp {
  const system = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  if (/android/i.test(system)) return 'android';
  // Other computers have no maps app, so they get a page.
  return /^ios$|iPhone|iPad|Macintosh/.test(system) ? 'apple' : 'web';
}

export async function openInMaps(point: GeoPoint, label: string): Promise<void> {
  try {
    await Linking.openURL(mapAddress(ownMapsApp(), point, label));
  } catch {
    showToast('This device has no maps app.', { tone: 'caution' });
  }
}
