import type { ListedVouch } from '@pet-social/domain';
import { Button, Card, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerChip } from '@/components/owners/owner-chip';
import { Quote } from './quote';
import { vouchCaption } from './vouch-row';

const MAX_SHOWN = 2;

interface ReferencesCardProps {
  /** The start of the list, where the people whom the viewer knows are. */
  vouches: ListedVouch[];
  onSeeAll: () => void;
}

/** Draws nothing unless one of these vouches has public words. */
export function ReferencesCard({ vouches, onSeeAll }: ReferencesCardProps): ReactElement | null {
  const references = vouches.filter(({ note, noteHidden }) => note !== null && !noteHidden).slice(0, MAX_SHOWN);
  if (references.length === 0) return null;
  return (
    <Card label="References" className="pb-1">
      {references.map((vouch) => (
        <View key={vouch.id} className="gap-2 border-b border-hairline pb-3">
          {vouch.voucher && <OwnerChip owner={vouch.voucher} />}
          <Quote text={vouch.note ?? ''} />
          <Text variant="note">{vouchCaption(vouch)}</Text>
        </View>
      ))}
      <Button variant="plain" className="-mt-2" label="See all vouches" onPress={onSeeAll} />
    </Card>
  );
}
