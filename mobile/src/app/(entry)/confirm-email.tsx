import { Button, Notice, Screen } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { FormSubmit } from '@/components/common/form-parts';
import { Brand } from '@/components/entry/brand';
import { leaveLink, OpenInPhoneApp, useLinkToken, withToken } from '@/components/entry/mailed-link';
import { useMe } from '@/data/me';
import { sendNow } from '@/data/queue/define-edit';
import { useAction } from '@/lib/forms/use-action';
import { useSession } from '@/lib/session';
import { setWantedScreen } from '@/lib/wanted-screen';

/** A link works only in its member's own session. Visitors get here too, since mail opens in any browser. */
export default function ConfirmEmailScreen(): ReactElement {
  const token = useLinkToken();
  const path = withToken('/confirm-email', token);
  const session = useSession((state) => state.session);
  const me = useMe().data;
  const [wasConfirmed, setWasConfirmed] = useState(false);
  const confirm = useAction(async () => {
    await sendNow('redeemConfirmationLink', { body: { token } });
    setWasConfirmed(true);
  });

  function logInFirst(): void {
    setWantedScreen(path);
    leaveLink('/sign-in');
  }

  function moveOn(next: '/' | '/settings/email'): void {
    setWantedScreen(next);
    leaveLink(session?.needsSetup ? '/setup' : '/');
  }

  if (wasConfirmed || me?.emailConfirmed) {
    return (
      <Screen>
        <Brand caption={me?.email ?? ''} />
        <Notice tone="good" title="Your address is confirmed" message="Other members never see it." />
        <Button label="Continue" onPress={() => moveOn('/')} />
        <Button variant="plain" label="Choose what to get by email" onPress={() => moveOn('/settings/email')} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Brand
        caption={session ? 'One tap confirms that this address is yours.' : 'This link works where you’re signed in.'}
      />
      {session ? (
        <FormSubmit form={confirm} label="Confirm my address" />
      ) : (
        <Button label="Log in here" onPress={logInFirst} />
      )}
      {confirm.refusal !== undefined && (
        <Button variant="outlined" label="Ask for a new link" onPress={() => moveOn('/settings/email')} />
      )}
      <OpenInPhoneApp path={path} />
    </Screen>
  );
}
