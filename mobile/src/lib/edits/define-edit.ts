import { api, type Page } from '@pet-social/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { create } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { ApiError } from '../api-error';
import { callApi } from '../client';
import { isOnline, useConnection } from '../connection';
import type { ApiResponse, AnyInput, Input, ReadName, WriteName } from '../endpoints';
import { newId } from '../new-id';
import { queryClient, readsOf, refetchReads, type CacheKey } from '../queries/cache';
import { EditQueue, type QueuedEdit } from './edit-queue';
import { applyPatches, applyPatchesToPages, type Patch } from './patches';

interface EditRules<Name extends WriteName, Context> {
  /** Names the edit in the list of waiting changes. */
  label: (input: Input<Name>, context: Context) => string;
  /** How it looks at once. The server may already have it, so applying a patch twice must change nothing more. */
  show?: (input: Input<Name>, context: Context) => Patch[];
  /** What else it changes. Endpoints that `show` patches are refetched anyway. */
  refetch?: ReadName[];
}

interface Edit<Name extends WriteName, Context> {
  /** For a tap. A refusal goes to the list of waiting changes. */
  queue: (input: Input<Name>, context: Context) => void;
  /** For a form. Resolves to the answer, or to undefined if the edit has to wait; a prompt refusal rejects. */
  submit: (input: Input<Name>, context: Context) => Promise<ApiResponse<Name> | undefined>;
}

const declared = new Map<WriteName, EditRules<never, never>>();
let openQueue: EditQueue | undefined;

/** The signed-in account's edits, and the patches of those not refused. */
export const useEdits = create<{ edits: QueuedEdit[]; patches: Patch[] }>(() => ({ edits: [], patches: [] }));

export function editQueue(): EditQueue {
  if (!openQueue) throw new Error('Edits need a signed-in account.');
  return openQueue;
}

/** Declares the one edit of an endpoint. Its file must be listed in `hooks/edit-table.ts`. */
export function defineEdit<Name extends WriteName, Context = void>(
  name: Name,
  rules: EditRules<Name, Context>,
): Edit<Name, Context> {
  declared.set(name, rules);
  const describe = (input: Input<Name>, context: Context): QueuedEdit => ({
    id: newId(),
    name,
    input: input as AnyInput,
    context,
    label: rules.label(input, context),
  });
  return {
    queue: (input, context) => void editQueue().put(describe(input, context)),
    submit: (input, context) => editQueue().submit(describe(input, context)) as Promise<ApiResponse<Name> | undefined>,
  };
}

function patchesOf({ name, input, context }: QueuedEdit): Patch[] {
  return declared.get(name)?.show?.(input as never, context as never) ?? [];
}

/** Writes patches into the cache for good: for a saved edit, an upload or a socket event. */
export function patchCache(...patches: Patch[]): void {
  for (const { name, where, added } of patches) {
    if (added !== undefined) queryClient.setQueryData([name, where, 'record'], (old) => old ?? added);
  }
  for (const [queryKey, data] of queryClient.getQueriesData(readsOf(patches.map(({ name }) => name)))) {
    if (data === undefined) continue;
    const key = queryKey as CacheKey;
    const patched =
      key[2] === 'pages'
        ? applyPatchesToPages(patches, key, data as InfiniteData<Page<unknown>>)
        : applyPatches(patches, key, data);
    if (patched !== data) queryClient.setQueryData(key, patched);
  }
}

/** For what the server has just saved: shows it at once, then refetches what it touched. */
export function keepPatches(patches: Patch[], refetch: ReadName[] = []): void {
  const touched = [...patches.map(({ name }) => name), ...refetch];
  // A read that began before the save would bring the old values back.
  void queryClient.cancelQueries(readsOf(touched));
  patchCache(...patches);
  void refetchReads(...touched);
}

async function sendEdit({ name, input }: QueuedEdit, token: string): Promise<unknown> {
  try {
    return await callApi(name, input as never, token);
  } catch (error) {
    // A deletion whose first answer was lost finds its work done.
    if (error instanceof ApiError && error.status === 404 && api[name].method === 'DELETE') return undefined;
    throw error;
  }
}

/** Loads an account's queue and sends it with that account's token. Resolves to the function that closes it. */
export async function openEdits(storage: StateStorage, key: string, token: string): Promise<() => void> {
  const queue = new EditQueue({
    storage,
    key,
    canSend: isOnline,
    send: (edit) => sendEdit(edit, token),
    onSaved: (edit) => keepPatches(patchesOf(edit), declared.get(edit.name)?.refetch),
  });
  const show = (edits: QueuedEdit[]): void =>
    useEdits.setState({ edits, patches: edits.filter((edit) => !edit.refusal).flatMap(patchesOf) });
  const stopShowing = queue.store.subscribe(({ edits }) => show(edits));
  const stopWatching = useConnection.subscribe(() => void queue.flush());
  // Browser tabs share one stored queue, and one must not write over what another is holding.
  const followOtherTabs = (): unknown => isOnline() || queue.restore();
  if (Platform.OS === 'web') window.addEventListener('storage', followOtherTabs);
  await queue.restore();
  openQueue = queue;
  void queue.flush();
  return () => {
    queue.close();
    stopShowing();
    stopWatching();
    if (Platform.OS === 'web') window.removeEventListener('storage', followOtherTabs);
    openQueue = undefined;
    show([]);
  };
}
