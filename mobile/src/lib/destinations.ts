import type { ChangeKind, OwnerNotification } from '@pet-social/domain';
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

export function notificationDestination({
  kind,
  refId,
  ownerId,
  pet,
  actor,
  report,
  changes,
}: OwnerNotification): Href {
  switch (kind) {
    case 'pet_updated':
      return changeDestination(refId, changes[0]?.kind);
    case 'lost_nearby':
    case 'pet_found':
    case 'sighting':
      return `/lost/${report?.id ?? refId}`;
    case 'link_request':
      return `/pet/${pet?.id}?section=family`;
    case 'vouch_received':
      return `/owner/${actor?.handle}`;
    case 'badge_earned':
      return `/owner/${ownerId}`;
  }
}
