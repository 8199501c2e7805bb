-- The log now holds only what is visible, in the words and with the photo that it shows today.
alter table pet_changes
  -- Every time at which the change was made, so that any follower's window can be read exactly.
  add column times timestamptz(3)[],
  -- The label that this one replaced.
  add column previous text,
  add column photo_id uuid,
  -- Lost and found are on cards, but in no pet_updated.
  add column card_only boolean not null default false;

-- Each card carries a copy of its changes, so that a page reads one row for it.
alter table feed_cards
  add column changes json,
  add column photo_ids uuid[],
  add column first_changed_at timestamptz(3),
  -- The latest change that is not card_only.
  add column combined_at timestamptz(3);

create function refresh_cards() returns trigger language plpgsql as $$
begin
  if not exists (select from touched) then return null; end if;
  with fresh as (
    select * from (select distinct pet_id, card_opened_at from touched) card, lateral (
      select json_agg(json_build_array(kind, subject, label, previous, photo_id)) as changes,
             (array_agg(photo_id) filter (where photo_id is not null))[:4] as photo_ids,
             min(times[1]) as first_at, max(made_at) as last_at, max(made_at) filter (where not card_only) as combined_at
      from (
        select *, times[cardinality(times)] as made_at from pet_changes ch
        where ch.pet_id = card.pet_id and ch.card_opened_at = card.card_opened_at
        order by made_at desc, label) newest_first) contents
    -- The cards of a pet that is being deleted go with it.
    where (select true from pets where id = card.pet_id)),
  emptied as (
    delete from feed_cards c using fresh
    where (c.pet_id, c.opened_at) = (fresh.pet_id, fresh.card_opened_at) and fresh.last_at is null)
  update feed_cards c set changes = fresh.changes, photo_ids = fresh.photo_ids, first_changed_at = fresh.first_at,
                          changed_at = fresh.last_at, combined_at = fresh.combined_at
  from fresh where (c.pet_id, c.opened_at) = (fresh.pet_id, fresh.card_opened_at) and fresh.last_at is not null;
  return null;
end $$;

create trigger logged after insert on pet_changes referencing new table as touched
  for each statement execute function refresh_cards();
create trigger revised after update on pet_changes referencing new table as touched
  for each statement execute function refresh_cards();
create trigger withdrawn after delete on pet_changes referencing old table as touched
  for each statement execute function refresh_cards();

-- Today's bio and captions came with the latest change to each.
update pet_changes ch set
  times = case when first_at = last_at then array[last_at] else array[first_at, last_at] end,
  card_only = kind in ('lost', 'found', 'lostEdit'),
  photo_id = case when kind in ('photo', 'video', 'cover') then media_id end,
  label = case when not quotes then label
               when kind = 'bio' then (select left(bio, 160) from pets where id = ch.pet_id)
               else (select caption from media where id = ch.media_id) end
from (
  select ctid as row, is_quotable and row_number() over (partition by pet_id, media_id, is_quotable order by last_at desc) = 1
    as quotes
  from pet_changes, lateral (select kind in ('bio', 'photo', 'video', 'caption') as is_quotable) kinds) ranked
where ch.ctid = ranked.row;

alter table pet_changes alter column times set not null, drop column first_at, drop column last_at;
delete from feed_cards where changes is null;

-- The latest of some rising times that lies in [since, until) and outside `skipped`.
create function latest_time(times timestamptz[], since timestamptz, until timestamptz, skipped tstzmultirange)
returns timestamptz language plpgsql immutable strict as $$
begin
  for place in reverse cardinality(times) .. 1 loop
    exit when times[place] < since;
    if times[place] < until and not skipped @> times[place] then return times[place]; end if;
  end loop;
  return null;
end $$;

-- Until now withdrawn changes were kept, and hidden on each read. One that came back was shown twice.
delete from pet_changes ch using pet_changes later
where ch.kind in ('trick', 'habit', 'trait', 'health', 'healthEdit') and later.kind in ('trick', 'habit', 'trait', 'health')
  and later.pet_id = ch.pet_id and later.subject = ch.subject and later.card_opened_at > ch.card_opened_at
  and (later.kind = ch.kind or later.kind = 'health');
insert into backfills values ('change-log');

-- A combined notification gathers the news of six hours from its created_at, with no further write.
-- For these, `read` means that nothing can make it unread any more.
alter table notifications
  -- When its owner was not following the pet. Changes made then are left out.
  add column gaps tstzmultirange not null default '{}',
  -- What its owner has read, or had muted. News of any other time makes it unread.
  add column seen tstzmultirange not null default '{}';

update notifications n set read = false, seen = tstzmultirange(tstzrange(null, p.updated_at, '[]'))
from follows f, pets p, owners o
where n.kind = 'pet_updated' and n.read and n.created_at > now() - interval '6 hours'
  and (f.pet_id, f.owner_id) = (n.pet_id, n.owner_id) and p.id = n.pet_id and o.id = n.owner_id
  and not f.muted and not o.notification_switches @> '{"pet_updated": false}';

-- One loss is one alert, whether it reaches a member as a follower or as a neighbour.
drop index told_once;
create unique index notified_once
  on notifications (ref_id, (case kind when 'pet_lost' then 'lost_nearby' else kind end), owner_id, badge)
  nulls not distinct where kind not in ('pet_updated', 'new_follower', 'heart');

-- Lost and found used to reach followers inside a pet_updated. A change is stamped just after its report.
insert into notifications (owner_id, kind, ref_id, pet_id, report_id, read, created_at)
select n.owner_id, event.kind, r.id, r.pet_id, r.id, n.read or not isempty(n.seen), event.at
from lost_reports r,
     lateral (values ('pet_lost', r.created_at), ('pet_found', case r.state when 'found' then r.closed_at end)) event (kind, at),
     notifications n
where n.pet_id = r.pet_id and n.kind = 'pet_updated'
  and event.at > n.created_at - interval '1 s' and event.at < n.created_at + interval '6 hours'
on conflict do nothing;
