// What an owner decides about a pet's checklist. Nobody else sees it, and it earns no points.
import type { CompletenessPart } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import type { Viewer } from '../lib/viewer';
import { lockOwnPet } from './stored-pet';

function updateOwnPet(db: Db, viewer: Viewer, petId: string, assignment: Sql): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOwnPet(tx, viewer, petId);
    await tx.run(sql`update pets set ${assignment} where id = ${petId}`);
  });
}

export function celebratePet(db: Db, viewer: Viewer, petId: string): Promise<void> {
  return updateOwnPet(db, viewer, petId, sql`celebrated = true`);
}

export function skipPart(db: Db, viewer: Viewer, petId: string, part: CompletenessPart): Promise<void> {
  return updateOwnPet(db, viewer, petId, sql`skipped_parts = array_remove(skipped_parts, ${part}) || ${part}::text`);
}

export function unskipPart(db: Db, viewer: Viewer, petId: string, part: CompletenessPart): Promise<void> {
  return updateOwnPet(db, viewer, petId, sql`skipped_parts = array_remove(skipped_parts, ${part})`);
}
