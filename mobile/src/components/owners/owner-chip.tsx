import { BADGE_TITLES, type OwnerSummary } from '@pet-social/domain';
import { Icon, Pressable, Text } from '@pet-social/kit';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TrustBadge } from './trust-badge';
import { OwnerAvatar } from './owner-avatar';

interface OwnerChipProps {
  owner: OwnerSummary;
  /** Draws it as a card of its own, with a chevron. */
  framed?: boolean;
}

/** An owner wherever they appear. Badges follow the handle, a line on which no freely typed text can sit. */
export function OwnerChip({ owner, framed }: OwnerChipProps): ReactElement {
  const { id, handle, displayName, badges } = owner;
  const earned = badges.length > 0 ? `Badges: ${badges.map((badge) => BADGE_TITLES[badge]).join(', ')}` : 'No badges';
  return (
    <Pressable
      role="button"
      aria-label={`@${handle}. ${earned}. Name: ${displayName}`}
      // By id, because a handle can pass to someone else while this chip sits in the cache.
      onPress={() => router.push(`/owner/${id}`)}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 active:bg-pressed',
        framed ? 'rounded-card border border-hairline bg-card px-4 py-3' : 'rounded-control',
      )}
    >
      <OwnerAvatar owner={owner} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={1}>
          {displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <Text variant="note" numberOfLines={1}>
            @{handle}
          </Text>
          {badges.map((badge) => (
            <TrustBadge key={badge} badge={badge} />
          ))}
        </View>
      </View>
      {framed && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </Pressable>
  );
}
