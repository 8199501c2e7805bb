import type { Media } from '@pet-social/domain';
import { IconButton, ScreenFrame, Text } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, type ReactElement } from 'react';
import { PanResponder, View } from 'react-native';
import { ReadState } from '@/components/common/read-state';
import { ViewerActions } from '@/components/gallery/viewer-actions';
import { Picture } from '@/components/media/picture';
import { useGallery } from '@/data/gallery';
import { usePet } from '@/data/pets';
import { useLoadWhile } from '@/data/reads/use-paged';
import { useRecord } from '@/data/reads/use-record';

const ClipPlayer = lazy(() => import('@/components/gallery/clip-player'));

const SWIPE_POINTS = 50;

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

  const swipe = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dx) > Math.abs(dy),
    onPanResponderRelease: (_, { dx }) => Math.abs(dx) > SWIPE_POINTS && show(dx > 0 ? newer : older),
  });

  return (
    <ScreenFrame
      back
      title={pet?.name}
      actions={pet && media?.petId === id && <ViewerActions pet={pet} media={media} />}
    >
      {media?.kind === 'photo' && (
        <View className="flex-1" {...swipe.panHandlers}>
          <Picture
            picture={media}
            size="full"
            fit="contain"
            label={media.caption ?? 'Photo'}
            className="pointer-events-none flex-1"
          />
        </View>
      )}
      {media?.kind === 'video' && (
        <Suspense fallback={<View className="flex-1" />}>
          <ClipPlayer key={media.id} clip={media} />
        </Suspense>
      )}
      {media ? (
        <View className="flex-row items-center gap-2 px-2 py-3">
          {index >= 0 && <IconButton icon="arrow-back" label="Newer" disabled={!newer} onPress={() => show(newer)} />}
          <Text className="flex-1 text-center">{media.caption}</Text>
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
