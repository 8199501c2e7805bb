import { MAX_UNREAD_COUNT, notificationPath, type OwnerNotification } from '@pet-social/domain';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import type { ApiResponse } from '@/lib/endpoints';
import { defineEdit } from './queue/define-edit';
import { usePaged, type PagedRead } from './reads/use-paged';
import { useEditedSince } from './records/use-held';

type Notifications = ApiResponse<'listNotifications'>;

/** The server's unread count is corrected for what has been marked read since. */
export function useNotifications(): PagedRead<OwnerNotification, Notifications> {
  const list = usePaged('listNotifications', {});
  const markedCount = useEditedSince('notification', list.readAt).filter(({ read }) => read).length;
  const wereAllMarked = useEditedSince('inbox', list.readAt).length > 0;
  if (!list.data) return list;
  const loadedUnread = list.items.filter(({ read }) => !read).length;
  const unreadCount = wereAllMarked ? loadedUnread : Math.max(0, list.data.unreadCount - markedCount);
  return { ...list, data: { ...list.data, unreadCount } };
}

export function useUnreadBadge(): string | undefined {
  const { data, setInView } = useNotifications();
  // The count comes with the first page, so the rest need not be kept fresh for it.
  useEffect(() => setInView([]), [setInView]);
  if (!data?.unreadCount) return undefined;
  return data.unreadCount >= MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT - 1}+` : String(data.unreadCount);
}

export const markRead = defineEdit('markNotificationsRead', {
  label: ({ body }) => (body.ids?.length === 1 ? 'Mark a notification read' : 'Mark notifications read'),
  apply(draft, { body: { ids, upTo } }) {
    for (const { id, read, createdAt = '' } of draft.all('notification')) {
      const isMarked = (ids?.includes(id) ?? true) && createdAt <= (upTo ?? createdAt);
      if (isMarked && !read) draft.update('notification', id, { read: true });
    }
    if (!ids && !draft.add('inbox', { id: 'inbox' })) draft.update('inbox', 'inbox', {});
  },
  isSelfContained: true,
});

/** `upTo` spares whatever arrives, or joins an entry, while the edit waits. */
export function markOneRead({ id, read, createdAt }: OwnerNotification): void {
  if (!read) void markRead.queue({ body: { ids: [id], upTo: createdAt } });
}

export function markAllRead({ items }: Notifications): void {
  const upTo = items
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);
  if (upTo) void markRead.queue({ body: { upTo } });
}

export function openNotification(notification: OwnerNotification): void {
  markOneRead(notification);
  // Unlike `push`, this stays on the screen in front if it is the one wanted.
  router.navigate(notificationPath(notification) as Href);
}
