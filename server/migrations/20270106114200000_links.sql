-- What the visitor was doing when they asked, so that the link carries on from there in any tab or on any device.
alter table magic_links
  add column return_to text,
  add column resets_password boolean not null default false;

-- Redeeming one sets accounts.email_proven_at, as a magic link does.
create table confirmation_links (
  token_hash bytea primary key,
  account_id uuid not null references accounts on delete cascade,
  expires_at timestamptz(3) not null
);
create index on confirmation_links (account_id);
