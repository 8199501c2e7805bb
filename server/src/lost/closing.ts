import type { LostReport } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Job } from '../lib/jobs';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { notify, toOwners } from '../notifications/notify';
import { closeReport } from '../pets/close-report';
import { savePet } from '../pets/save';
import { awardHelpers, thankHelpers } from '../trust/helpers';
import { announceFound } from './alerts';
import { requireActive, saveReport, storedReport } from './stored-report';

function closeAsFound(outer: Services, viewer: Viewer, reportId: string): Promise<LostReport> {
  return saveReport(outer, viewer, reportId, async (services, report) => {
    if (report.state === 'found') return [];
    requireActive(report);
    await closeReport(services, viewer, report, 'found');
    const reporters = await services.db.all<{ id: string }>(sql`
      select distinct reporter_id as id from sightings where report_id = ${reportId}`);
    const reporterIds = reporters.map(({ id }) => id);
    const news = { kind: 'pet_found', refId: reportId, reportId, petId: report.petId, at: viewer.now } as const;
    await notify(services, { ...news, details: { sighted: true } }, toOwners(reporterIds));
    await services.jobs.enqueue(services.db, announceFound, { reportId });
    await awardHelpers(services, reportId, viewer.now);
    return [{ kind: 'found' }];
  });
}

/** Sent again for a pet that is already found, it only adds thanks. */
export function markFound(
  outer: Services,
  viewer: Viewer,
  reportId: string,
  helperIds: string[] = [],
): Promise<LostReport> {
  return inTransaction(outer, async (services) => {
    const report = await closeAsFound(services, viewer, reportId);
    await thankHelpers(services.db, viewer, report.petId, helperIds);
    return report;
  });
}

export const expireReports: Job = {
  name: 'expire-reports',
  cron: '* * * * *',
  async run(outer) {
    const now = outer.clock();
    const due = await outer.db.all<{ id: string; petId: string; ownerId: string }>(sql`
      select r.id, r.pet_id as "petId", p.owner_id as "ownerId" from lost_reports r join pets p on p.id = r.pet_id
      where r.state = 'active' and r.expires_at <= ${now}`);
    for (const { id, petId, ownerId } of due) {
      const owner = { id: ownerId, now };
      await savePet(outer, owner, petId, async (services) => {
        // It may have been renewed or closed since the list was read.
        const report = await storedReport(services.db, id);
        if (report.state === 'active' && new Date(report.expiresAt) <= now)
          await closeReport(services, owner, report, 'expired');
        return { changes: [] };
      });
    }
  },
};
