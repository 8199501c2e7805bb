import { PREVIEW_SIZES } from '@pet-social/domain';
import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import sql from 'sql-template-tag';
import type { Services } from '../lib/services';
import type { CleanFile, MediaPurpose } from './clean-file';
import { inKilobytes, UPLOADED_KILOBYTES } from './limits';
import { previewPath } from './previews';
import { previewKey } from '../files/keys';
import { storageFailed } from '../files/errors';
import { MAX_UPLOAD_HOURS, queueFileSweep } from '../files/sweep';

interface MediaRow {
  id: string;
  ownerId: string;
  petId: string | null;
  purpose: MediaPurpose;
  caption?: string | null;
}

/** Returns false if the id is taken. */
type InsertRow = (inTransaction: Services, row: MediaRow) => Promise<boolean>;

/**
 * Stores a file, then lets `record` insert its row. The file is listed as discarded until that row commits,
 * so neither an error nor a crash can leave it behind.
 */
export async function keepFile<Result>(
  services: Services,
  file: CleanFile,
  record: (insertRow: InsertRow) => Promise<Result>,
): Promise<Result> {
  const { db, media, clock } = services;
  const key = randomUUID();
  const { size } = await stat(file.path);

  const insertRow: InsertRow = async ({ db: tx, rateLimiter }, row) => {
    const inserted = await tx.run(sql`
      insert into media
        (id, owner_id, pet_id, purpose, kind, storage_key, content_type, size_bytes, duration_sec, blur, caption,
         created_at)
      values (${row.id}, ${row.ownerId}, ${row.petId}, ${row.purpose}, ${file.kind}, ${key}, ${file.contentType},
              ${size}, ${file.durationSec}, ${file.blur}, ${row.caption ?? null}, ${clock()})
      on conflict (id) do nothing`);
    if (!inserted) return false;
    await rateLimiter.spend(UPLOADED_KILOBYTES, row.ownerId, inKilobytes(size));
    const claimed = await tx.run(sql`delete from discarded_files where storage_key = ${key} and due_at > ${clock()}`);
    if (!claimed) storageFailed(new Error('The store took so long that the file may have been swept'));
    return true;
  };

  await db.run(sql`insert into discarded_files values (${key}, ${addHours(clock(), MAX_UPLOAD_HOURS)})`);
  try {
    await media.put(key, file.path).catch(storageFailed);
    for (const preview of PREVIEW_SIZES)
      await media.put(previewKey(key, preview), previewPath(file.folder, preview)).catch(storageFailed);
    return await record(insertRow);
  } finally {
    const unclaimed = await db.run(sql`update discarded_files set due_at = default where storage_key = ${key}`);
    if (unclaimed) await queueFileSweep(services);
  }
}
