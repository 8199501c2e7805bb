import { accounts } from './accounts/routes';
import { family } from './family/routes';
import { follows } from './follows/routes';
import type { Area } from './lib/http/serve';
import { lost } from './lost/routes';
import { notifications } from './notifications/routes';
import { me } from './owners/me-routes';
import { owners } from './owners/routes';
import { pets } from './pets/routes';
import { realtime } from './realtime/routes';
import { species } from './species/routes';
import { status } from './status';
import { trust } from './trust/routes';
import { webApp } from './web-app';

// prettier-ignore
export const AREAS: Area[] = [
  accounts,
  family,
  follows,
  lost,
  me,
  notifications,
  owners,
  pets,
  realtime,
  species,
  status,
  trust,
  webApp,
];

export const JOBS = AREAS.flatMap((area) => area.jobs ?? []);
