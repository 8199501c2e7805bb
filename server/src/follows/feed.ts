import { changeSentence, type FeedCard, type Page } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import { joinVisibleOwner, type Viewer } from '../lib/visibility';
import { petSummaryColumns } from '../pets/columns';
import { changeGroups, inTellingOrder } from './change-log';

export async function listFeed(db: Db, viewer: Viewer, cursor?: string): Promise<Page<FeedCard>> {
  // The bare cards are sorted first, so that only those on the page are filled in. `offset 0` keeps that order of work.
  const { items, nextCursor } = await readPage<Omit<FeedCard, 'text'>>(
    db,
    newestFirst('c.changed_at', 'c.id'),
    cursor,
    (page) => sql`
      select c.id, iso(c.opened_at) as "createdAt", iso(c.changed_at) as "updatedAt", shown.*, ${page.position}
      from (
        select c.* from follows f join feed_cards c using (pet_id)
        where f.owner_id = ${viewer.id} and ${page.afterCursor} ${page.orderBy} offset 0) c,
      lateral (
        select ${nested(petSummaryColumns(viewer))} as pet, ${changeGroups(viewer, sql`c.opened_at`)} as changes
        from pets p ${joinVisibleOwner(viewer)}
        where p.id = c.pet_id offset 0) shown
      where shown.changes is not null ${page.orderAndLimit}`,
  );
  const cards = items.map((card) => {
    const changes = inTellingOrder(card.changes);
    return { ...card, changes, text: changeSentence(card.pet, changes) };
  });
  return { items: cards, nextCursor };
}
