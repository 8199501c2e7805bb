import type { ChangeGroup, ChangeKind } from './changes';

const SECTIONS: Partial<Record<ChangeKind, string>> = {
  photo: 'gallery',
  video: 'gallery',
  caption: 'gallery',
  achievement: 'milestones',
  achievementEdit: 'milestones',
  health: 'health',
  healthEdit: 'health',
};

/** The screen that shows a change. */
export function changePath(petId: string, change?: Pick<ChangeGroup, 'kind'>): string {
  const section = change && SECTIONS[change.kind];
  return section ? `/pet/${petId}?section=${section}` : `/pet/${petId}`;
}
