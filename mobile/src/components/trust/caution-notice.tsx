import type { OwnerProfile } from '@pet-social/domain';
import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { cautionLine } from '@/components/owners/owner-words';
import { CAUTION_IS_COMMON } from './trust-wording';

/** Draws nothing unless one of the owner's badges has a caution. */
export function CautionNotice({ owner }: { owner: OwnerProfile }): ReactElement | null {
  if (!owner.badgeCaution) return null;
  return <Notice tone="caution" icon="hourglass-outline" message={`${cautionLine(owner)}. ${CAUTION_IS_COMMON}`} />;
}
