import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { disk, Paths, tasks } from 'expo-file-system';
import { forgetAccount } from '../account';
import { useConnection } from '../connection';
import { useSession } from '../session';
import { discardUploads, retryUpload, runUploads, startUpload, useUploadProgress, useUploads } from './upload-queue';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-file-system', () => {
  const disk = new Set();
  const tasks = [];
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
      this.extension = this.name.slice(this.name.lastIndexOf('.'));
      this.exists = [...disk].some((path) => path.startsWith(this.uri));
    }
    create() {}
    copy = async ({ uri }) => void disk.add(uri);
    delete = () => disk.forEach((path) => path.startsWith(this.uri) && disk.delete(path));
    createUploadTask = (url, options) => ({
      uploadAsync: () =>
        new Promise((resolve, reject) => {
          options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
          const answer = (status, body) => resolve({ status, body: JSON.stringify(body) });
          tasks.push({ uri: this.uri, url, ...options, answer });
        }),
    });
  }
  return { File: Entry, Directory: Entry, Paths: {}, UploadType: { MULTIPART: 1 }, disk, tasks };
});

const MOSS = { token: 'moss-token', authUserId: 'moss', needsSetup: false };
const FERN = { token: 'fern-token', authUserId: 'fern', needsSetup: false };
const PHOTO = { id: 'photo-1', kind: 'photo', uri: 'file:///cache/picked.jpg', petId: 'pet-1', purpose: 'gallery' };

const onUploaded = jest.fn();
runUploads(onUploaded);

const states = () => useUploads.getState().uploads.map(({ state }) => state);
const expectStates = (...expected) => waitFor(() => expect(states()).toEqual(expected));
const problem = (status, detail) => ({ type: 'about:blank', title: '', status, code: 'any', detail });

async function nextTask() {
  await waitFor(() => expect(tasks).toHaveLength(1));
  return tasks.pop();
}

beforeEach(async () => {
  Paths.document = 'file:///documents';
  await forgetAccount(MOSS);
  disk.clear();
  onUploaded.mockClear();
  useConnection.setState('online', true);
  useSession.setState({ session: MOSS });
});

it('sends a held copy as a form, shows its progress, then lets the copy go', async () => {
  await startUpload(PHOTO);
  const task = await nextTask();
  expect(task).toMatchObject({
    uri: 'file:///documents/uploads/moss/photo-1.jpg',
    url: 'http://127.0.0.1:4000/pets/pet-1/media',
    httpMethod: 'POST',
    fieldName: 'file',
    parameters: { id: 'photo-1', purpose: 'gallery' },
    headers: { Authorization: 'Bearer moss-token' },
  });
  task.onProgress({ bytesSent: 1, totalBytes: 4 });
  expect(useUploadProgress.getState()).toEqual({ id: 'photo-1', percent: 25 });

  task.answer(201, { id: 'photo-1' });
  await expectStates();
  expect(onUploaded).toHaveBeenCalledWith({ id: 'photo-1' }, undefined);
  expect(disk.size).toBe(0);
});

it('keeps a failed upload for its own account when the app is opened again, and retries under the same id', async () => {
  await startUpload(PHOTO);
  await nextTask();
  useConnection.setState('offline', true);
  await expectStates('failed');

  useSession.setState({ session: FERN });
  expect(states()).toEqual([]);
  // An update moves an iOS app's folder.
  Paths.document = 'file:///moved';
  useSession.setState({ session: MOSS });
  await expectStates('failed');

  useConnection.setState('online', true);
  retryUpload('photo-1');
  const task = await nextTask();
  expect(task).toMatchObject({ uri: 'file:///moved/uploads/moss/photo-1.jpg', parameters: { id: 'photo-1' } });
  task.answer(201, { id: 'photo-1' });
  await expectStates();
});

it('tells a full server from a bad file, and goes on to the next upload', async () => {
  await startUpload(PHOTO);
  await startUpload({ ...PHOTO, id: 'photo-2' });
  (await nextTask()).answer(507, problem(507, 'No room.'));
  (await nextTask()).answer(400, problem(400, 'Damaged.'));
  await expectStates('failed', 'refused');
  expect(useUploads.getState().uploads.map(({ reason }) => reason)).toEqual(['No room.', 'Damaged.']);
});

it('holds an entry’s photo until there is a connection, and can cancel it', async () => {
  useConnection.setState('offline', true);
  await startUpload({ ...PHOTO, slot: { field: 'mediaId', recordId: 'bath', name: 'First bath' } });
  expect(tasks).toEqual([]);
  useConnection.setState('online', true);
  const { signal } = await nextTask();
  discardUploads(() => true);
  expect([signal.aborted, states(), disk.size]).toEqual([true, [], 0]);
});

it('erases waiting files at log-out', async () => {
  await startUpload(PHOTO);
  await nextTask();
  await forgetAccount(MOSS);
  expect([states(), disk.size, await AsyncStorage.getItem('moss/uploads')]).toEqual([[], 0, null]);
});
