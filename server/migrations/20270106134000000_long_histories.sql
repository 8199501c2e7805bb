-- These keep reads and saves from slowing as a pet's log, a member's unread notifications and a helper's thanks grow.
create index on pet_changes (pet_id, kind, card_opened_at);

drop index notifications_owner_id_idx;
create index on notifications (owner_id, kind, created_at) where not read;

create index on helped_pets (helper_id, thanked_at, id) where thanked_at is not null;
