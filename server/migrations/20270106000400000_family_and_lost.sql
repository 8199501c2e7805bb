create table family_links (
  id uuid primary key,
  from_pet_id uuid not null references pets on delete cascade,
  to_pet_id uuid not null references pets on delete cascade,
  relation text not null check (relation in ('parent_of', 'sibling_of')),
  state text not null check (state in ('pending', 'accepted', 'declined')),
  requested_by uuid not null references owners on delete cascade,
  created_at timestamptz(3) not null,
  check (from_pet_id <> to_pet_id)
);
create index on family_links (from_pet_id);
create index on family_links (to_pet_id);
create index on family_links (requested_by);
create unique index duplicate_link on family_links
  (least(from_pet_id, to_pet_id), greatest(from_pet_id, to_pet_id), relation) where state <> 'declined';

create table lost_reports (
  id uuid primary key,
  pet_id uuid not null references pets on delete cascade,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  last_seen_at timestamptz(3) not null,
  description text not null,
  contact_note text not null,
  state text not null default 'active' check (state in ('active', 'found', 'expired')),
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  closed_at timestamptz(3),
  check ((state = 'active') = (closed_at is null))
);
create index on lost_reports (pet_id);
create unique index already_lost on lost_reports (pet_id) where state = 'active';
create index on lost_reports (lat, lng) where state = 'active';

create table sightings (
  id uuid primary key,
  report_id uuid not null references lost_reports on delete cascade,
  reporter_id uuid not null references owners on delete cascade,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  note text not null,
  created_at timestamptz(3) not null
);
create index on sightings (report_id, created_at, id);
create index on sightings (reporter_id);
