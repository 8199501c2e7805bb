import type { OwnerProfile } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { VouchSheet } from './vouch-sheet';

export function VouchButton({ owner, disabled }: { owner: OwnerProfile; disabled?: boolean }): ReactElement {
  const [open, setOpen] = useState(false);
  const vouched = owner.yourVouch !== null;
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
      {open && <VouchSheet owner={owner} onClose={() => setOpen(false)} />}
    </>
  );
}
