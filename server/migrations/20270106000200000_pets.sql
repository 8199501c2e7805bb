create table pets (
  id uuid primary key,
  owner_id uuid not null references owners on delete cascade,
  name text not null check (name <> ''),
  species_key integer,
  species_name text not null check (species_name <> ''),
  breed text,
  -- Folded in TypeScript, because lower() disagrees with it on some letters.
  name_folded text collate "C" not null default '',
  breed_folded text collate "C",
  sex text not null default 'unknown' check (sex in ('male', 'female', 'unknown')),
  birth_date date,
  bio text not null default '',
  traits text[] not null default '{}' check (cardinality(traits) <= 10),
  habits text[] not null default '{}' check (cardinality(habits) <= 20),
  tricks text[] not null default '{}' check (cardinality(tricks) <= 20),
  cover_media_id uuid,
  status text not null default 'normal' check (status in ('normal', 'lost')),
  completeness integer not null default 0 check (completeness between 0 and 100),
  -- Whether the owner has seen the one celebration of a complete profile.
  celebrated boolean not null default false,
  follower_count integer not null default 0,
  photo_count integer not null default 0,
  achievement_count integer not null default 0,
  health_entry_count integer not null default 0,
  -- When the newest feed card was opened.
  card_opened_at timestamptz(3),
  last_followed_at timestamptz(3),
  -- Until then every follower has an open notification, so a change needs no delivery.
  quiet_until timestamptz(3),
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null
);
create index on pets (owner_id, created_at, id);
create index on pets (updated_at, id);
create index on pets (name_folded, id);
create index on pets (breed_folded, id) where breed_folded is not null;
create index on pets (cover_media_id) where cover_media_id is not null;
call keep_count('owners', 'pet_count', 'pets', 'owner_id');
