import { Button, Screen } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { Celebration } from '@/components/completeness/celebration';
import { CompletenessCard } from '@/components/completeness/completeness-card';
import { PetAbout } from '@/components/pets/pet-about';
import { PetHeading } from '@/components/pets/pet-heading';
import { usePet } from '@/hooks/pets';

export default function PetProfileScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = usePet(id);
  const pet = read.data;
  const edit = <Button variant="outlined" compact label="Edit" onPress={() => router.push(`/pet/${id}/edit`)} />;
  return (
    <Screen back actions={pet?.ownerOnly && edit} onRefresh={read.refetch}>
      {pet ? (
        <>
          <PetHeading pet={pet} />
          <CompletenessCard pet={pet} />
          <PetAbout pet={pet} />
          <Celebration pets={[pet]} />
        </>
      ) : (
        <ReadState read={read} />
      )}
    </Screen>
  );
}
