// What the screens behind mailed links share.
import { Button } from '@pet-social/kit';
import * as Linking from 'expo-linking';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { APP_SCHEME } from '@/lib/app-scheme';

/** Empty if the link was cut short. */
export function useLinkToken(): string {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  return new URLSearchParams(fragment ?? '').get('token') ?? '';
}

export const withToken = (path: string, token: string): string => `${path}#token=${encodeURIComponent(token)}`;

/** Goes to `href` with no way back, since the link is of no more use. */
export function leaveLink(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Mail opens in a browser, also on a phone that has the app. */
export function OpenInPhoneApp({ path }: { path: string }): ReactElement | null {
  if (Platform.OS !== 'web') return null;
  return (
    <Button
      variant="outlined"
      icon="phone-portrait-outline"
      label="Open in the phone app"
      onPress={() => Linking.openURL(`${APP_SCHEME}:/${path}`)}
    />
  );
}
