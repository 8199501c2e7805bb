import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/client';
import { deviceValue } from '@/lib/device-values';
import { isLocationRefused, locationIfAllowed } from '@/lib/device/location';
import { useMe } from './me';
import { outdate } from './reads/refresh';
import { changeSaved } from './records/store';

const SAVE_EVERY_MS = 5 * 60 * 1000;

interface LastLocation {
  /** Undefined while the device is being asked. */
  isSaved: boolean | undefined;
  saveNow: () => Promise<unknown>;
}

/** Null until this device has saved or erased a point. */
const wasSavedHere = deviceValue<boolean | null>('location-saved', null);

/** Saves the point, or erases it if the permission has been withdrawn. Resolves to whether it saved. */
async function syncLastLocation(ownerId: string): Promise<boolean> {
  const point = await locationIfAllowed();
  if (point) await callApi('shareLocation', { body: point });
  // A device that never had the permission leaves alone the point from another that has.
  else if (wasSavedHere.get() ?? (await isLocationRefused())) await callApi('eraseLocation', {});
  else return false;
  wasSavedHere.set(point !== null);
  changeSaved((draft) => draft.update('owner', ownerId, { lastLat: point?.lat ?? null, lastLng: point?.lng ?? null }));
  outdate({ names: ['listLostReports'] });
  return point !== null;
}

/** Keeps the member's last location current while the app is in front, if sharing is on. It never prompts. */
export function useLastLocation(): LastLocation {
  const { id = '', sharesLocation: sharing = false } = useMe().data ?? {};
  const { data, isError, refetch } = useQuery({
    queryKey: ['lastLocation', id],
    queryFn: () => syncLastLocation(id),
    enabled: sharing,
    refetchInterval: SAVE_EVERY_MS,
    // Sharing shows as on a moment before the server has heard so.
    retry: 2,
  });
  return { isSaved: sharing && !isError && data, saveNow: refetch };
}
