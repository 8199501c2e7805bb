import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Settings } from '../lib/settings';
import { isSystemError, storageFailed } from './errors';

const scratchRoot = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'incoming');

async function makeFolder(settings: Settings): Promise<string> {
  if (settings.IN_MEMORY) return mkdtemp(join(tmpdir(), 'pet-social-upload-'));
  await mkdir(scratchRoot(settings), { recursive: true, mode: 0o700 });
  return mkdtemp(join(scratchRoot(settings), 'upload-'));
}

/** Lends a folder in which one upload is received and cleaned, so that it is never held in memory. */
export async function inScratchFolder<Result>(
  settings: Settings,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await makeFolder(settings).catch(storageFailed);
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function lastWrittenAt(folder: string): Promise<number> {
  const paths = [folder, ...(await readdir(folder)).map((name) => join(folder, name))];
  return Math.max(...(await Promise.all(paths.map(async (path) => (await stat(path)).mtimeMs))));
}

/** Removes the folders that a crash left behind. A slow upload can take hours, but keeps writing. */
export async function clearStaleScratch(settings: Settings, before: Date): Promise<void> {
  const root = scratchRoot(settings);
  try {
    for (const name of await readdir(root))
      if ((await lastWrittenAt(join(root, name))) < +before) await rm(join(root, name), { recursive: true });
  } catch (error) {
    // Nothing has been uploaded yet, or an upload ended meanwhile.
    if (!isSystemError(error) || error.code !== 'ENOENT') throw error;
  }
}
