alter table pets
  -- Null while there is no birth date.
  add birth_date_precision text check (birth_date_precision in ('day', 'month', 'year')),
  add died_on date,
  -- The parts of the completeness bar that the owner does not want suggested.
  add skipped_parts text[] not null default '{}';
update pets set birth_date_precision = 'day' where birth_date is not null;

-- Text that a reader cannot see no longer earns points.
insert into backfills values ('completeness');
