import type { PetProfile, Removal } from '@pet-social/domain';
import { askToConfirm } from '@pet-social/kit';
import { removalWarning } from '@/hooks/pets';

/** Asks before a part of a pet is deleted, and says by how much the percent would drop. */
export function confirmRemoval(pet: PetProfile, noun: string, counted: Removal | null): Promise<boolean> {
  const warning = counted && removalWarning(pet, counted);
  return askToConfirm({
    title: `Delete this ${noun}?`,
    message: [warning, 'This can’t be undone.'].filter(Boolean).join(' '),
    confirmLabel: 'Delete',
    destructive: true,
  });
}
