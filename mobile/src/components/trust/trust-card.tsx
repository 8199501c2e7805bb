import { BADGE_TITLES, nextVouchBadge, type OwnerProfile } from '@pet-social/domain';
import { Card, IconButton, Pressable, Text } from '@pet-social/kit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeProgress } from './badge-progress';
import { BadgeSheet, type BadgeTopic } from './badge-sheet';
import { TrustBadge } from '@/components/owners/trust-badge';
import { Fact, VouchFacts } from './trust-facts';
import { helpedSentence } from './trust-wording';

interface TrustCardProps {
  owner: OwnerProfile;
  onSeeVouches: () => void;
  children?: ReactNode;
}

function withoutBadges({ isYou, vouchCount }: OwnerProfile): string {
  if (vouchCount > 0) return 'No badges yet.';
  return isYou
    ? 'No badges yet. They come as members who know you vouch for you.'
    : 'No badges or vouches yet. Everyone starts here.';
}

/** The one place on a profile where badges appear, with what stands behind them. */
export function TrustCard({ owner, onSeeVouches, children }: TrustCardProps): ReactElement {
  const [topic, setTopic] = useState<BadgeTopic>();
  const goal = owner.isYou ? nextVouchBadge(owner.vouchCount) : undefined;
  const explain = (
    <IconButton
      icon="information-circle-outline"
      label="How badges work"
      tone="soft"
      className="-m-3"
      onPress={() => setTopic('all')}
    />
  );
  return (
    <Card label="Community trust" badge={explain}>
      <View aria-live="polite" className="flex-row flex-wrap gap-x-2">
        {owner.badges.map((badge) => (
          <Pressable
            key={badge}
            role="button"
            aria-label={`${BADGE_TITLES[badge]} badge`}
            accessibilityHint="Shows how it was earned"
            className="min-h-11 justify-center active:opacity-70"
            onPress={() => setTopic(badge)}
          >
            <TrustBadge badge={badge} large />
          </Pressable>
        ))}
        {owner.badges.length === 0 && (
          <Text tone="soft" className="shrink">
            {withoutBadges(owner)}
          </Text>
        )}
      </View>
      <VouchFacts owner={owner} />
      {owner.badges.includes('helper') && <Fact icon="home" tone="clay" text={helpedSentence(owner)} />}
      {goal && <BadgeProgress badge={goal} vouchCount={owner.vouchCount} />}
      {children}
      {topic && (
        <BadgeSheet
          topic={topic}
          owner={owner}
          onClose={() => setTopic(undefined)}
          onSeeVouches={() => {
            setTopic(undefined);
            onSeeVouches();
          }}
        />
      )}
    </Card>
  );
}
