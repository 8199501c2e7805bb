// With no push vendor, a closed app asks the server for its news whenever the system lets it run.
import { MAX_PENDING_NEWS } from '@pet-social/domain';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { ApiError } from '../api-error';
import { callApi } from '../client';
import { readSavedSession } from '../session';
import { announce, isTurnedOn } from './system-list';

const TASK = 'check-alerts';
/** The least that either system allows. Both wait longer when they choose. */
const INTERVAL_MINUTES = 15;

export const startChecking = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });

export const stopChecking = (): Promise<void> => BackgroundTask.unregisterTaskAsync(TASK);

export const canCheck = async (): Promise<boolean> =>
  (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;

async function check(): Promise<void> {
  if (AppState.currentState === 'active') return;
  const session = await readSavedSession();
  if (!session || !(await isTurnedOn(session.authUserId))) return stopChecking();

  const shown = await Notifications.getPresentedNotificationsAsync();
  const { items } = await callApi('listPendingNews', {}, session.token);
  await announce(session.authUserId, items);

  // What is no longer pending was read, muted or withdrawn, unless the list is cut short.
  if (items.length === MAX_PENDING_NEWS) return;
  for (const { request } of shown) {
    if (!items.some(({ id }) => id === request.identifier))
      await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** The entry file calls this, because the system runs the task without drawing any screen. */
export function defineBackgroundCheck(): void {
  TaskManager.defineTask(TASK, async () => {
    try {
      await check();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The session has ended. Checks start again with the next sign-in.
      if (error.status === 401) await stopChecking();
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}
