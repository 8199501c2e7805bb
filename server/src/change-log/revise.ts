// The log holds only what is visible: a save that takes something away deletes the changes that announced it.
// So a read checks nothing, and what comes back later is new.
import { changeKind, type ChangeKind, type PetChange } from '@pet-social/domain';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Backfill } from '../lib/database/backfills';
import type { Db } from '../lib/database/db';
import { LAST_TIME, WINDOW } from './change-log';

const IS_TRICK = sql`ch.label = any (p.tricks)`;
const IS_HABIT = sql`ch.label = any (p.habits)`;
const IS_PUBLIC = sql`(select is_public from health_entries where id = ch.health_entry_id)`;

/** While the change `ch` of the pet `p` is visible. Null for always, or until its item's deletion cascades to it. */
const VISIBLE_WHILE: Record<ChangeKind, Sql | null> = {
  died: sql`p.died_on is not null`,
  lost: null,
  found: null,
  joined: null,
  name: sql`ch.previous is distinct from p.name`,
  photo: null,
  video: null,
  achievement: null,
  trick: IS_TRICK,
  health: IS_PUBLIC,
  habit: IS_HABIT,
  trait: sql`ch.label = any (p.traits)`,
  cover: null,
  bio: sql`p.bio <> ''`,
  species: null,
  breed: sql`p.breed is not null`,
  sex: sql`p.sex <> 'unknown'`,
  birthDate: sql`p.birth_date is not null`,
  caption: sql`(select caption is not null from media where id = ch.media_id)`,
  achievementEdit: null,
  healthEdit: IS_PUBLIC,
  trickEdit: IS_TRICK,
  habitEdit: IS_HABIT,
  lostEdit: null,
};

const CASES = changeKind.options.flatMap((kind) =>
  VISIBLE_WHILE[kind] ? [sql`when '${raw(kind)}' then ${VISIBLE_WHILE[kind]}`] : [],
);

/**
 * Milestones and health entries go by the title that they have now. A caption is quoted until it is replaced, and a
 * loss is labelled by its report while that is active.
 */
const LABEL_NOW = sql`case
  when ch.achievement_id is not null then (select title from achievements where id = ch.achievement_id)
  when ch.health_entry_id is not null then (select title from health_entries where id = ch.health_entry_id)
  when ch.media_id is not null and ch.label is not null
    then (select caption from media where id = ch.media_id and caption = ch.label)
  when ch.kind = 'lost'
    then (select id::text from lost_reports where pet_id = ch.pet_id and state = 'active' and created_at <= ${LAST_TIME})
  else ch.label end`;
const PHOTO_NOW = sql`case
  when ch.achievement_id is not null then (select media_id from achievements where id = ch.achievement_id)
  else ch.photo_id end`;

async function revise(tx: Db, rows: Sql): Promise<void> {
  await tx.run(sql`
    delete from pet_changes ch using pets p
    where ${rows} and p.id = ch.pet_id and not case ch.kind ${join(CASES, ' ')} end`);
  await tx.run(sql`
    update pet_changes ch set label = ${LABEL_NOW}, photo_id = ${PHOTO_NOW}
    where ${rows} and (label, photo_id) is distinct from (${LABEL_NOW}, ${PHOTO_NOW})`);
}

const PART_KINDS: ChangeKind[] = ['caption', 'health', 'healthEdit'];
const FIELD_KINDS = changeKind.options.filter((kind) => VISIBLE_WHILE[kind] && !PART_KINDS.includes(kind));

/** Withdraws the changes to a pet's own fields that are no longer visible. Call it once the pet is written. */
export function reviseFields(tx: Db, pet: { id: string; bio: string }): Promise<void> {
  // Every card can have a bio, so those are looked at only when they must all go.
  const kinds = FIELD_KINDS.filter((kind) => kind !== 'bio' || !pet.bio);
  return revise(tx, sql`ch.pet_id = ${pet.id} and ch.kind = any (${kinds})`);
}

/** Brings the log in line with a pet's reports, and with these of its photos, milestones and health entries. */
export function reviseParts(tx: Db, petId: string, ids: string[] = []): Promise<void> {
  return revise(
    tx,
    sql`(ch.media_id = any (${ids}) or ch.achievement_id = any (${ids}) or ch.health_entry_id = any (${ids})
      or ch.pet_id = ${petId} and ch.kind in ('lost', 'achievement', 'achievementEdit')
         and (ch.kind = 'lost' or ch.photo_id = any (${ids})))`,
  );
}

export const changeLogBackfill: Backfill = { name: 'change-log', run: (tx) => revise(tx, sql`true`) };

/** A reworded trick or habit keeps its place in the log, under its new words. */
async function reword(tx: Db, petId: string, { kind, label, previous }: PetChange): Promise<void> {
  await tx.run(sql`
    update pet_changes set label = ${label}, subject = md5(${label})
    where pet_id = ${petId} and ${kind} in (kind, kind || 'Edit') and label = ${previous}`);
}

/** Whether this rename goes back to a name of the last six hours. If so, the renames since are deleted. */
async function undoRenames(tx: Db, petId: string, { label }: PetChange, now: Date): Promise<boolean> {
  const renames = sql`pet_changes ch where ch.pet_id = ${petId} and ch.kind = 'name'`;
  const undone = await tx.run(sql`
    delete from ${renames} and ${LAST_TIME} >= (
      select min(${LAST_TIME}) from ${renames}
        and ch.previous = ${label} and ${LAST_TIME} > ${now}::timestamptz - ${WINDOW})`);
  return undone > 0;
}

/** Applies a save's rewordings and undone renames to the earlier log. Returns the changes that are left to log. */
export async function amendLog(tx: Db, petId: string, changes: PetChange[], now: Date): Promise<PetChange[]> {
  const left: PetChange[] = [];
  for (const change of changes) {
    if (change.kind === 'name' && (await undoRenames(tx, petId, change, now))) continue;
    if (change.kind !== 'name' && change.previous) await reword(tx, petId, change);
    left.push(change);
  }
  return left;
}
