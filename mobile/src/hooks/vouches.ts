import { badgesAt, type OwnerProfile } from '@pet-social/domain';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeRecord, type Patch } from '@/lib/edits/patches';
import type { ReadName } from '@/lib/endpoints';
import { refetchReads } from '@/lib/queries/cache';
import { useSocketEvent } from '@/lib/socket';

const SHOWS_BADGES: ReadName[] = ['getMe', 'getOwner', 'getPet', 'listVouches'];

type YourVouch = OwnerProfile['yourVouch'];

/** A profile may be cached under its id and under its handle, so every one is looked at. */
function changeYourVouch(ownerId: string, change: (before: YourVouch) => YourVouch): Patch {
  return changeRecord('getOwner', {}, (owner) => {
    if (owner.id !== ownerId) return owner;
    const yourVouch = change(owner.yourVouch);
    const vouchCount = owner.vouchCount + Number(yourVouch !== null) - Number(owner.yourVouch !== null);
    return {
      ...owner,
      yourVouch,
      vouchCount,
      ...badgesAt(vouchCount, owner.establishedVouchCount, owner.badges.includes('helper')),
    };
  });
}

export const giveVouch = defineEdit('giveVouch', {
  label: (_input, { handle }: { handle: string; at: string }) => `Vouch for @${handle}`,
  show: ({ params, body }, { at }) => [
    changeYourVouch(params.id, (before) => ({
      howKnown: body.howKnown ?? null,
      note: body.note ?? null,
      createdAt: before?.createdAt ?? at,
    })),
  ],
  refetch: SHOWS_BADGES,
});

export const withdrawVouch = defineEdit('withdrawVouch', {
  label: (_input, handle: string) => `Withdraw your vouch for @${handle}`,
  show: ({ params }) => [changeYourVouch(params.id, () => null)],
  refetch: SHOWS_BADGES,
});

/** Brings the member's own count and badges up to date on whichever screen is open. */
export function useLiveBadges(): void {
  useSocketEvent('notification.created', ({ data: { kind } }) => {
    if (kind === 'vouch_received' || kind === 'badge_earned') void refetchReads(...SHOWS_BADGES);
  });
  useSocketEvent('ready', () => void refetchReads('getOwner', 'listVouches'));
}
