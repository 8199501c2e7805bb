import { canBeCover, nextCover, type CoverCandidate } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { invalid } from '../lib/http/errors';

const CANDIDATE_COLUMNS = sql`id, kind, purpose, iso(created_at) as "createdAt"`;

/** Refuses an id that is not a photo in this pet's gallery, naming the field that held it. */
export async function requireGalleryPhoto(db: Db, petId: string, mediaId: string, field: string): Promise<void> {
  const media = await db.first<CoverCandidate>(sql`
    select ${CANDIDATE_COLUMNS} from media where id = ${mediaId} and pet_id = ${petId}`);
  if (!media || !canBeCover(media)) throw invalid(field, "Choose a photo from this pet's gallery.");
}

/** Only the newest item of each sort can win, so the rest are not fetched. */
export async function nextCoverId(tx: Db, petId: string): Promise<string | null> {
  const newest = await tx.all<CoverCandidate>(sql`
    select distinct on (kind, purpose) ${CANDIDATE_COLUMNS} from media where pet_id = ${petId}
    order by kind, purpose, created_at desc, id desc`);
  return nextCover(newest)?.id ?? null;
}
