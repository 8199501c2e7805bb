import { useQuery } from '@tanstack/react-query';
import { deviceValue } from '@/lib/device-values';
import { pushChannel } from '@/lib/device/push';
import type { PushPermission } from '@/lib/device/push-channel';
import { updateMe } from './me';
import { queryClient } from './reads/query-client';

const PERMISSION_KEY = ['pushPermission'];
const hasAsked = deviceValue('asked-for-push', false);

export async function askForPush(): Promise<void> {
  const pushToken = await pushChannel.register();
  if (pushToken) void updateMe.queue({ body: { pushToken } }, { label: 'Allow notifications' });
  await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
}

/** For the first follow, when the question makes sense. After a refusal, only Settings asks again. */
export async function askForPushOnce(): Promise<void> {
  if (hasAsked.get()) return;
  hasAsked.set(true);
  await askForPush();
}

/** Read again whenever the app comes to the front, as it does from the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: pushChannel.permission, networkMode: 'always' }).data;
}
