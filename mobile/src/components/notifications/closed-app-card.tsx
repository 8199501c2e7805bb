import type { PrivateOwner } from '@pet-social/domain';
import { Card, MenuGroup, MenuRow, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePushStatus } from '@/data/push';
import { wantsEmail } from './email-switches';
import { PhoneSwitch } from './phone-switch';

function emailSummary(me: PrivateOwner): string {
  if (!wantsEmail(me)) return 'Off. It is the quickest way to hear of a lost pet';
  if (!me.emailConfirmed) return 'Waiting until you confirm your address';
  const chosen = [
    me.emailUrgent && 'lost pets within about a minute',
    me.emailDigest !== 'off' && `a ${me.emailDigest} summary`,
  ];
  return `On: ${chosen.filter(Boolean).join(', and ')}`;
}

/** Says how far news reaches, and how late. */
export function ClosedAppCard({ me }: { me: PrivateOwner | undefined }): ReactElement {
  const push = usePushStatus();
  return (
    <>
      <Card label="When the app is closed">
        {push === 'unavailable' ? (
          <Text>
            An open tab gets new alerts at once, and shows the unread count in its title. With it closed, only email can
            reach you.
          </Text>
        ) : (
          push && <PhoneSwitch status={push} />
        )}
      </Card>
      <MenuGroup>
        <MenuRow
          icon="mail-outline"
          label="Email"
          caption={me && emailSummary(me)}
          onPress={() => router.push('/settings/email')}
        />
      </MenuGroup>
    </>
  );
}
