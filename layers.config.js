// The folders of each program, lowest first. A folder imports only from those before it, and ESLint holds that.
// prettier-ignore
export const LAYERS = {
  'server/src': [
    'lib',
    'visibility', 'columns', 'sessions', 'files', 'species',
    'change-log', 'notifications', 'delivery', 'mail',
    'pets', 'owners',
    'follows', 'media', 'achievements', 'health', 'family', 'search', 'trust', 'lost', 'moderation',
    'accounts', 'export', 'realtime', 'backups',
    'cli', 'client', 'demo', 'testing',
  ],
  'mobile/src': ['lib', 'data', 'components', 'app'],
  'mobile/src/components': [
    'common', 'about', 'media', 'places', 'owners', 'pets',
    'trust', 'follows', 'completeness',
    'gallery', 'milestones', 'health', 'family', 'lost', 'pet-editor', 'guided-run', 'feed', 'notifications', 'explore',
    'pet-profile', 'owner-profile', 'moderation', 'settings', 'entry', 'shell',
  ],
};
