import { Button, Notice, Screen } from '@pet-social/kit';
import * as Linking from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Brand } from '@/components/entry/brand';
import { PasswordForm } from '@/components/entry/password-form';
import { signIn } from '@/data/account';
import { APP_SCHEME } from '@/lib/app-scheme';
import { callApi } from '@/lib/client';
import { useAction } from '@/lib/forms/use-action';
import { useSession } from '@/lib/session';

const INCOMPLETE = 'This link is incomplete. Ask for a new one.';

function moveOn(): void {
  const { session } = useSession.getState();
  if (router.canDismiss()) router.dismissAll();
  router.replace(!session ? '/sign-in?by=link' : session.needsSetup ? '/setup' : '/');
}

/** Mail scanners open links, so only a tap spends the token. */
function Redeem({ token, onPasswordRevoked }: { token: string; onPasswordRevoked: () => void }): ReactElement {
  const redeem = useAction(async () => {
    const { passwordRevoked, ...session } = await callApi('redeemMagicLink', { body: { token } });
    await signIn(session);
    if (passwordRevoked) onPasswordRevoked();
    else moveOn();
  });
  const signedIn = useSession(({ session }) => session !== null);
  const refusal = token ? redeem.refusal : INCOMPLETE;
  return (
    <>
      {refusal !== undefined && <Notice tone="alarm" message={refusal} />}
      {refusal !== undefined && <Button label={signedIn ? 'Stay signed in' : 'Ask for a new link'} onPress={moveOn} />}
      {token !== '' && (
        <Button
          label={refusal ? 'Try again' : 'Sign in'}
          variant={refusal ? 'plain' : 'filled'}
          busy={redeem.busy}
          onPress={redeem.submit}
        />
      )}
      {refusal === undefined && Platform.OS === 'web' && (
        <Button
          variant="outlined"
          icon="phone-portrait-outline"
          label="Open in the phone app"
          onPress={() => Linking.openURL(`${APP_SCHEME}://magic#token=${encodeURIComponent(token)}`)}
        />
      )}
    </>
  );
}

export default function MagicLinkScreen(): ReactElement {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  const token = new URLSearchParams(fragment ?? '').get('token') ?? '';
  const [passwordRevoked, setPasswordRevoked] = useState(false);

  if (!passwordRevoked) {
    return (
      <Screen>
        <Brand caption="One tap and you’re in." />
        <Redeem key={token} token={token} onPasswordRevoked={() => setPasswordRevoked(true)} />
      </Screen>
    );
  }
  return (
    <Screen title="You’re signed in">
      <Notice
        title="Your old password no longer works"
        message="This link was the first proof that the address is yours, so any password and sessions from before it have ended. Set a password now, or keep using links."
      />
      <PasswordForm asksCurrent={false} onSaved={moveOn} />
      <Button variant="plain" label="Not now" onPress={moveOn} />
    </Screen>
  );
}
