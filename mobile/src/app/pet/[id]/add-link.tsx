import { ownerHandle, SEARCH_LENGTH, type PetProfile, type PetSummary } from '@pet-social/domain';
import { EmptyState, MenuGroup, ScreenFrame, Text, TextField } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { RelationSheet } from '@/components/family/relation-sheet';
import { OwnPet } from '@/components/pets/own-pet';
import { PetRow } from '@/components/pets/pet-row';
import { speciesAndBreed } from '@/components/pets/pet-words';
import { useSearch } from '@/data/explore';
import { usePaged, type PagedRead } from '@/data/reads/use-paged';
import type { Item } from '@/lib/endpoints';

const TITLE = 'Add family link';

interface Candidates {
  title: string;
  list: PagedRead<PetSummary, unknown>;
}

/** Pets by name, or one owner's pets by their handle. Until something is typed, the member's own. */
function useCandidates(pet: PetProfile, typed: string): Candidates {
  const namesOwner = typed.startsWith('@');
  const handle = namesOwner ? ownerHandle.safeParse(typed).data : undefined;
  const named = useSearch(namesOwner ? '' : typed, 'name');
  const owned = usePaged('listOwnerPets', { params: { id: handle ?? pet.ownerId } }, { enabled: !named });
  const list: PagedRead<Item<'search'>, unknown> = named ?? owned;
  const items = list.items.filter((each): each is PetSummary => 'ownerId' in each && each.id !== pet.id);
  return {
    title: named ? 'Matches' : handle ? `@${handle}’s pets` : 'Your other pets',
    // A handle that nobody has is a search with no results, not a missing screen.
    list: { ...list, items, data: list.error?.isGone ? items : list.data },
  };
}

function AddLink({ pet }: { pet: PetProfile }): ReactElement {
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<PetSummary>();
  const { title, list } = useCandidates(pet, typed.trim());
  const search = (
    <TextField
      label="Search for a pet"
      hideLabel
      icon="search"
      placeholder="A pet’s name, or an owner’s @handle"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={SEARCH_LENGTH.max}
      value={typed}
      onChangeText={setTyped}
    />
  );
  return (
    <ScreenFrame back title={TITLE} caption={`Find ${pet.name}’s parent, sibling or offspring`} header={search}>
      <PagedList
        list={list}
        header={
          <Text variant="label" role="heading" aria-level={2}>
            {title}
          </Text>
        }
        renderItem={(each) => (
          <MenuGroup>
            <PetRow
              pet={each}
              caption={`${speciesAndBreed(each)} · @${each.ownerHandle}`}
              onPress={() => setChosen(each)}
            />
          </MenuGroup>
        )}
        empty={
          <EmptyState
            icon="search"
            title="No pets here"
            message="Type a word of a pet’s name, or an owner’s whole @handle."
          />
        }
      />
      {chosen && <RelationSheet pet={pet} relative={chosen} onClose={() => setChosen(undefined)} />}
    </ScreenFrame>
  );
}

export default function AddLinkScreen(): ReactElement {
  return <OwnPet title={TITLE}>{(pet) => <AddLink pet={pet} />}</OwnPet>;
}
