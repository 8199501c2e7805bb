import type { OwnerNotification } from '@pet-social/domain';
import { Icon, IconDisc, palette } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerAvatar } from '@/components/owners/owner-avatar';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { lookOf } from './kinds';

const SIZE = 44;

/** Who did it, or else the pet that it is about, with a small mark for its kind. */
export function NotificationFace({ notification }: { notification: OwnerNotification }): ReactElement {
  const { pet, actor } = notification;
  const { icon, tone } = lookOf(notification);
  const face = actor ? <OwnerAvatar owner={actor} size={SIZE} /> : pet && <PetAvatar pet={pet} size={SIZE} />;
  if (!face) return <IconDisc name={icon} tone={tone} size={SIZE} />;
  return (
    <View>
      {face}
      <View
        className="absolute -bottom-1 -right-1 rounded-full border-2 border-card p-[3px]"
        style={{ backgroundColor: palette[tone] }}
      >
        <Icon name={icon} size={12} tone="page" />
      </View>
    </View>
  );
}
