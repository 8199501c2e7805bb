import type { AbuseReport, NewAbuseReport } from '@pet-social/domain';
import { secondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { lockViewer } from '../lib/database/locks';
import { conflict, idTaken, notFound } from '../lib/http/errors';
import type { RateLimit } from '../lib/rate-limits';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { notify } from '../notifications/notify';
import { SUBJECTS } from './subjects';

const REPORT_LIMIT: RateLimit = {
  name: 'abuse-reports',
  allowed: 30,
  perSeconds: secondsInDay,
  message: 'You have sent many reports today.',
};

/** An `AbuseReport`, from `abuse_reports r`. */
export const ABUSE_REPORT_COLUMNS = sql`
  r.id, r.subject, r.subject_id as "subjectId", r.reason, r.note, iso(r.created_at) as "createdAt"`;

type StoredReport = AbuseReport & { ownerId: string; reporterId: string | null };

const STORED_COLUMNS = sql`${ABUSE_REPORT_COLUMNS}, r.owner_id as "ownerId", r.reporter_id as "reporterId"`;

/** Each report is a record of its own, however often one thing is reported. Only the same `id` is a replay. */
export function reportAbuse(outer: Services, viewer: Viewer, input: NewAbuseReport): Promise<AbuseReport> {
  const { id = randomUUID(), subject, subjectId, reason, note = '' } = input;
  const { noun, snapshot } = SUBJECTS[subject];
  const reported = sql`(${snapshot(subjectId, viewer)}) reported (id, owner_id, content, media_id)`;
  return inTransaction(outer, async (services) => {
    const { db: tx, rateLimiter } = services;
    await lockViewer(tx, viewer, sql`select owner_id from ${reported}`);
    const created = await tx.first<StoredReport>(sql`
      insert into abuse_reports as r
        (id, reporter_id, subject, reason, note, created_at, subject_id, owner_id, content, media_id)
      select ${id}, ${viewer.id}, ${subject}, ${reason}, ${note}, ${viewer.now}, reported.*
      from ${reported} join owners o on o.id = reported.owner_id and o.deletion_requested_at is null
      on conflict do nothing returning ${STORED_COLUMNS}`);
    if (!created) {
      const earlier = await tx.first<StoredReport>(sql`select ${STORED_COLUMNS} from abuse_reports r where id = ${id}`);
      if (earlier?.reporterId === viewer.id && earlier.subject === subject) return earlier;
      throw earlier ? idTaken() : notFound(noun);
    }
    if (created.ownerId === viewer.id) throw conflict('own_profile', 'You cannot report yourself or what is yours.');
    await rateLimiter.spend(REPORT_LIMIT, viewer.id);

    const details = { moderation: { event: 'reported', subject, reason } } as const;
    const moderators = sql`
      select id, false from owners where is_moderator and not hidden and id not in (${viewer.id}, ${created.ownerId})`;
    await notify(services, { kind: 'moderation', refId: id, at: viewer.now, details }, moderators);
    return created;
  });
}
