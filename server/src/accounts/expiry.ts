import { CONFIRMATION_LINK_HOURS } from '@pet-social/domain';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import sql from 'sql-template-tag';
import type { Job } from '../lib/jobs';
import { discardMailBefore } from '../lib/outbox';
import { UNUSED_DAYS } from '../sessions/sessions';

/** These stopped working when their time ran out. This only takes away what they left behind. */
export const removeStaleSignIns: Job = {
  name: 'remove-stale-sign-ins',
  cron: '17 3 * * *',
  timeLimitSeconds: 600,
  async run({ db, clock, settings }) {
    const now = clock();
    await db.run(sql`delete from sessions where last_used_at <= ${subDays(now, UNUSED_DAYS)}`);
    await db.run(sql`delete from magic_links where expires_at <= ${now}`);
    await db.run(sql`delete from confirmation_links where expires_at <= ${now}`);
    await discardMailBefore(settings, subHours(now, CONFIRMATION_LINK_HOURS));
  },
};
