import type { PetProfile } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FoundButton } from './report-buttons';

/** Mark lost or Mark found, for the owner alone. */
export function LostToggle({ pet }: { pet: PetProfile }): ReactElement | null {
  if (!pet.ownerOnly) return null;
  if (pet.activeReport) return <FoundButton reportId={pet.activeReport.id} pet={pet} />;
  const open = (): void => router.push(`/pet/${pet.id}/mark-lost`);
  return <Button variant="alarm-outlined" icon="alert-circle-outline" label="Mark lost" onPress={open} />;
}
