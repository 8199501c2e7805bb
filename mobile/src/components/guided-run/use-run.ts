import type { ChecklistRow, CompletenessPart, PetProfile } from '@pet-social/domain';
import { useState } from 'react';
import { stepsFor, useGuide, type Guide } from '@/data/completeness';
import { useAllMyPets } from '@/data/pets';

export interface Run extends Guide {
  /** The part on the screen. There is none at the end. */
  asked?: ChecklistRow;
  /** The part that was last answered or skipped. */
  previous?: ChecklistRow;
  /** Such as "Step 2 of 7". */
  position: string;
  /** Known from the start, in case the connection goes before the end. */
  nextPet?: PetProfile;
  moveOn: () => void;
  ask: (part: CompletenessPart) => void;
}

/** No other answer can be saved while the name or species is missing. */
function firstPart(rows: ChecklistRow[], wanted?: string): CompletenessPart | undefined {
  return rows.find(({ part, earned }) => !earned && (part === 'basics' || part === wanted))?.part;
}

/** The next of the member's pets that has steps left, going round from this one. */
function useNextPet(pet: PetProfile): PetProfile | undefined {
  const { items } = useAllMyPets();
  const here = items.findIndex(({ id }) => id === pet.id);
  return [...items.slice(here + 1), ...items.slice(0, Math.max(here, 0))].find((each) => stepsFor(each).length > 0);
}

/** Walks through what a pet lacks. The pet itself holds the progress, so a run resumes anywhere, on any device. */
export function useRun(pet: PetProfile, startAt?: string): Run {
  const guide = useGuide(pet);
  const nextPet = useNextPet(pet);
  const rowOf = (wanted?: string): ChecklistRow | undefined => guide.rows.find(({ part }) => part === wanted);
  const [passed, setPassed] = useState<CompletenessPart[]>([]);
  // Held, so that a question stays until its save is answered, although the pet shows that save at once.
  const [part, setPart] = useState(() => firstPart(guide.rows, startAt));
  const ahead = guide.steps.filter((step) => step.part !== part && !passed.includes(step.part));
  if (!part && ahead[0]) setPart(ahead[0].part);

  return {
    ...guide,
    nextPet,
    asked: rowOf(part),
    previous: rowOf(passed.at(-1)),
    position: `Step ${passed.length + 1} of ${passed.length + 1 + ahead.length}`,
    moveOn() {
      if (part) setPassed([...passed, part]);
      setPart(undefined);
    },
    ask(wanted) {
      setPassed(passed.filter((each) => each !== wanted));
      setPart(wanted);
    },
  };
}
