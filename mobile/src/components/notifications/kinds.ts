import { NOTIFICATION_KINDS, type NotificationKind, type OwnerNotification } from '@pet-social/domain';
import type { Accent, IconName } from '@pet-social/kit';
import { changeLook } from '@/components/feed/card-contents';

interface KindLook {
  icon: IconName;
  tone: Accent;
  /** What a banner and a row call it. */
  title: string;
}

const KIND_LOOKS: Record<NotificationKind, KindLook> = NOTIFICATION_KINDS;

/** An update takes the mark of the change that it leads with. Warning colours end when their report closes. */
export function lookOf({ kind, report, changes: [lead] }: OwnerNotification): KindLook {
  const look = KIND_LOOKS[kind];
  if (lead) return { ...look, ...changeLook(lead) };
  const isOver = report && report.state !== 'active' && kind !== 'pet_found';
  return isOver ? { ...look, tone: 'soft' } : look;
}
