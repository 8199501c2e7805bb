-- The kinds are listed once, in the domain package, so a new one needs no migration.
alter table notifications drop constraint notifications_kind_check, add column details jsonb;

-- Until now only those who had reported a sighting were notified that a pet was found.
update notifications set details = '{"sighted": true}' where kind = 'pet_found';
