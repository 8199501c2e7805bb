import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { markRead } from './mark-read';
import { listPendingNews } from './pending';
import { createNotificationReader } from './read';
import { pruneNotifications } from './retention';
import { countUnread } from './unread';

export const notifications: Area = {
  jobs: [pruneNotifications],
  routes({ serve, services }) {
    const { db } = services;
    const readNotifications = createNotificationReader(services);
    serve(api.listNotifications, async ({ viewer, query }) => {
      const page = await readNotifications(viewer, query.cursor);
      const isWholeList = !query.cursor && !page.nextCursor;
      const unreadOnPage = { unreadCount: page.items.filter(({ read }) => !read).length };
      return { ...page, ...(isWholeList ? unreadOnPage : await countUnread(db, viewer)) };
    });

    serve(api.listPendingNews, async ({ viewer }) => ({ items: await listPendingNews(db, viewer) }));
    serve(api.markNotificationsRead, ({ viewer, body }) => markRead(services, viewer, body));
  },
};
