import type { PetProfile } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FoundButton, SightingButton } from './report-buttons';
import { ReportCard } from './report-card';

/** Draws nothing unless the pet is lost. */
export function LostBanner({ pet }: { pet: PetProfile }): ReactElement | null {
  const report = pet.activeReport;
  if (!report) return null;
  return (
    <ReportCard pet={pet} report={report}>
      {pet.ownerOnly ? (
        <>
          <Button
            variant="alarm-outlined"
            label="Details and sightings"
            onPress={() => router.push(`/lost/${report.id}`)}
          />
          <FoundButton reportId={report.id} pet={pet} />
        </>
      ) : (
        <SightingButton reportId={report.id} />
      )}
    </ReportCard>
  );
}
