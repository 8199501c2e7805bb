import { afterRemoval, completenessFacts, dropWarning, type PetProfile, type Removal } from '@pet-social/domain';
import { askToConfirm } from '@pet-social/kit';

/** Asks before a part of a pet is deleted, and says by how much the percent would drop. */
export function confirmRemoval(pet: PetProfile, noun: string, counted: Removal | null): Promise<boolean> {
  const facts = completenessFacts(pet);
  const warning = facts && counted && dropWarning(facts, afterRemoval(facts, counted));
  return askToConfirm({
    title: `Delete this ${noun}?`,
    message: [warning, 'This can’t be undone.'].filter(Boolean).join(' '),
    confirmLabel: 'Delete',
    destructive: true,
  });
}
