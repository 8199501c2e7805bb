import type { PetProfile } from '@pet-social/domain';
import { Button, IconButton, useLargeText } from '@pet-social/kit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MarkLostButton } from '@/components/lost/report-buttons';
import { ReportSheet } from '@/components/trust/report-sheet';

interface PetActionsProps {
  pet: PetProfile;
  /** The title bar shows the pet's name, which needs the room. */
  besideTitle: boolean;
}

/** In the title bar, so always in reach: Mark lost and Edit for the owner, Report for everyone else. */
export function PetActions({ pet, besideTitle }: PetActionsProps): ReactElement {
  const [reporting, setReporting] = useState(false);
  const largeText = useLargeText();
  if (pet.ownerOnly) {
    const edit = (): void => router.push(`/pet/${pet.id}/edit`);
    return (
      <>
        {!pet.activeReport && !pet.diedOn && <MarkLostButton petId={pet.id} iconOnly={besideTitle || largeText} />}
        <Button variant="outlined" compact icon="create-outline" label="Edit" className="mr-2" onPress={edit} />
      </>
    );
  }
  return (
    <>
      <IconButton icon="flag-outline" tone="soft" label={`Report ${pet.name}`} onPress={() => setReporting(true)} />
      <ReportSheet
        open={reporting}
        subject="pet"
        subjectId={pet.id}
        name={pet.name}
        onClose={() => setReporting(false)}
      />
    </>
  );
}
