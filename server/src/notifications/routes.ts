import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { sendToOwners } from '../lib/events';
import type { Area } from '../lib/http/serve';
import { countUnread, listNotifications } from './read';

export const notifications: Area = {
  routes({ serve, services: { db, events } }) {
    serve(api.listNotifications, async ({ viewer, query }) => {
      const page = await listNotifications(db, viewer, query.cursor);
      const isWholeList = !query.cursor && !page.nextCursor;
      const unreadOnPage = { unreadCount: page.items.filter(({ read }) => !read).length };
      return { ...page, ...(isWholeList ? unreadOnPage : await countUnread(db, viewer)) };
    });

    serve(api.markNotificationsRead, async ({ viewer, body: { ids } }) => {
      const marked = await db.run(sql`
        update notifications set read = true
        where owner_id = ${viewer.id} and not read ${ids ? sql`and id = any (${ids})` : sql``}`);
      const unread = await countUnread(db, viewer);
      if (marked) await sendToOwners(events, db, [viewer.id], { type: 'notification.read', data: unread });
      return unread;
    });
  },
};
