import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where the bytes of photos and videos are kept. Keys are flat file names, each written once. */
export interface MediaStore {
  /** Stores the file at `path`, and resolves only when it would survive a power cut. */
  put(key: string, path: string): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** A key that is already gone is no error. */
  remove(key: string): Promise<void>;
  list(): AsyncIterable<string>;
}
