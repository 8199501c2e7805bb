import type { GeoPoint } from '@pet-social/domain';
import { Button, Notice } from '@pet-social/kit';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { askForLocation, LocationRefused } from '@/lib/device/location';

interface LocateButtonProps {
  onLocated: (point: GeoPoint) => unknown;
  /** What the member can do if there is no location. */
  otherwise: string;
}

export function LocateButton({ onLocated, otherwise }: LocateButtonProps): ReactElement {
  const { mutate, isPending, error } = useMutation<GeoPoint, Error>({
    mutationFn: askForLocation,
    onSuccess: (point) => onLocated(point),
    networkMode: 'always',
  });
  const canOpenSettings = error instanceof LocationRefused && Platform.OS !== 'web';
  return (
    <>
      <Button variant="outlined" icon="locate" label="Use my location" busy={isPending} onPress={() => mutate()} />
      {error && (
        <Notice
          tone="caution"
          message={`${error.message} ${otherwise}`}
          action={canOpenSettings ? { label: 'Settings', onPress: () => void Linking.openSettings() } : undefined}
        />
      )}
    </>
  );
}
