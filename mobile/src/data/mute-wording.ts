import type { NotificationKind } from '@pet-social/domain';

export type Switches = Partial<Record<NotificationKind, boolean>>;

/** What muting or unmuting a pet has done. It promises no alert that Settings has switched off. */
export function muteWording(petName: string, muted: boolean, switches: Switches): string {
  if (muted) {
    const ifLost = switches.pet_lost === false ? '' : `, and you’ll still be alerted if ${petName} is lost`;
    return `${petName} is muted. Updates stay on Home${ifLost}.`;
  }
  return switches.pet_updated === false
    ? `${petName} is unmuted, but alerts for pets you follow are switched off.`
    : `You’ll be notified about ${petName}.`;
}
