import type { DeviceFiles } from './device-files';

const held = new Set<string>();

const read = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

// A picked file lives only as long as its page.
window.addEventListener('beforeunload', (event) => {
  if (held.size > 0) event.preventDefault();
});

export const deviceFiles: DeviceFiles = {
  outlastRestart: false,
  size: async (uri) => (await read(uri)).size,
  async hold(_account, _id, uri) {
    held.add(uri);
    return uri;
  },
  locate: (_account, uri) => uri,
  release: (uri) => void held.delete(uri),
  forget: async () => held.clear(),
  async send({ uri, url, method, headers, fields, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.set(name, value);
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
