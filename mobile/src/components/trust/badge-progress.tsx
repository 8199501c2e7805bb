import { BADGE_TITLES, VOUCHES_NEEDED, type VouchBadge } from '@pet-social/domain';
import { ProgressBar, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BADGE_LOOKS } from '@/components/owners/trust-badge';

export function BadgeProgress({ badge, vouchCount }: { badge: VouchBadge; vouchCount: number }): ReactElement {
  const needed = VOUCHES_NEEDED[badge];
  const goal = `Towards ${BADGE_TITLES[badge]}`;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="note" className="shrink">
          {goal}
        </Text>
        <Text variant="strong">
          {vouchCount} of {needed}
        </Text>
      </View>
      <ProgressBar label={goal} percent={(100 * vouchCount) / needed} tone={BADGE_LOOKS[badge].tone} />
    </View>
  );
}
