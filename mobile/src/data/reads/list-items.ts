// A list's items: what the server listed, corrected for the records that the member has edited since.
import type { Item, ListName } from '@/lib/endpoints';
import type { Entry, Held, Kind, Records } from '../records/kinds';
import { resolve } from '../records/resolve';
import { recordKind, responseShape, type Shape } from '../records/shapes';
import { editedSince } from '../records/use-held';
import { allItems, type HeldPage, type Listed } from './pages';

/** How a list takes in edits. Without this, its items still change and vanish, but none is added. */
export interface Membership<K extends Kind, Each> {
  kind: K;
  /** Whether an edited record belongs in the list. Undefined leaves that to the server. */
  includes: (record: Held<K>) => boolean | undefined;
  /** The server's order. Without it, added records come first, the newest at the top. */
  order?: (one: Each, other: Each) => number;
}

function itemShape(name: ListName): Shape {
  const page = responseShape(name);
  const items = page.type === 'object' ? page.fields.find((field) => field.name === 'items')?.shape : undefined;
  return items?.type === 'list' ? items.item : { type: 'value' };
}

function withEdits<K extends Kind>(records: Records, pages: HeldPage[], list: Membership<K, never>): Listed[] {
  const listed = allItems(pages);
  const edited = (since: number): Entry<K>[] => editedSince(records, list.kind, since) as Entry<K>[];
  const oldestReadAt = Math.min(...pages.map(({ readAt }) => readAt));
  const left = edited(oldestReadAt).filter(({ fields }) => list.includes(fields) === false);
  // A list that was never read starts from every record that the device holds.
  const joined = edited(pages[0]?.readAt ?? -1).filter(
    ({ fields }) => list.includes(fields) && !listed.some(({ id }) => id === fields.id),
  );
  return [
    ...joined.reverse().map(({ fields }) => fields),
    ...listed.filter(({ id }) => !left.some(({ fields }) => fields.id === id)),
  ];
}

export function listItems<Name extends ListName, K extends Kind>(
  records: Records,
  name: Name,
  pages: HeldPage[],
  membership?: Membership<K, Item<Name>>,
): Item<Name>[] {
  const shape = itemShape(name);
  if (membership && membership.kind !== recordKind(shape)) throw new Error(`${name} does not list that kind.`);
  const references = membership ? withEdits(records, pages, membership) : allItems(pages);
  const items = references.flatMap((reference) => (resolve(records, shape, reference) as Item<Name>) ?? []);
  return membership?.order ? items.sort(membership.order) : items;
}
