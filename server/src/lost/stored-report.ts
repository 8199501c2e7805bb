import type { LostReport, PetChange } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockMembers } from '../lib/database/locks';
import { conflict, notYours } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { savePet } from '../pets/save';
import { REPORT_COLUMNS } from '../columns/report';
import { readReport } from './read';

export function storedReport(tx: Db, reportId: string): Promise<LostReport> {
  return tx.one(sql`select ${REPORT_COLUMNS} from lost_reports r where r.id = ${reportId}`);
}

export function requireActive({ state }: Pick<LostReport, 'state'>): void {
  if (state === 'found') throw conflict('report_closed', 'This pet has been found, so the report is closed.');
  if (state === 'expired') throw conflict('report_closed', 'This report has ended.');
}

/** Edits the viewer's own report as a save of its pet. */
export function saveReport(
  outer: Services,
  viewer: Viewer,
  reportId: string,
  edit: (services: Services, report: LostReport) => Promise<PetChange[]>,
): Promise<LostReport> {
  return inTransaction(outer, async (services) => {
    await lockMembers(services.db, [viewer.id]);
    const { pet } = await readReport(services.db, viewer, reportId);
    if (pet.ownerId !== viewer.id) throw notYours('report');
    await savePet(services, viewer, pet.id, async ({ db }) => ({
      changes: await edit(services, await storedReport(db, reportId)),
    }));
    return storedReport(services.db, reportId);
  });
}
