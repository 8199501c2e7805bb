import { addressAtSize, type SignedPicture } from '@pet-social/domain';
import { Icon, type IconName } from '@pet-social/kit';
import { clsx } from 'clsx';
import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '@/lib/connection';
import type { PickedFile } from '@/lib/device/picker';
import { serverUrl } from '@/lib/server-address';

interface PictureProps {
  /** A stored photo, or one that is still on the device. */
  picture: SignedPicture | PickedFile | null | undefined;
  /** What a screen reader says. Left out, the picture is decoration. */
  label?: string;
  size?: 'thumbnail' | 'full';
  fit?: 'cover' | 'contain';
  /** Drawn while there is no picture to show. */
  icon?: IconName;
  /** Gives the box its size and corners. */
  className?: string;
}

/** The signature in an address changes every hour, so the cache goes by the media id. */
function sourceOf(picture: SignedPicture | PickedFile, size: PictureProps['size']): ImageSource {
  if ('uri' in picture) return { uri: picture.uri };
  return {
    uri: serverUrl(size === 'full' ? picture.url : addressAtSize(picture.url, 'thumbnail')),
    cacheKey: `${picture.id}/${size}`,
  };
}

export function Picture(props: PictureProps): ReactElement {
  const { picture, label, size = 'thumbnail', fit = 'cover', icon = 'paw', className } = props;
  const connection = useConnection();
  const [failedAttempts, setFailedAttempts] = useState<string[]>([]);
  // A picture that failed is tried again when its address or the connection changes.
  const attemptAt = ({ uri }: ImageSource): string => `${connection} ${uri}`;
  const sources = picture ? [sourceOf(picture, size), sourceOf(picture, 'thumbnail')] : [];
  const source = sources.find((each) => !failedAttempts.includes(attemptAt(each)));
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      className={clsx(
        'items-center justify-center overflow-hidden',
        (fit === 'cover' || !source) && 'bg-raised',
        className,
      )}
    >
      {source ? (
        <Image
          source={source}
          recyclingKey={picture?.id}
          contentFit={fit}
          accessibilityLabel=""
          onError={() => setFailedAttempts((failed) => [...failed, attemptAt(source)])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={28} tone="quiet" />
      )}
    </View>
  );
}
