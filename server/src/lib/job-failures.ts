// How a job that fails is tried again, and how it is reported to the operator.
import sql from 'sql-template-tag';
import type { Db } from './database/db';

/** The wait doubles from a second to about half a day. Together they outlast a week's outage of the media store. */
export const RETRIES = { retryDelay: 1, retryBackoff: true, retryLimit: 27 };

/** A few failures in a row are an outage that has passed. */
const RETRIES_BEFORE_REPORTING = 3;

export interface FailingJobs {
  name: string;
  retrying: number;
  givenUp: number;
}

export function findFailingJobs(db: Db): Promise<FailingJobs[]> {
  return db.all(sql`
    select name, count(*) filter (where state <> 'failed') as retrying,
           count(*) filter (where state = 'failed') as "givenUp"
    from pgboss.job
    where name not like '__pgboss__%'
      and (state = 'failed' or state <= 'active' and retry_count >= ${RETRIES_BEFORE_REPORTING})
    group by name order by name`);
}

/** A restart often follows a repair, so each failed job gets a try at once, and one that was given up gets one more. */
export async function retryFailedJobs(db: Db): Promise<void> {
  await db.run(sql`
    update pgboss.job
    set state = 'retry', start_after = now(), completed_on = null, keep_until = now() + interval '14 days',
        retry_limit = greatest(retry_limit, retry_count + 1)
    where state in ('retry', 'failed') and name not like '__pgboss__%'`);
}
