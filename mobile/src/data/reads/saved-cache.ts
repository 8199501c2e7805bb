// The device's copy of what was read, for offline use and a quick start. Each read and each record is a row of its
// own, and only rows that have changed are written.
import { shallow } from 'zustand/shallow';
import { deviceStorage } from '@/lib/device/storage';
import { KINDS, noRecords, type Entry, type Kind, type RecordKey } from '../records/kinds';
import { resetRecords, useRecords } from '../records/store';
import { editedSince } from '../records/use-held';
import type { HeldPage, ReadKey } from './pages';
import { queryClient } from './query-client';

/** Change this when a response's shape changes, and older rows are dropped. */
const VERSION = 2;
const SAVE_DELAY_MS = 500;
/** Android allows an app 6 MB, and the queue must keep its share. */
export const CACHE_LIMITS = { reads: 200, records: 2000, pagesPerRead: 2, typedReads: 5 };

type Row = { read: ReadKey; pages: HeldPage[] } | { kind: Kind; entry: Entry };

/** A read for each thing that was typed, such as a search. */
const isTyped = ([, name, { query }]: ReadKey): boolean => query?.q !== undefined || name === 'checkHandle';

/** The member's own record, then the reads that were made last. */
function readsToKeep(): { key: ReadKey; hash: string; pages: HeldPage[] }[] {
  const worth = ({ key, pages }: { key: ReadKey; pages: HeldPage[] }): number =>
    key[1] === 'getMe' ? Infinity : (pages[0]?.readAt ?? 0);
  let typed = 0;
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['read'], predicate: ({ state }) => !(state.error as { isGone?: boolean } | null)?.isGone })
    .map(({ queryKey, queryHash, state }) => ({
      key: queryKey as ReadKey,
      hash: queryHash,
      pages: state.data as HeldPage[],
    }))
    .filter(({ pages }) => pages.length > 0)
    .sort((one, other) => worth(other) - worth(one))
    .filter(({ key }) => !isTyped(key) || ++typed <= CACHE_LIMITS.typedReads)
    .slice(0, CACHE_LIMITS.reads);
}

function rowsToKeep(): Map<string, Row> {
  const { saved } = useRecords.getState();
  const rows = new Map<string, Row>();
  const keepRecord = ([kind, id]: RecordKey): void => {
    const entry = saved[kind].get(id);
    if (entry) rows.set(`${VERSION}/${kind}/${id}`, { kind, entry });
  };

  let oldestReadAt = Infinity;
  for (const { key, hash, pages } of readsToKeep()) {
    if (rows.size > CACHE_LIMITS.records) break;
    const kept = pages.length > CACHE_LIMITS.pagesPerRead ? pages.slice(0, CACHE_LIMITS.pagesPerRead) : pages;
    rows.set(`${VERSION}/${hash}`, { read: key, pages: kept });
    kept.flatMap(({ keys }) => keys).forEach(keepRecord);
    oldestReadAt = Math.min(oldestReadAt, ...kept.map(({ readAt }) => readAt));
  }
  // These may belong in a list that was read before they were edited.
  const edited = KINDS.flatMap((kind) => editedSince(saved, kind, oldestReadAt).map((entry) => ({ kind, entry })));
  edited.sort((one, other) => Number(other.entry.editedAt) - Number(one.entry.editedAt));
  for (const { kind, entry } of edited.slice(0, CACHE_LIMITS.reads)) keepRecord([kind, entry.fields.id]);
  return rows;
}

function isSameRow(one: Row | undefined, other: Row): boolean {
  if (!one) return false;
  return 'entry' in one
    ? 'entry' in other && one.entry === other.entry
    : 'pages' in other && shallow(one.pages, other.pages);
}

/** A time from before the device's clock was set back would pass for the latest. */
const notInFuture = (time: number): number => Math.min(time, Date.now());

function restore(rows: Row[]): void {
  const records = noRecords();
  for (const row of rows) {
    if (!('entry' in row)) continue;
    row.entry.editedAt &&= notInFuture(row.entry.editedAt);
    (records[row.kind] as Map<string, Entry>).set(row.entry.fields.id, row.entry);
  }
  resetRecords(records);
  for (const row of rows) {
    // Another tab of the browser may have dropped a record that this read needs.
    if ('entry' in row || row.pages.some(({ keys }) => keys.some(([kind, id]) => !records[kind].has(id)))) continue;
    for (const page of row.pages) page.readAt = notInFuture(page.readAt);
    queryClient.setQueryData(row.read, row.pages);
  }
}

/** Fills the records and the reads from the device, and keeps that copy current. Resolves to what closes it. */
export async function openCache(account: string): Promise<() => void> {
  const storage = deviceStorage<Row>(`${account}/cache/`);
  let stored = await storage.readAll().catch((error: unknown) => {
    console.warn('Starting without the saved cache.', error);
    return new Map<string, Row>();
  });
  restore([...stored].flatMap(([key, row]) => (key.startsWith(`${VERSION}/`) ? row : [])));

  let timer: ReturnType<typeof setTimeout> | undefined;
  async function save(): Promise<void> {
    timer = undefined;
    const rows = rowsToKeep();
    await storage.remove([...stored.keys()].filter((key) => !rows.has(key)));
    if (isClosed) return;
    await storage.write([...rows].filter(([key, row]) => !isSameRow(stored.get(key), row)));
    stored = rows;
  }
  let isClosed = false;
  function saveSoon(): void {
    timer ??= setTimeout(() => save().catch((error) => console.warn('The cache was not saved.', error)), SAVE_DELAY_MS);
  }
  const stopOnRecords = useRecords.subscribe(({ saved }, before) => saved !== before.saved && saveSoon());
  const stopOnReads = queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && saveSoon());

  return () => {
    isClosed = true;
    clearTimeout(timer);
    stopOnRecords();
    stopOnReads();
    queryClient.clear();
    resetRecords();
  };
}
