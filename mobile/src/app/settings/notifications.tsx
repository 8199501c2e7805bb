import { CHANGE_WINDOW_HOURS, type NotificationKind } from '@pet-social/domain';
import { Card, MenuGroup, MenuRow, Screen, SwitchRow, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { SystemPermission } from '@/components/notifications/system-permission';
import { updateMe, useMe } from '@/hooks/me';

type Switch = [kind: NotificationKind, label: string, caption: string];

const GROUPS: Record<string, Switch[]> = {
  Pets: [
    ['pet_updated', 'Pets you follow', `At most once per pet every ${CHANGE_WINDOW_HOURS} hours`],
    ['link_request', 'Family requests', 'Someone asks to link their pet to yours'],
  ],
  'Lost and found': [
    ['lost_nearby', 'Lost pets nearby', 'Within your alert radius'],
    ['sighting', 'Sightings', 'Someone has seen your lost pet'],
    ['pet_found', 'Pets found', 'A pet that you sighted is back home'],
  ],
  Community: [
    ['vouch_received', 'Vouches', 'Someone vouches for you'],
    ['badge_earned', 'Badges', 'You earn Vouched, Trusted or Helper'],
  ],
};

function setSwitch([kind, label]: Switch, on: boolean): void {
  updateMe.queue({ body: { notificationSwitches: { [kind]: on } } }, `Switch ${on ? 'on' : 'off'} “${label}”`);
}

export default function NotificationSettingsScreen(): ReactElement {
  const read = useMe();
  const switches = read.data?.notificationSwitches;
  return (
    <Screen back title="Notifications">
      <SystemPermission />
      <Text tone="soft">What you switch off is still listed in Alerts, with no banner and no unread dot.</Text>
      {switches ? (
        Object.entries(GROUPS).map(([name, group]) => (
          <Card key={name} label={name}>
            {group.map((each) => {
              const [kind, label, caption] = each;
              return (
                <SwitchRow
                  key={kind}
                  label={label}
                  caption={caption}
                  value={switches[kind]}
                  onChange={(on) => setSwitch(each, on)}
                />
              );
            })}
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
