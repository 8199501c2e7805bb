import { EmptyState } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { OwnerChip } from '@/components/owners/owner-chip';
import { PetGrid } from '@/components/pets/pet-grid';
import type { PagedRead } from '@/data/reads/use-paged';
import type { Item } from '@/lib/endpoints';

interface SearchResultsProps {
  list: PagedRead<Item<'search'>>;
  /** What was searched, such as "breed". */
  searched: string;
  onClear: () => void;
}

/** Goes by the items and not by the scope, because the last results stay while the next scope's load. */
export function SearchResults({ list, searched, onClear }: SearchResultsProps): ReactElement {
  const owners = list.items.filter((item) => 'handle' in item);
  const pets = list.items.filter((item) => 'speciesName' in item);
  const empty = (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message={`No ${searched} has a word that starts with that.`}
      action={{ label: 'Show recent pets', onPress: onClear }}
    />
  );
  // A new first result means a new search, which starts from the top.
  const key = list.items[0]?.id;
  if (owners.length === 0) return <PetGrid key={key} list={{ ...list, items: pets }} empty={empty} />;
  return (
    <PagedList
      key={key}
      list={{ ...list, items: owners }}
      empty={empty}
      renderItem={(owner) => <OwnerChip owner={owner} framed />}
    />
  );
}
