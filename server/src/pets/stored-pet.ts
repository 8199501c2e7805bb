import { PET_FIELD_NAMES, type PetProfile, type PetValues } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockingId } from '../lib/database/locks';
import { notYours } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { OWNER_ONLY_COLUMNS } from '../columns/pet';
import { fieldColumns } from '../columns/pet-fields';
import { requireVisiblePet } from './read';

export interface StoredPet extends PetValues, NonNullable<PetProfile['ownerOnly']> {
  id: string;
  ownerId: string;
  followerCount: number;
  updatedAt: Date;
  cardOpenedAt: Date | null;
  lastFollowedAt: Date | null;
  quietUntil: Date | null;
}

export const STORED_PET_COLUMNS = sql`
  p.id, p.owner_id as "ownerId", ${fieldColumns(PET_FIELD_NAMES)}, ${OWNER_ONLY_COLUMNS},
  p.follower_count as "followerCount", p.updated_at as "updatedAt",
  p.card_opened_at as "cardOpenedAt", p.last_followed_at as "lastFollowedAt", p.quiet_until as "quietUntil"`;

/** Reads the viewer's own pet, which nothing else can change until the transaction ends. Anyone else's is an error. */
export async function lockOwnPet(tx: Db, viewer: Viewer, petId: string): Promise<StoredPet> {
  const pet = await tx.first<StoredPet>(sql`
    select ${STORED_PET_COLUMNS} from pets p
    where p.id = ${petId} and p.owner_id = ${await lockingId(tx, viewer.id)} for no key update`);
  if (pet) return pet;
  await requireVisiblePet(tx, viewer, petId);
  throw notYours('pet');
}
