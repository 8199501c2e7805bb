import type { ListedVouch } from '@pet-social/domain';
import { IconDisc, Tag, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerChip } from '@/components/owners/owner-chip';
import { formatDay } from '@/lib/format-date';
import { HOW_KNOWN_TITLES } from './trust-wording';

function HiddenVoucher(): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <IconDisc name="eye-off-outline" tone="soft" />
      <View className="flex-1">
        <Text variant="strong" tone="soft">
          Hidden member
        </Text>
        <Text variant="note">Their vouch still counts</Text>
      </View>
    </View>
  );
}

export function VouchRow({ vouch }: { vouch: ListedVouch }): ReactElement {
  const { voucher, howKnown, byNewAccount, createdAt } = vouch;
  const day = formatDay(createdAt);
  return (
    <View className="gap-2.5 rounded-card border border-hairline bg-card px-4 py-3">
      {voucher ? <OwnerChip owner={voucher} /> : <HiddenVoucher />}
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-hairline pt-2.5">
        <Text variant="note">{howKnown ? `${HOW_KNOWN_TITLES[howKnown]} · ${day}` : day}</Text>
        {byNewAccount && <Tag tone="caution" icon="time-outline" label="Account was new" />}
      </View>
    </View>
  );
}
