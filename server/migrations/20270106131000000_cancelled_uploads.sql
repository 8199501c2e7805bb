-- An upload whose last byte has left the device can still arrive after its sender cancelled it.
create table cancelled_uploads (
  pet_id uuid not null references pets on delete cascade,
  media_id uuid not null,
  cancelled_at timestamptz(3) not null,
  primary key (pet_id, media_id)
);
