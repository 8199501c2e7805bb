import type { OwnerProfile } from '@pet-social/domain';
import { IconButton } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { askToBlock } from '@/components/trust/block-questions';
import { ReportButton } from '@/components/trust/report-button';
import { useAppLink } from '@/data/app-link';
import { blockOwner } from '@/data/safety';
import { shareLink } from '@/lib/device/share-link';

export function OwnerActions({ owner, onBlocked }: { owner: OwnerProfile; onBlocked: () => void }): ReactElement {
  const { id, handle, isYou } = owner;
  const link = useAppLink(`/owner/${handle}`);

  async function block(): Promise<void> {
    if (!(await askToBlock(handle))) return;
    void blockOwner.queue({ params: { id } });
    onBlocked();
  }

  return (
    <>
      <IconButton icon="share-outline" label="Share profile" onPress={() => shareLink(link)} />
      {!isYou && (
        <>
          <ReportButton variant="icon" subject="owner" subjectId={id} name={`@${handle}`} />
          <IconButton icon="ban-outline" tone="soft" label={`Block @${handle}`} onPress={block} />
        </>
      )}
    </>
  );
}
