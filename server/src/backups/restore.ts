import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import { LONG_WORK_SECONDS, type Db } from '../lib/database/db';
import { openDatabase } from '../lib/database/open';
import { openJobQueue, type Job, type JobQueue } from '../lib/jobs';
import { openMediaStore } from '../lib/media-store/open';
import type { Settings } from '../lib/settings';
import { StartupError } from '../lib/startup-error';
import { MIGRATIONS_DIR } from '../paths';
import * as format from './format';
import { appliedMigrations, listTables } from './tables';

const damaged = (what: string): StartupError => new StartupError(`The backup is incomplete: ${what}.`);

async function readManifest(folder: string): Promise<format.Manifest> {
  const manifest = await readFile(format.manifestFile(folder), 'utf8')
    .then((text) => format.manifestSchema.parse(JSON.parse(text)))
    .catch((cause) => {
      throw new StartupError(`${folder} does not hold a finished backup.`, { cause });
    });
  const known = await readdir(MIGRATIONS_DIR);
  if (!manifest.migrations.every((name) => known.includes(`${name}.sql`))) {
    throw new StartupError('A newer release made this backup. Upgrade, then restore it.');
  }
  return manifest;
}

async function requireUnused(db: Db, manifest: format.Manifest): Promise<void> {
  const isAhead = (await appliedMigrations(db)).length > manifest.migrations.length;
  if (isAhead || (await db.run(sql`select from accounts limit 1`))) {
    throw new StartupError('This database is already in use. Restore into a new DATA_DIR or an empty database.');
  }
}

async function restoreFiles(settings: Settings, folder: string, { fileCount }: format.Manifest): Promise<void> {
  const source = format.mediaFolder(folder);
  const keys = await readdir(source);
  if (keys.length < fileCount) throw damaged(`it has ${keys.length} of its ${fileCount} media files`);
  const media = await openMediaStore(settings);
  await Readable.from(keys).forEach((key) => media.put(key, join(source, key)), {
    concurrency: format.FILE_CONCURRENCY,
  });
}

async function* batchesOf(folder: string, table: string, { rowCounts }: format.Manifest): AsyncGenerator<string[]> {
  let batch: string[] = [];
  let count = 0;
  for await (const line of format.linesOf(format.tableFile(folder, table))) {
    count++;
    if (batch.push(line) < format.ROW_BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (count !== rowCounts[table]) throw damaged(`${table} has ${count} of its ${rowCounts[table]} rows`);
  yield batch;
}

/** Tables refer to each other in circles, so their foreign keys are dropped, and checked as they are put back. */
async function restoreTables(tx: Db, folder: string, manifest: format.Manifest): Promise<void> {
  const execute = (text: string, ...values: string[]): Promise<unknown> => tx.query({ text, values });
  const foreignKeys = await tx.all<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
           format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace order by oid`);
  for (const { drop } of foreignKeys) await execute(drop);
  for (const { name, columns } of await listTables(tx)) {
    // The rows already hold the counts that triggers keep.
    await execute(`truncate ${name}; alter table ${name} disable trigger user`);
    const insert = `insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, $1)`;
    for await (const lines of batchesOf(folder, name, manifest)) await execute(insert, `[${lines.join()}]`);
    await execute(`alter table ${name} enable trigger user; analyze ${name}`);
  }
  for (const { add } of foreignKeys) await execute(add);
}

async function restoreJobs(
  tx: Db,
  queue: JobQueue,
  jobs: Job[],
  folder: string,
  manifest: format.Manifest,
): Promise<void> {
  for await (const lines of batchesOf(folder, format.JOBS_TABLE, manifest)) {
    for (const { name, data } of lines.map((line) => JSON.parse(line))) {
      const job = jobs.find((each) => each.name === name);
      if (!job) throw new StartupError(`The backup holds a job that this release cannot run: ${name}.`);
      await queue.enqueue(tx, job, data);
    }
  }
}

/**
 * Loads a backup into the schema that it was made from. The server's next start applies any later migrations.
 * The records are one transaction, so a restore that fails can be run again.
 */
export async function restore(settings: Settings, log: Logger, jobs: Job[], folder: string): Promise<string> {
  const manifest = await readManifest(folder);
  const { db, close } = await openDatabase(settings, log, manifest.migrations);
  let queue: JobQueue | undefined;
  try {
    await requireUnused(db, manifest);
    await restoreFiles(settings, folder, manifest);
    const opened = (queue = await openJobQueue(db, jobs, log));
    await db.allowingSeconds(LONG_WORK_SECONDS).transaction(async (tx) => {
      await restoreTables(tx, folder, manifest);
      await restoreJobs(tx, opened, jobs, folder, manifest);
    });
  } catch (cause) {
    throw cause instanceof StartupError ? cause : new StartupError(`The restore failed. ${String(cause)}`, { cause });
  } finally {
    await queue?.stop();
    await close();
  }
  return `Restored ${format.describeContents(manifest)}, as they were at ${manifest.createdAt}`;
}
