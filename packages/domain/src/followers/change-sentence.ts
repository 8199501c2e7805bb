import type { PetSummary } from '../pets/pet';
import type { ChangeGroup, ChangeKind } from './changes';

type Pet = Pick<PetSummary, 'name' | 'status'>;
type Told = Pick<ChangeGroup, 'kind' | 'count' | 'labels'>;
type Phrase = [verb: string, rest: string];

/** Beyond this many, a sentence is hard to follow when it is read aloud. */
const MAX_PHRASES = 3;
/** A longer trick is a sentence of its own, and needs quotation marks to be told from ours. */
const SHORT_NAME = /^[\p{L}\p{M}\p{N}'’-]+( [\p{L}\p{M}\p{N}'’-]+){0,2}$/u;

function listed(items: string[]): string {
  if (items.length < 2) return items.join('');
  const last = items.some((item) => item.includes(' and ')) ? ', and ' : ' and ';
  return items.slice(0, -1).join(', ') + last + items.at(-1);
}

const oneOrMany = (count: number, one: string, many: string): string => (count === 1 ? one : `${count} ${many}`);
const trickName = (trick = ''): string => (SHORT_NAME.test(trick) ? trick : `“${trick}”`);

const PHRASES: Record<ChangeKind, (group: Told) => Phrase> = {
  lost: () => ['was', 'reported lost'],
  found: () => ['has been', 'found'],
  joined: () => ['is', 'new here'],
  photo: ({ count }) => ['has', oneOrMany(count, 'a new photo', 'new photos')],
  video: ({ count }) => ['has', oneOrMany(count, 'a new video', 'new videos')],
  achievement: ({ count, labels }) => ['reached', oneOrMany(count, `the milestone “${labels[0]}”`, 'milestones')],
  trick: ({ count, labels }) => ['learned', oneOrMany(count, trickName(labels[0]), 'new tricks')],
  health: ({ count }) => ['has', oneOrMany(count, 'a health update', 'health updates')],
  habit: ({ count }) => ['picked up', oneOrMany(count, 'a new habit', 'new habits')],
  trait: ({ count, labels }) => (count > 2 ? ['has', `${count} new traits`] : ['turns out to be', listed(labels)]),
  name: () => ['has', 'a new name'],
  cover: () => ['has', 'a new cover photo'],
  bio: () => ['has', 'a new bio'],
  species: () => ['has', 'updated details'],
  breed: () => ['has', 'updated details'],
  sex: () => ['has', 'updated details'],
  birthDate: () => ['has', 'updated details'],
  caption: ({ count }) => ['has', oneOrMany(count, 'a new caption', 'new captions')],
  achievementEdit: ({ count }) => ['has', oneOrMany(count, 'an updated milestone', 'updated milestones')],
  healthEdit: ({ count }) => ['has', oneOrMany(count, 'an updated health entry', 'updated health entries')],
  lostEdit: () => ['has', 'an updated lost report'],
};

const TOUCHES_UP: Partial<Record<ChangeKind, ChangeKind[]>> = {
  caption: ['photo', 'video'],
  achievementEdit: ['achievement'],
  healthEdit: ['health'],
  lostEdit: ['lost'],
};

/** Leaves out touch-ups of items that are themselves new, and the finding of a pet that is lost again. */
export function newsworthy<Group extends Told>(pet: Pet, changes: Group[]): Group[] {
  return changes.filter(({ kind, labels }) => {
    if (kind === 'found') return pet.status !== 'lost' || !changes.some((other) => other.kind === 'lost');
    const originals = changes.filter((other) => TOUCHES_UP[kind]?.includes(other.kind));
    const known = originals.flatMap((original) => original.labels);
    return originals.length === 0 || labels.some((label) => !known.includes(label));
  });
}

/** "Quill has 3 new photos and learned Roll up", from changes in telling order. */
export function changeSentence(pet: Pet, changes: Told[]): string {
  const phrases = newsworthy(pet, changes)
    .map((group) => PHRASES[group.kind](group))
    .filter(([, rest], index, all) => all.findIndex(([, other]) => other === rest) === index);
  const told = phrases.slice(0, MAX_PHRASES);
  const clauses = [...new Set(told.map(([verb]) => verb))].map(
    (verb) => `${verb} ${listed(told.filter(([each]) => each === verb).map(([, rest]) => rest))}`,
  );
  const untold = phrases.length - told.length;
  const more = untold > 0 ? `, plus ${oneOrMany(untold, 'one more update', 'more updates')}` : '';
  return `${pet.name} ${listed(clauses)}${more}`;
}
