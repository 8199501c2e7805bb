import type { OwnerSummary } from '@pet-social/domain';
import { Button, EmptyState, goBack, Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { unblockOwner } from '@/data/safety';
import { useAction } from '@/lib/forms/use-action';
import { ReportButton } from './report-button';

interface BlockedNoticeProps {
  member: Pick<OwnerSummary, 'id' | 'handle'>;
  onUnblocked: () => Promise<void>;
}

/** Takes the place of a profile that has just been blocked. */
export function BlockedNotice({ member: { id, handle }, onUnblocked }: BlockedNoticeProps): ReactElement {
  const unblock = useAction(async () => {
    await unblockOwner.submit({ params: { id } });
    await onUnblocked();
  });
  return (
    <>
      <EmptyState
        icon="ban-outline"
        tone="soft"
        title={`You blocked @${handle}`}
        message="You can change this later in Settings, under Blocked members."
      />

      <Button label="Done" onPress={goBack} />
      <ReportButton subject="owner" subjectId={id} name={`@${handle}`} />
      <Button variant="outlined" label="Unblock" busy={unblock.busy} onPress={unblock.submit} />
      {unblock.refusal && <Notice tone="alarm" message={unblock.refusal} />}
    </>
  );
}
