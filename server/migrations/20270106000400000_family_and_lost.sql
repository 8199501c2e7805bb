create table family_links (
  id uuid primary key,
  from_pet_id uuid not null references pets on delete cascade,
  to_pet_id uuid not null references pets on delete cascade,
  relation text not null check (relation in ('parent_of', 'sibling_of')),
  state text not null check (state in ('pending', 'accepted', 'declined')),
  requested_by uuid not null references owners on delete cascade,
  created_at timestamptz(3) not null,
  check (from_pet_id <> to_pet_id)
);
create index on family_links (from_pet_id);
create index on family_links (to_pet_id);
create index on family_links (requested_by);
create unique index on family_links (from_pet_id, to_pet_id) where relation = 'parent_of' and state <> 'declined';
create unique index on family_links (least(from_pet_id, to_pet_id), greatest(from_pet_id, to_pet_id))
  where relation = 'sibling_of' and state <> 'declined';

create function earth_radius_km() returns double precision language sql immutable parallel safe return 6371.0088;

-- Half the angle between two coordinates. The offset rounds away an angle so tiny that its square would underflow.
create function half_turn(one double precision, other double precision)
returns double precision language sql immutable parallel safe
  return ((other - one + 360) - 360) / 2;

-- The haversine formula. Rounding can push its root just past 1 for opposite points.
create function great_circle_km(lat1 double precision, lng1 double precision, lat2 double precision, lng2 double precision)
returns double precision language sql immutable parallel safe
  return 2 * earth_radius_km() * asin(least(1, sqrt(
    sind(half_turn(lat1, lat2)) ^ 2 + cosd(lat1) * cosd(lat2) * sind(half_turn(lng1, lng2)) ^ 2)));

-- Boxes that an index can search, and that together hold every point within `km`. A circle over the 180th meridian
-- needs two, and one over a pole takes in every longitude. The extra metre covers rounding.
create function boxes_around(lat double precision, lng double precision, km double precision)
returns table (south double precision, north double precision, west double precision, east double precision)
language sql immutable parallel safe
begin atomic
  select lat - tall, lat + tall, lng + turn - wide, lng + turn + wide
  from (select degrees((km + 0.001) / earth_radius_km()) as tall) height,
       lateral (select case when abs(lat) + tall >= 90 then 180 else asind(least(1, sind(tall) / cosd(lat))) end as wide) width,
       (values (-360), (0), (360)) turns (turn)
  where lng + turn - wide <= 180 and lng + turn + wide >= -180;
end;

create table lost_reports (
  id uuid primary key,
  pet_id uuid not null references pets on delete cascade,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  last_seen_at timestamptz(3) not null,
  description text not null,
  contact_note text not null,
  state text not null default 'active' check (state in ('active', 'found', 'expired')),
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  closed_at timestamptz(3),
  check ((state = 'active') = (closed_at is null))
);
create index on lost_reports (pet_id);
create unique index already_lost on lost_reports (pet_id) where state = 'active';
create index on lost_reports (lat, lng) where state = 'active';
create index on lost_reports (expires_at) where state = 'active';

create table sightings (
  id uuid primary key,
  report_id uuid not null references lost_reports on delete cascade,
  reporter_id uuid not null references owners on delete cascade,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  note text not null,
  created_at timestamptz(3) not null
);
create index on sightings (report_id, created_at, id);
create index on sightings (reporter_id);
