// The screen that a visitor asked for is where they land, after any kind of sign-in and after Owner Setup.
import { appPath } from '@pet-social/domain';
import * as Linking from 'expo-linking';
import { router, useSegments, type Href } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { deviceStorage } from './device/storage';
import type { Rows } from './device/storage-api';
import { useSession } from './session';

const ORIGIN_AND_BASE = /^(https?:\/\/[^/]+|exps?:\/\/[^/]+(\/--)?|[\w+.-]+:\/\/)\/?(app(\/|$))?/;
/** Steps on the way in. Opening one, as a reload does, leaves the wanted screen as it was. */
const ON_THE_WAY = /^\/(sign-in|magic|setup|rules|privacy)\b/;
const KEY = 'wanted-screen';

// Read before the router replaces a guarded address with the sign-in screen's.
const launchUrl = Linking.getLinkingURL();

const useWanted = create<string | undefined>(() => undefined);
const visitorRows = (): Rows<string> => deviceStorage('visitor/');
const toPath = (url: string | null): string => url?.replace(ORIGIN_AND_BASE, '/') ?? '/';

/** For a magic link to carry. A fragment can hold a token, and stays on the device. */
export const wantedScreen = (): string | undefined => appPath.safeParse(useWanted.getState()?.split('#')[0]).data;

export function setWantedScreen(path: string | undefined): void {
  useWanted.setState(path === '/' ? undefined : path, true);
  const saving = useWanted.getState() ? visitorRows().write([[KEY, path as string]]) : visitorRows().remove([KEY]);
  saving.catch((error: unknown) => console.warn('The wanted screen was not saved.', error));
}

const isMember = (): boolean => useSession.getState().session?.needsSetup === false;

function remember(url: string | null): void {
  if (!isMember() && !ON_THE_WAY.test(toPath(url))) setWantedScreen(toPath(url));
}

async function restore(): Promise<void> {
  const saved = await visitorRows().read(KEY);
  useWanted.setState((wanted) => wanted ?? saved, true);
}

/** Remembers the links that a visitor opens, and opens the last one once they are past the entry screens. */
export function WantedScreen(): null {
  const wanted = useWanted();
  const hasProfile = useSession(({ session }) => session?.needsSetup === false);
  const [group] = useSegments() as string[];
  const hasArrived = hasProfile && group === '(tabs)';

  useEffect(() => {
    if (!isMember() && ON_THE_WAY.test(toPath(launchUrl))) restore().catch(console.warn);
    else remember(launchUrl);
    const links = Linking.addEventListener('url', ({ url }) => remember(url));
    return () => links.remove();
  }, []);

  useEffect(() => {
    if (!hasArrived || !wanted) return;
    setWantedScreen(undefined);
    router.push(wanted as Href);
  }, [hasArrived, wanted]);

  return null;
}
