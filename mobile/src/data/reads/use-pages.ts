// What `useRecord` and `usePaged` share: holding a read, and watching it while its screen is in front.
import { hashKey, useQuery } from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useMemo } from 'react';
import { ApiError } from '@/lib/api-error';
import { checkConnection, isOnline, useConnection } from '@/lib/connection';
import type { AnyInput, ReadName } from '@/lib/endpoints';
import { useSession } from '@/lib/session';
import { useIsUnsent } from '../queue/store';
import { readQuery } from './fetch-page';
import type { HeldPage, ReadKey } from './pages';
import { refreshScreen, watch, type Watcher } from './refresh';

export interface ReadOptions {
  enabled?: boolean;
  /** For how long a response is shown without asking again when a screen opens. By default, not at all. */
  freshForMs?: number;
}

export interface Read<Data> {
  /** The latest that the device knows, with the waiting edits laid over it. */
  data: Data | undefined;
  /** Set only when there is nothing to show. With neither, it is loading. */
  error: ApiError | undefined;
  /** Reads the whole screen again. */
  refetch: () => Promise<void>;
  /** When the server was asked, for `useEditedSince`. Zero before the first response. */
  readAt: number;
}

interface Pages {
  pages: HeldPage[];
  /** Why the last request failed, or why none can be made. */
  failure: ApiError | undefined;
  /** The server does not have the record that the read is about. */
  isUnsent: boolean;
  watcher: Watcher;
}

export const NOT_CACHED = new ApiError({
  status: 0,
  code: 'not_cached',
  detail: 'This isn’t saved on your device yet. It will load when you’re connected.',
});

export async function refetch(): Promise<void> {
  if (isOnline()) await refreshScreen();
  else checkConnection();
}

export function usePages(name: ReadName, input: AnyInput, { enabled = true, freshForMs = 0 }: ReadOptions): Pages {
  const hash = hashKey(['read', name, input]);
  const watcher = useMemo<Watcher>(() => ({ key: JSON.parse(hash) as ReadKey, since: 0, minLength: 0 }), [hash]);
  const { data: pages, error } = useQuery(readQuery(watcher.key));
  const isSignedIn = useSession(({ session }) => session !== null);
  const isUnsent = useIsUnsent(input.params?.id);
  const isCutOff = useConnection((connection) => connection !== 'online') || isUnsent;
  const isActive = enabled && isSignedIn && !isUnsent;
  const navigation = use(NavigationContext);

  // Listeners rather than `useIsFocused`, so that leaving a screen does not draw it again.
  useEffect(() => {
    if (!isActive) return;
    let stop = navigation?.isFocused() === false ? undefined : watch(watcher, freshForMs);
    const stopOnFocus = navigation?.addListener('focus', () => (stop ??= watch(watcher, freshForMs)));
    const stopOnBlur = navigation?.addListener('blur', () => (stop = void stop?.()));
    return () => [stop, stopOnFocus, stopOnBlur].forEach((each) => each?.());
  }, [isActive, navigation, watcher, freshForMs]);

  const failure = enabled && isCutOff && !error?.isGone ? NOT_CACHED : (error ?? undefined);
  return { pages, failure, isUnsent, watcher };
}
