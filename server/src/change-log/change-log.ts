// A pet's changes are logged once, for all its followers. A trigger copies them onto their card.
import { BIO_EXCERPT_LENGTH, CARD_ONLY_KINDS, CHANGE_WINDOW_HOURS, type PetChange } from '@pet-social/domain';
import { addHours } from 'date-fns/addHours';
import sql, { raw, type Sql } from 'sql-template-tag';

export const WINDOW = raw(`interval '${CHANGE_WINDOW_HOURS} hours'`);

/** When the change aliased `ch` was last made. */
export const LAST_TIME = sql`ch.times[cardinality(ch.times)]`;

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

/** The `with` queries that log a save's changes and open their card. `pet` is as the save leaves it. */
export function logChanges(
  pet: { id: string; bio: string },
  { changedAt, cardOpenedAt }: ChangeTimes,
  changes: PetChange[],
): Sql {
  // Only the latest bio is quoted, so only that one has to be looked for.
  const bios = sql`pet_id = ${pet.id} and kind = 'bio'`;
  const unquoteEarlierBio = sql`,
    unquoted as (
      update pet_changes set label = null
      where ${bios} and label is not null and card_opened_at = (
        select max(card_opened_at) from pet_changes where ${bios} and card_opened_at < ${cardOpenedAt}))`;
  return sql`
    card as (
      insert into feed_cards (pet_id, opened_at, changed_at) values (${pet.id}, ${cardOpenedAt}, ${changedAt})
      on conflict do nothing),
    logged as (
      insert into pet_changes as ch (pet_id, card_opened_at, kind, subject, label, previous, photo_id,
                                     media_id, achievement_id, health_entry_id, times, card_only)
      select ${pet.id}, ${cardOpenedAt}, kind,
             coalesce(coalesce("mediaId", "achievementId", "healthEntryId")::text, md5(label), ''),
             case when kind = 'bio' then left(${pet.bio}, ${raw(String(BIO_EXCERPT_LENGTH))})
                  when kind in ('photo', 'video', 'caption') then (select caption from media where id = "mediaId")
                  else label end,
             previous, case when kind in ('photo', 'video', 'cover') then "mediaId" end,
             "mediaId", "achievementId", "healthEntryId", array[${changedAt}::timestamptz], kind = any (${CARD_ONLY_KINDS})
      from json_to_recordset(${JSON.stringify(changes)})
        as change (kind text, label text, previous text, "mediaId" uuid, "achievementId" uuid, "healthEntryId" uuid)
      on conflict (pet_id, card_opened_at, kind, subject)
        do update set times = ch.times || excluded.times, label = excluded.label)
    ${changes.some(({ kind }) => kind === 'bio') ? unquoteEarlierBio : sql``}`;
}
