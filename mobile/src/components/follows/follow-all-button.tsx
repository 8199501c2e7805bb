import type { OwnerSummary } from '@pet-social/domain';
import { Button, Tag } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { followAll, useOwnerFollows } from '@/data/follows';

interface FollowAllButtonProps {
  owner: Pick<OwnerSummary, 'id' | 'handle'>;
  disabled?: boolean;
}

/** Follows every pet that another owner has now. */
export function FollowAllButton({ owner, disabled }: FollowAllButtonProps): ReactElement {
  const { followsAll, isWaiting } = useOwnerFollows(owner.id);
  if (isWaiting) return <Tag label="Follow all is waiting" tone="caution" icon="time-outline" />;
  if (followsAll) return <Tag label="Following all" tone="action" icon="checkmark" />;
  return (
    <Button
      variant="outlined"
      compact
      icon="add"
      label="Follow all"
      disabled={disabled}
      onPress={() => followAll(owner)}
    />
  );
}
