import { Avatar, IconButton, MenuGroup, MenuRow, Screen } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { useMe } from '@/hooks/me';

export default function MeScreen(): ReactElement {
  const read = useMe();
  const me = read.data;
  return (
    <Screen
      title="Me"
      caption="Your profile and your pets"
      actions={<IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />}
      onRefresh={read.refetch}
    >
      {me ? (
        <MenuGroup>
          <MenuRow
            leading={<Avatar name={me.displayName} size={56} />}
            label={me.displayName}
            caption={`@${me.handle} · View public profile`}
            onPress={() => router.push(`/owner/${me.handle}`)}
          />
          <MenuRow
            icon="heart-outline"
            label="Following"
            caption="Pets that you keep up with"
            onPress={() => router.push('/following')}
          />
        </MenuGroup>
      ) : (
        <ReadState read={read} />
      )}
    </Screen>
  );
}
