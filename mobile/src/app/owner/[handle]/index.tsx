import type { OwnerProfile } from '@pet-social/domain';
import { Button, EmptyState, Notice, Screen, ScreenFrame, Skeleton } from '@pet-social/kit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { OwnerActions } from '@/components/owner-profile/owner-actions';
import { OwnerOverview } from '@/components/owner-profile/owner-overview';
import { usePreview } from '@/components/owner-profile/use-preview';
import { PetGrid } from '@/components/pets/pet-grid';
import { BlockedNotice } from '@/components/trust/blocked-notice';
import { useOwner, useOwnerParams, useOwnerPets } from '@/data/owners';

const SKELETON = (
  <>
    <Skeleton count={2} className="h-20" />
    <Skeleton count={2} className="h-40" />
  </>
);

/** The same answer from the server, without the parts that depend on who asks. */
function asStrangersSee(owner: OwnerProfile): OwnerProfile {
  return { ...owner, isYou: false, knownVoucherCount: 0, knownVouchers: [] };
}

function NoPets({ owner: { isYou, handle } }: { owner: OwnerProfile }): ReactElement {
  return (
    <EmptyState
      icon="paw-outline"
      title="No pets yet"
      message={isYou ? 'The pets that you add will show here.' : `When @${handle} adds a pet, it will show here.`}
      action={isYou ? { label: 'Add a pet', onPress: () => router.push('/pet/new') } : undefined}
    />
  );
}

export default function OwnerProfileScreen(): ReactElement {
  const params = useOwnerParams();
  const read = useOwner(params);
  const pets = useOwnerPets(params);
  const [previewing, setPreviewing] = usePreview();
  const [blocked, setBlocked] = useState<OwnerProfile>();
  const owner = read.data;

  async function showAgain(): Promise<void> {
    await read.refetch();
    setBlocked(undefined);
  }

  if (blocked || !owner) {
    return (
      <Screen back title="Owner">
        {blocked ? (
          <BlockedNotice member={blocked} onUnblocked={showAgain} />
        ) : (
          <ReadState read={read} skeleton={SKELETON} />
        )}
        {!blocked && read.error?.isGone && (
          <Button
            variant="plain"
            icon="flag-outline"
            label="Report a member"
            onPress={() => router.push('/settings/report')}
          />
        )}
      </Screen>
    );
  }

  // The two reads can be from different moments, and a whole grid is the better witness.
  const petCount = pets.data && !pets.hasMore ? pets.items.length : owner.petCount;
  const shown = { ...(previewing ? asStrangersSee(owner) : owner), petCount };
  const previewNotice = (
    <Notice
      icon="eye-outline"
      title="This is what others see"
      message="Never your email, home area or location. Pets and lists open in your own view."
      action={{ label: 'Done', onPress: () => setPreviewing(false) }}
    />
  );
  return (
    <ScreenFrame
      back
      title={owner.isYou ? 'Your profile' : 'Owner'}
      actions={<OwnerActions owner={owner} onBlocked={() => setBlocked(owner)} />}
      header={previewing && previewNotice}
    >
      <PetGrid
        list={pets}
        header={
          <OwnerOverview
            owner={shown}
            pets={pets.items}
            previewing={previewing}
            onPreview={() => setPreviewing(true)}
          />
        }
        empty={<NoPets owner={shown} />}
      />
    </ScreenFrame>
  );
}
