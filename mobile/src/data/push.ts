// Being reached while the app is closed: the phone's own notifications, and the offer that is made once.
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { deviceValue } from '@/lib/device-values';
import { pushChannel } from '@/lib/device/push';
import type { PushStatus } from '@/lib/device/push-channel';
import { updateMe } from './me';
import { queryClient } from './reads/query-client';

const STATUS_KEY = ['pushStatus'];

export async function setPush(on: boolean): Promise<void> {
  const pushToken = await (on ? pushChannel.register() : pushChannel.unregister());
  if (pushToken) void updateMe.queue({ body: { pushToken } }, { label: 'Allow notifications' });
  await queryClient.invalidateQueries({ queryKey: STATUS_KEY });
}

/** Read again whenever the app comes to the front, as it does from the system's settings. */
export function usePushStatus(): PushStatus | undefined {
  return useQuery({ queryKey: STATUS_KEY, queryFn: pushChannel.status, networkMode: 'always' }).data;
}

export const wasOffered = deviceValue('offered-alerts', false);
export const useIsOfferDue = create<boolean>(() => false);

/** For a follow, when the question makes sense. Once it has been shown, only Settings offers it. */
export function offerAlertsOnce(): void {
  if (!wasOffered.get()) useIsOfferDue.setState(true, true);
}
