import { BADGE_TITLES, badgeName, type BadgeName, type OwnerProfile } from '@pet-social/domain';
import { Button, Notice, Sheet, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BADGE_LOOKS, TrustBadge } from '@/components/owners/trust-badge';
import { formatDay } from '@/lib/format-date';
import { Fact, VouchFacts } from './trust-facts';
import { CAUTION_IS_COMMON, ESTABLISHED_RULE, howEarned, sightingsSentence, vouchesSentence } from './trust-wording';

export type BadgeTopic = BadgeName | 'all';

interface BadgeProps {
  badge: BadgeName;
  owner: OwnerProfile;
}

function BadgeStory({ badge, owner }: BadgeProps): ReactElement {
  const since = owner.badgesSince[badge];
  // A badge that a waiting vouch brings has no date yet.
  const earned = since ? `Earned on ${formatDay(since)}` : 'Just earned';
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <TrustBadge badge={badge} caution={owner.cautionedBadges.includes(badge)} large />
        <Text variant="note">{owner.badges.includes(badge) ? earned : 'Not earned yet'}</Text>
      </View>
      <Text tone="soft">{howEarned(badge)}</Text>
    </View>
  );
}

function Evidence({ badge, owner }: BadgeProps): ReactElement {
  const { icon, tone } = BADGE_LOOKS[badge];
  return (
    <View className="gap-2 rounded-inset bg-raised p-3">
      <Fact icon={icon} tone={tone} text={badge === 'helper' ? sightingsSentence(owner) : vouchesSentence(owner)} />
      {badge !== 'helper' && <VouchFacts owner={owner} />}
    </View>
  );
}

function CautionStory(): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="strong">Why some badges have an hourglass</Text>
      <Text tone="soft">
        Accounts are quick to make, so a badge is marked until established members’ vouches would earn it alone.{' '}
        {CAUTION_IS_COMMON}
      </Text>
      <Text tone="soft">{ESTABLISHED_RULE}</Text>
    </View>
  );
}

interface BadgeSheetProps {
  topic: BadgeTopic;
  owner: OwnerProfile;
  onSeeVouches: () => void;
  onClose: () => void;
}

/** What stands behind one badge, or how each is earned. */
export function BadgeSheet({ topic, owner, onSeeVouches, onClose }: BadgeSheetProps): ReactElement {
  const badges = topic === 'all' ? badgeName.options : [topic];
  return (
    <Sheet open title={topic === 'all' ? 'How badges work' : `The ${BADGE_TITLES[topic]} badge`} onClose={onClose}>
      {badges.map((badge) => (
        <BadgeStory key={badge} badge={badge} owner={owner} />
      ))}
      {topic !== 'all' && <Evidence badge={topic} owner={owner} />}
      {(topic === 'all' || owner.cautionedBadges.includes(topic)) && <CautionStory />}
      <Notice message="A badge is not an identity check. It comes from other members, so still meet in a public place, and never send money to get a pet back." />
      {topic !== 'helper' && owner.vouchCount > 0 && (
        <Button variant="outlined" label="See who vouched" onPress={onSeeVouches} />
      )}
    </Sheet>
  );
}
