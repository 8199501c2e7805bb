import type { OwnerSummary } from '@pet-social/domain';
import { Text, useLargeText } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerAvatar } from './owner-avatar';
import { cautionLine, NEW_MEMBER } from './owner-words';
import { TrustBadge } from './trust-badge';

/**
 * An owner's face, name, badges and cautions, to go in a row. The marks follow the handle, a line on which no freely
 * typed text can sit.
 */
export function OwnerLine({ owner }: { owner: OwnerSummary }): ReactElement {
  const { handle, displayName, badges, cautionedBadges, badgeCaution, isNew } = owner;
  const largeText = useLargeText();
  return (
    <View className="flex-1 flex-row items-start gap-3">
      {!largeText && <OwnerAvatar owner={owner} size={44} />}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={1}>
          {displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <Text variant="note" numberOfLines={1}>
            @{handle}
          </Text>
          {badges.map((badge) => (
            <TrustBadge key={badge} badge={badge} caution={cautionedBadges.includes(badge)} />
          ))}
          {isNew && (
            <Text variant="note" tone="bright" className="overflow-hidden rounded-md bg-soft/tint px-1.5 py-px">
              {NEW_MEMBER}
            </Text>
          )}
        </View>
        {badgeCaution && (
          <Text variant="note" tone="caution">
            {cautionLine(owner)}
          </Text>
        )}
      </View>
    </View>
  );
}
