import {
  counted,
  VOUCHES_NEEDED,
  withCommas,
  type BadgeName,
  type HowKnown,
  type OwnerProfile,
} from '@pet-social/domain';

export const HOW_KNOWN_TITLES: Record<HowKnown, string> = {
  met: 'Met in person',
  neighbour: 'Neighbour',
  cared_for_pet: 'Cared for a pet',
  online: 'Online',
};

const byVouches = (needed: number): string => `Held while ${needed} or more members vouch.`;

export const HOW_EARNED: Record<BadgeName, string> = {
  vouched: byVouches(VOUCHES_NEEDED.vouched),
  trusted: byVouches(VOUCHES_NEEDED.trusted),
  helper: 'Earned, for good, by reporting a sighting of a lost pet that is then found.',
};

export function knownVouchersSentence({ knownVoucherCount: count }: OwnerProfile): string {
  return `${counted(count, 'person', 'people')} you vouched for ${count === 1 ? 'vouches' : 'vouch'} for them`;
}

export function newAccountsSentence({ vouchCount, newAccountVouchCount }: OwnerProfile): string {
  if (vouchCount === 1) return 'The one vouch came from a new account';
  const all = counted(vouchCount, 'vouch', 'vouches');
  const share = newAccountVouchCount >= vouchCount ? 'All' : `${withCommas(newAccountVouchCount)} of`;
  return `${share} ${all} came from ${newAccountVouchCount === 1 ? 'a new account' : 'new accounts'}`;
}

export function helpedSentence({ helpedPetCount, helpedOwnerCount }: OwnerProfile): string {
  return `Helped ${counted(helpedPetCount, 'lost pet')} of ${counted(helpedOwnerCount, 'owner')} come home`;
}
