import { counted, type ListedVouch, type OwnerProfile } from '@pet-social/domain';
import { Card, EmptyState, goBack, ScreenFrame, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Fact, VouchFacts } from '@/components/trust/trust-facts';
import { ESTABLISHED_RULE, establishedShare, newAccountsSentence } from '@/components/trust/trust-wording';
import { VouchRow } from '@/components/trust/vouch-row';
import { useMe } from '@/data/me';
import { useOwner, useOwnerParams } from '@/data/owners';
import { useVouches } from '@/data/vouches';

function Summary({ owner }: { owner: OwnerProfile }): ReactElement {
  return (
    <Card>
      <View>
        <Text variant="heading">{counted(owner.vouchCount, 'vouch', 'vouches')}</Text>
        <Text tone="soft">{establishedShare(owner)}</Text>
      </View>
      <VouchFacts owner={owner} />
      {owner.newAccountVouchCount > 0 && <Fact icon="time-outline" text={newAccountsSentence(owner)} />}
      {owner.establishedVouchCount < owner.vouchCount && (
        <Text variant="note">{ESTABLISHED_RULE} Every vouch counts, established or not.</Text>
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
  const owner = useOwner(params).data;
  const vouches = useVouches(params, owner?.id);
  const viewerId = useMe().data?.id;

  function renderVouch(vouch: ListedVouch, index: number): ReactElement {
    const title = groupTitle(vouch, vouches.items[index - 1]);
    return (
      <View className="gap-2">
        {title && (
          <Text variant="label" role="heading" aria-level={2} className="pt-1">
            {title}
          </Text>
        )}
        <VouchRow vouch={vouch} viewerId={viewerId} />
      </View>
    );
  }

  return (
    <ScreenFrame back title="Who vouched" caption={owner && `for @${owner.handle}`}>
      <PagedList
        list={vouches}
        header={owner && owner.vouchCount > 0 && <Summary owner={owner} />}
        renderItem={renderVouch}
        empty={
          <EmptyState
            icon="thumbs-up-outline"
            title="No vouches yet"
            message={`Members who know ${owner?.isYou ? 'you' : 'them'} can vouch from the profile.`}
            action={
              owner?.isYou
                ? { label: 'Ask for a vouch', onPress: () => router.push('/ask-for-vouch') }
                : { label: 'Go back', onPress: goBack }
            }
          />
        }
      />
    </ScreenFrame>
  );
}
