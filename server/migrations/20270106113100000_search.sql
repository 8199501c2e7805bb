-- Each searched field is stored as its words, normalized in TypeScript, because lower() disagrees on some letters.
alter table pets rename name_folded to name_words;
alter table pets rename breed_folded to breed_words;
drop index pets_name_folded_id_idx, pets_breed_folded_id_idx;
update pets set name_words = '', breed_words = '';
alter table pets alter breed_words set default '', alter breed_words set not null;
alter table owners add search_words text collate "C" not null default '';
insert into backfills values ('search-words');

-- A record has a row for the first 2 to 10 letters from each of its words, so the matches of a search are read from
-- the key in alphabetical order, once each, however many there are.
create table search_prefixes (
  scope text collate "C" not null,
  prefix text collate "C" not null,
  words text collate "C" not null,
  -- Orders the pets of one breed.
  name text collate "C" not null,
  id uuid not null,
  primary key (scope, prefix, words, name, id)
);

create function prefixes_of(words text) returns setof text language sql immutable as $$
  select distinct left(array_to_string(list[start:], ''), size)
  from string_to_array(words, ' ') list, generate_subscripts(list, 1) start, generate_series(2, 10) size $$;

-- Null words stand for a record that was not there before, or is gone.
create procedure move_prefixes(text, uuid, old_words text, old_name text, new_words text, new_name text)
language plpgsql as $$
begin
  -- Planned while the table was empty, this would scan all of it for each record that is being filled in.
  if old_words <> '' then
    delete from search_prefixes
    where scope = $1 and prefix = any (array(select prefixes_of(old_words))) and words = old_words and name = old_name
      and id = $2;
  end if;
  insert into search_prefixes select $1, prefixes_of(new_words), new_words, new_name, $2;
end $$;

create function index_pet() returns trigger language plpgsql as $$
declare
  id uuid := coalesce(new.id, old.id);
begin
  call move_prefixes('name', id, old.name_words, '', new.name_words, '');
  call move_prefixes('breed', id, old.breed_words, old.name_words, new.breed_words, new.name_words);
  return null;
end $$;

create function index_owner() returns trigger language plpgsql as $$
begin
  call move_prefixes('owner', coalesce(new.id, old.id), old.search_words, '', new.search_words, '');
  return null;
end $$;

create trigger search_row after insert or delete on pets for each row execute function index_pet();
create trigger search_words after update of name_words, breed_words on pets for each row
  when (old.name_words <> new.name_words or old.breed_words <> new.breed_words) execute function index_pet();
create trigger search_row after insert or delete on owners for each row execute function index_owner();
create trigger search_words after update of search_words on owners for each row
  when (old.search_words <> new.search_words) execute function index_owner();
