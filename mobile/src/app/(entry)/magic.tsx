import type { RedeemedLink } from '@pet-social/domain';
import { Button, Notice, Screen } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Brand } from '@/components/entry/brand';
import { leaveLink, useLinkToken } from '@/components/entry/mailed-link';
import { PasswordForm } from '@/components/entry/password-form';
import { RedeemLink } from '@/components/entry/redeem-link';
import { useSession } from '@/lib/session';

export default function MagicLinkScreen(): ReactElement {
  const token = useLinkToken();
  // In the address, so that a link which has expired still leads to another that resets the password.
  const isReset = useLocalSearchParams<{ reset?: string }>().reset !== undefined;
  const [redeemed, setRedeemed] = useState<RedeemedLink>();

  function moveOn(): void {
    const { session } = useSession.getState();
    if (session) leaveLink(session.needsSetup ? '/setup' : '/');
    else leaveLink(isReset ? '/sign-in?by=reset' : '/sign-in?by=link');
  }

  if (!redeemed) {
    return (
      <Screen>
        <Brand caption={isReset ? 'Sign in, and choose a new password.' : 'Sign in with your magic link.'} />
        <RedeemLink
          key={token}
          token={token}
          path={isReset ? '/magic?reset=1' : '/magic'}
          onRedeemed={(link) => (link.passwordRevoked || link.resetsPassword ? setRedeemed(link) : moveOn())}
          onLeave={moveOn}
        />
      </Screen>
    );
  }
  return (
    <Screen title={redeemed.resetsPassword ? 'Choose a new password' : 'You’re signed in'}>
      {redeemed.passwordRevoked && (
        <Notice
          title="Your old password no longer works"
          message="This link was the first proof that the address is yours, so any password and sessions from before it have ended. Set a password now, or keep using links."
        />
      )}
      <PasswordForm asksCurrent={false} onSaved={moveOn} />
      <Button variant="plain" label="Not now" onPress={moveOn} />
    </Screen>
  );
}
