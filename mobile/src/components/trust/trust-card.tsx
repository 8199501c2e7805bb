import {
  BADGE_TITLES,
  nextVouchBadge,
  VOUCH_BADGES,
  type BadgeName,
  type OwnerProfile,
  type OwnerSummary,
} from '@pet-social/domain';
import { Card, IconButton, Pressable, Text, type Accent } from '@pet-social/kit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { BADGE_LOOKS, TrustBadge } from '@/components/owners/trust-badge';
import { BadgeProgress } from './badge-progress';
import { BadgeSheet, type BadgeTopic } from './badge-sheet';
import { CautionNotice } from './caution-notice';
import { Fact, VouchFacts } from './trust-facts';
import { sightingsSentence } from './trust-wording';
import { VouchHero } from './vouch-hero';

interface TrustCardProps {
  owner: OwnerProfile;
  /** The first few, for their faces. */
  vouchers: OwnerSummary[];
  onSeeVouches: () => void;
  children?: ReactNode;
}

/** The card takes the colour of the highest badge that has no caution. */
function toneOf({ badges, cautionedBadges }: OwnerProfile): Accent | undefined {
  const best = VOUCH_BADGES.filter((badge) => badges.includes(badge) && !cautionedBadges.includes(badge)).at(-1);
  return best && BADGE_LOOKS[best].tone;
}

function Badges({ owner, onOpen }: { owner: OwnerProfile; onOpen: (badge: BadgeName) => void }): ReactElement {
  const { badges, cautionedBadges, isYou } = owner;
  return (
    <View aria-live="polite" className="flex-row flex-wrap gap-x-2">
      {badges.map((badge) => (
        <Pressable
          key={badge}
          role="button"
          aria-label={`${BADGE_TITLES[badge]} badge`}
          accessibilityHint="Shows how it was earned"
          className="min-h-11 justify-center active:opacity-70"
          onPress={() => onOpen(badge)}
        >
          <TrustBadge badge={badge} caution={cautionedBadges.includes(badge)} large />
        </Pressable>
      ))}
      {badges.length === 0 && (
        <Text tone="soft" className="shrink">
          {isYou ? 'Badges come as people who know you vouch for you.' : 'No badges yet. Everyone starts here.'}
        </Text>
      )}
    </View>
  );
}

/** The one place on a profile where badges appear, with what stands behind them. */
export function TrustCard({ owner, vouchers, onSeeVouches, children }: TrustCardProps): ReactElement {
  const [topic, setTopic] = useState<BadgeTopic>();
  const goal = owner.isYou ? nextVouchBadge(owner.vouchCount) : undefined;
  const tone = toneOf(owner);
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
    <Card label="Community trust" badge={explain} tint={tone}>
      <VouchHero owner={owner} vouchers={vouchers} tone={tone ?? 'bright'} onPress={onSeeVouches} />
      <Badges owner={owner} onOpen={setTopic} />
      <CautionNotice owner={owner} />
      <VouchFacts owner={owner} />
      {owner.addressConfirmed && <Fact icon="mail-outline" text="Confirmed email address" />}
      {owner.badges.includes('helper') && <Fact icon="eye-outline" text={sightingsSentence(owner)} />}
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
