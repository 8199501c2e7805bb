create table media (
  id uuid primary key,
  owner_id uuid not null references owners on delete cascade,
  pet_id uuid references pets on delete cascade,
  purpose text not null check (purpose in ('gallery', 'health', 'avatar')),
  kind text not null check (kind in ('photo', 'video')),
  storage_key text not null unique,
  content_type text not null,
  size_bytes integer not null check (size_bytes > 0),
  duration_sec integer check (duration_sec between 0 and 60),
  caption text,
  created_at timestamptz(3) not null,
  unique (pet_id, id),
  check ((purpose = 'avatar') = (pet_id is null)),
  check (kind = 'photo' or purpose = 'gallery'),
  check ((kind = 'video') = (duration_sec is not null))
);
create index on media (owner_id);
create index on media (pet_id, created_at, id) where purpose = 'gallery';
call keep_count('pets', 'photo_count', 'media', 'pet_id', $$purpose = 'gallery' and kind = 'photo'$$);

create index on media (created_at) where purpose = 'health';

-- Files that the media store must lose: those of deleted rows at once, and those of unfinished uploads when due.
create table discarded_files (
  storage_key text primary key,
  due_at timestamptz(3) not null default '-infinity'
);

-- While a backup runs, files outlive their rows.
create table sweep_pauses (
  id uuid primary key default gen_random_uuid(),
  until timestamptz(3) not null
);

create function discard_files() returns trigger language plpgsql as $$
begin
  insert into discarded_files (storage_key) select storage_key from deleted_rows;
  return null;
end $$;

create trigger discard_files after delete on media referencing old table as deleted_rows
  for each statement execute function discard_files();

alter table pets add foreign key (id, cover_media_id) references media (pet_id, id) on delete set null (cover_media_id);
alter table owners add foreign key (avatar_media_id) references media on delete set null;
create index on owners (avatar_media_id) where avatar_media_id is not null;

-- The key lives here so that every server signs alike, and any query can sign the pictures in its answer.
create table signing_key (key bytea not null);
create unique index on signing_key ((true));
insert into signing_key values (uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()));

-- Every input has a fixed length and the hash is cut in half, so a keyed prefix is a sound signature.
create function media_signature(key bytea, media uuid, viewer uuid, expires bigint) returns text language sql immutable
  return left(encode(sha256(key || uuid_send(media) || uuid_send(viewer) || int8send(expires)), 'hex'), 32);

create function media_address(key bytea, media uuid, size text, viewer uuid, expires bigint) returns text
language sql immutable
  return '/media/' || media::text || '/' || size || '?viewer=' || viewer::text || '&expires=' || expires::text
    || '&signature=' || media_signature(key, media, viewer, expires);

create table achievements (
  id uuid primary key,
  pet_id uuid not null references pets on delete cascade,
  title text not null check (title <> ''),
  date date not null,
  media_id uuid,
  created_at timestamptz(3) not null,
  foreign key (pet_id, media_id) references media (pet_id, id) on delete set null (media_id)
);
create index on achievements (pet_id, date, created_at, id);
call keep_count('pets', 'achievement_count', 'achievements', 'pet_id');

create table health_entries (
  id uuid primary key,
  pet_id uuid not null references pets on delete cascade,
  type text not null check (type in ('vet_visit', 'vaccination', 'milestone')),
  date date not null,
  title text not null check (title <> ''),
  notes text,
  clinic text,
  vaccine text,
  next_due_date date,
  before_media_id uuid,
  after_media_id uuid,
  is_public boolean not null default false,
  created_at timestamptz(3) not null,
  foreign key (pet_id, before_media_id) references media (pet_id, id) on delete set null (before_media_id),
  foreign key (pet_id, after_media_id) references media (pet_id, id) on delete set null (after_media_id)
);
create index on health_entries (pet_id, date, created_at, id);
call keep_count('pets', 'health_entry_count', 'health_entries', 'pet_id');
