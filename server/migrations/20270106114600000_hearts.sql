alter table feed_cards add unique (id), add column heart_count integer not null default 0;

create table hearts (
  card_id uuid not null references feed_cards (id) on delete cascade,
  owner_id uuid not null references owners on delete cascade,
  -- A hidden member's hearts are not counted, and come back if a suspension is lifted.
  paused boolean not null default false,
  created_at timestamptz(3) not null,
  primary key (card_id, owner_id)
);
create index on hearts (card_id, created_at, owner_id);
create index on hearts (owner_id);
call keep_count('feed_cards', 'heart_count', 'hearts', 'card_id', 'not paused');

create index on follows (pet_id, created_at, owner_id);

-- The first time that a member followed a pet or gave a card a heart. It outlives both, so a repeat notifies nobody.
create table reactions (
  -- The pet, or the card.
  subject_id uuid not null,
  owner_id uuid not null references owners on delete cascade,
  pet_id uuid not null references pets on delete cascade,
  kind text not null check (kind in ('new_follower', 'heart')),
  created_at timestamptz(3) not null,
  primary key (owner_id, subject_id)
);
create index on reactions (pet_id, kind, created_at);

insert into reactions (subject_id, owner_id, pet_id, kind, created_at)
select pet_id, owner_id, pet_id, 'new_follower', created_at from follows;
