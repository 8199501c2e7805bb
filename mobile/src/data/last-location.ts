import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/client';
import { locationIfAllowed } from '@/lib/device/location';
import { useMe } from './me';
import { outdate } from './reads/refresh';

const SAVE_EVERY_MS = 5 * 60 * 1000;

interface LastLocation {
  /** Undefined while the device is being asked. */
  isSaved: boolean | undefined;
  saveNow: () => Promise<unknown>;
}

async function saveLastLocation(): Promise<boolean> {
  const body = await locationIfAllowed();
  if (!body) return false;
  await callApi('shareLocation', { body });
  outdate({ names: ['listLostReports'] });
  return true;
}

/** Keeps the member's last location current while the app is in front, if sharing is on. It never prompts. */
export function useLastLocation(): LastLocation {
  const sharing = useMe().data?.sharesLocation === true;
  const { data, isError, refetch } = useQuery({
    queryKey: ['lastLocation'],
    queryFn: saveLastLocation,
    enabled: sharing,
    refetchInterval: SAVE_EVERY_MS,
    // Sharing shows as on a moment before the server has heard so.
    retry: 2,
  });
  return { isSaved: sharing && !isError && data, saveNow: refetch };
}
