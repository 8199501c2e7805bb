import { changeSentence, type FeedCard, type Page, type PetMention, type SignedPicture } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { groupChanges, type LoggedChange } from '../change-log/read';
import { petMentionColumns } from '../columns/pet';
import { signedPicture } from '../columns/picture';
import { type Db } from '../lib/database/db';
import { newestFirst, readPage, type PageClauses } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import { requireVisiblePet } from '../pets/read';
import { seesOwner } from '../visibility/visibility';

/** The pet's columns lie beside the card's, which PostgreSQL sends much faster than a nested object. */
interface CardRow extends PetMention, Omit<FeedCard, 'id' | 'pet' | 'text' | 'changes'> {
  cardId: string;
  logged: LoggedChange[];
  pictures: (SignedPicture | null)[] | null;
  isShown: boolean;
}

/** A pet's cards do not overlap, so they open in the order in which they change. */
const cardsOf = (petId: Sql, page: PageClauses): Sql =>
  sql`select * from feed_cards c where c.pet_id = ${petId} and ${page.afterCursor} order by c.opened_at desc`;

/**
 * A page's cards can only be of the pets whose newest cards lead it, so the work grows with the number of follows
 * and never with their history.
 */
function followedCards(viewer: Viewer, page: PageClauses): Sql {
  return sql`
    select c.*
    from (
      select f.pet_id from follows f, lateral (${cardsOf(sql`f.pet_id`, page)} limit 1) c
      where f.owner_id = ${viewer.id} ${page.orderAndLimit}) leader,
    lateral (${cardsOf(sql`leader.pet_id`, page)} ${page.limit}) c
    ${page.orderAndLimit}`;
}

function toCard(row: CardRow): FeedCard {
  const { cardId: id, heartCount, hearted, createdAt, updatedAt } = row;
  const changes = groupChanges(row.logged, row.pictures ?? []);
  const text = changes[0] ? changeSentence(row, changes[0]) : '';
  return { id, pet: row, changes, text, heartCount, hearted, createdAt, updatedAt };
}

async function readCards(
  db: Db,
  viewer: Viewer,
  cursor: string | undefined,
  cards: (page: PageClauses) => Sql,
): Promise<Page<FeedCard>> {
  const { items, nextCursor } = await readPage<CardRow>(
    db,
    newestFirst('c.changed_at', 'c.id'),
    cursor,
    (page) => sql`
      select c.id as "cardId", iso(c.first_changed_at) as "createdAt", iso(c.changed_at) as "updatedAt",
             c.changes as logged, c.heart_count as "heartCount",
             c.heart_count > 0 and (select true from hearts where card_id = c.id and owner_id = ${viewer.id}) is not null
               as hearted,
             case when c.photo_ids is not null
               then (select json_agg(${signedPicture(viewer, sql`photo`)}) from unnest(c.photo_ids) photo) end as pictures,
             ${petMentionColumns(viewer)}, (select ${seesOwner(viewer, 'o')} from owners o where o.id = p.owner_id) as "isShown", ${page.position}
      from (${cards(page)}) c, lateral (select * from pets where id = c.pet_id offset 0) p
      ${page.orderAndLimit}`,
    ({ isShown }) => isShown,
  );
  return { items: items.map(toCard), nextCursor };
}

export function listFeed(db: Db, viewer: Viewer, cursor?: string): Promise<Page<FeedCard>> {
  return readCards(db, viewer, cursor, (page) => followedCards(viewer, page));
}

export async function listPetUpdates(db: Db, viewer: Viewer, petId: string, cursor?: string): Promise<Page<FeedCard>> {
  await requireVisiblePet(db, viewer, petId);
  return readCards(db, viewer, cursor, (page) => sql`${cardsOf(sql`${petId}`, page)} ${page.limit}`);
}
