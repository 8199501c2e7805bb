import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { RateLimit } from '../lib/rate-limits';

/** A moved pin alerts people too, so it counts as a report. */
export const NEW_PINS: RateLimit = {
  name: 'lost-report',
  allowed: 20,
  perSeconds: secondsInHour,
  message: 'You have sent a lot of lost-pet alerts in the last hour.',
};

/** Counted for each reporter, so that one member cannot use up everyone's sightings of a pet. */
export const SIGHTINGS_OF_ONE_PET: RateLimit = {
  name: 'sightings-of-pet',
  allowed: 10,
  perSeconds: secondsInHour,
  message: 'You have reported a lot of sightings of this pet in the last hour.',
};

export const SIGHTINGS: RateLimit = {
  name: 'sightings',
  allowed: 100,
  perSeconds: secondsInDay,
  message: 'You have reported a lot of sightings today.',
};
