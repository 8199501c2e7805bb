// Turns rows of the log into the groups that a card or a notification shows.
import {
  CHANGE_KINDS,
  changeKind,
  MAX_SHOWN_CHANGES,
  type ChangeGroup,
  type ChangeKind,
  type SignedPicture,
} from '@pet-social/domain';

/** A row of the log, as `feed_cards.changes` holds it. Positional, because a page holds many and field names would be most of their bytes. */
export type LoggedChange = [
  kind: ChangeKind,
  /** The same for every change of one item. */
  subject: string,
  label: string | null,
  previous: string | null,
  photoId: string | null,
  isUnseen?: boolean,
];

const GALLERY_KINDS: ChangeKind[] = ['photo', 'video', 'cover', 'caption'];

/** One row for each item, under the kind that added it. Of a loss and a finding, the later stands. */
function oneForEachItem(newestFirst: LoggedChange[]): LoggedChange[] {
  const items = new Map<string, LoggedChange>();
  const isLogged = (kind: ChangeKind, subject: string): boolean =>
    newestFirst.some((each) => each[0] === kind && each[1] === subject);
  for (const change of newestFirst) {
    const [kind, subject] = change;
    const addedAs = CHANGE_KINDS[kind].edits?.find((original) => isLogged(original, subject)) ?? kind;
    const key = (addedAs === 'found' ? 'lost' : addedAs) + subject;
    const item = items.get(key);
    if (!item) items.set(key, change);
    else if (addedAs === kind && CHANGE_KINDS[item[0]].edits) {
      // The edit has the item's present caption, and is the later of the two.
      items.set(key, [kind, subject, change[2] ?? item[2], change[3], change[4], item[5] || change[5]]);
    }
  }
  return [...items.values()];
}

/** Groups changes by kind: the unseen first, then the most important. `pictures` are the newest of their photos. */
export function groupChanges(newestFirst: LoggedChange[], pictures: (SignedPicture | null)[]): ChangeGroup[] {
  const groups = new Map<ChangeKind, ChangeGroup>();
  const items = oneForEachItem(newestFirst);
  // What came after an unseen change has not been seen either, even if a mute keeps it from counting as unread.
  const unseen = new Set(items.slice(0, items.findLastIndex((item) => item[5]) + 1).map(([kind]) => kind));
  for (const [kind, subject, label, previous, photoId] of items) {
    const group = groups.get(kind) ?? { kind, count: 0, labels: [], pictures: [] };
    groups.set(kind, group);
    group.count++;

    if (kind === 'lost') group.activeReportId = label ?? undefined;
    else if (label !== null && group.labels.length < MAX_SHOWN_CHANGES) group.labels.push(label);
    if (kind === 'name') group.formerName = previous ?? undefined;
    if (GALLERY_KINDS.includes(kind)) group.mediaId ??= subject;
    const picture = pictures.find((each) => each?.id === photoId);
    if (picture) group.pictures.push(picture);
  }
  const rank = ({ kind }: ChangeGroup): number => changeKind.options.indexOf(kind);
  return [...groups.values()].sort(
    (one, other) => Number(unseen.has(other.kind)) - Number(unseen.has(one.kind)) || rank(one) - rank(other),
  );
}
