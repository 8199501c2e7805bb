import { REPORT_LIFETIME_DAYS, type LostReport, type LostReportPatch, type NewLostReport } from '@pet-social/domain';
import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import sql from 'sql-template-tag';
import { conflict, idTaken } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { savePet } from '../pets/save';
import { alertNeighbours } from './alerts';
import { NEW_PINS } from './limits';
import { withdrawReminder } from './reminders';
import { requireActive, saveReport, storedReport } from './stored-report';

const expiryFrom = (now: Date): Date => addHours(now, REPORT_LIFETIME_DAYS * 24);

export function markLost(outer: Services, viewer: Viewer, petId: string, input: NewLostReport): Promise<LostReport> {
  const { id = randomUUID(), lat, lng, lastSeenAt, description = '', contactNote = '' } = input;
  return inTransaction(outer, async (services) => {
    await savePet(services, viewer, petId, async ({ db: tx, jobs, rateLimiter }, pet) => {
      if (pet.diedOn) throw conflict('pet_died', 'A pet that has died cannot be marked lost.');
      const created = await tx.run(sql`
        insert into lost_reports (id, pet_id, lat, lng, last_seen_at, description, contact_note, created_at, expires_at)
        values (${id}, ${petId}, ${lat}, ${lng}, ${new Date(lastSeenAt)}, ${description}, ${contactNote},
                ${viewer.now}, ${expiryFrom(viewer.now)})
        on conflict do nothing`);
      if (!created) {
        const twin = await tx.first<{ petId: string }>(
          sql`select pet_id as "petId" from lost_reports where id = ${id}`,
        );
        if (twin?.petId === petId) return { changes: [] };
        throw twin ? idTaken() : conflict('already_lost', `${pet.name} is already marked lost.`);
      }
      await rateLimiter.spend(NEW_PINS, viewer.id);
      await tx.run(sql`update pets set status = 'lost' where id = ${petId}`);
      await jobs.enqueue(tx, alertNeighbours, { reportId: id });
      return { changes: [{ kind: 'lost' }] };
    });
    return storedReport(services.db, id);
  });
}

export function correctReport(
  services: Services,
  viewer: Viewer,
  reportId: string,
  patch: LostReportPatch,
): Promise<LostReport> {
  return saveReport(services, viewer, reportId, async ({ db: tx, jobs, rateLimiter }, before) => {
    requireActive(before);
    const after = { ...before, ...patch, lastSeenAt: new Date(patch.lastSeenAt ?? before.lastSeenAt).toISOString() };
    if (isDeepStrictEqual(after, { ...before })) return [];
    await tx.run(sql`
      update lost_reports set lat = ${after.lat}, lng = ${after.lng}, last_seen_at = ${after.lastSeenAt},
                              description = ${after.description}, contact_note = ${after.contactNote}
      where id = ${reportId}`);
    if (after.lat !== before.lat || after.lng !== before.lng) {
      await rateLimiter.spend(NEW_PINS, viewer.id);
      await jobs.enqueue(tx, alertNeighbours, { reportId, pinMoved: true });
    }
    return [{ kind: 'lostEdit' }];
  });
}

export function renewReport(services: Services, viewer: Viewer, reportId: string): Promise<LostReport> {
  return saveReport(services, viewer, reportId, async ({ db }, report) => {
    requireActive(report);
    await db.run(sql`update lost_reports set expires_at = ${expiryFrom(viewer.now)} where id = ${reportId}`);
    await withdrawReminder(db, reportId);
    return [];
  });
}
