import type { OwnerNotification } from '@pet-social/domain';
import { Button, EmptyState, IconButton, ScreenFrame, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { LinkRequests } from '@/components/family/link-requests';
import { NearbyLost } from '@/components/lost/nearby-lost';
import { NotificationRow } from '@/components/notifications/notification-row';
import { markAllRead, useNotifications } from '@/data/notifications';
import { dayName } from '@/lib/format-date';
import { useNow } from '@/lib/use-now';

export default function AlertsScreen(): ReactElement {
  const list = useNotifications();
  const { data, items } = list;
  const now = useNow();
  const dayAt = (index: number): string | undefined => items[index] && dayName(items[index].createdAt, now);

  function renderRow(notification: OwnerNotification, index: number): ReactElement {
    const day = dayAt(index);
    const first = day !== dayAt(index - 1);
    return (
      <>
        {first && (
          <Text variant="label" role="heading" aria-level={3} className={index === 0 ? 'pb-2' : 'pb-2 pt-5'}>
            {day}
          </Text>
        )}
        <NotificationRow notification={notification} first={first} last={day !== dayAt(index + 1)} />
      </>
    );
  }

  return (
    <ScreenFrame
      title="Alerts"
      caption="Lost pets nearby, and your notifications"
      actions={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <PagedList
        list={list}
        gap={0}
        renderItem={renderRow}
        header={
          <>
            <NearbyLost />
            <LinkRequests />
            <View className="min-h-11 flex-row flex-wrap items-center justify-between">
              <Text variant="subhead" role="heading" aria-level={2}>
                Notifications
              </Text>
              {data && data.unreadCount > 0 && (
                <Button
                  variant="plain"
                  compact
                  className="-mr-3"
                  label="Mark all read"
                  onPress={() => markAllRead(data)}
                />
              )}
            </View>
          </>
        }
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="News of the pets you follow, vouches and sightings will show here."
            action={{ label: 'Find pets to follow', onPress: () => router.navigate('/explore') }}
          />
        }
      />
    </ScreenFrame>
  );
}
