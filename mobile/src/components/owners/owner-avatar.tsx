import { initialOf, type OwnerSummary } from '@pet-social/domain';
import { Avatar } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { squareSize, storedImage } from '@/components/media/picture';
import { ImageView } from '@/lib/device/image-view';

interface OwnerAvatarProps {
  owner: Pick<OwnerSummary, 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function OwnerAvatar({ owner: { displayName, avatarUrl }, size = 40 }: OwnerAvatarProps): ReactElement {
  return (
    <Avatar initial={initialOf(displayName)} size={size}>
      {avatarUrl && <ImageView {...storedImage(avatarUrl, squareSize(size))} />}
    </Avatar>
  );
}
