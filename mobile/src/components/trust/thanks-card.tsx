import { isolate } from '@pet-social/domain';
import { Card, Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShortList } from '@/components/common/short-list';
import { OwnerChip } from '@/components/owners/owner-chip';
import { useThanks } from '@/data/vouches';
import { formatDay } from '@/lib/format-date';
import { Fact } from './trust-facts';

/** The only place where the app says that a member helped. Draws nothing until an owner has given thanks. */
export function ThanksCard({ helperId }: { helperId: string }): ReactElement | null {
  const thanks = useThanks(helperId);
  const { shown, moreButton } = useShortList(thanks, 'More thanks');
  if (thanks.error) {
    const retry = { label: 'Retry', onPress: () => void thanks.refetch() };
    return <Notice tone="caution" message="Thanks from owners didn’t load." action={retry} />;
  }
  if (shown.length === 0) return null;
  return (
    <Card label="Thanks from owners">
      {shown.map(({ id, from, petName, createdAt }) => (
        <View key={id} className="gap-2">
          <OwnerChip owner={from} />
          <Fact
            icon="home"
            tone="clay"
            text={`For helping ${petName ? isolate(petName) : 'a lost pet'} come home · ${formatDay(createdAt)}`}
          />
        </View>
      ))}
      {moreButton}
    </Card>
  );
}
