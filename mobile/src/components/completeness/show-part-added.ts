import { checklistRow, completenessFacts, isolate, type PetProfile } from '@pet-social/domain';
import type { Outcome } from '@/data/queue/outcomes';
import { showOutcome } from '@/data/queue/show-outcome';

/** Confirms a new milestone or health entry with its points, since it can be added far from the bar. */
export function showPartAdded(outcome: Outcome, before: PetProfile, part: 'achievements' | 'health'): void {
  const facts = completenessFacts(before);
  if (!facts) return;
  const { title, points, earned } = checklistRow(facts, part);
  const gains = !earned && !before.diedOn;
  const name = isolate(before.name);
  void showOutcome(outcome, {
    saved: `${title} saved for ${name}.${gains ? ` The profile is up ${points}%, at ${before.completeness + points}%.` : ''}`,
    waiting: `${title} for ${name} is waiting to be sent.${gains ? ` It will add ${points}%.` : ''}`,
  });
}
