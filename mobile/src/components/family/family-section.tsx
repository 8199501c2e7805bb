import { Button } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SectionProps } from '@/components/pets/section-props';
import { useFamily } from '@/data/family';
import { AddLinkButton } from './add-link-button';
import { hasRelatives } from './hidden-relatives';
import { LinkRequests } from './link-requests';
import { RelativeList } from './relative-list';

export function FamilySection({ pet, header }: SectionProps): ReactElement {
  const read = useFamily(pet.id);
  const top = (
    <>
      {header}
      {pet.ownerOnly && <LinkRequests petId={pet.id} />}
      {hasRelatives(read.data) && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            compact
            icon="git-network-outline"
            label="Family tree"
            className="grow"
            onPress={() => router.push(`/pet/${pet.id}/family`)}
          />
          <AddLinkButton pet={pet} />
        </View>
      )}
      {pet.ownerOnly && (
        <Button
          variant="outlined"
          compact
          icon="paw-outline"
          label="Add a littermate"
          onPress={() => router.push(`/pet/${pet.id}/littermate`)}
        />
      )}
    </>
  );
  return <RelativeList pet={pet} read={read} header={top} />;
}
