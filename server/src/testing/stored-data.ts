import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import type { MediaStore } from '../lib/media-store/store';

/** Every row of every table in these schemas, as sorted lines of JSON. */
export async function everyRow(db: Db, ...schemas: string[]): Promise<Record<string, string[]>> {
  const tables = await db.all<{ name: string }>(sql`
    select oid::regclass::text as name from pg_class
    where relkind = 'r' and relnamespace::regnamespace::text = any (${schemas})`);
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.query({ text: `select row_to_json(r.*)::text as line from ${name} r` });
    rowsByTable[name] = rows.map(({ line }) => line).sort();
  }
  return rowsByTable;
}

/** The hash of every file in the store, by its key. */
export async function everyFile(media: MediaStore): Promise<Record<string, string>> {
  const entry = async (key: string): Promise<string[]> => [key, hash('sha256', await buffer(await media.read(key)))];
  return Object.fromEntries(await Readable.from(media.list()).map(entry).toArray());
}
