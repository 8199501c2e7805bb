import { EmptyState, ErrorState, goBack, Skeleton } from '@pet-social/kit';
import type { ReactElement } from 'react';
import type { Read } from '@/data/reads/use-record';

interface ReadStateProps {
  read: Pick<Read<unknown>, 'error' | 'refetch'>;
  skeleton?: ReactElement;
}

/** Stands in for a read that has no data: a skeleton, an error with Retry, or word that the record is gone. */
export function ReadState({ read: { error, refetch }, skeleton }: ReadStateProps): ReactElement {
  if (!error) return skeleton ?? <Skeleton count={3} />;
  if (!error.isGone) return <ErrorState message={error.message} onRetry={refetch} />;
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="soft"
      title="Not available"
      message={error.message}
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
