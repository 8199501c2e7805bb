import * as Linking from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

const ORIGIN_AND_BASE = /^(https?:\/\/[^/]+|exps?:\/\/[^/]+(\/--)?|[\w+.-]+:\/\/)\/?(app(\/|$))?/;
const LEADS_NOWHERE = /^\/((sign-in|magic|setup)\b|$)/;

/** Remembers a link that a visitor opened, and follows it once they are in. */
export function useWantedLink(isMember: boolean): void {
  const wanted = useRef(isMember ? null : launchUrl);

  useEffect(() => {
    if (!isMember) {
      const links = Linking.addEventListener('url', ({ url }) => (wanted.current = url));
      return () => links.remove();
    }
    const path = wanted.current?.replace(ORIGIN_AND_BASE, '/');
    wanted.current = null;
    if (path && !LEADS_NOWHERE.test(path)) router.push(path as Href);
  }, [isMember]);
}

// Read before the router replaces a guarded address with the sign-in screen's.
const launchUrl = Linking.getLinkingURL();
