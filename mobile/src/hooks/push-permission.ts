import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { pushChannel } from '@/lib/device/push';
import type { PushPermission } from '@/lib/device/push-channel';
import { queryClient } from '@/lib/queries/cache';
import { useSession } from '@/lib/session';
import { updateMe } from './me';

const PERMISSION_KEY = ['pushPermission'];

export async function askForPush(): Promise<void> {
  const pushToken = await pushChannel.register();
  if (pushToken) updateMe.queue({ body: { pushToken } }, 'Allow notifications');
  await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
}

/** For the first follow, when the question makes sense. After a refusal, only Settings asks again. */
export async function askForPushOnce(): Promise<void> {
  const askedKey = `${useSession.getState().session?.authUserId}/asked-for-push`;
  if (await AsyncStorage.getItem(askedKey)) return;
  await AsyncStorage.setItem(askedKey, 'yes');
  await askForPush();
}

/** Read again whenever the app comes to the front, as it does from the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: pushChannel.permission, networkMode: 'always' }).data;
}
