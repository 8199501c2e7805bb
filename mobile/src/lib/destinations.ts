import { notificationPath, type ChangeKind, type OwnerNotification } from '@pet-social/domain';
import type { Href } from 'expo-router';

const SECTIONS: Partial<Record<ChangeKind, string>> = {
  photo: 'gallery',
  video: 'gallery',
  caption: 'gallery',
  achievement: 'milestones',
  achievementEdit: 'milestones',
  health: 'health',
  healthEdit: 'health',
};

/** The section of a pet's profile where a change of this kind shows. The rest show at its top. */
export function sectionOf(kind: ChangeKind | undefined): string | undefined {
  return kind && SECTIONS[kind];
}

export function changeDestination(petId: string, kind: ChangeKind | undefined): Href {
  const section = sectionOf(kind);
  return section ? `/pet/${petId}?section=${section}` : `/pet/${petId}`;
}

export const notificationDestination = (notification: OwnerNotification): Href =>
  notificationPath(notification) as Href;
