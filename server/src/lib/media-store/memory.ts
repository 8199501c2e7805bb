import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { MediaStore } from './store';

export function memoryMediaStore(): MediaStore {
  const files = new Map<string, Buffer>();
  return {
    async put(key, path) {
      files.set(key, await readFile(path));
    },
    async read(key, range) {
      const bytes = files.get(key);
      if (!bytes) throw new Error(`No file is stored as ${key}`);
      return Readable.from(range ? bytes.subarray(range.start, range.end + 1) : bytes);
    },
    async remove(key) {
      files.delete(key);
    },
    async *list() {
      yield* files.keys();
    },
  };
}
