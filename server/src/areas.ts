import { accounts } from './accounts/routes';
import { achievements } from './achievements/routes';
import { backups } from './backups/backup';
import { dataExport } from './export/routes';
import { family } from './family/routes';
import { follows } from './follows/routes';
import { health } from './health/routes';
import type { Area } from './lib/http/serve';
import { lost } from './lost/routes';
import { mail } from './mail/routes';
import { media } from './media/routes';
import { moderation } from './moderation/routes';
import { notifications } from './notifications/routes';
import { openApi } from './openapi';
import { me } from './owners/me-routes';
import { owners } from './owners/routes';
import { pets } from './pets/routes';
import { realtime } from './realtime/routes';
import { search } from './search/routes';
import { species } from './species/routes';
import { status } from './status';
import { trust } from './trust/routes';
import { webApp } from './web-app';

// prettier-ignore
export const AREAS: Area[] = [
  accounts,
  achievements,
  backups,
  dataExport,
  family,
  follows,
  health,
  lost,
  mail,
  me,
  media,
  moderation,
  notifications,
  openApi,
  owners,
  pets,
  realtime,
  search,
  species,
  status,
  trust,
  webApp,
];

export const JOBS = AREAS.flatMap((area) => area.jobs ?? []);
export const BACKFILLS = AREAS.flatMap((area) => area.backfills ?? []);
