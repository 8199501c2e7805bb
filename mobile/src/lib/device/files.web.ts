import type { DeviceFiles } from './device-files';
import { deviceStorage } from './storage';

const blobsOf = (account: string) => deviceStorage<Blob>(`${account}/files/`);

const read = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const deviceFiles: DeviceFiles = {
  size: async (uri) => (await read(uri)).size,
  erasePicked: (uri) => URL.revokeObjectURL(uri),
  async hold(account, { id, uri }) {
    await blobsOf(account).write([[id, await read(uri)]]);
    return uri;
  },
  // A blob's address lives only as long as the page that made it.
  async locate(account, { id, uri }) {
    const blob = await blobsOf(account).read(id);
    return blob ? URL.createObjectURL(blob) : uri;
  },
  release: (account, { id }) => blobsOf(account).remove([id]),
  forget: (account) => blobsOf(account).clear(),
  async send({ uri, posterUri, url, method, headers, fields, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.set(name, value);
    if (posterUri) form.set('poster', await read(posterUri));
    form.set('file', await read(uri));
    signal?.throwIfAborted();
    // Unlike fetch, this reports the progress of an upload.
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.((100 * loaded) / total);
    signal?.addEventListener('abort', () => request.abort());
    return new Promise((resolve) => {
      request.onloadend = () => resolve({ status: request.status, body: request.responseText });
      request.send(form);
    });
  },
};
