import type { PrivateOwner } from '@pet-social/domain';
import { Button, Card, IconButton, Notice, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LocateButton } from '@/components/places/locate-button';
import { useLastLocation } from '@/data/last-location';
import { ownPlaces } from '@/data/own-places';

const openSettings = (): void => router.push('/settings/area');

interface AlertAreaProps {
  me: PrivateOwner;
  isQuiet: boolean;
  /** Whether the list may be for an earlier area or radius. */
  isIncomplete: boolean;
}

/** Says where the member hears of lost pets, or asks for a place if they have none. */
export function AlertArea({ me, isQuiet, isIncomplete }: AlertAreaProps): ReactElement | null {
  const { isSaved, saveNow } = useLastLocation();
  const places = ownPlaces(me).map(({ name }) => name);
  const locate = me.sharesLocation && isSaved === false && (
    <LocateButton onLocated={saveNow} otherwise="A home area works without it." />
  );
  if (places.length > 0) {
    return (
      <>
        <View className="flex-row items-center gap-2">
          <Text variant="note" className="flex-1">
            {isQuiet && !isIncomplete ? 'No pets are lost within' : 'Within'} {me.alertRadiusKm} km of{' '}
            {places.join(' or ')}.
          </Text>
          <IconButton
            icon="create-outline"
            tone="soft"
            label="Change your home area and radius"
            onPress={openSettings}
          />
        </View>
        {isIncomplete && (
          <Notice tone="caution" message="Your settings are not saved yet, so some lost pets may be missing here." />
        )}
        {locate}
      </>
    );
  }
  if (isSaved === undefined) return null;
  return (
    <Card>
      <Text tone="soft">Set a home area to hear when a pet is lost near you. Nobody else ever sees it.</Text>
      <Button label="Set a home area" onPress={openSettings} />
      {locate}
    </Card>
  );
}
