import { Button, Notice, SwitchRow } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { setPush } from '@/data/push';
import { pushChannel } from '@/lib/device/push';
import type { PushStatus } from '@/lib/device/push-channel';

const PROBLEMS: Partial<Record<PushStatus, string>> = {
  blocked: 'Your phone doesn’t allow notifications from this app.',
  limited: 'Your phone doesn’t let this app run in the background, so you’ll hear nothing once it’s closed.',
};

export function PhoneSwitch({ status }: { status: PushStatus }): ReactElement {
  const problem = PROBLEMS[status];
  return (
    <>
      <SwitchRow
        label="Notify me on this phone"
        caption="Your phone decides when the app may check: every 15 minutes at best, and often hours apart. Swiping the app away can stop it."
        value={status === 'on' || status === 'limited'}
        disabled={status === 'blocked'}
        onChange={setPush}
      />
      {problem && <Notice tone="caution" message={problem} />}
      {problem && <Button variant="outlined" label="Open phone settings" onPress={pushChannel.openSettings} />}
    </>
  );
}
