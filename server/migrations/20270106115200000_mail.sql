alter table owners add column email_urgent boolean not null default false;

-- Two queues of mail. A row names what a mail is about, and its words are written when it is sent.
-- A worker claims a row by moving next_try_at on, so a crash only delays it.
create table mail_alerts (
  id uuid primary key references notifications on delete cascade,
  next_try_at timestamptz(3) not null
);
create index on mail_alerts (next_try_at);

-- One row for each member who has the digest on.
create table mail_digests (
  id uuid primary key references owners on delete cascade,
  frequency text not null check (frequency in ('daily', 'weekly')),
  due_at timestamptz(3) not null,
  next_try_at timestamptz(3) not null,
  -- News up to this time has been in a digest.
  covered_until timestamptz(3) not null default '-infinity'
);
create index on mail_digests (next_try_at);
