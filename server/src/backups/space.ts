// A backup must not fill a disk: its size is estimated first, and the disk is watched while it is written.
import { formatMegabytes } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { freeBytes, RESERVE_BYTES } from '../lib/disk';
import { StartupError } from '../lib/startup-error';

/** Ids and times are longer as text, and each line names its columns. */
export const JSON_BYTES_PER_STORED_BYTE = 3;
const THUMBNAIL_BYTES = 50_000;

export function measureData(db: Db): Promise<{ tableBytes: number; mediaBytes: number }> {
  return db.one(sql`
    select (select sum(pg_table_size(oid))::bigint from pg_class
            where relkind = 'r' and relnamespace = 'public'::regnamespace) as "tableBytes",
           (select coalesce(sum(size_bytes + ${THUMBNAIL_BYTES}::bigint), 0)::bigint from media) as "mediaBytes"`);
}

export function requireSpace(folder: string, bytes: number): void {
  const free = freeBytes(folder);
  if (free - bytes >= RESERVE_BYTES) return;
  const [needed, left] = [bytes + RESERVE_BYTES, free].map(formatMegabytes);
  throw new StartupError(
    `There is not enough room in ${folder}: the backup needs about ${needed} free, and there is ${left}. ` +
      'Free some space, or name a folder on another disk.',
  );
}
