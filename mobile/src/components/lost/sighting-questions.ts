import type { Sighting } from '@pet-social/domain';
import { askToConfirm } from '@pet-social/kit';
import { removeSighting } from '@/data/lost';
import { showOutcome } from '@/data/queue/show-outcome';

/** `canEarn` is false once the report is closed, when a dismissal no longer changes any badge. */
export async function offerToDismiss({ id, reporter }: Sighting, canEarn: boolean): Promise<void> {
  const agreed = await askToConfirm({
    title: `Dismiss @${reporter.handle}’s sighting?`,
    message: `It leaves your report for good${canEarn ? ' and earns no Helper badge' : ''}. They aren’t notified.`,
    confirmLabel: 'Dismiss',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (agreed) await showOutcome(removeSighting.queue({ params: { id } }), { saved: 'Sighting dismissed.' });
}

export async function offerToTakeBack({ id }: Sighting): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Take back your sighting?',
    message: 'The owner will no longer see it.',
    confirmLabel: 'Take back',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (agreed) await showOutcome(removeSighting.queue({ params: { id } }), { saved: 'Sighting taken back.' });
}
