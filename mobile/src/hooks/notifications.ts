import type { OwnerNotification } from '@pet-social/domain';
import { router } from 'expo-router';
import { notificationDestination } from '@/lib/destinations';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeRecord } from '@/lib/edits/patches';
import type { ApiResponse } from '@/lib/endpoints';
import { queryClient, readsOf, refetchReads } from '@/lib/queries/cache';
import { usePaged, type PagedRead } from '@/lib/queries/reads';
import { useSocketEvent } from '@/lib/socket';

const MAX_ON_BADGE = 99;

type Notifications = ApiResponse<'listNotifications'>;

export function useNotifications(): PagedRead<OwnerNotification, Notifications> {
  return usePaged('listNotifications', {});
}

export function useUnreadBadge(): string | undefined {
  const count = useNotifications().data?.unreadCount;
  if (!count) return undefined;
  return count > MAX_ON_BADGE ? `${MAX_ON_BADGE}+` : String(count);
}

const markRead = defineEdit('markNotificationsRead', {
  label: ({ body }) => (body.ids?.length === 1 ? 'Mark a notification read' : 'Mark notifications read'),
  show: ({ body: { ids } }) => [
    changeRecord('listNotifications', {}, (page) => {
      const marked = page.items.filter(({ id, read }) => !read && (ids?.includes(id) ?? true));
      return {
        ...page,
        items: page.items.map((item) => (marked.includes(item) ? { ...item, read: true } : item)),
        unreadCount: ids ? page.unreadCount - marked.length : 0,
      };
    }),
  ],
});

export function markOneRead({ id }: OwnerNotification): void {
  markRead.queue({ body: { ids: [id] } });
}

/** Names them when it can, so that an edit which waits offline spares whatever arrives meanwhile. */
export function markAllRead({ items, unreadCount }: Notifications): void {
  const ids = items.filter(({ read }) => !read).map(({ id }) => id);
  markRead.queue({ body: ids.length === unreadCount && ids.length <= MAX_ON_BADGE ? { ids } : {} });
}

export function openNotification(notification: OwnerNotification): void {
  if (!notification.read) markOneRead(notification);
  router.push(notificationDestination(notification));
}

async function refetchNotifications(): Promise<void> {
  // A first load that is already under way may have begun too early, and would otherwise be waited for.
  await queryClient.cancelQueries(readsOf(['listNotifications']));
  await refetchReads('listNotifications');
}

function refetchNews(): void {
  void refetchNotifications();
  void refetchReads('listFeed');
}

/** Lists are only ever filled from the server's answers, so a missed or repeated event leaves no gap or duplicate. */
export function useLiveNotifications(): void {
  useSocketEvent('ready', refetchNews);
  useSocketEvent('lost.closed', refetchNews);
  useSocketEvent('notification.read', () => void refetchNotifications());
  useSocketEvent('notification.created', refetchNews);
}
