import { askToConfirm, Button, IconButton } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { markFound, type LostPet } from '@/data/lost';
import { showOutcome } from '@/data/queue/show-outcome';

export function MarkLostButton({ petId, iconOnly }: { petId: string; iconOnly: boolean }): ReactElement {
  const action = { label: 'Mark lost', onPress: () => router.push(`/pet/${petId}/mark-lost`) };
  if (iconOnly) return <IconButton icon="alert-circle-outline" tone="alarm" {...action} />;
  return <Button variant="alarm-outlined" compact className="mr-1 shrink" {...action} />;
}

export function SightingButton({ reportId }: { reportId: string }): ReactElement {
  const open = (): void => router.push(`/lost/${reportId}/sighting`);
  return <Button variant="alarm" icon="eye-outline" label="Report a sighting" onPress={open} />;
}

export function FoundButton({ reportId, pet: { name } }: { reportId: string; pet: LostPet }): ReactElement {
  async function confirm(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Is ${name} back?`,
      message: 'This ends the alert. Everyone who reported a sighting is told, and earns the Helper badge.',
      confirmLabel: 'Yes, found',
    });
    if (!agreed) return;
    const waiting = 'Not sent yet. Others still see the alert until it is.';
    void showOutcome(markFound.queue({ params: { id: reportId }, body: {} }), {
      saved: `Welcome home, ${name}.`,
      waiting,
    });
  }

  return <Button icon="home-outline" label="Mark found" onPress={confirm} />;
}
