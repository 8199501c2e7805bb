import { changeSentence, type FeedCard, type Page, type PetMention, type SignedPicture } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { groupChanges, type LoggedChange } from '../change-log/read';
import { petMentionColumns } from '../columns/pet';
import { signedPicture } from '../columns/picture';
import { type Db } from '../lib/database/db';
import { createPageReader, type PageReader } from '../lib/database/page-reader';
import { newestFirst, readPage, type PageClauses } from '../lib/database/paging';
import type { Services } from '../lib/services';
import type { Audience, Viewer } from '../lib/viewer';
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
function followedCards(viewer: Audience, page: PageClauses): Sql {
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

const LATEST_CHANGE_FIRST = newestFirst('c.changed_at', 'c.id');

function selectCards(viewer: Audience, page: PageClauses, cards: Sql): Sql {
  return sql`
    select c.id as "cardId", iso(c.first_changed_at) as "createdAt", iso(c.changed_at) as "updatedAt",
           c.changes as logged, c.heart_count as "heartCount",
           c.heart_count > 0 and (select true from hearts where card_id = c.id and owner_id = ${viewer.id}) is not null
             as hearted,
           case when c.photo_ids is not null
             then (select json_agg(${signedPicture(viewer, sql`photo`)}) from unnest(c.photo_ids) photo) end as pictures,
           (select ${seesOwner(viewer, 'o')} from owners o where o.id = p.owner_id) as "isShown",
           ${petMentionColumns(viewer)}, ${page.position}
    from (${cards}) c, lateral (select * from pets where id = c.pet_id offset 0) p
    ${page.orderAndLimit}`;
}

const toCards = ({ items, nextCursor }: Page<CardRow>): Page<FeedCard> => ({ items: items.map(toCard), nextCursor });

export function createFeedReader(services: Services): PageReader<FeedCard> {
  const read = createPageReader<CardRow, never>(services, {
    order: LATEST_CHANGE_FIRST,
    argumentTypes: {},
    query: (viewer, page) => selectCards(viewer, page, followedCards(viewer, page)),
    keep: ({ isShown }) => isShown,
  });
  return async (viewer, cursor) => toCards(await read(viewer, cursor, {}));
}

export async function listPetUpdates(db: Db, viewer: Viewer, petId: string, cursor?: string): Promise<Page<FeedCard>> {
  await requireVisiblePet(db, viewer, petId);
  const query = (page: PageClauses): Sql =>
    selectCards(viewer, page, sql`${cardsOf(sql`${petId}`, page)} ${page.limit}`);
  return toCards(await readPage(db, LATEST_CHANGE_FIRST, cursor, query));
}
