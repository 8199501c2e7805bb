import { BADGE_TITLES, type BadgeName } from '@pet-social/domain';
import { Icon, Text } from '@pet-social/kit';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export const BADGE_LOOKS = {
  vouched: { icon: 'thumbs-up', tone: 'action', frame: 'border-action', wash: 'bg-action/tint', seal: 'bg-action' },
  trusted: { icon: 'shield-checkmark', tone: 'leaf', frame: 'border-leaf', wash: 'bg-leaf/tint', seal: 'bg-leaf' },
  helper: { icon: 'home', tone: 'clay', frame: 'border-clay', wash: 'bg-clay/tint', seal: 'bg-clay' },
} as const satisfies Record<BadgeName, unknown>;

/** It differs in outline, icon and fill as well as in colour. */
const CAUTION_LOOK = {
  icon: 'hourglass-outline',
  tone: 'caution',
  frame: 'border-dashed border-caution',
  wash: '',
  seal: '',
} as const;

interface TrustBadgeProps {
  badge: BadgeName;
  /** It would not be held on established members' vouches alone. */
  caution?: boolean;
  large?: boolean;
}

/** A solid seal joined to a framed word. Nothing else has this shape, so no typed text can pass for one. */
export function TrustBadge({ badge, caution, large }: TrustBadgeProps): ReactElement {
  const { icon, tone, frame, wash, seal } = caution ? CAUTION_LOOK : BADGE_LOOKS[badge];
  // It brings its own ground, because its words lose their contrast on a tinted card.
  return (
    <View className={clsx('flex-row overflow-hidden border bg-card', large ? 'rounded-control' : 'rounded-md', frame)}>
      <View className={clsx('justify-center', large ? 'px-1.5' : 'px-1', seal)}>
        <Icon name={icon} size={large ? 18 : 12} tone={caution ? tone : 'page'} />
      </View>
      <Text
        variant="note"
        tone={tone}
        className={clsx('font-semibold', wash, large ? 'py-2 pr-2' : 'pr-1.5', !caution && (large ? 'pl-2' : 'pl-1.5'))}
      >
        {BADGE_TITLES[badge]}
      </Text>
    </View>
  );
}
