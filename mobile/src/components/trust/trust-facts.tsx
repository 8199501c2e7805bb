import type { OwnerProfile, OwnerStanding } from '@pet-social/domain';
import { Icon, Text, type IconName, type Tone } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { howKnownSummary, knownVouchersSentence } from './trust-wording';

export function Fact({ icon, tone, text }: { icon: IconName; tone?: Tone; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="note" tone="bright" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function KnownVouchers({ owner }: { owner: OwnerStanding }): ReactElement | null {
  return owner.knownVoucherCount > 0 ? <Fact icon="people" tone="good" text={knownVouchersSentence(owner)} /> : null;
}

/** What helps in weighing an owner's vouches: whom the viewer knows, and how the vouchers know the owner. */
export function VouchFacts({ owner }: { owner: OwnerProfile }): ReactElement {
  const summary = howKnownSummary(owner.howKnownCounts);
  return (
    <>
      {!owner.isYou && <KnownVouchers owner={owner} />}
      {summary !== '' && <Fact icon="chatbubbles-outline" text={summary} />}
    </>
  );
}
