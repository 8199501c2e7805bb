import {
  dueDateError,
  healthEntryPatch,
  type HealthEntry,
  type HealthEntryPatch,
  type NewHealthEntry,
  type PetChange,
} from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { idTaken, invalid } from '../lib/http/errors';
import { mergeOrReject } from '../lib/http/merge';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { ENTRIES_WITH_PHOTO } from '../visibility/visibility';
import { queueFileSweep } from '../files/sweep';
import { addsOrAlters } from '../pets/parts';
import { savePet } from '../pets/save';
import { readHealthEntry } from './read';

const PHOTO_FIELDS = ['beforeMediaId', 'afterMediaId'] as const;

async function requireHealthPhotos(db: Db, petId: string, patch: HealthEntryPatch): Promise<void> {
  for (const field of PHOTO_FIELDS) {
    const photo = sql`select from media where id = ${patch[field]} and pet_id = ${petId} and purpose = 'health'`;
    if (patch[field] && !(await db.run(photo))) throw invalid(field, 'Use a health photo uploaded for this pet.');
  }
}

/** Deletes the photos that `entry` had, unless an entry still uses them. */
async function dropUnusedPhotos(services: Services, entry: HealthEntry): Promise<void> {
  const dropped = await services.db.run(sql`
    delete from media m where m.id in (${entry.beforeMediaId}, ${entry.afterMediaId}) and not exists (${ENTRIES_WITH_PHOTO})`);
  if (dropped) await queueFileSweep(services);
}

/** To others, an entry is new when it becomes public. */
function changesOf(before: HealthEntry, patch: HealthEntryPatch): PetChange[] {
  if (!(patch.isPublic ?? before.isPublic) || !addsOrAlters(before, patch)) return [];
  return [{ kind: before.isPublic ? 'healthEdit' : 'health', healthEntryId: before.id }];
}

async function applyPatch(
  services: Services,
  viewer: Viewer,
  id: string,
  input: HealthEntryPatch,
): Promise<PetChange[]> {
  const before = await readHealthEntry(services.db, viewer, id);
  const patch = mergeOrReject(healthEntryPatch, before, input);
  await requireHealthPhotos(services.db, before.petId, patch);
  const entry = { ...before, ...patch };
  const error = dueDateError(entry, before);
  if (error) throw invalid('nextDueDate', error);
  await services.db.run(sql`
    update health_entries set
      type = ${entry.type}, date = ${entry.date}, title = ${entry.title}, notes = ${entry.notes},
      clinic = ${entry.clinic}, vaccine = ${entry.vaccine}, next_due_date = ${entry.nextDueDate},
      before_media_id = ${entry.beforeMediaId}, after_media_id = ${entry.afterMediaId}, is_public = ${entry.isPublic}
    where id = ${id}`);
  await dropUnusedPhotos(services, before);
  return changesOf(before, patch);
}

export async function createHealthEntry(
  outer: Services,
  viewer: Viewer,
  petId: string,
  { id = randomUUID(), ...fields }: NewHealthEntry,
): Promise<HealthEntry> {
  await savePet(outer, viewer, petId, async (services) => {
    const { db } = services;
    const created = await db.run(sql`
      insert into health_entries (id, pet_id, type, date, title, created_at)
      values (${id}, ${petId}, ${fields.type}, ${fields.date}, ${fields.title}, ${viewer.now})
      on conflict do nothing`);
    if (created) return { changes: await applyPatch(services, viewer, id, fields) };
    if (!(await db.run(sql`select from health_entries where id = ${id} and pet_id = ${petId}`))) throw idTaken();
    return { changes: [] };
  });
  return readHealthEntry(outer.db, viewer, id);
}

export async function updateHealthEntry(
  outer: Services,
  viewer: Viewer,
  id: string,
  patch: HealthEntryPatch,
): Promise<HealthEntry> {
  const { petId } = await readHealthEntry(outer.db, viewer, id);
  await savePet(outer, viewer, petId, async (services) => ({
    changes: await applyPatch(services, viewer, id, patch),
    alteredId: id,
  }));
  return readHealthEntry(outer.db, viewer, id);
}

export async function deleteHealthEntry(outer: Services, viewer: Viewer, id: string): Promise<void> {
  const { petId } = await readHealthEntry(outer.db, viewer, id);
  await savePet(outer, viewer, petId, async (services) => {
    const entry = await readHealthEntry(services.db, viewer, id);
    await services.db.run(sql`delete from health_entries where id = ${id}`);
    await dropUnusedPhotos(services, entry);
    return { changes: [] };
  });
}
