import type { OwnerProfile } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { VouchSheet } from './vouch-sheet';

/** The address that opens an owner's profile with the vouch sheet on top. */
export const askForVouchPath = (handle: string): string => `/owner/${handle}?vouch=1`;

export function VouchButton({ owner, disabled }: { owner: OwnerProfile; disabled?: boolean }): ReactElement {
  const isAsked = useLocalSearchParams<{ vouch?: string }>().vouch !== undefined;
  const [open, setOpen] = useState(false);
  const vouched = owner.yourVouch !== null;

  function close(): void {
    setOpen(false);
    // Otherwise a reload would ask again.
    if (isAsked) router.setParams({ vouch: undefined });
  }

  return (
    <>
      <Button
        label={vouched ? 'You vouch for them' : 'Vouch'}
        icon={vouched ? 'checkmark' : 'thumbs-up-outline'}
        variant={vouched ? 'outlined' : 'filled'}
        accessibilityHint={vouched ? 'Change or withdraw your vouch' : undefined}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {(open || isAsked) && !disabled && <VouchSheet owner={owner} onClose={close} />}
    </>
  );
}
