import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { Db } from '../lib/database/db';
import { freeBytes, RESERVE_BYTES } from '../lib/disk';
import type { Area } from '../lib/http/serve';
import type { Services } from '../lib/services';
import type { Settings } from '../lib/settings';
import { StartupError } from '../lib/startup-error';
import { writtenKeys } from '../files/keys';
import { withoutSweeping } from '../files/sweep';
import * as format from './format';
import { readFromCopies, readInTransaction } from './snapshot';
import { JSON_BYTES_PER_STORED_BYTE, measureData, requireSpace } from './space';
import { appliedMigrations } from './tables';

/** Returns how many rows of each table it wrote. */
async function writeRecords(db: Db, folder: string, read: typeof readFromCopies): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};
  await read(db, async (table, batches) => {
    let count = 0;
    async function* text(): AsyncGenerator<string> {
      for await (const lines of batches) {
        requireSpace(folder, 0);
        count += lines.length;
        yield lines.map((line) => `${line}\n`).join('');
      }
    }
    await writeFile(format.tableFile(folder, table), text(), { flush: true });
    rowCounts[table] = count;
  });
  return rowCounts;
}

/** Copies the files of the media rows in the backup. One that the store has lost does not stop the rest. */
async function copyFiles({ media, log }: Services, folder: string): Promise<{ copied: number; unread: number }> {
  const tally = { copied: 0, unread: 0 };
  async function copy(key: string): Promise<void> {
    requireSpace(folder, 0);
    const bytes = await media.read(key).catch((err) => log.warn({ err, key }, 'A file could not be backed up'));
    if (bytes) await writeFile(join(format.mediaFolder(folder), key), bytes, { flush: true });
    tally[bytes ? 'copied' : 'unread']++;
  }

  await Readable.from(format.linesOf(format.tableFile(folder, 'media')))
    .flatMap((line) => writtenKeys(JSON.parse(line)))
    .forEach(copy, { concurrency: format.FILE_CONCURRENCY });
  return tally;
}

/** Where the embedded database's disk has no room for copies, a backup to another disk matters more than requests. */
function usesCopies({ DATABASE_URL, DATA_DIR }: Settings, tableBytes: number): boolean {
  return !DATABASE_URL && freeBytes(DATA_DIR) - tableBytes >= RESERVE_BYTES;
}

async function writeBackup(
  services: Services,
  folder: string,
  createdAt: string,
): Promise<[format.Manifest, unread: number]> {
  const { db, settings } = services;
  const { tableBytes, mediaBytes } = await measureData(db);
  const copies = usesCopies(settings, tableBytes);
  requireSpace(folder, tableBytes * JSON_BYTES_PER_STORED_BYTE + Math.max(mediaBytes, copies ? tableBytes : 0));
  for (const part of [format.recordsFolder(folder), format.mediaFolder(folder)]) {
    await mkdir(part, { recursive: true, mode: 0o700 });
  }
  const migrations = await appliedMigrations(db);
  const rowCounts = await writeRecords(db, folder, copies ? readFromCopies : readInTransaction);
  const { copied, unread } = await copyFiles(services, folder);
  const manifest = { createdAt, migrations, rowCounts, fileCount: copied };
  await writeFile(format.manifestFile(folder), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
  return [manifest, unread];
}

export async function backUp(services: Services, chosenFolder?: string): Promise<string> {
  const createdAt = services.clock().toISOString();
  const folder = chosenFolder ?? join(services.settings.DATA_DIR, 'backups', createdAt.replaceAll(':', '-'));
  const existed = existsSync(folder);
  if (existed && (await readdir(folder)).length > 0) {
    throw new StartupError(`${folder} is not empty. Name a new folder for the backup.`);
  }

  const [manifest, unread] = await withoutSweeping(services, () =>
    writeBackup(services, folder, createdAt).catch(async (cause) => {
      // A folder that the operator made stays, since it may be a mount point.
      const parts = [format.recordsFolder, format.mediaFolder, format.manifestFile].map((part) => part(folder));
      for (const path of existed ? parts : [folder]) await rm(path, { recursive: true, force: true, maxRetries: 3 });
      if (cause instanceof StartupError) throw cause;
      throw new StartupError(`The backup failed, and what it wrote was removed. ${String(cause)}`, { cause });
    }),
  );
  const report = `Backed up ${format.describeContents(manifest)} to ${folder}`;
  if (unread > 0) throw new StartupError(`${report}, but ${unread} media files could not be read and are missing.`);
  return report;
}

export const backups: Area = {
  commands: [
    {
      name: 'backup',
      summary: 'copy all records and media into a folder',
      arguments: [{ usage: '[folder]', summary: 'new or empty; by default in DATA_DIR/backups', isPath: true }],
      run: backUp,
    },
  ],
};
