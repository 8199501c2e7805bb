import type { Media } from '@pet-social/domain';
import { PINNED_TEXT_SCALE, Pressable, Tag } from '@pet-social/kit';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/picture';

export const MEDIA_COLUMNS = 3;

interface MediaTileProps {
  media: Media;
  /** Tells apart the tiles that have no caption. */
  position: number;
  isCover: boolean;
  onPress: () => void;
}

function Corner(tag: ComponentProps<typeof Tag>): ReactElement {
  return (
    <View className="absolute bottom-1.5 left-1.5 rounded-full bg-page">
      <Tag maxFontSizeMultiplier={PINNED_TEXT_SCALE} {...tag} />
    </View>
  );
}

export function MediaTile({ media, position, isCover, onPress }: MediaTileProps): ReactElement {
  const isVideo = media.kind === 'video';
  const name = isVideo ? `Video ${position}, ${media.durationSec} seconds` : `Photo ${position}`;
  return (
    <Pressable
      role="button"
      aria-label={[name, isCover && 'cover', media.caption].filter(Boolean).join(', ')}
      onPress={onPress}
      className="active:opacity-80"
    >
      <Picture
        picture={media}
        size="tile"
        icon={isVideo ? 'videocam-outline' : 'image-outline'}
        className="aspect-square rounded-inset"
      />
      {isVideo && <Corner label={`${media.durationSec} s`} icon="play" />}
      {isCover && <Corner label="Cover" tone="action" />}
    </Pressable>
  );
}
