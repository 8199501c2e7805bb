import type { PetProfile } from '@pet-social/domain';
import { Button, EmptyState, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { stepsFor } from '@/data/completeness';
import { useAllMyPets } from '@/data/pets';
import { MyPetRow } from './my-pet-row';

const ROW_GAP = 6;

/** "3 of 12 complete · 7 with steps to go". Pets that have died are not counted. */
function tally(pets: PetProfile[]): string | undefined {
  const living = pets.filter(({ diedOn }) => !diedOn);
  if (living.length < 2) return undefined;
  const complete = living.filter(({ completeness }) => completeness === 100).length;
  const unfinished = living.filter((pet) => stepsFor(pet).length > 0).length;
  if (complete === living.length) return `All ${complete} complete`;
  return `${complete} of ${living.length} complete${unfinished > 0 ? ` · ${unfinished} with steps to go` : ''}`;
}

interface MyPetsProps {
  /** The rest of the screen, which scrolls with the list. */
  header: ReactNode;
}

/** The member's pets by name, so that no row moves when its percent does. Put it in a `ScreenFrame`. */
export function MyPets({ header }: MyPetsProps): ReactElement {
  const list = useAllMyPets();
  const addPet = { label: 'Add a pet', onPress: () => router.push('/pet/new') };
  const line = list.hasMore ? undefined : tally(list.items);
  const heading = list.items.length > 0 && (
    <View className="flex-row flex-wrap items-center justify-between">
      <View className="max-w-full">
        <Text variant="label" role="heading" aria-level={2}>
          My pets
        </Text>
        {line !== undefined && <Text variant="note">{line}</Text>}
      </View>
      <Button variant="plain" compact icon="add" {...addPet} />
    </View>
  );
  return (
    <PagedList
      list={list}
      gap={ROW_GAP}
      header={
        <>
          {header}
          {heading}
        </>
      }
      renderItem={(pet) => <MyPetRow pet={pet} />}
      empty={
        <EmptyState
          icon="paw-outline"
          title="No pets yet"
          message="Any kind of animal can have a profile. A name and a species are enough to start."
          action={addPet}
        />
      }
    />
  );
}
