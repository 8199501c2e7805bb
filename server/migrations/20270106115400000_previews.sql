-- A ThumbHash of the picture. It is null until the tile and small sizes have been made, which 1.0.0 did not do.
alter table media add blur text check (blur ~ '^[A-Za-z0-9+/=]+$');
create index on media (id) where blur is null;

-- Nearly every list shows covers, so a pet keeps a copy and no list has to look it up.
alter table pets add cover_blur text;

create function copy_cover_blur() returns trigger language plpgsql as $$
begin
  new.cover_blur := (select blur from media where id = new.cover_media_id);
  return new;
end $$;

create trigger copy_cover_blur before update of cover_media_id on pets for each row
  when (new.cover_media_id is distinct from old.cover_media_id or (new.cover_media_id is not null and old.cover_blur is null))
  execute function copy_cover_blur();

drop function media_address;
