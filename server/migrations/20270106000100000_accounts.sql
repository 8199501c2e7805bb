-- Timestamps inside JSON would otherwise come out in PostgreSQL's own format.
create function iso(instant timestamptz) returns text language sql stable
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Keeps parent.counter equal to the number of child rows that match a condition, through cascades too.
create function adjust_count() returns trigger language plpgsql as $$
begin
  execute format(
    'update %1$I parent set %2$I = %2$I + $1 * moved.total
     from (select %3$I as id, count(*) as total from moved_rows where %4$s group by 1) moved
     where parent.id = moved.id',
    variadic tg_argv)
  using case tg_op when 'INSERT' then 1 else -1 end;
  return null;
end $$;

create procedure keep_count(parent text, counter text, child text, reference text, condition text default 'true')
language plpgsql as $$
declare
  definition text := 'create trigger %I after %s on %I referencing %s table as moved_rows
                      for each statement execute function adjust_count(%L, %L, %L, %L)';
begin
  execute format(definition, counter || '_up', 'insert', child, 'new', parent, counter, reference, condition);
  execute format(definition, counter || '_down', 'delete', child, 'old', parent, counter, reference, condition);
end $$;

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text,
  email_proven_at timestamptz(3),
  created_at timestamptz(3) not null
);

create table sessions (
  token_hash bytea primary key,
  account_id uuid not null references accounts on delete cascade,
  by_magic_link boolean not null default false,
  created_at timestamptz(3) not null,
  last_used_at timestamptz(3) not null
);
create index on sessions (account_id);

create table magic_links (
  token_hash bytea primary key,
  email text not null,
  expires_at timestamptz(3) not null
);
create index on magic_links (email);

-- The columns are the ones that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table owners (
  id uuid primary key default gen_random_uuid(),
  account_id uuid unique references accounts on delete set null,
  handle text collate "C" not null constraint handle_taken unique check (handle ~ '^[a-z0-9_]{3,20}$'),
  display_name text not null check (display_name <> ''),
  bio text not null default '',
  avatar_media_id uuid,
  home_lat double precision check (home_lat between -90 and 90),
  home_lng double precision check (home_lng between -180 and 180),
  last_lat double precision check (last_lat between -90 and 90),
  last_lng double precision check (last_lng between -180 and 180),
  shares_location boolean not null default true,
  alert_radius_km integer not null default 10 check (alert_radius_km between 1 and 50),
  push_token text,
  -- A kind that is not named here is on.
  notification_switches jsonb not null default '{}',
  pet_count integer not null default 0,
  vouch_count integer not null default 0 check (vouch_count >= 0),
  new_account_vouch_count integer not null default 0,
  helped_pet_count integer not null default 0,
  helped_owner_count integer not null default 0,
  -- Null while the badge is not held.
  vouched_since timestamptz(3),
  trusted_since timestamptz(3),
  helper_since timestamptz(3),
  badges text[] not null generated always as (array_remove(array[
    case when vouched_since is not null then 'vouched' end,
    case when trusted_since is not null then 'trusted' end,
    case when helper_since is not null then 'helper' end], null)) stored,
  suspended_at timestamptz(3),
  deletion_requested_at timestamptz(3),
  hidden boolean not null generated always as (suspended_at is not null or deletion_requested_at is not null) stored,
  created_at timestamptz(3) not null,
  check ((home_lat is null) = (home_lng is null)),
  check ((last_lat is null) = (last_lng is null)),
  check (shares_location or last_lat is null)
);
create index on owners (home_lat, home_lng) where home_lat is not null;
create index on owners (last_lat, last_lng) where last_lat is not null;
