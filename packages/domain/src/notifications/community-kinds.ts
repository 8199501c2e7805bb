import { moderationText } from '../moderation/notice';
import { BADGE_TITLES } from '../owners/owner';
import { actorName, petName, type KindDefinition, type NotificationFacts } from './kind-definition';

const familyPath = ({ pet }: NotificationFacts): string => `/pet/${pet?.id}?section=family`;

export const COMMUNITY_KINDS = {
  link_request: {
    title: 'Family request',
    icon: 'git-network',
    tone: 'action',
    urgent: false,
    switch: { group: 'Your pets', label: 'Family requests', caption: 'Someone asks to link their pet to yours' },
    text: (facts) => `${actorName(facts)} asked to add a relative to ${petName(facts)}’s family`,
    path: familyPath,
  },
  link_answered: {
    title: 'Family request',
    icon: 'git-network',
    tone: 'action',
    urgent: false,
    switch: { group: 'Your pets', label: 'Family answers', caption: 'Someone accepts or declines your request' },
    text: (facts) =>
      `${actorName(facts)} ${facts.details?.accepted ? 'accepted' : 'declined'} your family request for ${petName(facts)}`,
    path: familyPath,
  },
  vouch_received: {
    title: 'Vouch',
    icon: 'thumbs-up',
    tone: 'action',
    urgent: false,
    switch: { group: 'Community', label: 'Vouches', caption: 'Someone vouches for you' },
    text: (facts) => `${actorName(facts)} vouched for you`,
    path: ({ ownerId }) => `/owner/${ownerId}/vouches`,
  },
  badge_earned: {
    title: 'New badge',
    icon: 'ribbon',
    tone: 'leaf',
    urgent: false,
    switch: { group: 'Community', label: 'Badges', caption: 'You earn Vouched, Trusted or Helper' },
    text: ({ badge }) => `You earned the ${badge && BADGE_TITLES[badge]} badge`,
    path: ({ ownerId }) => `/owner/${ownerId}`,
  },
  moderation: {
    title: 'Moderation',
    icon: 'shield-checkmark',
    tone: 'caution',
    urgent: false,
    switch: {
      group: 'Community',
      label: 'Moderation',
      caption: 'A report is handled, or something of yours is removed',
    },
    text: ({ details }) => (details?.moderation ? moderationText(details.moderation) : 'A moderator handled a report'),
    path: ({ details }) => (details?.moderation?.event === 'reported' ? '/settings/moderation' : '/settings/rules'),
  },
} as const satisfies Record<string, KindDefinition>;
