import type { Media } from '@pet-social/domain';
import { IconButton, PINNED_TEXT_SCALE, ScreenFrame, Text } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReadState } from '@/components/common/read-state';
import { ClipPlayer } from '@/components/gallery/clip-player';
import { SwipeArea } from '@/components/gallery/swipe-area';
import { ViewerActions } from '@/components/gallery/viewer-actions';
import { Picture } from '@/components/media/picture';
import { useGallery } from '@/data/gallery';
import { usePet } from '@/data/pets';
import { useLoadWhile } from '@/data/reads/use-paged';
import { useRecord } from '@/data/reads/use-record';

const VIDEO_CONTROLS_HEIGHT = 96;

function show(media: Media | undefined): void {
  if (media) router.setParams({ mediaId: media.id });
}

export default function MediaViewerScreen(): ReactElement {
  const { id, mediaId } = useLocalSearchParams<{ id: string; mediaId: string }>();
  const pet = usePet(id).data;
  const gallery = useGallery(id);
  const index = gallery.items.findIndex((item) => item.id === mediaId);
  useLoadWhile(gallery, index === gallery.items.length - 1);
  // A health photo is not in the gallery, and an old one is not on its first page.
  const single = useRecord('getMedia', { params: { id: mediaId } }, { enabled: index < 0 });
  const media = gallery.items[index] ?? single.data;
  const [newer, older] = index < 0 ? [] : [gallery.items[index - 1], gallery.items[index + 1]];

  return (
    <ScreenFrame
      back
      title={pet?.name}
      actions={pet && media?.petId === id && <ViewerActions pet={pet} media={media} />}
    >
      {media && (
        <SwipeArea
          reservedHeight={media.kind === 'video' ? VIDEO_CONTROLS_HEIGHT : 0}
          onSwipe={(towards) => show(towards === 'right' ? newer : older)}
        >
          {media.kind === 'video' ? (
            <ClipPlayer key={media.id} clip={media} />
          ) : (
            <Picture picture={media} size="file" fit="contain" label={media.caption ?? 'Photo'} className="flex-1" />
          )}
        </SwipeArea>
      )}
      {media ? (
        <View className="flex-row items-center gap-2 px-2 py-3">
          {index >= 0 && <IconButton icon="arrow-back" label="Newer" disabled={!newer} onPress={() => show(newer)} />}
          <Text maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="flex-1 text-center">
            {media.caption}
          </Text>
          {index >= 0 && (
            <IconButton icon="arrow-forward" label="Older" disabled={!older} onPress={() => show(older)} />
          )}
        </View>
      ) : (
        <View className="px-gutter">
          <ReadState read={single} />
        </View>
      )}
    </ScreenFrame>
  );
}
