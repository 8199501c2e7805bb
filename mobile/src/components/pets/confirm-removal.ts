import { afterRemoval, completenessFacts, dropWarning, type PetProfile, type Removal } from '@pet-social/domain';
import { askToConfirm } from '@pet-social/kit';

/** Asks before a part of a pet is deleted, and says by how much the percent would drop. `note` says what else goes. */
export function confirmRemoval(
  pet: PetProfile,
  noun: string,
  counted: Removal | null,
  note?: string,
): Promise<boolean> {
  const facts = completenessFacts(pet);
  const warning = facts && counted && !pet.diedOn && dropWarning(facts, afterRemoval(facts, counted));
  return askToConfirm({
    title: `Delete this ${noun}?`,
    message: [note, warning, 'This can’t be undone.'].filter(Boolean).join(' '),
    confirmLabel: 'Delete',
    destructive: true,
  });
}
