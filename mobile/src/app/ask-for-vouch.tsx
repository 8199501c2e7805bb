import { nextVouchBadge, type PrivateOwner } from '@pet-social/domain';
import { Button, Card, Notice, Screen, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { BadgeProgress } from '@/components/trust/badge-progress';
import { QrCode } from '@/components/trust/qr-code';
import { Fact } from '@/components/trust/trust-facts';
import { ESTABLISHED_RULE } from '@/components/trust/trust-wording';
import { askForVouchPath } from '@/components/trust/vouch-button';
import { useAppLink } from '@/data/app-link';
import { useMe } from '@/data/me';
import { shareLink } from '@/lib/device/share-link';

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

function Invitation({ me: { handle, vouchCount } }: { me: PrivateOwner }): ReactElement {
  const link = useAppLink(askForVouchPath(handle));
  const goal = nextVouchBadge(vouchCount);
  return (
    <>
      <Card>
        <QrCode text={link} label={`QR code to vouch for @${handle}`} />
        <Text variant="strong" className="text-center">
          Scan to vouch for @{handle}
        </Text>
        <Text variant="note" selectable className="text-center">
          {link}
        </Text>
        <Button icon="share-outline" label="Share link" onPress={() => shareLink(link)} />
      </Card>
      {LOOPBACK.test(link) && (
        <Notice
          tone="caution"
          message="This server has no public address yet, so the link opens only on its own computer."
        />
      )}
      <Card label="How it works">
        {goal && <BadgeProgress badge={goal} vouchCount={vouchCount} />}
        <Fact icon="people-outline" text="Ask people who know you: a neighbour, a pet sitter, someone from the park." />
        <Fact icon="log-in-outline" text="They sign in or join, and can vouch for you straight away." />
        <Fact
          icon="hourglass-outline"
          text={`Every vouch counts. A badge shows an hourglass until enough come from established members. ${ESTABLISHED_RULE}`}
        />
      </Card>
    </>
  );
}

export default function AskForVouchScreen(): ReactElement {
  const read = useMe();
  return (
    <Screen back title="Ask for a vouch" caption="Show the code, or send the link.">
      {read.data ? <Invitation me={read.data} /> : <ReadState read={read} />}
    </Screen>
  );
}
