import type { OwnerProfile } from '@pet-social/domain';
import { Icon, Text, type IconName, type Tone } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { knownVouchersSentence, newAccountsSentence } from './trust-wording';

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

/** What helps in weighing an owner's vouches: whom the viewer knows, and how many came from new accounts. */
export function VouchFacts({ owner }: { owner: OwnerProfile }): ReactElement {
  const { isYou, vouchCount, knownVoucherCount, newAccountVouchCount } = owner;
  return (
    <>
      {!isYou && knownVoucherCount > 0 && <Fact icon="people" tone="good" text={knownVouchersSentence(owner)} />}
      {vouchCount > 0 && newAccountVouchCount > 0 && (
        <Fact icon="time-outline" tone="caution" text={newAccountsSentence(owner)} />
      )}
    </>
  );
}
