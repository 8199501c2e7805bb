import { counted, EXPORT_FILE_NAME } from '@pet-social/domain';
import { askToConfirm, showToast } from '@pet-social/kit';
import { callApi } from '@/lib/client';
import { download } from '@/lib/device/download';
import { serverUrl } from '@/lib/server-address';
import { useSession } from '@/lib/session';
import { forgetAccount } from './account';
import { useQueue } from './queue/store';

/** Works offline too: the device forgets the token, and the server lets it lapse. */
export async function logOut(): Promise<void> {
  const { session } = useSession.getState();
  const unsent = useQueue.getState().edits.length;
  const agreed =
    unsent === 0 ||
    (await askToConfirm({
      title: 'Log out and lose your changes?',
      message: `${counted(unsent, 'change hasn’t', 'changes haven’t')} reached the server. Logging out erases what is waiting on this device.`,
      confirmLabel: 'Log out anyway',
      cancelLabel: 'Stay logged in',
      destructive: true,
    }));
  if (!session || !agreed) return;
  await forgetAccount(session);
  await callApi('logOut', {}, session.token).catch((error: unknown) =>
    console.warn('The server was not told of the log-out.', error),
  );
}

export async function downloadMyData(): Promise<void> {
  const { url } = await callApi('createExportLink', {});
  await download(serverUrl(url), EXPORT_FILE_NAME);
}

export async function deleteAccount(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  await callApi('deleteMe', {});
  await forgetAccount(session);
  showToast('Your account has been deleted.');
}
