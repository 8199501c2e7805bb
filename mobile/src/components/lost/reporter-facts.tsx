import type { OwnerStanding } from '@pet-social/domain';
import type { ReactElement } from 'react';
import { Fact, KnownVouchers } from '@/components/trust/trust-facts';
import { timeAsMember, vouchesSentence } from '@/components/trust/trust-wording';
import { useNow } from '@/lib/use-now';

/** What a pet's owner needs in order to weigh the word of whoever sent a sighting. */
export function ReporterFacts({ reporter }: { reporter: OwnerStanding }): ReactElement {
  const { createdAt, isNew, badgeCaution, vouchCount, knownVoucherCount, yourVouch } = reporter;
  const now = useNow();
  const isStranger = !yourVouch && knownVoucherCount === 0;
  return (
    <>
      <Fact icon="time-outline" tone={isNew ? 'caution' : 'soft'} text={`Member for ${timeAsMember(createdAt, now)}`} />
      <Fact icon="thumbs-up-outline" tone={badgeCaution ? 'caution' : 'soft'} text={vouchesSentence(reporter)} />
      {yourVouch && <Fact icon="checkmark-circle" tone="good" text="You vouch for them" />}
      <KnownVouchers owner={reporter} />
      {isStranger && vouchCount > 0 && <Fact icon="people-outline" text="Nobody whom you vouch for vouches for them" />}
    </>
  );
}
