import { counted, NEW_ACCOUNT_DAYS, type ListedVouch, type OwnerProfile } from '@pet-social/domain';
import { Card, EmptyState, goBack, ScreenFrame, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { VouchFacts } from '@/components/trust/trust-facts';
import { VouchRow } from '@/components/trust/vouch-row';
import { useOwner, useOwnerParams } from '@/data/owners';
import { useVouches } from '@/data/vouches';

function Summary({ owner }: { owner: OwnerProfile }): ReactElement {
  return (
    <Card>
      <Text variant="heading">{counted(owner.vouchCount, 'vouch', 'vouches')}</Text>
      <VouchFacts owner={owner} />
      {owner.newAccountVouchCount > 0 && (
        <Text variant="note">
          An account is new for its first {NEW_ACCOUNT_DAYS} days. Its vouch counts like any other.
        </Text>
      )}
    </Card>
  );
}

/** A heading for the first row of each group, in a list that has both. */
function groupTitle({ known }: ListedVouch, previous: ListedVouch | undefined): string | undefined {
  if (known === Boolean(previous?.known)) return undefined;
  return known ? 'People you vouched for' : 'Other members';
}

export default function VouchesScreen(): ReactElement {
  const params = useOwnerParams();
  const { data: owner, refetch } = useOwner(params);
  const vouches = useVouches(params, owner?.id);

  function renderVouch(vouch: ListedVouch, index: number): ReactElement {
    const title = groupTitle(vouch, vouches.items[index - 1]);
    return (
      <View className="gap-2">
        {title && (
          <Text variant="label" role="heading" aria-level={2} className="pt-1">
            {title}
          </Text>
        )}
        <VouchRow vouch={vouch} />
      </View>
    );
  }

  return (
    <ScreenFrame back title="Who vouched" caption={owner && `for @${owner.handle}`}>
      <PagedList
        list={vouches}
        header={owner && owner.vouchCount > 0 && <Summary owner={owner} />}
        renderItem={renderVouch}
        onRefresh={refetch}
        empty={
          <EmptyState
            icon="thumbs-up-outline"
            title="No vouches yet"
            message={`Members who know ${owner?.isYou ? 'you' : 'them'} can vouch from the profile.`}
            action={{ label: 'Go back', onPress: goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}
