import type { Page } from '@pet-social/domain';
import { partialMatchKey, type InfiniteData } from '@tanstack/react-query';
import type { ApiResponse, AnyInput, Input, Item, ListName, ReadName } from '../endpoints';
import type { CacheKey } from '../queries/cache';

/** How an edit changes what one endpoint answers, until the server says so itself. */
export interface Patch {
  name: ReadName;
  where: AnyInput;
  /** Set for a record that the server does not have yet. */
  added?: unknown;
  change?: (answer: never) => unknown;
}

/** The part of a read's input that must match. `{}` matches every read of the endpoint. */
type Where<Name extends ReadName> = { [Part in keyof Input<Name>]?: Partial<Input<Name>[Part]> };

export function changeRecord<Name extends ReadName>(
  name: Name,
  where: Where<Name>,
  change: (record: ApiResponse<Name>) => ApiResponse<Name>,
): Patch {
  return { name, where: where as AnyInput, change };
}

/** `change` gets all the loaded items as one array. Of items with the same id, the first is kept. */
export function changeItems<Name extends ListName>(
  name: Name,
  where: Where<Name>,
  change: (items: Item<Name>[]) => Item<Name>[],
): Patch {
  const changePage = (page: Page<Item<Name>>): unknown => ({ ...page, items: withoutRepeats(change(page.items)) });
  return { name, where: where as AnyInput, change: changePage };
}

/** Until the edit is sent, no read with these `params` asks the server, and such lists start empty. */
export function addRecord<Name extends ReadName>(name: Name, where: Where<Name>, record: ApiResponse<Name>): Patch {
  return { name, where: where as AnyInput, added: record };
}

function withoutRepeats<Each>(items: Each[]): Each[] {
  const seen = new Set<unknown>();
  return items.filter((item) => {
    const identity = (item as { id?: string }).id ?? item;
    return !seen.has(identity) && seen.add(identity);
  });
}

export function isUnsent(patches: Patch[], { params }: AnyInput): boolean {
  return patches.some(({ added, where }) => added !== undefined && params && partialMatchKey([params], [where.params]));
}

export function applyPatches<Data>(
  patches: Patch[],
  [name, input]: CacheKey,
  answer: Data | undefined,
): Data | undefined {
  return patches
    .filter((patch) => patch.name === name && partialMatchKey([input], [patch.where]))
    .reduce((data, { added, change }) => (data && change ? change(data as never) : (data ?? added)) as Data, answer);
}

/** Joins pages into one, which keeps the first page's other fields, such as a count. */
export function joinPages<Each extends Page<unknown>>({ pages }: InfiniteData<Each>): Each {
  return { ...(pages[0] as Each), items: withoutRepeats(pages.flatMap((page) => page.items)) };
}

export function applyPatchesToPages(
  patches: Patch[],
  key: CacheKey,
  data: InfiniteData<Page<unknown>>,
): InfiniteData<Page<unknown>> {
  const whole = applyPatches(patches, key, joinPages(data)) as Page<unknown>;
  // Each page keeps its cursor and its share of the items; the last takes what remains.
  const rest = [...whole.items];
  const pages = data.pages.map(({ items, nextCursor }, index) => ({
    ...whole,
    nextCursor,
    items: rest.splice(0, index === data.pages.length - 1 ? rest.length : items.length),
  }));
  return { ...data, pages };
}
