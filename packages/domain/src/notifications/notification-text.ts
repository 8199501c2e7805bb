import { changeSentence } from '../followers/change-sentence';
import type { ChangeGroup } from '../followers/changes';
import { BADGE_TITLES } from '../owners/owner';
import type { OwnerNotification } from './notification';

export type NotificationFacts = Omit<OwnerNotification, 'text' | 'picture' | 'changes'> & { changes: ChangeGroup[] };

const LOST_NEARBY = {
  active: 'is lost near you',
  found: 'was lost near you, and has been found',
  expired: 'was lost near you. The report has ended',
};

/** Members are named by handle, which nobody else can take or dress up as a badge. */
export function notificationText({ kind, pet, actor, changes, report, badge }: NotificationFacts): string {
  switch (kind) {
    case 'pet_updated':
      return pet ? changeSentence(pet, changes) : '';
    case 'lost_nearby':
      return `${pet?.name} ${LOST_NEARBY[report?.state ?? 'active']}`;
    case 'sighting':
      return `@${actor?.handle} reported a sighting of ${pet?.name}`;
    case 'link_request':
      return `@${actor?.handle} asked to add a relative to ${pet?.name}’s family`;
    case 'pet_found':
      return `${pet?.name} has been found. Thank you for your sighting`;
    case 'vouch_received':
      return `@${actor?.handle} vouched for you`;
    case 'badge_earned':
      return `You earned the ${badge && BADGE_TITLES[badge]} badge`;
  }
}
