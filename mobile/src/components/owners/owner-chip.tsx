import type { OwnerSummary } from '@pet-social/domain';
import { Icon, Pressable } from '@pet-social/kit';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OwnerLine } from './owner-line';
import { spokenOwner } from './owner-words';

interface OwnerChipProps {
  owner: OwnerSummary;
  /** Draws it as a card of its own, with a chevron. */
  framed?: boolean;
}

/** An owner wherever they appear, as a way to their profile. */
export function OwnerChip({ owner, framed }: OwnerChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={spokenOwner(owner)}
      onPress={() => router.push(`/owner/${owner.id}`)}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 active:bg-pressed',
        framed ? 'rounded-card border border-hairline bg-card px-4 py-3' : 'rounded-control',
      )}
    >
      <OwnerLine owner={owner} />
      {framed && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </Pressable>
  );
}
