import { accountEndpoints } from './accounts/accounts';
import { serverEndpoints } from './common/server-info';
import { familyEndpoints } from './family/family';
import { followEndpoints } from './followers/follows';
import { lostEndpoints } from './lost/lost';
import { notificationEndpoints } from './notifications/notification';
import { meEndpoints } from './owners/me';
import { ownerEndpoints } from './owners/profile';
import { petEndpoints } from './pets/pet';
import { safetyEndpoints } from './trust/safety';
import { vouchEndpoints } from './trust/vouches';
import { speciesEndpoints } from './species/species';

/** Every route of the API, by name. */
export const api = {
  ...accountEndpoints,
  ...familyEndpoints,
  ...followEndpoints,
  ...lostEndpoints,
  ...meEndpoints,
  ...notificationEndpoints,
  ...ownerEndpoints,
  ...petEndpoints,
  ...safetyEndpoints,
  ...serverEndpoints,
  ...vouchEndpoints,
  ...speciesEndpoints,
};
