import type { PetProfile } from '@pet-social/domain';
import { Button, EmptyState, Icon, Pressable, Tag, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { SmallBar } from '@/components/pets/small-bar';
import { useGuide } from '@/data/completeness';
import { useMyPets } from '@/data/pets';
import { Celebration } from './celebration';
import { CoverUploadNotice } from './cover-upload-notice';
import { openStep, stepIcon, stepLabel } from './steps';

function MyPet({ pet }: { pet: PetProfile }): ReactElement {
  const { next, waiting, coverUpload } = useGuide(pet);
  return (
    <View role="group" aria-label={pet.name} className="overflow-hidden rounded-card border border-hairline bg-card">
      <Pressable
        role="link"
        onPress={() => router.push(`/pet/${pet.id}`)}
        className="flex-row items-center gap-3 px-4 py-3 active:bg-pressed"
      >
        <PetAvatar pet={pet} size={48} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={1} className="shrink">
              {pet.name}
            </Text>
            <Text variant="note" numberOfLines={1} className="flex-1">
              {pet.speciesName}
            </Text>
            {pet.status === 'lost' && <Tag label="Lost" tone="alarm" icon="alert-circle" />}
            {waiting && <Tag label="Waiting" tone="caution" icon="time-outline" />}
          </View>
          <SmallBar pet={pet} />
        </View>
      </Pressable>
      {coverUpload && <CoverUploadNotice upload={coverUpload} className="mx-4 mb-3" />}
      {next && (
        <Pressable
          role="button"
          aria-label={`${stepLabel(next)}, for ${pet.name}`}
          onPress={() => openStep(pet.id, next.part)}
          className="min-h-11 flex-row items-center gap-2 border-t border-hairline px-4 py-2 active:bg-pressed"
        >
          <Icon name={stepIcon(next.part)} size={18} tone="action" />
          <Text variant="note" tone="action" className="flex-1 font-semibold">
            {stepLabel(next)}
          </Text>
          <Icon name="chevron-forward" size={18} tone="quiet" />
        </Pressable>
      )}
    </View>
  );
}

interface MyPetsProps {
  /** The rest of the screen, which scrolls with the list. */
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** The member's pets, least complete first, each with its next step. Put it in a `ScreenFrame`. */
export function MyPets({ header, onRefresh }: MyPetsProps): ReactElement {
  const list = useMyPets();
  const addPet = { label: 'Add a pet', onPress: () => router.push('/pet/new') };
  const heading = list.items.length > 0 && (
    <View className="-mb-2 flex-row items-center justify-between">
      <Text variant="label" role="heading" aria-level={2}>
        My pets
      </Text>
      <Button variant="plain" compact icon="add" {...addPet} />
    </View>
  );
  return (
    <>
      <PagedList
        list={list}
        onRefresh={onRefresh}
        header={
          <>
            {header}
            {heading}
          </>
        }
        renderItem={(pet) => <MyPet pet={pet} />}
        empty={
          <EmptyState
            icon="paw-outline"
            title="No pets yet"
            message="Any kind of animal can have a profile. A name and a species are enough to start."
            action={addPet}
          />
        }
      />
      <Celebration pets={list.items} />
    </>
  );
}
