import { copyFile, mkdir, open, opendir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from './store';

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export async function diskMediaStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    async put(key, path) {
      await copyFile(path, join(folder, key));
      await flush(join(folder, key));
      await flush(folder);
    },
    read: async (key, range) => (await open(join(folder, key))).createReadStream(range),
    remove: (key) => rm(join(folder, key), { force: true }),
    async *list() {
      for await (const { name } of await opendir(folder)) yield name;
    },
  };
}
