import { CHANGE_WINDOW_HOURS, changeKind, type ChangeGroup, type PetChange } from '@pet-social/domain';
import { addHours } from 'date-fns/addHours';
import sql, { raw, type Sql } from 'sql-template-tag';
import { signedPicture } from '../columns/picture';
import type { Audience } from '../visibility/visibility';

export const WINDOW = raw(`interval '${CHANGE_WINDOW_HOURS} hours'`);
const MAX_SHOWN = raw('4');

/** A card quotes captions and the first lines of a new bio. A notification is one sentence, with one picture. */
const DETAIL = {
  card: {
    maxPictures: MAX_SHOWN,
    excerpts: sql`
      when ch.media_id is not null then (select caption from media where id = ch.media_id)
      when ch.kind = 'bio' then left(p.bio, 160)`,
  },
  notification: { maxPictures: raw('1'), excerpts: sql`` },
};

interface PetTimes {
  updatedAt: Date;
  lastFollowedAt: Date | null;
  cardOpenedAt: Date | null;
}

interface ChangeTimes {
  changedAt: Date;
  cardOpenedAt: Date;
}

/** A pet's changes and follows get strictly rising times, even from servers whose clocks differ. */
export function changeTimes({ updatedAt, lastFollowedAt, cardOpenedAt }: PetTimes, now: Date): ChangeTimes {
  const changedAt = new Date(Math.max(+now, +updatedAt + 1, +(lastFollowedAt ?? 0) + 1));
  const joinsCard = cardOpenedAt && changedAt < addHours(cardOpenedAt, CHANGE_WINDOW_HOURS);
  return { changedAt, cardOpenedAt: joinsCard ? cardOpenedAt : changedAt };
}

/** The `with` queries that log a save's changes and open or lift its card. */
export function logChanges(petId: string, { changedAt, cardOpenedAt }: ChangeTimes, changes: PetChange[]): Sql {
  return sql`
    card as (
      insert into feed_cards (pet_id, opened_at, changed_at) values (${petId}, ${cardOpenedAt}, ${changedAt})
      on conflict (pet_id, opened_at) do update set changed_at = excluded.changed_at
      returning pet_id, opened_at, changed_at),
    logged as (
      insert into pet_changes
        (pet_id, card_opened_at, kind, subject, label, media_id, achievement_id, health_entry_id, first_at, last_at)
      select pet_id, opened_at, kind,
             coalesce(coalesce("mediaId", "achievementId", "healthEntryId")::text, md5(label), ''),
             label, "mediaId", "achievementId", "healthEntryId", changed_at, changed_at
      from card, json_to_recordset(${JSON.stringify(changes)})
        as change (kind text, label text, "mediaId" uuid, "achievementId" uuid, "healthEntryId" uuid)
      on conflict (pet_id, card_opened_at, kind, subject) do update set last_at = excluded.last_at)`;
}

/**
 * The changes `ch` of the pet `p` in the window that opened at `openedAt`, less those since removed or made private.
 * A row spans less than a window, so if it overlaps one, its first or its last time lies inside it.
 */
function visibleChanges(openedAt: Sql): Sql {
  return sql`
    from pet_changes ch
    where ch.pet_id = p.id
      and ch.card_opened_at > ${openedAt} - ${WINDOW} and ch.card_opened_at < ${openedAt} + ${WINDOW}
      and ch.last_at >= ${openedAt} and ch.first_at < ${openedAt} + ${WINDOW}
      and case ch.kind
        when 'trick' then ch.label = any (p.tricks)
        when 'habit' then ch.label = any (p.habits)
        when 'trait' then ch.label = any (p.traits)
        when 'bio' then p.bio <> ''
        when 'breed' then p.breed is not null
        when 'sex' then p.sex <> 'unknown'
        when 'birthDate' then p.birth_date is not null
        when 'caption' then (select caption is not null from media where id = ch.media_id)
        else ch.health_entry_id is null or (select is_public from health_entries where id = ch.health_entry_id)
      end`;
}

export function hasVisibleChanges(openedAt: Sql): Sql {
  return sql`(select true ${visibleChanges(openedAt)} limit 1)`;
}

/** The window's `ChangeGroup` list, or null if nothing in it is visible. Titles and photos are read as they are now. */
export function changeGroups(viewer: Audience, openedAt: Sql, shownIn: keyof typeof DETAIL): Sql {
  const { maxPictures, excerpts } = DETAIL[shownIn];
  return sql`(
    select json_agg(json_build_object(
      'kind', kind, 'count', total, 'labels', coalesce(labels[:${MAX_SHOWN}], '{}'),
      'pictures', array(select ${signedPicture(viewer, sql`photo`)} from unnest(photos[:${maxPictures}]) photo)))
    from (
      select kind, count(*) as total,
             array_agg(label order by last_at desc, label) filter (where label is not null) as labels,
             array_agg(photo order by last_at desc) filter (where photo is not null) as photos
      from (
        select distinct on (ch.kind, ch.subject) ch.kind, ch.last_at,
          case when ch.achievement_id is not null then (select title from achievements where id = ch.achievement_id)
               when ch.health_entry_id is not null then (select title from health_entries where id = ch.health_entry_id)
               ${excerpts} else ch.label end as label,
          case when ch.kind in ('photo', 'cover') then ch.media_id
               when ch.achievement_id is not null then (select media_id from achievements where id = ch.achievement_id)
          end as photo
        ${visibleChanges(openedAt)}
        order by ch.kind, ch.subject, ch.last_at desc) latest
      group by kind) kinds)`;
}

export function sortByImportance(groups: ChangeGroup[] | null): ChangeGroup[] {
  const rank = ({ kind }: ChangeGroup): number => changeKind.options.indexOf(kind);
  return (groups ?? []).sort((one, other) => rank(one) - rank(other));
}
