import { addressAtSize, PREVIEW_SIZES, type PictureSize, type SignedPicture } from '@pet-social/domain';
import { Icon, type IconName } from '@pet-social/kit';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useConnection } from '@/lib/connection';
import { ImageView } from '@/lib/device/image-view';
import type { ImageViewProps } from '@/lib/device/media-types';
import type { PickedFile } from '@/lib/device/picker';
import { serverUrl } from '@/lib/server-address';

const LARGEST_FIRST: PictureSize[] = ['file', ...PREVIEW_SIZES];
const MAX_SMALL_POINTS = 64;

interface PictureProps {
  /** A stored photo or video, or one that is still on the device. A video shows its poster. */
  picture: SignedPicture | PickedFile | null | undefined;
  /** What a screen reader says. Left out, the picture is decoration. */
  label?: string;
  /** `small` for faces and rows, `tile` for grids, `thumbnail` for covers and cards, `file` for the whole screen. */
  size?: PictureSize;
  fit?: ImageViewProps['fit'];
  /** Drawn while there is no picture to show. */
  icon?: IconName;
  /** Gives the box its size and corners. */
  className?: string;
}

/** The smallest size that is sharp in a square of this many points. */
export const squareSize = (points: number): PictureSize => (points <= MAX_SMALL_POINTS ? 'small' : 'tile');

export function storedImage(url: string, size: PictureSize): Pick<ImageViewProps, 'uri' | 'cacheKey'> {
  const address = addressAtSize(url, size);
  return { uri: serverUrl(address), cacheKey: address.split('?')[0] };
}

/** In the order to try them. Offline, a smaller size may be in the cache when the wanted one is not. */
function imagesOf(picture: PictureProps['picture'], size: PictureSize): ImageViewProps[] {
  if (!picture) return [];
  if ('uri' in picture) {
    const uri = picture.kind === 'video' ? picture.posterUri : picture.uri;
    return uri ? [{ uri }] : [];
  }
  const sizes = LARGEST_FIRST.slice(LARGEST_FIRST.indexOf(size));
  return sizes.map((each) => ({ ...storedImage(picture.url, each), blur: picture.blur }));
}

export function Picture(props: PictureProps): ReactElement {
  const { picture, label, size = 'thumbnail', fit = 'cover', icon = 'paw', className } = props;
  const connection = useConnection();
  const [failedAttempts, setFailedAttempts] = useState<string[]>([]);
  // A picture that failed is tried again when its address or the connection changes.
  const attemptAt = ({ uri }: ImageViewProps): string => `${connection} ${uri}`;
  const image = imagesOf(picture, size).find((each) => !failedAttempts.includes(attemptAt(each)));
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      className={clsx(
        'items-center justify-center overflow-hidden',
        (fit === 'cover' || !image) && 'bg-raised',
        className,
      )}
    >
      {image ? (
        <ImageView {...image} fit={fit} onError={() => setFailedAttempts((failed) => [...failed, attemptAt(image)])} />
      ) : (
        <Icon name={icon} size={28} tone="quiet" />
      )}
    </View>
  );
}
