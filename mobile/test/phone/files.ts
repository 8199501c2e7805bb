// The native side of the file system, the picker, the manipulator and the video player, on expo-file-system's in-memory disk.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { phoneFetch } from './network';
import { askPermission } from './permissions';
import { phone } from './state';

// The package ships this for jest-expo, but its `exports` leave it out.
const disk = require(require.resolve('expo-file-system/package.json').replace('package.json', 'mocks/FileSystem'));
const PICTURE = readFileSync(`${__dirname}/../../assets/favicon.png`);
const { SharedObject } = globalThis.expo;

export const eraseDisk = disk.__resetMockFileSystem;

/** Writes a small picture where a native module would leave its output. */
export function cacheFile(folder: string, extension: string): string {
  const file = new disk.FileSystemFile(`${disk.cacheDirectory}${folder}/${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(new Uint8Array(PICTURE));
  return file.uri;
}

/** Every file on the disk, from its root. */
export function storedFiles(folders = [disk.cacheDirectory, disk.documentDirectory]): string[] {
  return folders
    .flatMap((folder) => new disk.FileSystemDirectory(folder).listAsRecords())
    .flatMap(({ uri, isDirectory }) => (isDirectory ? storedFiles([uri]) : uri.replace('file:///mock/', '')));
}

/** The text fields of each upload. */
export const sentFields: object[] = [];

class FileSystemUploadTask extends SharedObject {
  request = new AbortController();

  async start(url, file, { httpMethod, headers, fieldName, parameters = {} }) {
    sentFields.push(parameters);
    const body = new FormData();
    for (const [name, value] of Object.entries(parameters)) body.set(name, value);
    body.set(fieldName, new Blob([await file.bytes()]), file.name);
    const response = await phoneFetch(url, { method: httpMethod, headers, body, signal: this.request.signal });
    return { status: response.status, body: await response.text(), headers: {} };
  }

  cancel() {
    this.request.abort();
  }
}

/** The sizes that the manipulator was asked to save. Every photo decodes as a phone camera's, upright. */
export const savedPictures: object[] = [];

function manipulate() {
  let size = { width: 3024, height: 4032 };
  const context = {
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release() {},
      async saveAsync({ format }) {
        savedPictures.push({ ...size, format });
        return { ...size, uri: cacheFile('ImageManipulator', format) };
      },
    }),
    release() {},
  };
  return context;
}

class VideoPlayer extends SharedObject {
  async replaceAsync({ uri }) {
    this.uri = uri;
  }

  async generateThumbnailsAsync() {
    return this.uri ? [new SharedObject()] : [];
  }
}

const launchPicker = async (options) => ({ canceled: false, assets: await phone.picker(options) });

export const FILE_MODULES = {
  FileSystem: { ...disk, FileSystemUploadTask },
  ExpoImageManipulator: { manipulate },
  ExpoVideo: { VideoPlayer },
  ExponentImagePicker: {
    requestMediaLibraryPermissionsAsync: () => askPermission('photos'),
    requestCameraPermissionsAsync: () => askPermission('camera'),
    launchImageLibraryAsync: launchPicker,
    launchCameraAsync: launchPicker,
    async getPendingResultAsync() {
      const assets = phone.pendingAssets;
      phone.pendingAssets = null;
      return assets && { canceled: false, assets };
    },
  },
};
