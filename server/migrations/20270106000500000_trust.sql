-- A hidden member's vouches stay here uncounted, so that lifting a suspension brings them back.
create table vouches (
  -- Names a row in a list without naming a voucher whom the reader may not see.
  id uuid not null default gen_random_uuid(),
  voucher_id uuid not null references owners on delete cascade,
  owner_id uuid not null references owners on delete cascade,
  how_known text check (how_known in ('met', 'neighbour', 'cared_for_pet', 'online')),
  by_new_account boolean not null default false,
  created_at timestamptz(3) not null,
  primary key (voucher_id, owner_id),
  check (voucher_id <> owner_id)
);
create index on vouches (owner_id, created_at, id);
create index on vouches (created_at) where by_new_account;

-- Lets a helper's totals count each pet and each owner once. The totals outlive these rows.
create table homecomings (
  helper_id uuid not null references owners on delete cascade,
  pet_owner_id uuid not null references owners on delete cascade,
  pet_id uuid not null,
  primary key (helper_id, pet_owner_id, pet_id)
);
create index on homecomings (pet_owner_id);

create table blocks (
  blocker_id uuid not null references owners on delete cascade,
  blocked_id uuid not null references owners on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

-- A hidden member's follows wait here, where they are neither counted nor told of changes.
create table paused_follows (
  owner_id uuid not null references owners on delete cascade,
  pet_id uuid not null references pets on delete cascade,
  muted boolean not null,
  created_at timestamptz(3) not null,
  primary key (owner_id, pet_id)
);
create index on paused_follows (pet_id);

-- The subject has no foreign key, so that deleting a pet or a photo does not erase the report of it.
create table abuse_reports (
  id uuid primary key,
  reporter_id uuid not null references owners on delete cascade,
  owner_id uuid not null references owners on delete cascade,
  subject text not null check (subject in ('owner', 'pet', 'media')),
  subject_id uuid not null,
  reason text not null,
  note text not null,
  created_at timestamptz(3) not null,
  unique (reporter_id, subject, subject_id)
);
create index on abuse_reports (owner_id);
create index on abuse_reports (created_at);
