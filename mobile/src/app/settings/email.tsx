import { Card, Notice, Screen, Tag, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useAbout } from '@/components/about/use-about';
import { ReadState } from '@/components/common/read-state';
import { ConfirmAddress } from '@/components/notifications/confirm-address';
import { EmailSwitches } from '@/components/notifications/email-switches';
import { useMe } from '@/data/me';

export default function EmailSettingsScreen(): ReactElement {
  const read = useMe();
  const me = read.data;
  const { about } = useAbout();
  return (
    <Screen back title="Email">
      {about?.sendsMail === false && (
        <Notice
          tone="caution"
          title="This server sends no email"
          message="Nothing here will reach you until whoever runs it adds a mail server."
        />
      )}
      {me ? (
        <>
          <Card
            label="Your address"
            badge={
              me.emailConfirmed ? (
                <Tag label="Confirmed" tone="good" icon="checkmark" />
              ) : (
                <Tag label="Not confirmed" tone="caution" />
              )
            }
          >
            <Text variant="strong">{me.email}</Text>
            {!me.emailConfirmed && <ConfirmAddress email={me.email} />}
            <Text variant="note">Your profile shows whether it is confirmed, and never the address.</Text>
          </Card>
          <Card label="What you get">
            <EmailSwitches me={me} />
          </Card>
        </>
      ) : (
        <ReadState read={read} />
      )}
    </Screen>
  );
}
