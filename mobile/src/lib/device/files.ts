import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import type { DeviceFiles } from './device-files';

/** Where expo-image-picker and expo-image-manipulator leave their files, in the cache folder. */
const PICKED_FOLDERS = ['ImagePicker', 'ImageManipulator'];

export const DOWNLOADS_FOLDER = 'Downloads';

const folderOf = (account: string): Directory => new Directory(Paths.document, 'uploads', account);

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: DeviceFiles = {
  size: async (uri) => new File(uri).size,
  erasePicked: (uri) => remove(new File(uri)),
  async hold(account, { id, uri }) {
    const picked = new File(uri);
    const held = new File(folderOf(account), id + picked.extension);
    folderOf(account).create({ intermediates: true, idempotent: true });
    await picked.copy(held);
    return held.uri;
  },
  locate: async (account, { uri }) => new File(folderOf(account), new File(uri).name).uri,
  release: async (_account, { uri }) => remove(new File(uri)),
  async forget(account) {
    remove(folderOf(account));
    for (const name of [...PICKED_FOLDERS, DOWNLOADS_FOLDER]) remove(new Directory(Paths.cache, name));
    await Image.clearDiskCache();
  },
  send: async ({ uri, posterUri, url, method, headers, fields, signal, onProgress }) =>
    new File(uri)
      .createUploadTask(url, {
        httpMethod: method,
        uploadType: UploadType.MULTIPART,
        // A background session on iOS waits silently for days, where this one fails and offers Retry.
        sessionType: 'foreground',
        fieldName: 'file',
        // The task sends only one file, so a poster goes as text.
        parameters: posterUri ? { ...fields, poster: await new File(posterUri).base64() } : fields,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.((100 * bytesSent) / totalBytes),
      })
      .uploadAsync(),
};
