// Keeps what is on screen fresh. Only the screen in front asks the server, and only for the pages in view.
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { timestamp } from '@/lib/clock';
import { isOnline, useConnection } from '@/lib/connection';
import type { AnyInput, ReadName } from '@/lib/endpoints';
import { heldPages, readQuery } from './fetch-page';
import { itemsOf, nextCursorOf, type HeldPage, type ReadKey } from './pages';
import { queryClient } from './query-client';

/** With the check's own interval, nothing on screen gets to be a minute old. */
const MAX_AGE_MS = 50_000;
const CHECK_EVERY_MS = 5000;
/** Events and saves come in bursts, and one refresh serves a burst. */
const BURST_MS = 100;

/** What one part of a screen needs of a read. */
export interface Watcher {
  key: ReadKey;
  /** The first page must have been read after this. */
  since: number;
  /** The ids of the items in view. Left out, all are. */
  inView?: ReadonlySet<string>;
  /** Pages are loaded until the list has this many items. */
  minLength: number;
}

const watchers = new Set<Watcher>();
let allOutdatedAt = 0;
let burst: ReturnType<typeof setTimeout> | undefined;

/** Whether something on screen is older than it should be, because its refresh failed. */
export const useRefreshFailed = create<boolean>(() => false);

const stateOf = ({ key }: Watcher) => queryClient.getQueryState(key);

function isOld(readAt: number, since = 0): boolean {
  const isAged = focusManager.isFocused() && Date.now() - readAt > MAX_AGE_MS;
  return isAged || readAt < Math.max(since, allOutdatedAt);
}

function oldPage({ key, since, inView }: Watcher): HeldPage | undefined {
  const isInView = (page: HeldPage): boolean => !inView || itemsOf(page).some(({ id = '' }) => inView.has(id));
  return heldPages(key).find((page, index) =>
    index === 0 ? isOld(page.readAt, since) : isOld(page.readAt) && isInView(page),
  );
}

/** The cursor of the next page to fetch, or undefined if the watcher has all that it needs. */
function dueCursor(watcher: Watcher): string | null | undefined {
  const { error, errorUpdatedAt = 0 } = stateOf(watcher) ?? {};
  if (error)
    return error.isRetryable || isOld(errorUpdatedAt, watcher.since) ? (neededCursor(watcher) ?? null) : undefined;
  return neededCursor(watcher);
}

function neededCursor(watcher: Watcher): string | null | undefined {
  const pages = heldPages(watcher.key);
  if (pages.length === 0) return null;
  const old = oldPage(watcher);
  if (old) return old.cursor;
  return pages.flatMap(itemsOf).length < watcher.minLength ? (nextCursorOf(pages) ?? undefined) : undefined;
}

function noteFailures(): void {
  const hasFailed = (watcher: Watcher): boolean => Boolean(stateOf(watcher)?.error?.isRetryable && oldPage(watcher));
  useRefreshFailed.setState([...watchers].some(hasFailed), true);
}

/** Resolves once the watcher has what it needs, or a request has failed. The failure is in the query's state. */
async function catchUp(watcher: Watcher): Promise<void> {
  while (watchers.has(watcher) && isOnline()) {
    const cursor = dueCursor(watcher);
    if (cursor === undefined) break;
    await queryClient.prefetchQuery(readQuery(watcher.key, cursor));
    if (stateOf(watcher)?.status !== 'success') break;
  }
  noteFailures();
}

async function catchUpAll(): Promise<void> {
  await Promise.all([...watchers].map(catchUp));
}

function catchUpAfterBurst(): void {
  burst ??= setTimeout(() => {
    burst = undefined;
    void catchUpAll();
  }, BURST_MS);
}

/** Starts when its screen comes to the front. Returns the function that stops it. */
export function watch(watcher: Watcher, freshForMs: number): () => void {
  const isUnderWay = stateOf(watcher)?.fetchStatus === 'fetching';
  watcher.since = isUnderWay ? 0 : timestamp() - freshForMs;
  watchers.add(watcher);
  void catchUp(watcher);
  return () => {
    watchers.delete(watcher);
    noteFailures();
  };
}

/** The member has scrolled. */
export function setNeeds(watcher: Watcher, needs: Partial<Pick<Watcher, 'inView' | 'minLength'>>): Promise<void> {
  return catchUp(Object.assign(watcher, needs));
}

/** Something may have changed anywhere. Screens behind the front one catch up when they return. */
export function outdateAll(): void {
  allOutdatedAt = timestamp();
  catchUpAfterBurst();
}

/** There is news for the top of these lists, or about the records with these ids. */
export function outdate({ names = [], ids = [] }: { names?: ReadName[]; ids?: (string | undefined)[] }): void {
  for (const watcher of watchers) {
    const [, name, { params }] = watcher.key;
    if (names.includes(name) || (params?.id && ids.includes(params.id))) watcher.since = timestamp();
  }
  catchUpAfterBurst();
}

/** Reads a record that may be on screen by way of other responses. */
export function readOnce(name: ReadName, input: AnyInput): Promise<void> {
  return queryClient.prefetchQuery(readQuery(['read', name, input]));
}

/** For pull-to-refresh and Retry: reads all that is on screen again, now. */
export function refreshScreen(): Promise<void> {
  allOutdatedAt = timestamp();
  return catchUpAll();
}

/** Returns the function that stops it. */
export function startRefreshing(): () => void {
  const timer = setInterval(catchUpAll, CHECK_EVERY_MS);
  const stopOnFocus = focusManager.subscribe((isFocused) => isFocused && outdateAll());
  const stopOnReconnect = useConnection.subscribe((connection) => connection === 'online' && outdateAll());
  return () => {
    clearInterval(timer);
    stopOnFocus();
    stopOnReconnect();
  };
}
