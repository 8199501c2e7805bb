-- A migration names here the TypeScript that must run once over stored rows. The server runs it before it listens.
create table backfills (name text primary key);
