// The lists in a member's download. Other members appear by handle alone, and only if the member can see them.
import { PET_FIELD_NAMES } from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { fieldColumns } from '../columns/pet-fields';
import type { Db } from '../lib/database/db';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner, seesOwner } from '../visibility/visibility';

export const ROWS_PER_READ = 500;

export const MEDIA_PATH = sql`
  'media/' || left(iso(m.created_at), 10) || '-' || m.id || '.' || case m.content_type
    when 'image/jpeg' then 'jpg' when 'video/quicktime' then 'mov' else split_part(m.content_type, '/', 2) end`;

/** Each query has an `id` and a `created_at`. */
export function recordLists(viewer: Viewer): Record<string, Sql> {
  const me = viewer.id;
  const ofMyPets = (table: string): Sql =>
    sql`select part.* from ${raw(table)} part join pets p on p.id = part.pet_id where p.owner_id = ${me}`;
  const petName = (id: string): Sql =>
    sql`(select p.name from pets p ${joinVisibleOwner(viewer)} where p.id = ${raw(id)})`;
  const handle = (id: string): Sql =>
    sql`(select handle from owners o where o.id = ${raw(id)} and ${seesOwner(viewer, 'o')})`;
  return {
    pets: sql`
      select p.id, ${fieldColumns(PET_FIELD_NAMES)}, p.status, p.completeness, p.follower_count, p.created_at, p.updated_at
      from pets p where p.owner_id = ${me}`,
    media: sql`
      select m.id, ${MEDIA_PATH} as file, m.pet_id, m.purpose, m.kind, m.caption, m.duration_sec, m.created_at
      from media m where m.owner_id = ${me}`,
    achievements: ofMyPets('achievements'),
    'health-entries': ofMyPets('health_entries'),
    'family-links': sql`
      select l.id, l.from_pet_id, ${petName('l.from_pet_id')} as from_pet_name, l.relation, l.to_pet_id,
             ${petName('l.to_pet_id')} as to_pet_name, l.state, l.created_at
      from family_links l, (select array_agg(id) as ids from pets where owner_id = ${me}) mine
      where l.from_pet_id = any (mine.ids) or l.to_pet_id = any (mine.ids)`,
    'lost-reports': ofMyPets('lost_reports'),
    'sightings-reported': sql`select * from sightings where reporter_id = ${me}`,
    following: sql`
      select f.pet_id as id, ${petName('f.pet_id')} as pet_name, f.muted, f.created_at from follows f where f.owner_id = ${me}`,
    'hearts-given': sql`
      select c.id, c.pet_id, ${petName('c.pet_id')} as pet_name, h.created_at
      from hearts h join feed_cards c on c.id = h.card_id where h.owner_id = ${me}`,
    'vouches-given': sql`
      select v.id, ${handle('v.owner_id')} as handle, v.how_known, v.note, v.created_at from vouches v where v.voucher_id = ${me}`,
    'vouches-received': sql`
      select v.id, o.handle, v.how_known, v.note, v.created_at
      from vouches v join owners o on o.id = v.voucher_id and ${seesOwner(viewer, 'o')} where v.owner_id = ${me}`,
    blocks: sql`
      select o.id, case when not o.hidden then o.handle end as handle, b.created_at
      from blocks b join owners o on o.id = b.blocked_id where b.blocker_id = ${me}`,
    'abuse-reports-made': sql`
      select id, subject, subject_id, reason, note, created_at from abuse_reports where reporter_id = ${me}`,
    notifications: sql`select id, kind, pet_id, created_at from notifications where owner_id = ${me}`,
  };
}

interface Row {
  id: string;
  created_at: Date;
}

/** Oldest first, a batch at a time, with no transaction held open between batches. */
export async function* readRows<More extends object>(db: Db, query: Sql): AsyncGenerator<Row & More> {
  let last: Row | undefined;
  do {
    const rows: (Row & More)[] = await db.all(sql`
      select * from (${query}) list
      ${last ? sql`where (created_at, id) > (${last.created_at}, ${last.id})` : sql``}
      order by created_at, id limit ${ROWS_PER_READ}`);
    yield* rows;
    last = rows[ROWS_PER_READ - 1];
  } while (last);
}
