// The sentences that say what stands behind an owner. Each states a fact, and none accuses.
import {
  counted,
  howKnown,
  NEW_ACCOUNT_DAYS,
  VOUCHES_NEEDED,
  withCommas,
  type BadgeName,
  type HowKnown,
  type OwnerProfile,
  type OwnerStanding,
} from '@pet-social/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

export const HOW_KNOWN_TITLES: Record<HowKnown, string> = {
  met: 'Met in person',
  neighbour: 'Neighbour',
  cared_for_pet: 'Cared for a pet',
  online: 'Online',
};

const HOW_KNOWN_SUMMARIES: Record<HowKnown, (count: number) => string> = {
  met: (count) => `${withCommas(count)} met in person`,
  neighbour: (count) => counted(count, 'neighbour'),
  cared_for_pet: (count) => `${withCommas(count)} through pet care`,
  online: (count) => `${withCommas(count)} online`,
};

export const ESTABLISHED_RULE = `A member is established once their account is ${NEW_ACCOUNT_DAYS} days old and has a confirmed email address or a pet with a cover photo.`;

export const CAUTION_IS_COMMON = 'In a new community everyone starts this way. It clears as they settle in.';

export function howEarned(badge: BadgeName): string {
  if (badge === 'helper') return 'Earned, for good, by reporting a sighting of a lost pet that is then found.';
  return `Held while ${VOUCHES_NEEDED[badge]} or more members vouch.`;
}

/** "3 neighbours · 2 met in person", the commonest first. Empty if nobody said. */
export function howKnownSummary(counts: OwnerProfile['howKnownCounts']): string {
  return howKnown.options
    .filter((answer) => counts[answer] > 0)
    .sort((one, other) => counts[other] - counts[one])
    .map((answer) => HOW_KNOWN_SUMMARIES[answer](counts[answer]))
    .join(' · ');
}

type Known = Pick<OwnerStanding, 'knownVouchers' | 'knownVoucherCount'>;

export function knownVouchersSentence({ knownVouchers, knownVoucherCount: count }: Known): string {
  const names = knownVouchers.map(({ handle }) => `@${handle}`);
  if (count > names.length) names.push(counted(count - names.length, 'other'));
  const people = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  return `${people}, whom you vouch for, ${count === 1 ? 'vouches' : 'vouch'} for them`;
}

type Counts = Pick<OwnerStanding, 'vouchCount' | 'establishedVouchCount'>;

/** Follows a count of vouches. */
export function establishedShare({ vouchCount, establishedVouchCount: count }: Counts): string {
  if (count === 0) return 'none from established members yet';
  if (count === 1) return `${vouchCount === 1 ? '' : '1 '}from an established member`;
  return `${count < vouchCount ? withCommas(count) : 'all'} from established members`;
}

export function vouchesSentence(owner: Counts): string {
  if (owner.vouchCount === 0) return 'No vouches yet';
  return `${counted(owner.vouchCount, 'vouch', 'vouches')}, ${establishedShare(owner)}`;
}

/** "3 months". A clock that runs behind the server's gives no negative time. */
export function timeAsMember(createdAt: string, now: number): string {
  if (now - Date.parse(createdAt) < 60_000) return 'under a minute';
  return formatDistanceStrict(now, createdAt, { roundingMethod: 'floor' });
}

export function newAccountsSentence({ vouchCount, newAccountVouchCount }: OwnerProfile): string {
  if (vouchCount === 1) return 'The one vouch came from a new account';
  const all = counted(vouchCount, 'vouch', 'vouches');
  const share = newAccountVouchCount >= vouchCount ? 'All' : `${withCommas(newAccountVouchCount)} of`;
  return `${share} ${all} came from ${newAccountVouchCount === 1 ? 'a new account' : 'new accounts'}`;
}

/** It claims no help: only an owner's thanks can. */
export function sightingsSentence({ helpedPetCount: pets, helpedOwnerCount: owners }: OwnerProfile): string {
  if (pets === 1) return 'Reported seeing 1 lost pet that was later found';
  return `Reported seeing ${counted(pets, 'lost pet')}, of ${counted(owners, 'owner')}, that were later found`;
}
