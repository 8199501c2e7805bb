import type { LinkPreview, RedeemedLink } from '@pet-social/domain';
import { Button, Notice, Skeleton, Text } from '@pet-social/kit';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { signIn } from '@/data/account';
import { logOut } from '@/data/leaving';
import { useMe } from '@/data/me';
import { callApi } from '@/lib/client';
import { useAction } from '@/lib/forms/use-action';
import { useSession } from '@/lib/session';
import { setWantedScreen } from '@/lib/wanted-screen';
import { OpenInPhoneApp, withToken } from './mailed-link';

interface RedeemLinkProps {
  token: string;
  /** This screen's address, without the token. */
  path: string;
  onRedeemed: (link: RedeemedLink) => void;
  onLeave: () => void;
}

function OtherAccountNotice({ email }: LinkPreview): ReactElement {
  const current = useMe().data?.email ?? 'someone else';
  return (
    <Notice
      tone="caution"
      title="This link is for another account"
      message={`You’re signed in as ${current}. Switching logs that account out on this device, and signs you in as ${email}.`}
    />
  );
}

/** Mail scanners open links, so only a tap spends the token. Until then the screen says whose link it is. */
export function RedeemLink({ token, path, onRedeemed, onLeave }: RedeemLinkProps): ReactElement {
  const session = useSession((state) => state.session);
  // Not a query, because logging out clears those.
  const [preview, setPreview] = useState<LinkPreview>();
  const check = useAction(async () => setPreview(await callApi('previewMagicLink', { body: { token } })));
  const checkOnce = useEffectEvent(check.submit);
  useEffect(() => checkOnce(), []);
  const isForOtherAccount = session !== null && session.authUserId !== preview?.authUserId;

  const redeem = useAction(async () => {
    if (isForOtherAccount) await logOut();
    // The member may have chosen to stay, for changes that are not sent yet.
    if (isForOtherAccount && useSession.getState().session) return;
    const link = await callApi('redeemMagicLink', { body: { token } });
    if (link.returnTo) setWantedScreen(link.returnTo);
    await signIn(link);
    onRedeemed(link);
  });

  const { refusal, submit: retry } = preview ? redeem : check;
  if (refusal !== undefined) {
    return (
      <>
        <Notice tone="alarm" message={refusal} />
        <Button label={session ? 'Stay signed in' : 'Ask for a new link'} onPress={onLeave} />
        <Button variant="plain" label="Try again" onPress={retry} />
      </>
    );
  }
  if (!preview) return <Skeleton />;
  return (
    <>
      {isForOtherAccount ? (
        <>
          <OtherAccountNotice {...preview} />
          <Button label="Stay signed in" onPress={onLeave} />
          <Button variant="outlined" label="Switch account" busy={redeem.busy} onPress={redeem.submit} />
        </>
      ) : (
        <>
          <Text variant="strong" className="text-center">
            {preview.email}
          </Text>
          <Button label="Sign in" busy={redeem.busy} onPress={redeem.submit} />
        </>
      )}
      <OpenInPhoneApp path={withToken(path, token)} />
    </>
  );
}
