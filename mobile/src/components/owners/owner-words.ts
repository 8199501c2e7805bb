// What is said of an owner wherever they are drawn.
import { BADGE_TITLES, type BadgeName, type OwnerSummary } from '@pet-social/domain';

export const NEW_MEMBER = 'New member';

const titlesOf = (badges: BadgeName[]): string[] => badges.map((badge) => BADGE_TITLES[badge]);

export function cautionLine({ cautionedBadges: badges }: OwnerSummary): string {
  const subject = badges.length === 1 ? 'badge relies' : 'badges rely';
  return `The ${titlesOf(badges).join(' and ')} ${subject} on members who aren’t established yet`;
}

/** For a screen reader. The display name comes last, so that it cannot pass for a badge. */
export function spokenOwner(owner: OwnerSummary): string {
  const { handle, displayName, badges, badgeCaution, isNew } = owner;
  return [
    `@${handle}`,
    badges.length > 0 ? `Badges: ${titlesOf(badges).join(', ')}` : 'No badges',
    badgeCaution && cautionLine(owner),
    isNew && NEW_MEMBER,
    `Name: ${displayName}`,
  ]
    .filter(Boolean)
    .join('. ');
}
