import { counted } from '@pet-social/domain';
import { MenuGroup, MenuRow, Screen, type IconName } from '@pet-social/kit';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { logOut } from '@/data/leaving';
import { useMe } from '@/data/me';
import { useQueue } from '@/data/queue/store';

type Row = [icon: IconName, label: string, caption: string, href: Href];

const MODERATION: Row = ['shield-outline', 'Moderation', 'Reports that wait for you', '/settings/moderation'];

function useGroups(): Record<string, Row[]> {
  const me = useMe().data;
  const unsent = useQueue(({ edits }) => edits.length);
  return {
    You: [
      ['person-outline', 'Edit profile', 'Photo, name, handle and bio', '/settings/profile'],
      ['location-outline', 'Home area and alerts', 'Where you hear about lost pets', '/settings/area'],
      ['notifications-outline', 'Notifications', 'What you are told about', '/settings/notifications'],
      [
        'mail-outline',
        'Email',
        me?.emailConfirmed === false ? 'Your address is not confirmed yet' : 'Lost pets, and a summary of news',
        '/settings/email',
      ],
    ],
    Community: [
      ...(me?.isModerator ? [MODERATION] : []),
      ['ban-outline', 'Blocked members', 'Who is hidden from you', '/settings/blocked'],
      ['flag-outline', 'Report a member', 'Even one who is blocked', '/settings/report'],
      ['people-outline', 'Community rules', 'And who runs this server', '/settings/rules'],
      ['shield-checkmark-outline', 'Privacy notice', 'What is kept, and who sees it', '/privacy'],
    ],
    Account: [
      [
        'key-outline',
        me?.hasPassword === false ? 'Set a password' : 'Change password',
        'For logging in without a link',
        '/settings/password',
      ],
      [
        'cloud-upload-outline',
        'Not sent yet',
        unsent ? `${counted(unsent, 'change')} on this device only` : 'Everything is saved',
        '/settings/waiting',
      ],
      ['download-outline', 'Download my data', 'Your records, photos and videos', '/settings/download'],
    ],
  };
}

export default function SettingsScreen(): ReactElement {
  const groups = useGroups();
  return (
    <Screen back title="Settings" caption={useMe().data?.email}>
      {Object.entries(groups).map(([name, rows]) => (
        <MenuGroup key={name} label={name}>
          {rows.map(([icon, label, caption, href]) => (
            <MenuRow key={icon} icon={icon} label={label} caption={caption} onPress={() => router.push(href)} />
          ))}
        </MenuGroup>
      ))}
      <MenuGroup>
        <MenuRow icon="log-out-outline" tone="soft" label="Log out" trailing={false} onPress={logOut} />
        <MenuRow
          icon="trash-outline"
          tone="alarm"
          label="Delete account"
          onPress={() => router.push('/settings/delete')}
        />
      </MenuGroup>
    </Screen>
  );
}
