import type { PrivateOwner } from '@pet-social/domain';
import { Button, Sheet, Text } from '@pet-social/kit';
import { useEffect, useState, type ReactElement } from 'react';
import { useMe } from '@/data/me';
import { useIsOfferDue, usePushStatus, wasOffered } from '@/data/push';
import type { PushStatus } from '@/lib/device/push-channel';
import { useAbout } from '../about/use-about';
import { ConfirmAddress } from './confirm-address';
import { EmailSwitches, wantsEmail } from './email-switches';
import { PhoneSwitch } from './phone-switch';

interface Ways {
  me: PrivateOwner;
  push: PushStatus;
  sendsMail: boolean;
}

const close = (): void => useIsOfferDue.setState(false, true);

function OfferSheet({ me, push, sendsMail }: Ways): ReactElement {
  const hasChosen = push === 'on' || push === 'limited' || wantsEmail(me);
  // Decided once, so that the sheet stays while the member switches things on.
  const [isWorthOffering] = useState(push === 'off' || (sendsMail && !wantsEmail(me)));
  const needsConfirming = sendsMail && wantsEmail(me) && !me.emailConfirmed;
  useEffect(() => (isWorthOffering ? wasOffered.set(true) : close()), [isWorthOffering]);
  return (
    <Sheet open={isWorthOffering} title="Hear the news when the app is closed?" onClose={close}>
      <Text tone="soft">
        Without this, even a lost pet waits in Alerts until you come back. You can change it in Settings.
      </Text>
      {push !== 'unavailable' && <PhoneSwitch status={push} />}
      {sendsMail && <EmailSwitches me={me} />}
      {needsConfirming && <ConfirmAddress email={me.email} />}
      <Button
        variant={hasChosen && !needsConfirming ? 'filled' : 'plain'}
        label={hasChosen ? 'Done' : 'Not now'}
        onPress={close}
      />
    </Sheet>
  );
}

function DueOffer(): ReactElement | null {
  const me = useMe().data;
  const push = usePushStatus();
  const { about, error } = useAbout();
  // Offline, it is left for the next follow.
  useEffect(() => (error ? close() : undefined), [error]);
  return me && push && about ? <OfferSheet me={me} push={push} sendsMail={about.sendsMail} /> : null;
}

/** Shows the ways to be reached that this device and this server have. Each stays off until it is switched on. */
export function AlertsOffer(): ReactElement | null {
  useEffect(() => close, []);
  return useIsOfferDue() ? <DueOffer /> : null;
}
