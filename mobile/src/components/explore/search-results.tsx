import { EmptyState } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { OwnerChip } from '@/components/owners/owner-chip';
import { PetGrid } from '@/components/pets/pet-grid';
import type { Search } from '@/data/explore';

interface SearchResultsProps {
  list: Search;
  /** What was searched, such as "breed". */
  searched: string;
  onClear: () => void;
}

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
  // A new search starts from the top.
  const key = `${list.query.scope} ${list.query.q}`;
  if (list.query.scope !== 'owner') return <PetGrid key={key} list={{ ...list, items: pets }} empty={empty} />;
  return (
    <PagedList
      key={key}
      list={{ ...list, items: owners }}
      empty={empty}
      renderItem={(owner) => <OwnerChip owner={owner} framed />}
    />
  );
}
