// A read is held as pages of references. A record's read has one page.
import type { Page } from '@pet-social/domain';
import type { AnyInput, ReadName } from '@/lib/endpoints';
import type { RecordKey } from '../records/kinds';

export type ReadKey = readonly ['read', name: ReadName, input: AnyInput];

export interface HeldPage<Data = unknown> {
  /** What it is fetched with. Null for the first. */
  cursor: string | null;
  /** When its request began. */
  readAt: number;
  data: Data;
  /** The records that it needs. */
  keys: RecordKey[];
}

export interface Listed {
  id?: string;
}

export type ListPage = HeldPage<Page<Listed>>;

export const itemsOf = ({ data }: HeldPage): Listed[] => (data as Partial<Page<Listed>>).items ?? [];

export const nextCursorOf = (pages: HeldPage[]): string | null =>
  (pages.at(-1)?.data as Partial<Page<Listed>> | undefined)?.nextCursor ?? null;

/**
 * Puts a fresh page in place of the one with its cursor, or at the end, and keeps what was loaded beyond it. New
 * items push others off a page. Those become a page of their own, so a list is refreshed one request at a time.
 */
export function withPage(pages: HeldPage[], fresh: HeldPage): HeldPage[] {
  const index = pages.findIndex(({ cursor }) => cursor === fresh.cursor);
  if (index < 0) return [...pages, fresh];

  const upToFresh = [...pages.slice(0, index), fresh];
  const cursor = nextCursorOf([fresh]);
  const isLastFresh = ({ id }: Listed): boolean => id === itemsOf(fresh).at(-1)?.id;
  const joinsAt = pages.findIndex((page, at) => at >= index && itemsOf(page).some(isLastFresh));
  const later = pages.slice(joinsAt + 1);
  if (cursor === null || joinsAt < 0 || later.length === 0) return upToFresh;

  const joined = pages[joinsAt] as ListPage;
  const items = joined.data.items.slice(joined.data.items.findIndex(isLastFresh) + 1);
  const pushedOff = items.length > 0 ? [{ ...joined, cursor, data: { ...joined.data, items } }] : [];
  return [...upToFresh, ...pushedOff, ...later];
}

/** An item that moved up can be on an older page too, and then the first one counts. */
export function allItems(pages: HeldPage[]): Listed[] {
  const seen = new Set<unknown>();
  return pages.flatMap(itemsOf).filter((item) => !seen.has(item.id ?? item) && seen.add(item.id ?? item));
}
