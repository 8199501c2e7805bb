import type { AbuseReport, ModerationAction, ModerationNotice, Resolution } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { nested } from '../lib/database/db';
import { lockViewer } from '../lib/database/locks';
import { conflict, found, HttpError } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { markOutdated } from '../notifications/mark-read';
import { notify, toOwners } from '../notifications/notify';
import { hideMember } from '../trust/hiding';
import { ABUSE_REPORT_COLUMNS } from './abuse-reports';
import { logAction } from './log';
import { requireModerator } from './open-reports';
import { SUBJECT_NAME, SUBJECTS } from './subjects';

type Report = AbuseReport & { ownerId: string; name: string | null; resolution: Resolution | null };

async function sendNotice(services: Services, to: string, refId: string, moderation: ModerationNotice): Promise<void> {
  await notify(services, { kind: 'moderation', refId, at: services.clock(), details: { moderation } }, toOwners([to]));
}

/** Acting on something settles every open report of it. Dismissing settles just the one. */
async function closeReports(
  services: Services,
  viewer: Viewer,
  report: Report,
  action: ModerationAction,
): Promise<void> {
  const acted = action !== 'dismiss';
  const closed = await services.db.all<AbuseReport & { reporterId: string | null }>(sql`
    update abuse_reports r set action = ${action}, resolved_at = ${viewer.now}
    where r.owner_id = ${report.ownerId} and r.subject = ${report.subject} and r.subject_id = ${report.subjectId}
      and r.action is null and (${acted} or r.id = ${report.id})
    returning ${ABUSE_REPORT_COLUMNS}, r.reporter_id as "reporterId"`);
  for (const { id, subject, reason, reporterId } of closed) {
    await markOutdated(services, { kind: 'moderation', refId: id });
    if (!reporterId || reporterId === viewer.id) continue;
    await sendNotice(services, reporterId, id, { event: 'handled', subject, reason, acted });
  }
}

export function resolveReport(
  outer: Services,
  viewer: Viewer,
  id: string,
  action: ModerationAction,
): Promise<Resolution> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    await requireModerator(tx, viewer);
    await lockViewer(tx, viewer, sql`select owner_id from abuse_reports where id = ${id}`);
    const row = await tx.first<Report>(sql`
      select ${ABUSE_REPORT_COLUMNS}, r.owner_id as "ownerId", ${SUBJECT_NAME} as name,
             ${nested(sql`r.id, r.action, iso(r.resolved_at) as "resolvedAt"`, sql`where r.action is not null`)} as resolution
      from abuse_reports r join owners o on o.id = r.owner_id and o.deletion_requested_at is null where r.id = ${id}`);
    const report = found(row, 'report');
    const { ownerId, subject, subjectId, reason, name, resolution } = report;
    if (ownerId === viewer.id)
      throw new HttpError(403, 'own_report', 'Another moderator must handle a report about you.');
    if (resolution?.action === action) return resolution;
    if (resolution) throw conflict('already_resolved', 'This report has already been handled.');

    await closeReports(services, viewer, report, action);
    const entryId = await logAction(services, { action, ownerId, moderatorId: viewer.id, reportId: id });
    if (action === 'suspend') await hideMember(services, ownerId, 'suspension');
    if (action === 'remove' && name !== null) {
      await SUBJECTS[subject].remove(services, { id: ownerId, now: viewer.now }, subjectId);
      await sendNotice(services, ownerId, entryId, { event: 'removed', subject, reason, name });
    }
    return { id, action, resolvedAt: viewer.now.toISOString() };
  });
}
