import { accountEndpoints } from './accounts/accounts';
import { exportEndpoints } from './accounts/export';
import { achievementEndpoints } from './achievements/achievement';
import { serverEndpoints } from './common/server-info';
import { familyEndpoints } from './family/family';
import { cardEndpoints } from './followers/cards';
import { followEndpoints } from './followers/follows';
import { lostEndpoints } from './lost/lost';
import { healthEndpoints } from './health/health-entry';
import { mediaEndpoints } from './media/media';
import { notificationEndpoints } from './notifications/notification';
import { meEndpoints } from './owners/me';
import { ownerEndpoints } from './owners/profile';
import { petEndpoints } from './pets/pet';
import { searchEndpoints } from './search/search';
import { blockEndpoints } from './trust/blocks';
import { sightingEndpoints } from './lost/sighting';
import { abuseReportEndpoints } from './moderation/abuse-reports';
import { moderationEndpoints } from './moderation/moderation';
import { vouchEndpoints } from './trust/vouches';
import { speciesEndpoints } from './species/species';

/** Every route of the API, by name. */
export const api = {
  ...accountEndpoints,
  ...exportEndpoints,
  ...familyEndpoints,
  ...cardEndpoints,
  ...lostEndpoints,
  ...achievementEndpoints,
  ...followEndpoints,
  ...healthEndpoints,
  ...meEndpoints,
  ...mediaEndpoints,
  ...notificationEndpoints,
  ...ownerEndpoints,
  ...petEndpoints,
  ...blockEndpoints,
  ...abuseReportEndpoints,
  ...moderationEndpoints,
  ...sightingEndpoints,
  ...searchEndpoints,
  ...serverEndpoints,
  ...vouchEndpoints,
  ...speciesEndpoints,
};
