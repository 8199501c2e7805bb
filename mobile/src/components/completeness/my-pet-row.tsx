import type { PetProfile } from '@pet-social/domain';
import { Icon, Pressable, Tag, Text, useLargeText } from '@pet-social/kit';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { SmallBar } from '@/components/pets/small-bar';
import { useGuide } from '@/data/completeness';
import { CoverUploadNotice } from './cover-upload-notice';
import { openStep, stepIcon, stepLabel } from './steps';

/** One low row: the pet and its bar, and a button that starts the guided run. */
export function MyPetRow({ pet }: { pet: PetProfile }): ReactElement {
  const { steps, waiting, coverUpload } = useGuide(pet);
  const [next] = steps;
  const stacked = useLargeText();
  return (
    <View role="group" aria-label={pet.name} className="overflow-hidden rounded-inset border border-hairline bg-card">
      <View className={clsx(!stacked && 'flex-row')}>
        <Pressable
          role="link"
          onPress={() => router.push(`/pet/${pet.id}`)}
          className={clsx('flex-row items-center gap-3 px-3 py-1.5 active:bg-pressed', !stacked && 'flex-1')}
        >
          <PetAvatar pet={pet} />
          <View className="flex-1">
            <View className={clsx('gap-x-2', stacked ? 'items-start' : 'flex-row items-center')}>
              <Text variant="strong" numberOfLines={1} className="shrink">
                {pet.name}
              </Text>
              {!stacked && (
                <Text variant="note" numberOfLines={1} className="flex-1">
                  {pet.speciesName}
                </Text>
              )}
              {pet.status === 'lost' && <Tag label="Lost" tone="alarm" icon="alert-circle" className="-my-1" />}
              {waiting && <Tag label="Waiting" tone="caution" icon="time-outline" className="-my-1" />}
            </View>
            <SmallBar pet={pet} />
          </View>
        </Pressable>
        {next ? (
          <Pressable
            role="button"
            aria-label={`${stepLabel(next)}, for ${pet.name}`}
            onPress={() => openStep(pet.id, next)}
            className={clsx(
              'min-h-11 items-center justify-center border-hairline active:bg-pressed',
              stacked ? 'flex-row gap-2 border-t px-3 py-1' : 'w-16 border-l',
            )}
          >
            <Icon name={stepIcon(next.part)} tone="action" />
            <Text variant="note" tone="action" className="shrink font-semibold">
              {stacked ? stepLabel(next) : `+${next.points}%`}
            </Text>
          </Pressable>
        ) : (
          // Keeps every bar the same length.
          !stacked && (
            <View className="w-16 items-center justify-center">
              {pet.completeness === 100 && !pet.diedOn && <Icon name="checkmark-circle" tone="good" />}
            </View>
          )
        )}
      </View>
      {coverUpload && coverUpload.state !== 'pending' && (
        <CoverUploadNotice upload={coverUpload} className="m-2 mt-0" />
      )}
    </View>
  );
}
