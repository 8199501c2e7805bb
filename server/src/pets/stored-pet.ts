import type { PetPatch, PetProfile } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { notYours } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { COUNT_COLUMNS, DETAIL_COLUMNS, BASIC_COLUMNS } from '../columns/pet';
import { requireVisiblePet } from './read';

export type PetFields = Pick<PetProfile, keyof PetPatch>;

export interface StoredPet extends PetFields, NonNullable<PetProfile['ownerOnly']> {
  id: string;
  ownerId: string;
  followerCount: number;
  updatedAt: Date;
  cardOpenedAt: Date | null;
  lastFollowedAt: Date | null;
  quietUntil: Date | null;
}

/** Locks the viewer's own pet until the transaction ends. Anyone else's is refused. */
export async function lockOwnPet(tx: Db, viewer: Viewer, petId: string): Promise<StoredPet> {
  const pet = await tx.first<StoredPet>(sql`
    select ${BASIC_COLUMNS}, ${DETAIL_COLUMNS}, ${COUNT_COLUMNS},
           p.follower_count as "followerCount", p.updated_at as "updatedAt",
           p.card_opened_at as "cardOpenedAt", p.last_followed_at as "lastFollowedAt", p.quiet_until as "quietUntil"
    from pets p where p.id = ${petId} and p.owner_id = ${viewer.id}
    for no key update`);
  if (pet) return pet;
  await requireVisiblePet(tx, viewer, petId);
  throw notYours('pet');
}
