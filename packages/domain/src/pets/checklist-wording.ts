import { counted, isBlank } from '../common/text';
import type { CompletenessFacts, CompletenessPart } from './completeness';

interface PartWording {
  title: string;
  /** What to do, given how many the pet has and how many it needs. */
  step: (has: number, needs: number) => string;
  shortfall: (has: number, needs: number, pet: CompletenessFacts) => string;
  /** What the guided run asks. */
  question: (name: string) => string;
  /** Why it is worth answering. */
  why: string;
}

const more = (count: number, noun: string): string => counted(count, `more ${noun}`);
const noneYet = (): string => 'None yet';

/** From least effort to most, which is how parts of equal points are ranked. */
export const PART_WORDING: Record<CompletenessPart, PartWording> = {
  basics: {
    title: 'Name and species',
    step: () => 'Add a name and species',
    shortfall: (has, _needs, { name }) =>
      has === 0 ? 'Name and species' : `${isBlank(name) ? 'Name' : 'Species'} is missing`,
    question: () => 'Who is this?',
    why: 'People search by name and species.',
  },
  cover: {
    title: 'Cover photo',
    step: () => 'Add a cover photo',
    shortfall: () => 'No photo yet',
    question: (name) => `What does ${name} look like?`,
    why: 'It is the first thing people see, and what neighbours look for if a pet is lost.',
  },
  traits: {
    title: 'Traits',
    step: (has, needs) => (has === 0 ? `Pick ${needs} traits` : `Pick ${more(needs - has, 'trait')}`),
    shortfall: (has, needs) => `${has} of ${needs} traits`,
    question: (name) => `What is ${name} like?`,
    why: 'Three words tell a sitter or a new home what to expect.',
  },
  bio: {
    title: 'Bio',
    step: (has) => (has === 0 ? 'Write a short bio' : 'Finish the bio'),
    shortfall: (has, needs) => (has === 0 ? `${needs} characters or more` : more(needs - has, 'character')),
    question: (name) => `What is ${name}’s story?`,
    why: 'One sentence is enough to give people a reason to follow.',
  },
  habits: {
    title: 'Habit',
    step: () => 'Add a habit',
    shortfall: noneYet,
    question: (name) => `What does ${name} always do?`,
    why: 'The everyday things are the ones you will want to remember.',
  },
  tricks: {
    title: 'Trick',
    step: () => 'Add a trick',
    shortfall: noneYet,
    question: (name) => `What has ${name} learned?`,
    why: 'Small things count, and followers hear of each new one.',
  },
  achievements: {
    title: 'Milestone',
    step: () => 'Add a milestone',
    shortfall: noneYet,
    question: (name) => `What was a big day for ${name}?`,
    why: 'Milestones build up into a life story, with its dates.',
  },
  health: {
    title: 'Health entry',
    step: () => 'Add a health entry',
    shortfall: noneYet,
    question: (name) => `What is the latest on ${name}’s health?`,
    why: 'The date is at hand when a vet asks. Only you can see the entry.',
  },
};
