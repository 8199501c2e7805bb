import type { SignedPicture } from '@pet-social/domain';
import { Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/picture';

const MAX_TILES = 3;

/** One photo fills a 4:3 frame, two share it, and a third makes a column beside the first. */
export function Mosaic({ pictures, total }: { pictures: SignedPicture[]; total: number }): ReactElement | null {
  const [lead, ...others] = pictures.slice(0, MAX_TILES);
  if (!lead) return null;
  const unshown = total - 1 - others.length;
  return (
    <View className="aspect-[4/3] flex-row gap-0.5">
      <Picture picture={lead} className={others.length > 1 ? 'flex-[2]' : 'flex-1'} />
      {others.length > 0 && (
        <View className="flex-1 gap-0.5">
          {others.map((picture) => (
            <Picture
              key={picture.id}
              picture={picture}
              size={others.length > 1 ? 'tile' : 'thumbnail'}
              className="flex-1"
            />
          ))}
        </View>
      )}
      {unshown > 0 && (
        <View aria-hidden className="absolute bottom-2 right-2 rounded-full bg-page px-2.5 py-0.5">
          <Text variant="strong">+{unshown}</Text>
        </View>
      )}
    </View>
  );
}
