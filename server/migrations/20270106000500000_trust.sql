create table vouches (
  voucher_id uuid not null references owners on delete cascade,
  owner_id uuid not null references owners on delete cascade,
  created_at timestamptz(3) not null,
  primary key (voucher_id, owner_id),
  check (voucher_id <> owner_id)
);
create index on vouches (owner_id, created_at, voucher_id);

create table blocks (
  blocker_id uuid not null references owners on delete cascade,
  blocked_id uuid not null references owners on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);
