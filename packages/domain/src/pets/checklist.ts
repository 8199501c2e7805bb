// What an owner is shown about the completeness bar: each part's state, the steps that are left, and any drop.
import { isolate } from '../common/text';
import { PART_WORDING } from './checklist-wording';
import { COMPLETENESS_PARTS, completenessOf, type CompletenessFacts, type CompletenessPart } from './completeness';

export interface ChecklistFacts extends CompletenessFacts {
  skippedParts?: readonly CompletenessPart[];
  diedOn?: string | null;
}

export interface ChecklistRow {
  part: CompletenessPart;
  title: string;
  points: number;
  earned: boolean;
  /** A skipped part that is filled in anyway is simply earned. */
  skipped: boolean;
  /** Such as "Add a cover photo". */
  step: string;
  /** Such as "6 more characters". Null once the part is earned. */
  shortfall: string | null;
}

export function checklistRow(pet: ChecklistFacts, part: CompletenessPart): ChecklistRow {
  const { points, needs, has: count } = COMPLETENESS_PARTS[part];
  const { title, step, shortfall } = PART_WORDING[part];
  const has = count(pet);
  const earned = has >= needs;
  return {
    part,
    title,
    points,
    earned,
    skipped: !earned && Boolean(pet.skippedParts?.includes(part)),
    step: step(has, needs),
    shortfall: earned ? null : shortfall(has, needs, pet),
  };
}

/** Most points first, then least effort. A pet that has died has no checklist. */
export function checklistOf(pet: ChecklistFacts): ChecklistRow[] {
  if (pet.diedOn) return [];
  const rows = (Object.keys(PART_WORDING) as CompletenessPart[]).map((part) => checklistRow(pet, part));
  return rows.sort((one, other) => other.points - one.points);
}

/** The parts that are still suggested, in the order in which they are asked for. */
export function stepsLeft(pet: ChecklistFacts): ChecklistRow[] {
  return checklistOf(pet).filter(({ earned, skipped }) => !earned && !skipped);
}

/** What to tell an owner before a change that lowers the percent. Null for a change that does not. */
export function dropWarning(before: CompletenessFacts, after: CompletenessFacts): string | null {
  const from = completenessOf(before);
  const to = completenessOf(after);
  return to < from ? `This lowers ${isolate(before.name)}’s profile by ${from - to}%, from ${from}% to ${to}%.` : null;
}

export type Removal = 'photo' | 'achievement' | 'healthEntry';

/** The facts once one item is gone. A deleted cover is replaced while another gallery photo remains. */
export function afterRemoval<Pet extends CompletenessFacts & { photoCount: number }>(pet: Pet, removal: Removal): Pet {
  const count = `${removal}Count` as const;
  const after = { ...pet, [count]: Math.max(0, pet[count] - 1) };
  return removal === 'photo' && after.photoCount === 0 ? { ...after, coverMediaId: null } : after;
}
