import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';

// A backup is a folder: each table as lines of JSON, the media files, and a manifest that is written last.
// Plain JSON moves between PostgreSQL versions, which neither a dump nor the embedded database's own files do.

const plainName = z.string().regex(/^\w[\w.-]*$/);

export const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  /** The schema that the rows belong to. */
  migrations: z.array(plainName),
  rowCounts: z.record(plainName, z.int()),
  fileCount: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Unfinished jobs are kept like a table of this name. */
export const JOBS_TABLE = 'pgboss.job';

export const manifestFile = (folder: string): string => join(folder, 'manifest.json');
export const recordsFolder = (folder: string): string => join(folder, 'records');
export const tableFile = (folder: string, table: string): string => join(recordsFolder(folder), `${table}.jsonl`);
export const mediaFolder = (folder: string): string => join(folder, 'media');

export const ROW_BATCH_SIZE = 2000;
export const FILE_CONCURRENCY = 8;

export function describeContents({ rowCounts, fileCount }: Manifest): string {
  return `${rowCounts.owners} owners, ${rowCounts.pets} pets and ${fileCount} media files`;
}

/** Not `readline`, which on Node 24 also ends a line at U+2028, and that can be in a member's text. */
export async function* linesOf(file: string): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of createReadStream(file, 'utf8')) {
    const lines = `${unfinished}${chunk}`.split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
  if (unfinished) yield unfinished;
}
