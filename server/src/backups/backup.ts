import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { Db } from '../lib/database/db';
import type { Area } from '../lib/http/serve';
import type { Services } from '../lib/services';
import { StartupError } from '../lib/startup-error';
import { fileKeys } from '../files/keys';
import { withoutSweeping } from '../files/sweep';
import * as format from './format';
import { appliedMigrations, listTables } from './tables';

/** Scheduled jobs come round again by themselves. */
const UNFINISHED_JOBS = `
  select name, data from pgboss.job
  where state <= 'active' and name not like '__pgboss__%' and name not in (select name from pgboss.schedule)`;

/** Answers how many rows it wrote. */
async function writeRows(tx: Db, query: string, file: string): Promise<number> {
  let count = 0;
  async function* batches(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await tx.query({ text: `fetch ${format.ROW_BATCH_SIZE} from backup_rows` });
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }

  await tx.query({ text: `declare backup_rows cursor for select row_to_json(r.*)::text as line from (${query}) r` });
  await writeFile(file, batches(), { flush: true });
  await tx.query({ text: 'close backup_rows' });
  return count;
}

/** Every table is read as it stood at one moment. */
function writeRecords(db: Db, folder: string): Promise<Pick<format.Manifest, 'migrations' | 'rowCounts'>> {
  return db.transaction(async (tx) => {
    await tx.query({ text: 'set transaction isolation level repeatable read, read only' });
    const rowCounts: Record<string, number> = {};
    for (const { name, columns } of await listTables(tx)) {
      rowCounts[name] = await writeRows(tx, `select ${columns} from ${name}`, format.tableFile(folder, name));
    }
    rowCounts[format.JOBS_TABLE] = await writeRows(tx, UNFINISHED_JOBS, format.tableFile(folder, format.JOBS_TABLE));
    return { migrations: await appliedMigrations(tx), rowCounts };
  });
}

/** Copies the files of the media rows in the backup. One that the store has lost does not stop the rest. */
async function copyFiles({ media, log }: Services, folder: string): Promise<{ copied: number; unread: number }> {
  const tally = { copied: 0, unread: 0 };
  async function copy(key: string): Promise<void> {
    const bytes = await media.read(key).catch((err) => log.warn({ err, key }, 'A file could not be backed up'));
    if (bytes) await writeFile(join(format.mediaFolder(folder), key), bytes, { flush: true });
    tally[bytes ? 'copied' : 'unread']++;
  }

  await Readable.from(format.linesOf(format.tableFile(folder, 'media')))
    .flatMap((line) => fileKeys(JSON.parse(line).storage_key))
    .forEach(copy, { concurrency: format.FILE_CONCURRENCY });
  return tally;
}

export async function backUp(services: Services, chosenFolder?: string): Promise<string> {
  const createdAt = services.clock().toISOString();
  const folder = chosenFolder ?? join(services.settings.DATA_DIR, 'backups', createdAt.replaceAll(':', '-'));
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new StartupError(`${folder} is not empty. Name a new folder for the backup.`);
  }
  for (const part of [format.recordsFolder(folder), format.mediaFolder(folder)]) {
    await mkdir(part, { recursive: true, mode: 0o700 });
  }

  return withoutSweeping(services, async () => {
    const records = await writeRecords(services.db, folder);
    const { copied, unread } = await copyFiles(services, folder);
    const manifest: format.Manifest = { createdAt, ...records, fileCount: copied };
    await writeFile(format.manifestFile(folder), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
    const report = `Backed up ${format.describeContents(manifest)} to ${folder}`;
    if (unread > 0) throw new StartupError(`${report}, but ${unread} media files could not be read and are missing.`);
    return report;
  });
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
