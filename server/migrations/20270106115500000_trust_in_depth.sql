-- Which badges are held now follows from the counts, by the domain package's table. Only their dates are stored.
alter table owners
  add badges_since jsonb not null default '{}',
  -- Brought up to date by a job, so that the counts of those whom the member vouched for move with it.
  add established boolean not null default false,
  add established_vouch_count integer not null default 0,
  -- How many counted vouches give each answer.
  add how_known_counts jsonb not null default '{}',
  add is_moderator boolean not null default false;
update owners
set badges_since = jsonb_strip_nulls(jsonb_build_object(
  'vouched', iso(vouched_since), 'trusted', iso(trusted_since), 'helper', iso(helper_since)))
where badges <> '{}';
alter table owners drop badges, drop vouched_since, drop trusted_since, drop helper_since;
create index on owners (id) where is_moderator;

update owners o set how_known_counts = answers.counts
from (
  select owner_id, jsonb_object_agg(how_known, total) as counts
  from (
    select v.owner_id, v.how_known, count(*) as total
    from vouches v join owners voucher on voucher.id = v.voucher_id and not voucher.hidden
    where v.how_known is not null group by 1, 2) each_answer
  group by 1) answers
where o.id = answers.owner_id;

insert into backfills values ('established-members'), ('display-names');

-- A null key changes nothing.
create function add_to_count(counts jsonb, key text, step integer) returns jsonb language sql stable
  return case when key is null then counts
    else counts || jsonb_build_object(key, coalesce((counts ->> key)::integer, 0) + step) end;

alter table vouches add note text, add unique (id);

-- Kept apart from the vouch, so that withdrawing and vouching again does not bring the words back.
create table hidden_references (
  owner_id uuid not null references owners on delete cascade,
  voucher_id uuid not null references owners on delete cascade,
  primary key (owner_id, voucher_id)
);
create index on hidden_references (voucher_id);

alter table homecomings rename to helped_pets;
alter index homecomings_pkey rename to helped_pets_pkey;
alter index homecomings_pet_owner_id_idx rename to helped_pets_pet_owner_id_idx;
alter table helped_pets rename constraint homecomings_helper_id_fkey to helped_pets_helper_id_fkey;
alter table helped_pets rename constraint homecomings_pet_owner_id_fkey to helped_pets_pet_owner_id_fkey;
alter table helped_pets add id uuid not null default gen_random_uuid(), add thanked_at timestamptz(3);

create table former_handles (
  handle text collate "C" primary key,
  owner_id uuid not null references owners on delete cascade,
  expires_at timestamptz(3) not null
);
create index on former_handles (owner_id);

alter table sightings
  alter lat drop not null, alter lng drop not null, add check ((lat is null) = (lng is null)),
  add seen_at timestamptz(3);
update sightings set seen_at = created_at;
alter table sightings alter seen_at set not null;
drop index sightings_report_id_created_at_id_idx;
create index on sightings (report_id, seen_at, id);

alter table abuse_reports
  drop constraint abuse_reports_reporter_id_subject_subject_id_key,
  drop constraint abuse_reports_subject_check,
  drop constraint abuse_reports_reporter_id_fkey,
  alter reporter_id drop not null,
  add foreign key (reporter_id) references owners on delete set null,
  -- The reported words and picture, as they were then.
  add content text not null default '',
  add media_id uuid references media on delete set null,
  add action text check (action in ('dismiss', 'remove', 'suspend')),
  add resolved_at timestamptz(3),
  add check ((action is null) = (resolved_at is null));
create index on abuse_reports (reporter_id);
create index on abuse_reports (media_id) where media_id is not null;
create index on abuse_reports (created_at, id) where action is null;

-- Earlier reports kept no words, so they get those of today.
update abuse_reports r set content = concat_ws(E'\n', o.display_name, nullif(o.bio, '')), media_id = o.avatar_media_id
from owners o where r.subject = 'owner' and o.id = r.subject_id;
update abuse_reports r set content = concat_ws(E'\n', p.name, nullif(p.bio, '')), media_id = p.cover_media_id
from pets p where r.subject = 'pet' and p.id = r.subject_id;
update abuse_reports r set content = coalesce(m.caption, ''), media_id = m.id
from media m where r.subject = 'media' and m.id = r.subject_id;

-- What moderators and the operator did. An entry goes with the data of the member whom it is about.
create table moderation_log (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references owners on delete cascade,
  action text not null,
  -- Both are null for the operator's commands.
  report_id uuid references abuse_reports on delete cascade,
  moderator_id uuid references owners on delete set null,
  created_at timestamptz(3) not null
);
create index on moderation_log (owner_id);
create index on moderation_log (report_id);
create index on moderation_log (moderator_id);
