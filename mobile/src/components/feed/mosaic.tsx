import type { SignedPicture } from '@pet-social/domain';
import { Icon, Pressable, Text } from '@pet-social/kit';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/picture';
import type { Tile } from './card-contents';

interface MosaicProps {
  petName: string;
  tiles: Tile[];
  total: number;
  onOpen: (picture: SignedPicture) => void;
}

/** One picture fills a 4:3 frame, two share it, and a third makes a column beside the first. */
export function Mosaic({ petName, tiles, total, onOpen }: MosaicProps): ReactElement | null {
  const [first, ...others] = tiles;
  if (!first) return null;
  const unshown = total - 1 - others.length;

  const draw = ({ picture, isVideo }: Tile, index: number, className: string): ReactElement => (
    <Pressable
      key={index}
      role="link"
      aria-label={`${isVideo ? 'Video' : 'Photo'} of ${petName}${total > 1 ? `, ${index + 1} of ${total}` : ''}`}
      onPress={() => onOpen(picture)}
      className={clsx('active:opacity-80', className)}
    >
      <Picture picture={picture} size={index > 0 && others.length > 1 ? 'tile' : 'thumbnail'} className="flex-1" />
      {isVideo && (
        <View className="absolute bottom-2 left-2 rounded-full bg-page p-2">
          <Icon name="play" tone="bright" />
        </View>
      )}
    </Pressable>
  );

  return (
    <View className="aspect-[4/3] max-h-96 w-full flex-row gap-0.5">
      {draw(first, 0, others.length > 1 ? 'flex-[2]' : 'flex-1')}
      {others.length > 0 && (
        <View className="flex-1 gap-0.5">{others.map((tile, index) => draw(tile, index + 1, 'flex-1'))}</View>
      )}
      {unshown > 0 && (
        <View aria-hidden className="pointer-events-none absolute bottom-2 right-2 rounded-full bg-page px-2.5 py-0.5">
          <Text variant="strong">+{unshown}</Text>
        </View>
      )}
    </View>
  );
}
