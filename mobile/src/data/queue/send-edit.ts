import { api } from '@pet-social/domain';
import { ApiError } from '@/lib/api-error';
import { callApi, endpointUrl, parseResponse, requestHeaders } from '@/lib/client';
import { checkConnection } from '@/lib/connection';
import { deviceFiles } from '@/lib/device/files';
import type { PickedFile } from '@/lib/device/picker';
import type { QueuedEdit } from './queued-edit';
import { useUploadProgress } from './store';

/** An upload fails after this long with no progress. Once it is all sent, it may wait its turn to be converted. */
const STALLED_AFTER_MS = { sending: 45_000, sent: 180_000 };

async function sendFile(edit: QueuedEdit, file: PickedFile, token: string, cancel: AbortController): Promise<unknown> {
  let stall: ReturnType<typeof setTimeout> | undefined;
  function onProgress(percent: number): void {
    clearTimeout(stall);
    stall = setTimeout(() => cancel.abort(), STALLED_AFTER_MS[percent < 100 ? 'sending' : 'sent']);
    useUploadProgress.setState({ id: edit.id, percent });
  }

  onProgress(0);
  const { status, body } = await deviceFiles
    .send({
      uri: file.uri,
      posterUri: file.posterUri,
      url: endpointUrl(edit.name, edit.input),
      method: api[edit.name].method as 'POST' | 'PUT',
      headers: requestHeaders(token),
      fields: (edit.input.body ?? {}) as Record<string, string>,
      signal: cancel.signal,
      onProgress,
    })
    .catch((error: unknown) => {
      checkConnection();
      throw ApiError.unanswered(error);
    })
    .finally(() => {
      clearTimeout(stall);
      useUploadProgress.setState({ percent: 0 }, true);
    });
  return parseResponse(status, body, token);
}

/** Resolves to the server's response, or rejects with an `ApiError`. */
export async function sendEdit(edit: QueuedEdit, token: string, cancel: AbortController): Promise<unknown> {
  try {
    return await (edit.file
      ? sendFile(edit, edit.file, token, cancel)
      : callApi(edit.name, edit.input as never, token));
  } catch (error) {
    // A deletion whose first response was lost finds its work done.
    if (error instanceof ApiError && error.status === 404 && api[edit.name].method === 'DELETE') return undefined;
    throw error;
  }
}
