import type { LostReport, PetProfile } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FoundButton, SightingButton } from './report-buttons';
import { ReportCard } from './report-card';

export function LostBanner({ pet, report }: { pet: PetProfile; report: LostReport }): ReactElement {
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
