import { withCommas, type OwnerProfile, type OwnerSummary } from '@pet-social/domain';
import { Icon, Pressable, Text, type Tone } from '@pet-social/kit';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerAvatar } from '@/components/owners/owner-avatar';
import { establishedShare } from './trust-wording';

const MAX_FACES = 4;

interface VouchHeroProps {
  owner: OwnerProfile;
  vouchers: OwnerSummary[];
  tone: Tone;
  onPress: () => void;
}

/** The count of vouches as a big number, with the faces behind it. It opens the list. */
export function VouchHero({ owner, vouchers, tone, onPress }: VouchHeroProps): ReactElement {
  const { vouchCount } = owner;
  const noun = vouchCount === 1 ? 'Vouch' : 'Vouches';
  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${withCommas(vouchCount)} ${noun}`}
        accessibilityHint="Shows who vouched"
        className="flex-row items-center gap-2 active:opacity-70"
        onPress={onPress}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="hero" tone={tone}>
              {withCommas(vouchCount)}
            </Text>
            <Text variant="subhead">{noun.toLowerCase()}</Text>
          </View>
          <View className="flex-row">
            {vouchers.slice(0, MAX_FACES).map((voucher, index) => (
              <View key={voucher.id} className={clsx('rounded-full border-2 border-card', index > 0 && '-ml-2.5')}>
                <OwnerAvatar owner={voucher} size={32} />
              </View>
            ))}
          </View>
        </View>
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Pressable>
      {vouchCount > 0 && <Text tone="soft">{establishedShare(owner)}</Text>}
    </View>
  );
}
