import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GuidedRun } from '@/components/guided-run/guided-run';
import { OwnPet } from '@/components/pets/own-pet';

export default function GuideScreen(): ReactElement {
  const { part } = useLocalSearchParams<{ part?: string }>();
  return (
    <OwnPet title="Complete the profile">
      {(pet) =>
        pet.diedOn ? <Redirect href={`/pet/${pet.id}`} /> : <GuidedRun key={pet.id} pet={pet} startAt={part} />
      }
    </OwnPet>
  );
}
