// Turns rows of the log into the groups that a card or a notification shows.
import {
  CHANGE_KINDS,
  changeKind,
  MAX_SHOWN_CHANGES,
  type ChangeGroup,
  type ChangeKind,
  type SignedPicture,
} from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';

/** Positional, because a page holds many and field names would be most of their bytes. */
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

const TITLE = sql`
  when ch.achievement_id is not null then (select title from achievements where id = ch.achievement_id)
  when ch.health_entry_id is not null then (select title from health_entries where id = ch.health_entry_id)`;

const PHOTO = sql`
  case when ch.kind in ('photo', 'cover') then ch.media_id
       when ch.achievement_id is not null then (select media_id from achievements where id = ch.achievement_id) end`;

/** Only a card quotes words, and only those that its own change brought. A loss is labelled by its active report. */
const CARD_LABELS = sql`
  when ch.kind = 'bio' then case when ch.digest = md5(p.bio) then left(p.bio, 160) end
  when ch.digest is not null then (select caption from media where id = ch.media_id and md5(caption) = ch.digest)
  when ch.kind = 'lost' then (
    select id::text from lost_reports
    where pet_id = ch.pet_id and state = 'active' and created_at <= ch.times[cardinality(ch.times)])`;

const columns = (labels: Sql): Sql =>
  sql`ch.kind, ch.subject, case ${labels} else ch.label end as label, ch.previous, ${PHOTO} as photo`;

/** The parts of a `LoggedChange`, from `pet_changes ch`. A card's also need `pets p`. */
export const CHANGE_COLUMNS = { card: columns(sql`${TITLE} ${CARD_LABELS}`), notification: columns(TITLE) };

/** One row for each item, under the kind that added it. Of a loss and a finding, the later stands. */
function newsworthy(newestFirst: LoggedChange[]): LoggedChange[] {
  const items = new Map<string, LoggedChange>();
  const logged = new Set(newestFirst.map(([kind, subject]) => kind + subject));
  for (const change of newestFirst) {
    const [kind, subject] = change;
    const addedAs = CHANGE_KINDS[kind].edits?.find((original) => logged.has(original + subject)) ?? kind;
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
export function groupChanges(newestFirst: LoggedChange[], pictures: SignedPicture[]): ChangeGroup[] {
  const groups = new Map<ChangeKind, ChangeGroup>();
  const unseen = new Set<ChangeKind>();
  for (const [kind, subject, label, previous, photoId, isUnseen] of newsworthy(newestFirst)) {
    const group = groups.get(kind) ?? { kind, count: 0, labels: [], pictures: [] };
    groups.set(kind, group);
    group.count++;
    if (isUnseen) unseen.add(kind);

    if (kind === 'lost') group.activeReportId = label ?? undefined;
    else if (label !== null && group.labels.length < MAX_SHOWN_CHANGES) group.labels.push(label);
    if (kind === 'name') group.formerName = previous ?? undefined;
    if (GALLERY_KINDS.includes(kind)) group.mediaId ??= subject;
    const picture = pictures.find(({ id }) => id === photoId);
    if (picture) group.pictures.push(picture);
  }
  const rank = ({ kind }: ChangeGroup): number => changeKind.options.indexOf(kind);
  return [...groups.values()].sort(
    (one, other) => Number(unseen.has(other.kind)) - Number(unseen.has(one.kind)) || rank(one) - rank(other),
  );
}
