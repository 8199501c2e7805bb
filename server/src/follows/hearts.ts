import type { HeartState, OwnerSummary, Page } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockViewer, ownersOfPets } from '../lib/database/locks';
import { conflict, found, notYours } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { listMembers } from './followers';
import { announceReaction } from './reactions';

interface Card extends HeartState {
  petId: string;
  petOwnerId: string;
  following: boolean;
}

const ownerOfCard = (cardId: string): Sql => ownersOfPets(sql`select pet_id from feed_cards where id = ${cardId}`);

async function readCard(db: Db, viewer: Viewer, cardId: string): Promise<Card> {
  const card = await db.first<Card>(sql`
    select p.id as "petId", p.owner_id as "petOwnerId", c.heart_count as "heartCount",
           exists (select from hearts where card_id = c.id and owner_id = ${viewer.id}) as hearted,
           exists (select from follows where pet_id = p.id and owner_id = ${viewer.id}) as following
    from feed_cards c join pets p on p.id = c.pet_id ${joinVisibleOwner(viewer)} where c.id = ${cardId}`);
  return found(card, 'update');
}

export function giveHeart(outer: Services, viewer: Viewer, cardId: string): Promise<HeartState> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    await lockViewer(tx, viewer, ownerOfCard(cardId));
    const { petId, petOwnerId, following, hearted } = await readCard(tx, viewer, cardId);
    if (petOwnerId === viewer.id) throw conflict('own_pet', 'You cannot give your own pet a heart.');
    if (!hearted) {
      if (!following) throw conflict('not_following', 'Follow this pet to give it a heart.');
      await tx.run(
        sql`insert into hearts (card_id, owner_id, created_at) values (${cardId}, ${viewer.id}, ${viewer.now})`,
      );
      await announceReaction(services, viewer, { kind: 'heart', subjectId: cardId, petId, petOwnerId });
    }
    return readCard(tx, viewer, cardId);
  });
}

export function removeHeart(db: Db, viewer: Viewer, cardId: string): Promise<HeartState> {
  return db.transaction(async (tx) => {
    await lockViewer(tx, viewer, ownerOfCard(cardId));
    await tx.run(sql`delete from hearts where card_id = ${cardId} and owner_id = ${viewer.id}`);
    return readCard(tx, viewer, cardId);
  });
}

export async function listHearts(db: Db, viewer: Viewer, cardId: string, cursor?: string): Promise<Page<OwnerSummary>> {
  const { petOwnerId } = await readCard(db, viewer, cardId);
  if (petOwnerId !== viewer.id) throw notYours('pet');
  return listMembers(db, viewer, sql`select * from hearts where card_id = ${cardId}`, cursor);
}

/** Takes a hidden member's hearts out of their cards' counts, or puts them back. */
export async function pauseHearts(tx: Db, ownerId: string, paused: boolean): Promise<void> {
  await tx.run(sql`
    with moved as (update hearts set paused = ${paused} where owner_id = ${ownerId} and paused <> ${paused} returning card_id)
    update feed_cards set heart_count = heart_count + ${paused ? -1 : 1} where id = any (array(select card_id from moved))`);
}

/** For a block, so that a card's count stays equal to its list. */
export async function removeHeartsGiven(tx: Db, fromId: string, toId: string): Promise<void> {
  await tx.run(sql`
    delete from hearts h using feed_cards c join pets p on p.id = c.pet_id
    where h.owner_id = ${fromId} and c.id = h.card_id and p.owner_id = ${toId}`);
}
