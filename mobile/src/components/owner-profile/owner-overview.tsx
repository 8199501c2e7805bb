import { withCommas, type OwnerProfile } from '@pet-social/domain';
import { Button, FigureTiles, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TrustCard } from '@/components/trust/trust-card';
import { VouchButton } from '@/components/trust/vouch-button';
import { OwnerIdentity } from './owner-identity';

interface OwnerOverviewProps {
  owner: OwnerProfile;
  /** The owner is looking at it as a stranger would. */
  previewing: boolean;
  onPreview: () => void;
}

/** All of an Owner Profile above its pets. */
export function OwnerOverview({ owner, previewing, onPreview }: OwnerOverviewProps): ReactElement {
  const { id, isYou, petCount, vouchCount } = owner;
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
          {
            label: vouchCount === 1 ? 'Vouch' : 'Vouches',
            value: withCommas(vouchCount),
            onPress: seeVouches,
          },
        ]}
      />
      <TrustCard owner={owner} onSeeVouches={seeVouches}>
        {!isYou && <VouchButton owner={owner} disabled={previewing} />}
      </TrustCard>
      {petCount > 0 && (
        <Text variant="label" role="heading" aria-level={2} className="pt-1">
          Pets
        </Text>
      )}
    </>
  );
}
