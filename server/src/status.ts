import { api, type ServerProblem } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { tidyDatabase } from './lib/database/upkeep';
import { DISK_NOTICES } from './lib/disk';
import { HttpError } from './lib/http/errors';
import type { Area } from './lib/http/serve';
import type { FailingJobs } from './lib/job-failures';

function jobProblem({ name, retrying, givenUp }: FailingJobs): ServerProblem {
  return givenUp > 0
    ? { code: 'job_given_up', detail: `${givenUp} of the ${name} jobs failed for good. A restart tries them again.` }
    : { code: 'job_failing', detail: `${retrying} of the ${name} jobs failed several times. The log says why.` };
}

export const status: Area = {
  jobs: [tidyDatabase],
  routes({ serve, services: { db, disk, jobs, mailer, publicUrl, settings } }) {
    serve(api.getHealth, async () => {
      const level = disk.level();
      if (level === 'full') throw new HttpError(503, 'disk_full', DISK_NOTICES.full, { retryAfterSeconds: 60 });
      await db.run(sql`select`);
      const problems = jobs.failing().map(jobProblem);
      if (level === 'low') problems.unshift({ code: 'disk_low', detail: DISK_NOTICES.low });
      return problems.length > 0 ? { status: 'degraded' as const, problems } : { status: 'ok' as const };
    });
    serve(api.getAbout, async () => ({
      operatorContact: settings.OPERATOR_CONTACT ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
      publicUrl: publicUrl(),
      sendsMail: mailer.delivers,
    }));
  },
};
