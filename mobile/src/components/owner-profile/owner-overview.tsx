import { withCommas, type OwnerProfile, type PetSummary } from '@pet-social/domain';
import { Button, FigureTiles, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FollowAllButton } from '@/components/follows/follow-all-button';
import { ReferencesCard } from '@/components/trust/references-card';
import { ThanksCard } from '@/components/trust/thanks-card';
import { TrustCard } from '@/components/trust/trust-card';
import { VouchButton } from '@/components/trust/vouch-button';
import { useVouches } from '@/data/vouches';
import { formatMonth } from '@/lib/format-date';
import { EstablishedSteps } from './established-steps';
import { OwnerIdentity } from './owner-identity';

interface OwnerOverviewProps {
  owner: OwnerProfile;
  pets: PetSummary[];
  /** The owner is looking at it as a stranger would. */
  previewing: boolean;
  onPreview: () => void;
}

/** All of an Owner Profile above its pets. */
export function OwnerOverview({ owner, pets, previewing, onPreview }: OwnerOverviewProps): ReactElement {
  const { id, isYou, petCount, createdAt } = owner;
  const vouches = useVouches({ id }, id).items;
  const seeVouches = (): void => router.push(`/owner/${id}/vouches`);
  return (
    <>
      <OwnerIdentity owner={owner} />
      {isYou && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="outlined"
            compact
            className="grow"
            label="Edit profile"
            onPress={() => router.push('/settings/profile')}
          />
          <Button variant="outlined" compact className="grow" label="See what others see" onPress={onPreview} />
        </View>
      )}
      <FigureTiles
        figures={[
          { label: petCount === 1 ? 'Pet' : 'Pets', value: withCommas(petCount) },
          { label: 'Joined', value: formatMonth(createdAt) },
        ]}
      />
      <TrustCard owner={owner} vouchers={vouches.flatMap(({ voucher }) => voucher ?? [])} onSeeVouches={seeVouches}>
        {isYou ? (
          <Button icon="qr-code-outline" label="Ask for a vouch" onPress={() => router.push('/ask-for-vouch')} />
        ) : (
          <VouchButton owner={owner} disabled={previewing} />
        )}
      </TrustCard>
      {isYou && !owner.isEstablished && <EstablishedSteps owner={owner} pets={pets} />}
      {owner.badges.includes('helper') && <ThanksCard helperId={id} />}
      <ReferencesCard vouches={vouches} onSeeAll={seeVouches} />
      {petCount > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
          <Text variant="label" role="heading" aria-level={2}>
            Pets
          </Text>
          {!isYou && <FollowAllButton owner={owner} disabled={previewing} />}
        </View>
      )}
    </>
  );
}
