import { isolate } from '../common/text';
import type { OwnerNotification } from './notification';

export type NotificationFacts = Omit<OwnerNotification, 'text'>;

export const SWITCH_GROUPS = ['Following', 'Lost and found', 'Your pets', 'Community'] as const;

/** All that the server, the app and mail need to know of one kind of notification. */
export interface KindDefinition {
  /** What a banner and a row call it. */
  title: string;
  /** An Ionicons name and a kit accent. The app's types check both. */
  icon: string;
  tone: string;
  /** About a pet that is missing, so it goes ahead of other news. */
  urgent: boolean;
  /** Its row in Settings. */
  switch: { group: (typeof SWITCH_GROUPS)[number]; label: string; caption: string };
  text(facts: NotificationFacts): string;
  /** The screen that it opens. */
  path(facts: NotificationFacts): string;
}

export const petName = ({ pet }: NotificationFacts): string => isolate(pet?.name ?? '');

/** Members are named by handle, which nobody else can take or dress up as a badge. */
export const actorName = ({ actor }: NotificationFacts): string => `@${actor?.handle}`;
