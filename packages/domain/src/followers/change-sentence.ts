import type { PetSummary } from '../pets/pet';
import type { ChangeGroup, ChangeKind } from './changes';

type Told = Pick<ChangeGroup, 'kind' | 'count' | 'labels'>;
type Phrase = [verb: string, rest: string];

/** Beyond this many, a sentence is hard to follow when it is read aloud. */
const MOST_PHRASES = 3;

function listed(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

const oneOrMany = (count: number, one: string, many: string): string => (count === 1 ? one : `${count} ${many}`);

const PHRASES: Record<ChangeKind, (group: Told) => Phrase> = {
  lost: () => ['was', 'reported lost'],
  found: () => ['was', 'found'],
  joined: () => ['is', 'new here'],
  photo: ({ count }) => ['has', oneOrMany(count, 'a new photo', 'new photos')],
  video: ({ count }) => ['has', oneOrMany(count, 'a new video', 'new videos')],
  achievement: ({ count, labels }) => ['reached', oneOrMany(count, `the milestone “${labels[0]}”`, 'milestones')],
  trick: ({ count, labels }) => ['learned', oneOrMany(count, labels.join(''), 'new tricks')],
  health: ({ count, labels }) => ['has', oneOrMany(count, `a health update (${labels[0]})`, 'health updates')],
  habit: ({ count, labels }) => ['picked up', oneOrMany(count, `the habit “${labels[0]}”`, 'new habits')],
  trait: ({ count, labels }) => (count > 2 ? ['has', `${count} new traits`] : ['turns out', `to be ${listed(labels)}`]),
  name: () => ['has', 'a new name'],
  cover: () => ['has', 'a new cover photo'],
  bio: () => ['has', 'a new bio'],
  species: () => ['has', 'an updated species'],
  breed: () => ['has', 'an updated breed'],
  sex: () => ['has', 'updated details'],
  birthDate: () => ['has', 'an updated birthday'],
  caption: ({ count }) => ['has', oneOrMany(count, 'a new caption', 'new captions')],
  achievementEdit: ({ count }) => ['has', oneOrMany(count, 'an updated milestone', 'updated milestones')],
  healthEdit: ({ count }) => ['has', oneOrMany(count, 'an updated health entry', 'updated health entries')],
  lostEdit: () => ['has', 'an updated lost report'],
};

/** "Quill has 3 new photos and learned Roll up", from changes in telling order. */
export function changeSentence(pet: Pick<PetSummary, 'name' | 'status'>, changes: Told[]): string {
  // A pet that was found and then lost again must not be said to be found.
  const lostAgain = pet.status === 'lost' && changes.some(({ kind }) => kind === 'lost');
  const current = lostAgain ? changes.filter(({ kind }) => kind !== 'found') : changes;
  const phrases = current.slice(0, MOST_PHRASES).map((group) => PHRASES[group.kind](group));
  const verbs = [...new Set(phrases.map(([verb]) => verb))];
  const clauses = verbs.map(
    (verb) => `${verb} ${listed(phrases.filter(([each]) => each === verb).map(([, rest]) => rest))}`,
  );
  const needsComma = clauses.length === 2 && clauses.some((clause) => clause.includes(' and '));
  const untold = current.length - phrases.length;
  const more = untold > 0 ? `, with ${oneOrMany(untold, 'one more update', 'more updates')}` : '';
  return `${pet.name} ${needsComma ? clauses.join(', and ') : listed(clauses)}${more}`;
}
