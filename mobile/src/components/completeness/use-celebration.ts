import type { PetProfile } from '@pet-social/domain';
import { useIsFocused } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useGuide } from '@/data/completeness';
import { celebratePet } from '@/data/pets';

const awaitsCelebration = (pet: PetProfile): boolean =>
  pet.completeness === 100 && !pet.diedOn && pet.ownerOnly?.celebrated === false;

/**
 * Turns true the first time that a pet is at 100%, and tells the server, which remembers it for the owner's other
 * devices. A waiting edit can still be discarded, so it does not count yet.
 */
export function useCelebration(pet: PetProfile): boolean {
  const [celebrating, setCelebrating] = useState(false);
  const { waiting } = useGuide(pet);
  if (useIsFocused() && awaitsCelebration(pet) && !waiting && !celebrating) setCelebrating(true);

  const record = useEffectEvent(() => celebratePet.queue({ params: { id: pet.id } }));
  useEffect(() => {
    if (celebrating) record();
  }, [celebrating]);
  return celebrating;
}
