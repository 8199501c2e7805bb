import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { ApiError } from '../api-error';
import { DOWNLOADS_FOLDER } from './files';

/** Streams a file to the cache, and opens the share sheet, where the member chooses a place for it. */
export async function download(url: string, name: string): Promise<void> {
  const folder = new Directory(Paths.cache, DOWNLOADS_FOLDER);
  folder.create({ idempotent: true });
  const { uri } = await File.downloadFileAsync(url, new File(folder, name), { idempotent: true }).catch((cause) => {
    const detail = 'The download broke off. Check your connection and your phone’s free space, and try again.';
    throw new ApiError({ status: 0, code: 'download_failed', detail }, { cause });
  });
  await Sharing.shareAsync(uri);
}
