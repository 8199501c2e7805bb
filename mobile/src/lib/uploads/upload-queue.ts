import type { Media } from '@pet-social/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { ApiError } from '../api-error';
import { isOnline, useConnection } from '../connection';
import { deviceFiles } from '../device/files';
import type { PickedFile } from '../device/picker';
import { useEdits } from '../edits/define-edit';
import { isUnsent } from '../edits/patches';
import { useSession } from '../session';
import { sendFile } from './send-file';

/** The field of a pet, an achievement or a health entry that a photo fills once it is stored. */
export interface PhotoSlot {
  field: 'coverMediaId' | 'mediaId' | 'beforeMediaId' | 'afterMediaId';
  recordId: string;
  /** The record's name or title. */
  name: string;
}

export interface Upload extends PickedFile {
  petId: string;
  purpose: Media['purpose'];
  slot?: PhotoSlot;
  /** A failed upload may work if it is tried again. A refused one never will. */
  state: 'pending' | 'failed' | 'refused';
  reason?: string;
}

/** The signed-in account's unfinished uploads, oldest first. */
export const useUploads = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

/** Kept apart, so that progress redraws one tile and writes nothing to the device. */
export const useUploadProgress = create<{ id?: string; percent: number }>(() => ({ percent: 0 }));

let account: string | undefined;
let running: { id: string; cancel: AbortController } | undefined;

const storageKey = (owner: string): string => `${owner}/uploads`;

function update(change: (uploads: Upload[]) => Upload[]): void {
  const uploads = change(useUploads.getState().uploads);
  useUploads.setState({ uploads });
  if (account && deviceFiles.outlastRestart) void AsyncStorage.setItem(storageKey(account), JSON.stringify(uploads));
}

function mark(id: string, state: Upload['state'], reason?: string): void {
  update((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, state, reason } : upload)));
}

export async function startUpload(upload: Omit<Upload, 'state' | 'reason'>): Promise<void> {
  const owner = account;
  if (!owner) throw new Error('Uploads need a signed-in account.');
  const uri = await deviceFiles.hold(owner, upload.id, upload.uri);
  if (owner === account) update((uploads) => [...uploads, { ...upload, uri, state: 'pending' }]);
}

/** Posts the file again under the same id, so the server keeps one copy even if the first attempt reached it. */
export function retryUpload(id: string): void {
  mark(id, 'pending');
}

export function discardUploads(matches: (upload: Upload) => boolean): void {
  const discarded = useUploads.getState().uploads.filter(matches);
  update((uploads) => uploads.filter((upload) => !discarded.includes(upload)));
  for (const { id, uri } of discarded) {
    if (id === running?.id) running.cancel.abort();
    deviceFiles.release(uri);
  }
}

/** A photo that is part of an edit waits for a connection as the edit does, and nothing goes before its pet. */
function isReady({ state, petId, slot }: Upload): boolean {
  const petIsUnsent = isUnsent(useEdits.getState().patches, { params: { id: petId } });
  const isPartOfEntry = slot !== undefined && slot.field !== 'coverMediaId';
  return state === 'pending' && !petIsUnsent && (isOnline() || !isPartOfEntry);
}

type OnUploaded = (media: Media, slot?: PhotoSlot) => void;

async function attempt(upload: Upload, signal: AbortSignal, onUploaded: OnUploaded): Promise<void> {
  const { id, uri, petId, purpose, slot } = upload;
  const owner = account;
  const onProgress = (percent: number): void => useUploadProgress.setState({ id, percent });
  try {
    onProgress(0);
    const media = await sendFile('uploadMedia', {
      params: { id: petId },
      uri,
      fields: { id, purpose },
      signal,
      onProgress,
    });
    if (owner !== account) return;
    onUploaded(media, slot);
    discardUploads((each) => each.id === id);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (owner === account) mark(id, error.isRetryable || error.status === 429 ? 'failed' : 'refused', error.message);
  }
}

async function openUploads(owner: string | undefined): Promise<void> {
  account = owner;
  running?.cancel.abort();
  useUploads.setState({ uploads: [] });
  if (!owner) return;
  const saved = JSON.parse((await AsyncStorage.getItem(storageKey(owner))) ?? '[]') as Upload[];
  const found = saved.map((upload) => ({ ...upload, uri: deviceFiles.locate(owner, upload.uri) }));
  if (owner === account) update((uploads) => [...found, ...uploads]);
}

/** Sends the uploads of whoever is signed in, one at a time, for as long as the app lives. */
export function runUploads(onUploaded: OnUploaded): void {
  async function sendNext(): Promise<void> {
    const upload = useUploads.getState().uploads.find(isReady);
    if (running || !upload) return;
    running = { id: upload.id, cancel: new AbortController() };
    await attempt(upload, running.cancel.signal, onUploaded).finally(() => (running = undefined));
    useUploadProgress.setState({ percent: 0 }, true);
    void sendNext();
  }

  useUploads.subscribe(sendNext);
  useEdits.subscribe(sendNext);
  useConnection.subscribe((connection, before) => {
    // A connection that has lost its network can hang for minutes before it fails.
    if (connection === 'offline' && before !== 'offline') running?.cancel.abort();
    void sendNext();
  });
  useSession.subscribe(({ session }) => {
    if (session?.authUserId !== account) void openUploads(session?.authUserId);
  });
}
