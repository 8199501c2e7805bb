// What each kind of change says, and where on the pet's profile it shows.
import { isolate } from '../common/text';
import { changeKind, type ChangeGroup, type ChangeKind } from './changes';

export type Change = Omit<ChangeGroup, 'pictures'>;

interface ChangeRule {
  sentence(name: string, change: Change): string;
  /** The profile's query that brings it into view. Null for the top. */
  shownAt: `section=${'gallery' | 'milestones' | 'health'}` | `show=${'bio' | 'traits' | 'habits' | 'tricks'}` | null;
  /** It edits an item, and goes unsaid beside one of these kinds that added the same item. */
  edits?: ChangeKind[];
  /** It is on the pet's card, but never makes or joins a `pet_updated`. */
  cardOnly?: true;
}

/** A longer trick is a sentence of its own, and needs quotation marks to stand apart from ours. */
const SHORT_PHRASE = /^[\p{L}\p{M}\p{N}'’-]+( [\p{L}\p{M}\p{N}'’-]+){0,2}$/u;

const quoted = (words = ''): string => `“${isolate(words)}”`;
const trickName = (trick = ''): string => (SHORT_PHRASE.test(trick) ? isolate(trick) : quoted(trick));

/** "Quill has a new photo", or "Quill has 3 new photos". */
function counting(verb: string, one: string | ((label?: string) => string), many: string): ChangeRule['sentence'] {
  return (name, { count, labels: [label] }) =>
    `${name} ${verb} ${count > 1 ? `${count} ${many}` : typeof one === 'string' ? one : one(label)}`;
}

const updated = (what: string): ChangeRule => ({ sentence: (name) => `${name}’s ${what} was updated`, shownAt: null });

export const CHANGE_KINDS: Record<ChangeKind, ChangeRule> = {
  died: { sentence: (name) => `${name} has passed away`, shownAt: null },
  lost: {
    sentence: (name, { activeReportId }) => `${name} ${activeReportId ? 'is lost' : 'was reported lost'}`,
    shownAt: null,
    cardOnly: true,
  },
  found: { sentence: (name) => `${name} has been found`, shownAt: null, cardOnly: true },
  joined: { sentence: (name) => `${name} is new here`, shownAt: null },
  name: {
    // Release 1.0.0 did not keep the names.
    sentence: (name, { formerName, labels: [newName] }) =>
      formerName && newName ? `${isolate(formerName)} is now called ${isolate(newName)}` : `${name} has a new name`,
    shownAt: null,
  },
  photo: { sentence: counting('has', 'a new photo', 'new photos'), shownAt: 'section=gallery' },
  video: { sentence: counting('has', 'a new video', 'new videos'), shownAt: 'section=gallery' },
  achievement: {
    sentence: counting('reached', (title) => `the milestone ${quoted(title)}`, 'milestones'),
    shownAt: 'section=milestones',
  },
  trick: { sentence: counting('learned', trickName, 'new tricks'), shownAt: 'show=tricks' },
  health: { sentence: counting('has', 'a health update', 'health updates'), shownAt: 'section=health' },
  habit: { sentence: counting('picked up', 'a new habit', 'new habits'), shownAt: 'show=habits' },
  trait: {
    sentence: (name, { count, labels }) =>
      count > 2 ? `${name} has ${count} new traits` : `${name} turns out to be ${labels.join(' and ')}`,
    shownAt: 'show=traits',
  },
  cover: { sentence: (name) => `${name} has a new cover photo`, shownAt: null },
  bio: { sentence: (name) => `${name} has a new bio`, shownAt: 'show=bio' },
  species: updated('species'),
  breed: updated('breed'),
  sex: updated('sex'),
  birthDate: updated('birth date'),
  caption: {
    sentence: counting('has', 'a new caption', 'new captions'),
    shownAt: 'section=gallery',
    edits: ['photo', 'video'],
  },
  achievementEdit: {
    sentence: counting('has', 'an updated milestone', 'updated milestones'),
    shownAt: 'section=milestones',
    edits: ['achievement'],
  },
  healthEdit: {
    sentence: counting('has', 'an updated health entry', 'updated health entries'),
    shownAt: 'section=health',
    edits: ['health'],
  },
  trickEdit: {
    sentence: counting('has', 'a reworded trick', 'reworded tricks'),
    shownAt: 'show=tricks',
    edits: ['trick'],
  },
  habitEdit: {
    sentence: counting('has', 'a reworded habit', 'reworded habits'),
    shownAt: 'show=habits',
    edits: ['habit'],
  },
  lostEdit: { ...updated('lost report'), edits: ['lost', 'found'], cardOnly: true },
};

export const CARD_ONLY_KINDS = changeKind.options.filter((kind) => CHANGE_KINDS[kind].cardOnly);

/** One sentence for one change. A card or a notification says only its first, and lets the rest be opened. */
export function changeSentence(pet: { name: string }, change: Change): string {
  return CHANGE_KINDS[change.kind].sentence(isolate(pet.name), change);
}

/** The same sentence under one that has already named the pet: "Learned Roll up". */
export function namelessSentence(change: Change): string {
  return changeSentence({ name: '' }, change).replace(/^(?:’s)? (.)/, (_, initial: string) => initial.toUpperCase());
}

/** The screen that shows a change. */
export function changePath(petId: string, { kind, count, mediaId, activeReportId }: Change): string {
  if (activeReportId) return `/lost/${activeReportId}`;
  if (mediaId && (count === 1 || kind === 'cover')) return `/pet/${petId}/media/${mediaId}`;
  const { shownAt } = CHANGE_KINDS[kind];
  return shownAt ? `/pet/${petId}?${shownAt}` : `/pet/${petId}`;
}
