import { COMMUNITY_KINDS } from './community-kinds';
import { FOLLOWER_KINDS } from './follower-kinds';
import type { KindDefinition, NotificationFacts } from './kind-definition';
import type { NotificationKind } from './kinds';
import { LOST_KINDS } from './lost-kinds';

export const NOTIFICATION_KINDS = {
  ...FOLLOWER_KINDS,
  ...LOST_KINDS,
  ...COMMUNITY_KINDS,
} satisfies Record<NotificationKind, KindDefinition>;

export const notificationText = (facts: NotificationFacts): string => NOTIFICATION_KINDS[facts.kind].text(facts);

export const notificationPath = (facts: NotificationFacts): string => NOTIFICATION_KINDS[facts.kind].path(facts);
