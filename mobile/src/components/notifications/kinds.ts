import { NOTIFICATION_KINDS, type NotificationKind, type OwnerNotification } from '@pet-social/domain';
import type { Accent, IconName } from '@pet-social/kit';

interface KindLook {
  icon: IconName;
  tone: Accent;
  /** What a banner and a row call it. */
  title: string;
}

const KIND_LOOKS: Record<NotificationKind, KindLook> = NOTIFICATION_KINDS;

/** Red is for a pet that is still lost, whichever kind of notification tells of it. */
export function lookOf({ kind, report, pet, changes }: OwnerNotification): KindLook {
  if (changes[0]?.kind === 'lost' && pet?.status === 'lost') return KIND_LOOKS.lost_nearby;
  if (kind !== 'lost_nearby' || report?.state === 'active') return KIND_LOOKS[kind];
  return report?.state === 'found' ? KIND_LOOKS.pet_found : { ...KIND_LOOKS.lost_nearby, tone: 'soft' };
}
