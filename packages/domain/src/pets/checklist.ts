import { counted } from '../common/text';
import { COMPLETENESS_PARTS, completenessOf, type CompletenessFacts, type CompletenessPart } from './completeness';

interface PartWording {
  title: string;
  /** What to do, given how many the pet has and how many it needs. */
  step: (has: number, needs: number) => string;
  shortfall: (has: number, needs: number, pet: CompletenessFacts) => string;
}

const more = (count: number, noun: string): string => counted(count, `more ${noun}`);

/** From least effort to most, which is how parts of equal points are ranked for the next step. */
const WORDING: Record<CompletenessPart, PartWording> = {
  basics: {
    title: 'Name and species',
    step: () => 'Add a name and species',
    shortfall: (has, _needs, { name }) => (has === 0 ? 'Name and species' : `${name ? 'Species' : 'Name'} is missing`),
  },
  cover: { title: 'Cover photo', step: () => 'Add a cover photo', shortfall: () => 'No photo yet' },
  traits: {
    title: 'Traits',
    step: (has, needs) => (has === 0 ? `Pick ${needs} traits` : `Pick ${more(needs - has, 'trait')}`),
    shortfall: (has, needs) => `${has} of ${needs} traits`,
  },
  bio: {
    title: 'Bio',
    step: (has) => (has === 0 ? 'Write a short bio' : 'Finish the bio'),
    shortfall: (has, needs) => (has === 0 ? `${needs} characters or more` : more(needs - has, 'character')),
  },
  habits: { title: 'Habit', step: () => 'Add a habit', shortfall: () => 'None yet' },
  tricks: { title: 'Trick', step: () => 'Add a trick', shortfall: () => 'None yet' },
  achievements: { title: 'Achievement', step: () => 'Add an achievement', shortfall: () => 'None yet' },
  health: { title: 'Health entry', step: () => 'Add a health entry', shortfall: () => 'None yet' },
};

export interface ChecklistRow {
  part: CompletenessPart;
  title: string;
  points: number;
  earned: boolean;
  /** Such as "Add a cover photo". */
  step: string;
  /** Such as "6 more characters". Null once the part is earned. */
  shortfall: string | null;
}

export function checklistRow(pet: CompletenessFacts, part: CompletenessPart): ChecklistRow {
  const { points, needs, has: count } = COMPLETENESS_PARTS[part];
  const { title, step, shortfall } = WORDING[part];
  const has = count(pet);
  const earned = has >= needs;
  return { part, title, points, earned, step: step(has, needs), shortfall: earned ? null : shortfall(has, needs, pet) };
}

export function checklistOf(pet: CompletenessFacts): ChecklistRow[] {
  return (Object.keys(WORDING) as CompletenessPart[]).map((part) => checklistRow(pet, part));
}

/** The missing part with the most points for the least effort, other than one already under way. */
export function nextStepOf(pet: CompletenessFacts, underWay?: CompletenessPart): ChecklistRow | undefined {
  const missing = checklistOf(pet).filter(({ earned, part }) => !earned && part !== underWay);
  return missing.sort((one, other) => other.points - one.points)[0];
}

/** What to tell an owner before a change that lowers the percent. Null for a change that does not. */
export function dropWarning(before: CompletenessFacts, after: CompletenessFacts): string | null {
  const from = completenessOf(before);
  const to = completenessOf(after);
  return to < from ? `This lowers ${before.name}’s profile by ${from - to}%, from ${from}% to ${to}%.` : null;
}

export type Removal = 'photo' | 'achievement' | 'healthEntry';

/** The facts once one item is gone. A deleted cover is replaced while another gallery photo remains. */
export function afterRemoval<Pet extends CompletenessFacts & { photoCount: number }>(pet: Pet, removal: Removal): Pet {
  const count = `${removal}Count` as const;
  const after = { ...pet, [count]: Math.max(0, pet[count] - 1) };
  return removal === 'photo' && after.photoCount === 0 ? { ...after, coverMediaId: null } : after;
}
