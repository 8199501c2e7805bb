create table follows (
  pet_id uuid not null references pets on delete cascade,
  owner_id uuid not null references owners on delete cascade,
  muted boolean not null default false,
  created_at timestamptz(3) not null,
  primary key (pet_id, owner_id)
);
create index on follows (owner_id, created_at, pet_id);
call keep_count('pets', 'follower_count', 'follows', 'pet_id');

-- One card per pet and window, shared by all its followers.
create table feed_cards (
  id uuid not null default gen_random_uuid(),
  pet_id uuid not null references pets on delete cascade,
  opened_at timestamptz(3) not null,
  changed_at timestamptz(3) not null,
  primary key (pet_id, opened_at)
);

-- The change log. Changing one thing again within a card only moves its last_at.
create table pet_changes (
  pet_id uuid not null references pets on delete cascade,
  card_opened_at timestamptz(3) not null,
  kind text not null,
  -- Tells apart the changes of one kind: an item's id, or a hash of its label.
  subject text not null,
  label text,
  media_id uuid references media on delete cascade,
  achievement_id uuid references achievements on delete cascade,
  health_entry_id uuid references health_entries on delete cascade,
  first_at timestamptz(3) not null,
  last_at timestamptz(3) not null,
  primary key (pet_id, card_opened_at, kind, subject)
);
create index on pet_changes (media_id) where media_id is not null;
create index on pet_changes (achievement_id) where achievement_id is not null;
create index on pet_changes (health_entry_id) where health_entry_id is not null;

-- A change that is still on its way to followers, and how far it has come.
create table deliveries (
  pet_id uuid not null references pets on delete cascade,
  changed_at timestamptz(3) not null,
  last_follower_id uuid not null default '00000000-0000-0000-0000-000000000000',
  earliest_window_at timestamptz(3) not null,
  primary key (pet_id, changed_at)
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references owners on delete cascade,
  kind text not null check (kind in
    ('pet_updated', 'lost_nearby', 'sighting', 'link_request', 'pet_found', 'vouch_received', 'badge_earned')),
  ref_id uuid not null,
  pet_id uuid references pets on delete cascade,
  actor_id uuid references owners on delete cascade,
  report_id uuid references lost_reports on delete cascade,
  link_id uuid references family_links on delete cascade,
  badge text,
  read boolean not null,
  -- For pet_updated, the start of this follower's window.
  created_at timestamptz(3) not null
);
create index on notifications (owner_id, created_at, id);
create index on notifications (owner_id) where not read;
create index on notifications (pet_id, owner_id, created_at) where pet_id is not null;
create index on notifications (actor_id) where actor_id is not null;
create index on notifications (report_id) where report_id is not null;
create index on notifications (link_id) where link_id is not null;
create unique index told_once on notifications (ref_id, kind, owner_id, badge) nulls not distinct
  where kind <> 'pet_updated';
