import { Button, IconButton } from '@pet-social/kit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { LostPet } from '@/data/lost';
import { FoundSheet } from './found-sheet';

export function MarkLostButton({ petId, iconOnly }: { petId: string; iconOnly: boolean }): ReactElement {
  const action = { label: 'Mark lost', onPress: () => router.push(`/pet/${petId}/mark-lost`) };
  if (iconOnly) return <IconButton icon="alert-circle-outline" tone="alarm" {...action} />;
  return <Button variant="alarm-outlined" compact className="mr-1 shrink" {...action} />;
}

export function SightingButton({ reportId }: { reportId: string }): ReactElement {
  const open = (): void => router.push(`/lost/${reportId}/sighting`);
  return <Button variant="alarm" icon="eye-outline" label="Report a sighting" onPress={open} />;
}

export function FoundButton({ reportId, pet }: { reportId: string; pet: LostPet }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="home-outline" label="Mark found" onPress={() => setOpen(true)} />
      {open && <FoundSheet reportId={reportId} petName={pet.name} onClose={() => setOpen(false)} />}
    </>
  );
}
