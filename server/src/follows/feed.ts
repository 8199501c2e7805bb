import { changeSentence, type FeedCard, type Page } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage, type PageClauses } from '../lib/database/paging';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { petMentionColumns } from '../columns/pet';
import { changeGroups, sortByImportance } from '../change-log/change-log';

/**
 * The page's cards, bare. They can only be of the pets whose newest cards lead the page, so the work grows with the
 * number of follows and never with their history. A pet's cards do not overlap, so they open in the order they change.
 */
function newestCards(viewer: Viewer, page: PageClauses): Sql {
  const cardsOf = (petId: Sql): Sql =>
    sql`select * from feed_cards c where c.pet_id = ${petId} and ${page.afterCursor} order by c.opened_at desc`;
  return sql`
    select c.*
    from (
      select f.pet_id from follows f, lateral (${cardsOf(sql`f.pet_id`)} limit 1) c
      where f.owner_id = ${viewer.id} ${page.orderAndLimit}) leader,
    lateral (${cardsOf(sql`leader.pet_id`)} ${page.limit}) c
    ${page.orderAndLimit}`;
}

export async function listFeed(db: Db, viewer: Viewer, cursor?: string): Promise<Page<FeedCard>> {
  const { items, nextCursor } = await readPage<Omit<FeedCard, 'text'>>(
    db,
    newestFirst('c.changed_at', 'c.id'),
    cursor,
    (page) => sql`
      select c.id, iso(c.opened_at) as "createdAt", iso(c.changed_at) as "updatedAt", shown.*, ${page.position}
      from (${newestCards(viewer, page)}) c left join lateral (
        select ${nested(petMentionColumns(viewer))} as pet, ${changeGroups(viewer, sql`c.opened_at`, 'card')} as changes
        from pets p ${joinVisibleOwner(viewer)} where p.id = c.pet_id offset 0) shown on true
      ${page.orderAndLimit}`,
    ({ changes }) => changes !== null,
  );
  const cards = items.map((card) => {
    const changes = sortByImportance(card.changes);
    return Object.assign(card, { changes, text: changeSentence(card.pet, changes) });
  });
  return { items: cards, nextCursor };
}
