import type { AbuseReport, AbuseSubject, NewAbuseReport } from '@pet-social/domain';
import { secondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import sql, { type Sql } from 'sql-template-tag';
import { violates } from '../lib/database/db';
import { conflict, found, idTaken } from '../lib/http/errors';
import type { RateLimit } from '../lib/rate-limits';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { seesMediaOfOwner } from '../visibility/visibility';

const REPORT_LIMIT: RateLimit = {
  name: 'abuse-reports',
  allowed: 30,
  perSeconds: secondsInDay,
  message: 'You have sent many reports today.',
};

const OWNER_OF: Record<AbuseSubject, (id: string, viewer: Viewer) => Sql> = {
  owner: (id) => sql`${id}`,
  pet: (id) => sql`select owner_id from pets where id = ${id}`,
  media: (id, viewer) => sql`select m.owner_id from media m where m.id = ${id} and ${seesMediaOfOwner(viewer)}`,
};

/** A block on either side is no bar to a report. Reporting the same thing again replaces the earlier report. */
export async function reportAbuse(
  { db, rateLimiter }: Services,
  viewer: Viewer,
  { id = randomUUID(), subject, subjectId, reason, note = '' }: NewAbuseReport,
): Promise<AbuseReport> {
  const owner = await db.first<{ id: string }>(sql`
    select id from owners where id = (${OWNER_OF[subject](subjectId, viewer)}) and not hidden`);
  const ownerId = found(owner, subject === 'media' ? 'photo' : subject).id;
  if (ownerId === viewer.id) throw conflict('own_profile', 'You cannot report yourself or what is yours.');
  await rateLimiter.spend(REPORT_LIMIT, viewer.id);

  const insert = sql`
    insert into abuse_reports (id, reporter_id, owner_id, subject, subject_id, reason, note, created_at)
    values (${id}, ${viewer.id}, ${ownerId}, ${subject}, ${subjectId}, ${reason}, ${note}, ${viewer.now})
    on conflict (reporter_id, subject, subject_id) do update
      set reason = excluded.reason, note = excluded.note,
          created_at = case abuse_reports.id when excluded.id then abuse_reports.created_at else excluded.created_at end
    returning id, subject, subject_id as "subjectId", reason, note, iso(created_at) as "createdAt"`;
  return db.one<AbuseReport>(insert).catch((error) => {
    throw violates(error, 'abuse_reports_pkey') ? idTaken() : error;
  });
}
