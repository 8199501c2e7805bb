import { initialOf, type OwnerSummary } from '@pet-social/domain';
import { Avatar } from '@pet-social/kit';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { serverUrl } from '@/lib/server-address';

interface OwnerAvatarProps {
  owner: Pick<OwnerSummary, 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function OwnerAvatar({ owner: { displayName, avatarUrl }, size }: OwnerAvatarProps): ReactElement {
  // The signature in the address changes every hour, but the path names the picture for good.
  const cacheKey = avatarUrl?.split('?')[0];
  return (
    <Avatar initial={initialOf(displayName)} size={size}>
      {avatarUrl && (
        <Image
          source={{ uri: serverUrl(avatarUrl), cacheKey }}
          recyclingKey={cacheKey}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </Avatar>
  );
}
