import type { GeoPoint } from '@pet-social/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const FIX_WITHIN_MS = 15_000;

export class LocationRefused extends Error {}

async function position(accuracy: Accuracy, mayShowUserSettingsDialog: boolean): Promise<GeoPoint> {
  // A browser would otherwise give its first fix for ever.
  const options = { accuracy, mayShowUserSettingsDialog, maximumAge: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The device found no position in time.')), FIX_WITHIN_MS);
  });
  const { coords } = await Promise.race([getCurrentPositionAsync(options), tooSlow]).finally(() => clearTimeout(timer));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** For a tap: asks for permission if it must. Its errors have messages fit to show. */
export async function askForLocation(): Promise<GeoPoint> {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status === PermissionStatus.GRANTED) return await position(Accuracy.High, true);
  } catch (cause) {
    throw new Error('Your location couldn’t be found. Check that location is switched on.', { cause });
  }
  throw new LocationRefused('This app isn’t allowed to use your location.');
}

/** Whether the member has said no, as opposed to never having been asked. */
export async function isLocationRefused(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED;
}

/** Never shows a prompt. Null if location has not been allowed. */
export async function locationIfAllowed(): Promise<GeoPoint | null> {
  const { granted } = await getForegroundPermissionsAsync();
  return granted ? position(Accuracy.Balanced, false) : null;
}
