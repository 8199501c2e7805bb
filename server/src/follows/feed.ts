import { changeSentence, MAX_SHOWN_CHANGES, type FeedCard, type Page, type SignedPicture } from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { LAST_TIME } from '../change-log/change-log';
import { CHANGE_COLUMNS, groupChanges, type LoggedChange } from '../change-log/read';
import { petMentionColumns } from '../columns/pet';
import { signedPicture } from '../columns/picture';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage, type PageClauses } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import { requireVisiblePet } from '../pets/read';
import { joinVisibleOwner } from '../visibility/visibility';

type CardRow = Omit<FeedCard, 'text' | 'changes'> & { logged: LoggedChange[]; pictures: SignedPicture[] | null };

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

/** What the card `c` shows, or no row if its pet is hidden from the viewer. */
function contents(viewer: Viewer): Sql {
  return sql`
    select ${nested(petMentionColumns(viewer))} as pet, news.*
    from pets p ${joinVisibleOwner(viewer)}, lateral (
      select iso(min(first_time)) as "createdAt", json_agg(json_build_array(kind, subject, label, previous, photo)) as logged,
             array_agg(photo) filter (where photo is not null) as photos
      from (
        select ${CHANGE_COLUMNS.card}, ch.times[1] as first_time from pet_changes ch
        where ch.pet_id = c.pet_id and ch.card_opened_at = c.opened_at order by ${LAST_TIME} desc) changes) news
    where p.id = c.pet_id offset 0`;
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
      select c.id, iso(c.changed_at) as "updatedAt", c.heart_count as "heartCount",
             c.heart_count > 0 and (select true from hearts where card_id = c.id and owner_id = ${viewer.id}) is not null
               as hearted,
             shown.pet, shown."createdAt", shown.logged,
             case when photos is not null then (
               select json_agg(${signedPicture(viewer, sql`photo`)})
               from (select unnest(photos[:${raw(String(MAX_SHOWN_CHANGES))}]) as photo) newest) end as pictures,
             ${page.position}
      from (${cards(page)}) c left join lateral (${contents(viewer)}) shown on true
      ${page.orderAndLimit}`,
    ({ logged }) => logged !== null,
  );
  const withText = (card: CardRow): FeedCard => {
    const changes = groupChanges(card.logged, card.pictures ?? []);
    return Object.assign(card, { changes, text: changes[0] ? changeSentence(card.pet, changes[0]) : '' });
  };
  return { items: items.map(withText), nextCursor };
}

export function listFeed(db: Db, viewer: Viewer, cursor?: string): Promise<Page<FeedCard>> {
  return readCards(db, viewer, cursor, (page) => followedCards(viewer, page));
}

export async function listPetUpdates(db: Db, viewer: Viewer, petId: string, cursor?: string): Promise<Page<FeedCard>> {
  await requireVisiblePet(db, viewer, petId);
  return readCards(db, viewer, cursor, (page) => sql`${cardsOf(sql`${petId}`, page)} ${page.limit}`);
}
