import type { FollowedPet } from '@pet-social/domain';
import { IconButton } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { setMuted } from '@/data/follows';
import { useMe } from '@/data/me';

export function MuteButton({ pet }: { pet: FollowedPet }): ReactElement {
  const switches = useMe().data?.notificationSwitches ?? {};
  return (
    <IconButton
      icon={pet.muted ? 'notifications-off-outline' : 'notifications'}
      tone={pet.muted ? 'quiet' : 'action'}
      label={`${pet.muted ? 'Unmute' : 'Mute'} ${pet.name}`}
      onPress={() => setMuted(pet, !pet.muted, switches)}
    />
  );
}
