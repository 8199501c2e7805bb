-- When each recurring job is next due.
create table recurring_jobs (
  name text primary key,
  due_at timestamptz(3) not null
);
