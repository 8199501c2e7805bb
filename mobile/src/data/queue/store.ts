// The signed-in account's queue, as screens see it.
import { create } from 'zustand';
import { createdId, type QueuedEdit } from './queued-edit';

interface QueueState {
  /** Oldest first. */
  edits: QueuedEdit[];
  /** The ids of those that are on their way now. */
  sending: string[];
  /** The ids of those that the device could not store, which closing the app would lose. */
  unstored: string[];
}

export const EMPTY_QUEUE: QueueState = { edits: [], sending: [], unstored: [] };

export const useQueue = create<QueueState>(() => EMPTY_QUEUE);

/** Kept apart, so that progress redraws one tile. */
export const useUploadProgress = create<{ id?: string; percent: number }>(() => ({ percent: 0 }));

export const queuedEdit = (id: string): QueuedEdit | undefined =>
  useQueue.getState().edits.find((edit) => edit.id === id);

/** Whether a record was made on this device and has not reached the server. */
export function useIsUnsent(id: string | undefined): boolean {
  return useQueue(({ edits }) => id !== undefined && edits.some((edit) => createdId(edit) === id));
}
