import type { OwnerProfile } from '@pet-social/domain';
import { IconButton } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { askToBlock } from '@/components/trust/block-questions';
import { ReportSheet } from '@/components/trust/report-sheet';
import { useRecord } from '@/data/reads/use-record';
import { blockOwner } from '@/data/safety';
import { shareLink } from '@/lib/device/share-link';
import { SERVER_URL } from '@/lib/server-address';

const ADDRESS_FRESH_FOR_MS = 60 * 60 * 1000;

export function OwnerActions({ owner, onBlocked }: { owner: OwnerProfile; onBlocked: () => void }): ReactElement {
  const { id, handle, isYou } = owner;
  const [reporting, setReporting] = useState(false);
  const publicUrl = useRecord('getAbout', {}, { freshForMs: ADDRESS_FRESH_FOR_MS }).data?.publicUrl ?? SERVER_URL;

  async function block(): Promise<void> {
    if (!(await askToBlock(handle))) return;
    void blockOwner.queue({ params: { id } });
    onBlocked();
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share profile"
        onPress={() => shareLink(`${publicUrl}/app/owner/${handle}`)}
      />
      {!isYou && (
        <>
          <IconButton icon="flag-outline" tone="soft" label={`Report @${handle}`} onPress={() => setReporting(true)} />
          <IconButton icon="ban-outline" tone="soft" label={`Block @${handle}`} onPress={block} />
          <ReportSheet
            open={reporting}
            subject="owner"
            subjectId={id}
            name={`@${handle}`}
            onClose={() => setReporting(false)}
          />
        </>
      )}
    </>
  );
}
