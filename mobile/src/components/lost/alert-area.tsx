import type { PrivateOwner } from '@pet-social/domain';
import { Button, Card, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LocateButton } from '@/components/places/locate-button';
import { useLastLocation } from '@/data/last-location';

interface AlertAreaProps {
  me: PrivateOwner;
  isQuiet: boolean;
}

/** Says where the member hears of lost pets, or asks for a place if they have none. */
export function AlertArea({ me, isQuiet }: AlertAreaProps): ReactElement | null {
  const { isSaved, saveNow } = useLastLocation();
  const places = [isSaved && 'where you are', me.homeLat !== null && 'your home area'].filter(Boolean);
  const locate = me.sharesLocation && isSaved === false && (
    <LocateButton onLocated={saveNow} otherwise="A home area works without it." />
  );
  if (places.length > 0) {
    return (
      <>
        <Text variant="note">
          {isQuiet ? 'No pets are lost within' : 'Within'} {me.alertRadiusKm} km of {places.join(' or ')}.
        </Text>
        {locate}
      </>
    );
  }
  if (isSaved === undefined) return null;
  return (
    <Card>
      <Text tone="soft">Set a home area to hear when a pet is lost near you. Nobody else ever sees it.</Text>
      <Button label="Set a home area" onPress={() => router.push('/settings/area')} />
      {locate}
    </Card>
  );
}
