import { IconButton, MenuGroup, MenuRow, ScreenFrame, Skeleton } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { MyPets } from '@/components/completeness/my-pets';
import { OwnerAvatar } from '@/components/owners/owner-avatar';
import { useMe } from '@/data/me';

export default function MeScreen(): ReactElement {
  const read = useMe();
  const me = read.data;
  const header = me ? (
    <MenuGroup>
      <MenuRow
        leading={<OwnerAvatar owner={me} />}
        label={me.displayName}
        caption={`@${me.handle} · Public profile`}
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
    <ReadState read={read} skeleton={<Skeleton className="h-[133px]" />} />
  );
  return (
    <ScreenFrame
      title="Me"
      caption="Your profile and your pets"
      actions={<IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />}
    >
      <MyPets header={header} />
    </ScreenFrame>
  );
}
