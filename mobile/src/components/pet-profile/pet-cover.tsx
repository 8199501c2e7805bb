import type { PetMention, PetProfile } from '@pet-social/domain';
import { IconButton, Pressable } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CoverUploadNotice } from '@/components/completeness/cover-upload-notice';
import { Picture } from '@/components/media/picture';
import { Monogram } from '@/components/pets/monogram';
import { useSlotUpload } from '@/data/uploads';

/** Without a photo it is a low strip, which leaves the first screen to the bar. */
export function CoverPicture({ pet }: { pet: PetMention }): ReactElement {
  if (!pet.cover) return <Monogram trail pet={pet} fontSize={40} className="h-24 rounded-card" />;
  return <Picture picture={pet.cover} className="aspect-[4/3] max-h-96 w-full rounded-card" />;
}

export function PetCover({ pet }: { pet: PetProfile }): ReactElement {
  const { id, name, cover } = pet;
  const upload = useSlotUpload(id, 'coverMediaId');
  return (
    <>
      <View>
        {cover ? (
          <Pressable
            role="link"
            aria-label={`Cover photo of ${name}`}
            onPress={() => router.push(`/pet/${id}/media/${cover.id}`)}
            className="active:opacity-80"
          >
            <CoverPicture pet={pet} />
          </Pressable>
        ) : (
          <CoverPicture pet={pet} />
        )}
        {pet.ownerOnly && (
          <IconButton
            icon="camera-outline"
            label={cover ? 'Change the cover' : 'Choose a cover'}
            className="absolute bottom-2 right-2 bg-page/80"
            onPress={() => router.push(`/pet/${id}/cover`)}
          />
        )}
      </View>
      {/* A first cover is reported beside the bar that it will raise. */}
      {upload && (cover || pet.diedOn) && <CoverUploadNotice isReplacement upload={upload} />}
    </>
  );
}
