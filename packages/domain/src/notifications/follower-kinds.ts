import { changePath } from '../followers/change-path';
import { changeSentence } from '../followers/change-sentence';
import { CHANGE_WINDOW_HOURS } from '../followers/changes';
import { actorName, petName, type KindDefinition } from './kind-definition';

const COMBINED = `At most once per pet every ${CHANGE_WINDOW_HOURS} hours`;

export const FOLLOWER_KINDS = {
  pet_updated: {
    title: 'Pet update',
    icon: 'paw',
    tone: 'action',
    urgent: false,
    switch: { group: 'Following', label: 'Pets you follow', caption: COMBINED },
    text: ({ pet, changes }) => (pet ? changeSentence(pet, changes) : ''),
    path: ({ refId, changes }) => changePath(refId, changes[0]),
  },
  new_follower: {
    title: 'New follower',
    icon: 'person-add',
    tone: 'action',
    urgent: false,
    switch: { group: 'Your pets', label: 'New followers', caption: COMBINED },
    text: (facts) => `${actorName(facts)} started following ${petName(facts)}`,
    path: ({ refId }) => `/pet/${refId}/followers`,
  },
  heart: {
    title: 'Heart',
    icon: 'heart',
    tone: 'action',
    urgent: false,
    switch: { group: 'Your pets', label: 'Hearts', caption: COMBINED },
    text: (facts) => `${actorName(facts)} gave ${petName(facts)} a heart`,
    path: ({ refId }) => `/pet/${refId}/updates`,
  },
} as const satisfies Record<string, KindDefinition>;
