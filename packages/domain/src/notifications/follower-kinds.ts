import { counted } from '../common/text';
import { changePath, changeSentence } from '../followers/change-kinds';
import { CHANGE_WINDOW_HOURS } from '../followers/changes';
import { actorName, petName, type KindDefinition, type NotificationFacts } from './kind-definition';

/** A notification's `actorCount` stops here. */
export const MAX_COUNTED_ACTORS = 100;

const COMBINED = `At most once per pet every ${CHANGE_WINDOW_HOURS} hours`;

/** "@mossfern and 2 others". */
function actorNames(facts: NotificationFacts): string {
  const others = (facts.actorCount ?? 1) - 1;
  if (facts.actorCount === MAX_COUNTED_ACTORS) return `${actorName(facts)} and many others`;
  return others > 0 ? `${actorName(facts)} and ${counted(others, 'other')}` : actorName(facts);
}

export const FOLLOWER_KINDS = {
  pet_updated: {
    title: 'Pet update',
    icon: 'paw',
    tone: 'action',
    urgent: false,
    switch: { group: 'Following', label: 'Pets you follow', caption: COMBINED },
    text: ({ pet, changes: [lead] }) => (pet && lead ? changeSentence(pet, lead) : ''),
    path: ({ refId, changes: [lead] }) => (lead ? changePath(refId, lead) : `/pet/${refId}`),
  },
  new_follower: {
    title: 'New follower',
    icon: 'person-add',
    tone: 'action',
    urgent: false,
    switch: { group: 'Your pets', label: 'New followers', caption: COMBINED },
    text: (facts) => `${actorNames(facts)} started following ${petName(facts)}`,
    path: ({ refId }) => `/pet/${refId}/followers`,
  },
  heart: {
    title: 'Heart',
    icon: 'heart',
    tone: 'action',
    urgent: false,
    switch: { group: 'Your pets', label: 'Hearts', caption: COMBINED },
    text: (facts) => `${actorNames(facts)} sent ${petName(facts)} a heart`,
    path: ({ refId }) => `/pet/${refId}/updates`,
  },
} as const satisfies Record<string, KindDefinition>;
