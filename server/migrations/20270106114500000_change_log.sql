-- A row now keeps every time at which its change was made, so that any follower's window can be read from it exactly.
alter table pet_changes
  add column times timestamptz(3)[],
  -- The label that this one replaced.
  add column previous text,
  -- A hash of the bio or caption that the change brought, which is quoted only while it stands.
  add column digest text;

update pet_changes ch set
  times = case when first_at = last_at then array[last_at] else array[first_at, last_at] end,
  digest = case when newest then md5(case when kind = 'bio' then (select bio from pets where id = ch.pet_id)
                                          else (select caption from media where id = ch.media_id) end) end
from (
  select ctid as row, row_number() over (
    partition by pet_id, media_id, kind in ('bio', 'photo', 'video', 'caption') order by last_at desc) = 1
    and kind in ('bio', 'photo', 'video', 'caption') as newest
  from pet_changes) ranked
where ch.ctid = ranked.row;

alter table pet_changes alter column times set not null, drop column first_at, drop column last_at;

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

-- A withdrawn change is deleted. Its card then takes the time of what is left, or goes if nothing is.
create function refresh_cards() returns trigger language plpgsql as $$
begin
  with latest as (
    select pet_id, card_opened_at as opened_at,
           (select max(times[cardinality(times)]) from pet_changes ch
            where ch.pet_id = gone.pet_id and ch.card_opened_at = gone.card_opened_at) as changed_at
    from (select distinct pet_id, card_opened_at from withdrawn) gone),
  emptied as (
    delete from feed_cards c using latest
    where (c.pet_id, c.opened_at) = (latest.pet_id, latest.opened_at) and latest.changed_at is null)
  update feed_cards c set changed_at = latest.changed_at from latest
  where (c.pet_id, c.opened_at) = (latest.pet_id, latest.opened_at) and c.changed_at <> latest.changed_at;
  return null;
end $$;

create trigger refresh_cards after delete on pet_changes referencing old table as withdrawn
  for each statement execute function refresh_cards();

-- Until now withdrawn changes were kept, and hidden on each read. One that came back was shown twice.
delete from pet_changes ch using pet_changes later
where ch.kind in ('trick', 'habit', 'trait', 'health', 'healthEdit') and later.kind in ('trick', 'habit', 'trait', 'health')
  and later.pet_id = ch.pet_id and later.subject = ch.subject and later.card_opened_at > ch.card_opened_at
  and (later.kind = ch.kind or later.kind = 'health');
delete from feed_cards c
where not exists (select from pet_changes ch where ch.pet_id = c.pet_id and ch.card_opened_at = c.opened_at);
update feed_cards c set changed_at = latest.at
from (select pet_id, card_opened_at, max(times[cardinality(times)]) as at from pet_changes group by 1, 2) latest
where (c.pet_id, c.opened_at) = (latest.pet_id, latest.card_opened_at) and c.changed_at <> latest.at;
insert into backfills values ('withdrawn-changes');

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
