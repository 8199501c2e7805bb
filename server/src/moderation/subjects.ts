// For each thing that can be reported: what a report keeps of it, and how a moderator removes it.
import type { AbuseSubject } from '@pet-social/domain';
import sql, { join, type Sql } from 'sql-template-tag';
import { queueFileSweep } from '../files/sweep';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { removeSighting } from '../lost/sightings';
import { removeAvatar } from '../media/avatar';
import { isOwner } from '../owners/find';
import { savePet } from '../pets/save';
import { deletePet } from '../pets/write';
import { visibleReference } from '../trust/references';
import { seesMediaOfOwner } from '../visibility/visibility';

interface Subject {
  /** What it is called in a 404. */
  noun: string;
  /** Selects its id, its owner, its words and its picture, if this viewer may report it. A block is no bar. */
  snapshot(id: string, viewer: Viewer): Sql;
  /** Selects the name by which its owner would know it. There is no row once there is nothing to remove. */
  name(id: Sql): Sql;
  /** Acts as its owner would, so that counts, covers and files follow. */
  remove(services: Services, owner: Viewer, id: string): Promise<unknown>;
}

const lines = (texts: Sql): Sql => sql`array_to_string(array_remove(${texts}, ''), E'\\n')`;

async function removeMedia(outer: Services, owner: Viewer, id: string): Promise<unknown> {
  const { petId } = await outer.db.one<{ petId: string | null }>(
    sql`select pet_id as "petId" from media where id = ${id}`,
  );
  if (!petId) return removeAvatar(outer, owner);
  return savePet(outer, owner, petId, async (services) => {
    await services.db.run(sql`delete from media where id = ${id}`);
    await queueFileSweep(services);
    return { changes: [], alteredId: id };
  });
}

export const SUBJECTS: Record<AbuseSubject, Subject> = {
  owner: {
    noun: 'owner',
    snapshot: (idOrHandle, { now }) => sql`
      select id, id, ${lines(sql`array[display_name, bio]`)}, avatar_media_id from owners o where ${isOwner(idOrHandle, now)}`,
    name: (id) => sql`select handle from owners where id = ${id} and (bio <> '' or avatar_media_id is not null)`,
    async remove(services, owner) {
      await removeAvatar(services, owner);
      await services.db.run(sql`update owners set bio = '' where id = ${owner.id}`);
    },
  },
  pet: {
    noun: 'pet',
    snapshot: (id) => sql`
      select id, owner_id, ${lines(sql`array[name, species_name, breed, bio] || habits || tricks`)}, cover_media_id
      from pets where id = ${id}`,
    name: (id) => sql`select name from pets where id = ${id}`,
    remove: deletePet,
  },
  media: {
    noun: 'photo',
    snapshot: (id, viewer) => sql`
      select id, owner_id, coalesce(caption, ''), id from media m where id = ${id} and ${seesMediaOfOwner(viewer)}`,
    name: (id) => sql`select coalesce(p.name, '') from media m left join pets p on p.id = m.pet_id where m.id = ${id}`,
    remove: removeMedia,
  },
  sighting: {
    noun: 'sighting',
    snapshot: (id, viewer) => sql`
      select s.id, s.reporter_id, s.note, null::uuid
      from sightings s join lost_reports r on r.id = s.report_id join pets p on p.id = r.pet_id
      where s.id = ${id} and ${viewer.id} in (p.owner_id, s.reporter_id)`,
    name: (id) => sql`
      select p.name from sightings s join lost_reports lost on lost.id = s.report_id join pets p on p.id = lost.pet_id
      where s.id = ${id}`,
    remove: removeSighting,
  },
  vouch: {
    noun: 'reference',
    snapshot: (id, viewer) => sql`
      select id, voucher_id, note, null::uuid from vouches v where id = ${id} and ${visibleReference(viewer)} is not null`,
    name: (id) => sql`
      select o.handle from vouches v join owners o on o.id = v.owner_id where v.id = ${id} and v.note is not null`,
    remove: ({ db }, _owner, id) => db.run(sql`update vouches set note = null where id = ${id}`),
  },
};

/** The name of what the report aliased `r` is about, or null once there is nothing to remove. */
export const SUBJECT_NAME = sql`case r.subject ${join(
  Object.entries(SUBJECTS).map(([subject, { name }]) => sql`when ${subject} then (${name(sql`r.subject_id`)})`),
  ' ',
)} end`;
