import { NOTIFICATION_KINDS, notificationKind, SWITCH_GROUPS, type NotificationKind } from '@pet-social/domain';
import { Card, MenuGroup, MenuRow, Screen, SwitchRow, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { ClosedAppCard } from '@/components/notifications/closed-app-card';
import { updateMe, useMe } from '@/data/me';

function setSwitch(kind: NotificationKind, on: boolean): void {
  const { label } = NOTIFICATION_KINDS[kind].switch;
  const body = { notificationSwitches: { [kind]: on } };
  void updateMe.queue({ body }, { label: `Switch ${on ? 'on' : 'off'} “${label}”` });
}

export default function NotificationSettingsScreen(): ReactElement {
  const read = useMe();
  const switches = read.data?.notificationSwitches;
  return (
    <Screen back title="Notifications">
      <ClosedAppCard me={read.data} />
      <Text tone="soft">What you switch off is still listed in Alerts, with no banner, unread dot or email.</Text>
      {switches ? (
        SWITCH_GROUPS.map((group) => (
          <Card key={group} label={group}>
            {notificationKind.options
              .map((kind) => ({ kind, ...NOTIFICATION_KINDS[kind].switch }))
              .filter((each) => each.group === group)
              .map(({ kind, label, caption }) => (
                <SwitchRow
                  key={kind}
                  label={label}
                  caption={caption}
                  value={switches[kind]}
                  onChange={(on) => setSwitch(kind, on)}
                />
              ))}
          </Card>
        ))
      ) : (
        <ReadState read={read} />
      )}
      <MenuGroup>
        <MenuRow
          icon="notifications-off-outline"
          label="Mute one pet"
          caption="In the list of pets that you follow"
          onPress={() => router.push('/following')}
        />
      </MenuGroup>
    </Screen>
  );
}
