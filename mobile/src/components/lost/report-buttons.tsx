import { askToConfirm, Button, IconButton, showToast } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { markFound, type LostPet } from '@/hooks/lost';

export function MarkLostButton({ petId, iconOnly }: { petId: string; iconOnly: boolean }): ReactElement {
  const action = { label: 'Mark lost', onPress: () => router.push(`/pet/${petId}/mark-lost`) };
  if (iconOnly) return <IconButton icon="alert-circle-outline" tone="alarm" {...action} />;
  return <Button variant="alarm-outlined" compact className="mr-1 shrink" {...action} />;
}

export function SightingButton({ reportId }: { reportId: string }): ReactElement {
  const open = (): void => router.push(`/lost/${reportId}/sighting`);
  return <Button variant="alarm" icon="eye-outline" label="Report a sighting" onPress={open} />;
}

export function FoundButton({ reportId, pet: { id, name } }: { reportId: string; pet: LostPet }): ReactElement {
  async function confirm(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Is ${name} back?`,
      message: 'This ends the alert. Everyone who reported a sighting is told, and earns the Helper badge.',
      confirmLabel: 'Yes, found',
    });
    if (!agreed) return;
    markFound.queue({ params: { id: reportId }, body: {} }, { id, name });
    showToast(`Welcome home, ${name}.`);
  }

  return <Button icon="home-outline" label="Mark found" onPress={confirm} />;
}
